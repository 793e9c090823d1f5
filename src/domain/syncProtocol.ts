import type { Stamp } from './calendar';
import { checkRecord, type PlannerRecord } from './schema';

/** The most records in one push, and in one page of a pull. */
export const BATCH_LIMIT = 1000;
/** A stamp further ahead than this would beat every honest edit for too long. */
const FUTURE_LIMIT_MS = 3_600_000;

/** Where a device stands. Each is null before its first sync. */
export interface Bookmark {
  /** The user's data space, so that one account's data never goes to another. */
  space: string | null;
  /** The server's change time that the device has pulled up to. */
  since: Stamp | null;
  /** Names the server's last write that the device knows of. A restored backup doesn't know the name. */
  checkpoint: string | null;
}

export interface Reply extends Bookmark {
  serverTime: Stamp;
  /** The server has lost writes that the device knows of, and did nothing for this request. */
  rewound: boolean;
  /** For a pull, the page. For a push, the server's copies that were as new or newer, and so stood. */
  records: unknown[];
}

export interface PullReply extends Reply {
  /** How many records follow this page. */
  remaining: number;
}

export interface PushReply extends Reply {
  refused: { index: number; field: string }[];
}

export interface SyncServer {
  pull(bookmark: Bookmark): Promise<PullReply>;
  push(bookmark: Bookmark, records: readonly unknown[]): Promise<PushReply>;
}

/** A failure that trying again won't mend. Any other error counts as being offline. */
export class SyncRefusal extends Error {
  constructor(readonly reason: 'signedOut' | 'otherAccount' | 'outdated') {
    super(reason);
  }
}

export interface Provider {
  name: string;
  issuer: string;
  clientId: string;
  phoneClientId: string;
}

/** Sorts a push into sound records and refusals, so that one bad record doesn't hold up the rest. */
export function screenPush(
  inputs: readonly unknown[],
  nowMs: number,
): { sound: PlannerRecord[]; refused: PushReply['refused'] } {
  const sound: PlannerRecord[] = [];
  const refused: PushReply['refused'] = [];
  inputs.forEach((input, index) => {
    const result = checkRecord(input);
    if ('badField' in result) refused.push({ index, field: result.badField });
    else if (Date.parse(result.record.updatedAt) > nowMs + FUTURE_LIMIT_MS) refused.push({ index, field: 'updatedAt' });
    else sound.push(result.record);
  });
  return { sound, refused };
}
