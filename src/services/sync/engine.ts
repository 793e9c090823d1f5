import type { Database } from '@/data/database';
import type { Version } from '@/data/ledger';
import { CLOCK_OFFSET, SYNC_POSITION, type SyncPosition } from '@/data/notes';
import { EPOCH, stampAt, type Stamp } from '@/domain/calendar';
import type { PlannerRecord } from '@/domain/records';
import { checkRecord } from '@/domain/schema';
import { isSchedule, schedulesLast } from '@/domain/sessions';
import { BATCH_LIMIT, SyncRefusal, type Bookmark, type Reply, type SyncServer } from '@/domain/syncProtocol';

import { clockError, plausibleStamp } from './stampCheck';

/** A smaller error is not worth a write. */
const CLOCK_JITTER_MS = 1000;

type Progress = (remaining: number) => void;

/** One device's side of sync: pull, then push. docs/sync.md gives the rules. */
export class SyncEngine {
  /** Versions that the server refused. They stay queued, and are offered again after a restart or an edit. */
  private readonly refused = new Set<PlannerRecord>();
  /** A pull that broke off, with the rules and weeks that wait for its last page. */
  private unfinished: { from: Stamp | null; since: Stamp | null; held: PlannerRecord[] } | null = null;

  constructor(
    private readonly database: Database,
    private readonly server: SyncServer,
  ) {}

  async sync(onProgress: Progress = () => undefined): Promise<void> {
    await this.database.loadHistory();
    await this.database.exclusively('sync', async () => {
      while (!(await this.pull(onProgress)) || !(await this.push(onProgress))) await this.startOver();
      this.advance({ lastSyncAt: stampAt(this.database.now()) });
    });
  }

  hasWork(): boolean {
    return this.database.ledger.queued().some(({ record }) => !this.refused.has(record));
  }

  refusedCount(): number {
    return [...this.refused].filter((record) => this.database.ledger.entryFor(record)?.record === record).length;
  }

  /** Lets go of the old account, so that the next sync copies everything to the one now connected. */
  leaveSpace(): Promise<void> {
    return this.database.exclusively('sync', async () => {
      await this.startOver();
      this.advance({ space: null });
    });
  }

  /** Gives false if the server has been rewound. */
  private async pull(onProgress: Progress): Promise<boolean> {
    const from = this.bookmark().since;
    if (this.unfinished?.from !== from) this.unfinished = { from, since: from, held: [] };
    const pull = this.unfinished;
    for (let remaining = Infinity; remaining > 0;) {
      const askedAt = this.database.now();
      const reply = await this.server.pull({ ...this.bookmark(), since: pull.since });
      if (reply.rewound) return false;
      const records = this.receive(reply, askedAt);
      this.merge(records.filter((record) => !isSchedule(record)));
      pull.held.push(...records.filter(isSchedule));
      pull.since = reply.since;
      remaining = reply.remaining;
      onProgress(remaining);
    }
    this.merge(pull.held);
    await this.database.flush();
    this.advance({ since: pull.since });
    this.unfinished = null;
    return true;
  }

  /** Gives false if the server has been rewound. */
  private async push(onProgress: Progress): Promise<boolean> {
    const { ledger } = this.database;
    const sendable = ledger
      .queued()
      .filter(({ record, follows }) => follows === undefined && !this.refused.has(record));
    const queue = schedulesLast(sendable.map(({ record }) => record));
    for (let start = 0; start < queue.length; start += BATCH_LIMIT) {
      const batch = queue.slice(start, start + BATCH_LIMIT);
      const askedAt = this.database.now();
      const reply = await this.server.push(this.bookmark(), batch);
      if (reply.rewound) return false;
      this.merge(this.receive(reply, askedAt));
      for (const { index } of reply.refused) if (batch[index]) this.refused.add(batch[index]);
      // A record edited since it was sent is another object, and stays queued.
      const acknowledged = batch.filter(
        (record) => ledger.entryFor(record)?.record === record && !this.refused.has(record),
      );
      this.database.store(acknowledged.map((record) => ({ record, queued: false })));
      await this.database.flush();
      this.advance({ since: reply.since });
      onProgress(queue.length - start - batch.length);
    }
    return true;
  }

  /** Takes the time from a reply, corrects the queue by it, and returns the reply's records. */
  private receive({ serverTime, space, checkpoint, records }: Reply, askedAt: number): PlannerRecord[] {
    const { database } = this;
    const now = database.now();
    const error = clockError(Date.parse(serverTime), askedAt, now);
    const reading = { serverNow: now + error, error, lastReading: database.note(SYNC_POSITION).checkedAt };
    const corrected: Version[] = [];
    const latest = stampAt(reading.serverNow);
    for (const entry of database.ledger.queued()) {
      if (entry.follows === undefined && entry.record.updatedAt <= latest) continue;
      const updatedAt = plausibleStamp(entry, reading);
      if (updatedAt !== entry.record.updatedAt)
        corrected.push({ record: { ...entry.record, updatedAt }, queued: true });
      else if (entry.follows !== undefined) corrected.push({ record: entry.record, queued: true });
    }
    database.store(corrected);
    if (Math.abs(error) > CLOCK_JITTER_MS) database.setNote(CLOCK_OFFSET, database.note(CLOCK_OFFSET) + error);
    this.advance({ space, checkpoint, checkedAt: serverTime });

    return records.map((input) => {
      const result = checkRecord(input);
      // Skipping it would move the bookmark past it for good.
      if ('badField' in result) throw new SyncRefusal('outdated');
      return result.record;
    });
  }

  /** The newest stamp wins, and on a tie the server's copy stands. */
  private merge(records: readonly PlannerRecord[]): void {
    const winners = records.filter((record) => {
      const own = this.database.ledger.entryFor(record);
      return (
        !own || record.updatedAt > own.record.updatedAt || (record.updatedAt === own.record.updatedAt && own.queued)
      );
    });
    this.database.store(winners.map((record) => ({ record, queued: false })));
  }

  /** Queues everything again, for a server that may not have it. */
  private async startOver(): Promise<void> {
    await this.database.loadHistory();
    const settled = this.database.ledger.all().filter(({ record, queued }) => !queued && record.updatedAt !== EPOCH);
    this.database.store(settled.map(({ record }) => ({ record, queued: true })));
    await this.database.flush();
    this.unfinished = null;
    this.advance({ since: null, checkpoint: null });
  }

  private bookmark(): Bookmark {
    const { space, since, checkpoint } = this.database.note(SYNC_POSITION);
    return { space, since, checkpoint };
  }

  private advance(change: Partial<SyncPosition>): void {
    this.database.setNote(SYNC_POSITION, { ...this.database.note(SYNC_POSITION), ...change });
  }
}
