import type { Stamp } from './calendar';
import type { PlannerRecord } from './records';

export interface Change {
  /** Missing where the change created the record. */
  before: PlannerRecord | undefined;
  after: PlannerRecord;
}

/** Takes back only the fields that the change set, so that later edits to the same record survive. */
export function revert({ before, after }: Change, current: PlannerRecord | undefined, now: Stamp): PlannerRecord {
  const base = current?.kind === after.kind ? current : after;
  if (!before) return { ...base, deletedAt: now };
  const written: Record<string, unknown> = after;
  const overwritten = Object.entries(before).filter(([field, value]) => written[field] !== value);
  return { ...base, ...Object.fromEntries(overwritten) };
}
