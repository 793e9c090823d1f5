import { randomUUID } from 'node:crypto';

import type { Kysely } from 'kysely';

import { stampAt } from '@/domain/calendar';
import { keyOf, newestByKey, purge, purgeCutoff, type PlannerRecord } from '@/domain/records';
import {
  BATCH_LIMIT,
  screenPush,
  type Bookmark,
  type PullReply,
  type PushReply,
  type Reply,
} from '@/domain/syncProtocol';

import type { Tables } from './tables';

type Db = Kysely<Tables>;
type Request = Bookmark & { space: string };

const changeTime = (since: string | null): number => (since === null ? 0 : Date.parse(since));

const emptyReply = ({ space, since, checkpoint }: Request, rewound: boolean): Reply => ({
  space,
  since,
  checkpoint,
  rewound,
  serverTime: stampAt(Date.now()),
  records: [],
});

async function hasLost(db: Db, { space, checkpoint }: Request): Promise<boolean> {
  if (checkpoint === null) return false;
  const known = db
    .selectFrom('checkpoints')
    .select('space')
    .where('space', '=', space)
    .where('checkpoint', '=', checkpoint);
  return (await known.executeTakeFirst()) === undefined;
}

export async function pull(db: Db, request: Request): Promise<PullReply> {
  if (await hasLost(db, request)) return { ...emptyReply(request, true), remaining: 0 };
  const head = await db.selectFrom('spaces').selectAll().where('space', '=', request.space).executeTakeFirst();
  if (!head) return { ...emptyReply(request, false), remaining: 0 };

  // Bounded by the head, so that the checkpoint covers every record on the page.
  const after = (time: number) =>
    db
      .selectFrom('records')
      .where('space', '=', request.space)
      .where('changed_at', '>', time)
      .where('changed_at', '<=', head.last_change);
  const page = await after(changeTime(request.since))
    .select(['changed_at', 'body'])
    .orderBy('changed_at')
    .limit(BATCH_LIMIT)
    .execute();
  const reached = page[BATCH_LIMIT - 1]?.changed_at ?? head.last_change;
  const { remaining } = await after(reached)
    .select(({ fn }) => fn.countAll<number>().as('remaining'))
    .executeTakeFirstOrThrow();
  return {
    ...emptyReply(request, false),
    since: stampAt(reached),
    checkpoint: head.checkpoint,
    records: page.map(({ body }) => JSON.parse(body)),
    remaining,
  };
}

export function push(db: Db, request: Request, inputs: readonly unknown[]): Promise<PushReply> {
  const { space } = request;
  const { sound, refused } = screenPush(inputs, Date.now());
  return db.transaction().execute(async (transaction) => {
    // This write locks the user's row until the commit, on every server that shares the database.
    const head = await transaction
      .insertInto('spaces')
      .values({ space, last_change: 0, checkpoint: null })
      .onConflict((conflict) => conflict.column('space').doUpdateSet({ space }))
      .returningAll()
      .executeTakeFirstOrThrow();
    if (await hasLost(transaction, request)) return { ...emptyReply(request, true), refused: [] };

    const { winners, standing } = await contest(transaction, space, sound);
    const reply = { ...emptyReply(request, false), checkpoint: head.checkpoint, records: standing, refused };
    if (winners.length === 0) return reply;

    const firstChange = Math.max(Date.now(), head.last_change + 1);
    const lastChange = firstChange + winners.length - 1;
    const checkpoint = randomUUID();
    await transaction
      .insertInto('records')
      .values(
        winners.map((record, index) => ({
          space,
          key: keyOf(record),
          changed_at: firstChange + index,
          ...columnsOf(record),
        })),
      )
      .onConflict((conflict) =>
        conflict.columns(['space', 'key']).doUpdateSet(({ ref }) => ({
          changed_at: ref('excluded.changed_at'),
          updated_at: ref('excluded.updated_at'),
          deleted_at: ref('excluded.deleted_at'),
          body: ref('excluded.body'),
        })),
      )
      .execute();
    await transaction.insertInto('checkpoints').values({ space, checkpoint }).execute();
    await transaction
      .updateTable('spaces')
      .set({ last_change: lastChange, checkpoint })
      .where('space', '=', space)
      .execute();
    // A device that had everything need not pull its own records back.
    const wasCaughtUp = changeTime(request.since) === head.last_change;
    return { ...reply, checkpoint, since: wasCaughtUp ? stampAt(lastChange) : request.since };
  });
}

/** The newest stamp wins, and on a tie the stored copy stands. */
async function contest(
  db: Db,
  space: string,
  records: readonly PlannerRecord[],
): Promise<{ winners: PlannerRecord[]; standing: unknown[] }> {
  const offered = newestByKey(records);
  if (offered.size === 0) return { winners: [], standing: [] };
  const stored = await db
    .selectFrom('records')
    .select(['key', 'updated_at', 'body'])
    .where('space', '=', space)
    .where('key', 'in', [...offered.keys()])
    .execute();
  const standing = stored.filter((row) => row.updated_at >= (offered.get(row.key)?.updatedAt ?? ''));
  for (const { key } of standing) offered.delete(key);
  return { winners: [...offered.values()], standing: standing.map(({ body }) => JSON.parse(body)) };
}

const columnsOf = (record: PlannerRecord): Pick<Tables['records'], 'updated_at' | 'deleted_at' | 'body'> => ({
  updated_at: record.updatedAt,
  deleted_at: record.deletedAt !== null && record.kind !== 'purged' ? record.updatedAt : null,
  body: JSON.stringify(record),
});

/** Erases the content of old deletes. It is no change to pull, since devices purge their own copies. */
export async function purgeOldDeletes(db: Db): Promise<void> {
  const due = db.selectFrom('records').selectAll().where('deleted_at', '<', purgeCutoff(Date.now())).limit(BATCH_LIMIT);
  for (let rows = await due.execute(); rows.length > 0; rows = await due.execute()) {
    for (const { space, key, changed_at, body } of rows) {
      await db
        .updateTable('records')
        .set(columnsOf(purge(JSON.parse(body) as PlannerRecord)))
        .where((where) => where.and({ space, key, changed_at }))
        .execute();
    }
  }
}
