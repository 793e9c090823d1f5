import { EPOCH } from '@/domain/calendar';
import { Catalog } from '@/domain/catalog';
import {
  DEFAULT_LIST,
  DEFAULT_SETTINGS,
  keyOf,
  kindOf,
  stampAfter,
  type Kind,
  type PlannerRecord,
} from '@/domain/records';

import { supersedes, type Entry } from './layout';

/** An edit's revision jumps this far, so it outranks whatever bookkeeping another window does at the same moment. */
const EDIT_LEAD = 1000;
/** A record that is new here starts this far back: behind a simultaneous edit, and ahead of any old, unread copy. */
const ARRIVAL_LAG = 60_000;

export type Version = Omit<Entry, 'revision'>;

/** The latest version of each record, in memory. */
export class Ledger {
  readonly catalog = new Catalog();
  private readonly entries = new Map<string, Entry>();
  private readonly queue = new Map<string, Entry>();

  constructor() {
    this.absorb([DEFAULT_LIST, DEFAULT_SETTINGS].map((record) => ({ record, revision: 0, queued: false })));
  }

  entryFor(record: PlannerRecord): Entry | undefined {
    return this.entries.get(keyOf(record));
  }

  all(): Entry[] {
    return [...this.entries.values()];
  }

  queued(): Entry[] {
    return [...this.queue.values()];
  }

  /** Keeps the entries that are newer than what it has, and returns their kinds. */
  absorb(entries: Iterable<Entry>): Set<Kind> {
    const kinds = new Set<Kind>();
    for (const entry of entries) {
      const key = keyOf(entry.record);
      const previous = this.entries.get(key);
      if (!supersedes(entry, previous)) continue;
      this.entries.set(key, entry);
      if (entry.queued) this.queue.set(key, entry);
      else this.queue.delete(key);
      if (entry.record === previous?.record) continue;
      this.catalog.put(entry.record, previous?.record);
      kinds.add(kindOf(entry.record));
    }
    return kinds;
  }

  entryForEdit(record: PlannerRecord, nowMs: number): Entry {
    const previous = this.entryFor(record);
    const lastStamp = previous?.record.updatedAt ?? EPOCH;
    return {
      record: { ...record, updatedAt: stampAfter(lastStamp, nowMs) },
      revision: Math.max(nowMs, (previous?.revision ?? 0) + EDIT_LEAD),
      queued: true,
      follows: previous?.follows ?? lastStamp,
    };
  }

  entryForVersion(version: Version, nowMs: number): Entry {
    return { ...version, revision: (this.entryFor(version.record)?.revision ?? nowMs - ARRIVAL_LAG) + 1 };
  }
}
