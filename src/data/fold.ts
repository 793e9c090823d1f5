import type { Day } from '@/domain/calendar';

import type { Disk } from './disk';
import { ASIDE, HEAD, JOURNAL, SHELF, decode, encode, encodeHead, latestVersions, shelfOf, type Entry } from './layout';

interface FoldOptions {
  horizon: Day;
  /** Shelves to write again even if the journal has nothing for them. */
  rewrite: Iterable<string>;
  newId: () => string;
  onDamage: () => void;
}

/**
 * Moves the journal onto the shelves. It works from the disk, not from memory, so it keeps other windows' changes.
 * The journal goes last, so a fold that dies half way is simply done again.
 */
export function foldJournal(disk: Disk, { horizon, rewrite, newId, onDamage }: FoldOptions): Promise<void> {
  async function salvage(key: string, text: string | undefined): Promise<Entry[]> {
    const { entries, damaged } = decode(text);
    if (damaged && text !== undefined) {
      onDamage();
      await disk.write([[`${ASIDE}${key}/${newId()}`, text]]);
    }
    return entries;
  }
  const salvageKey = async (key: string): Promise<Entry[]> => salvage(key, (await disk.read(key)).get(key));

  return disk.exclusively('fold', async () => {
    const journal = await disk.read(JOURNAL);
    const arrivals = new Map<string, Entry[]>(Array.from(rewrite, (shelf) => [shelf, []]));
    for (const [key, text] of journal) {
      for (const entry of await salvage(key, text)) {
        const shelf = shelfOf(entry.record);
        if (!arrivals.has(shelf)) arrivals.set(shelf, []);
        arrivals.get(shelf)?.push(entry);
      }
      await nextTurn();
    }

    for (const [shelf, entries] of arrivals) {
      // The head repeats part of its shelf, and so saves that part when the shelf is unreadable.
      const kept = await Promise.all([salvageKey(SHELF + shelf), salvageKey(HEAD + shelf)]);
      const merged = latestVersions([...kept, entries].flat());
      await disk.write([
        [SHELF + shelf, encode(merged)],
        [HEAD + shelf, encodeHead(merged, horizon)],
      ]);
    }
    await disk.write([], [...journal.keys()]);
  });
}

/** Lets taps and frames through in the middle of long work. */
export const nextTurn = (): Promise<void> => new Promise((resolve) => setTimeout(resolve, 0));
