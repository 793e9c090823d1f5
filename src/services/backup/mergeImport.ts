import type { Database } from '@/data/database';
import { nextTurn } from '@/data/fold';
import type { PlannerRecord } from '@/domain/records';
import { schedulesLast } from '@/domain/sessions';

import { IMPORT_STEP } from './exportFormat';

/** Keeps each record that is newer than the device's own, and returns how many those were. */
export async function mergeImport(
  database: Database,
  records: readonly PlannerRecord[],
  onProgress: (share: number) => void,
): Promise<number> {
  await database.loadHistory();
  const ordered = schedulesLast(records);
  let merged = 0;
  for (let start = 0; start < ordered.length; start += IMPORT_STEP) {
    onProgress(start / ordered.length);
    await nextTurn();
    const newer = ordered
      .slice(start, start + IMPORT_STEP)
      .filter((record) => record.updatedAt > (database.ledger.entryFor(record)?.record.updatedAt ?? ''));
    database.store(newer.map((record) => ({ record, queued: true })));
    merged += newer.length;
  }
  await database.flush();
  return merged;
}
