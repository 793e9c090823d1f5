import { useEffect, useState } from 'react';

/** A cleared row holds its place this long, so that the second tap of a double tap lands on it, not on the next row. */
export const ROW_HOLD_MS = 350;
export const ROW_COLLAPSE_MS = 150;
/** A larger change, such as a bulk action, is shown at once. */
const MOST_ANIMATED = 3;

export interface Presence<T> {
  id: string;
  /** Null for a row that leaves only a closing gap. */
  item: T | null;
  phase: 'entering' | 'present' | 'leaving';
}

const present = <T extends { id: string }>(item: T): Presence<T> => ({ id: item.id, item, phase: 'present' });

/** The items as rows, with those that have just left kept in place. `farewell` gives what such a row shows. */
export function useRowPresence<T extends { id: string }>(
  items: readonly T[],
  farewell?: (item: T) => T | null,
): Presence<T>[] {
  const [state, setState] = useState(() => ({ items, rows: items.map(present) }));
  let { rows } = state;
  if (state.items !== items) {
    rows = reconcile(rows, items, farewell);
    setState({ items, rows });
  }

  useEffect(() => {
    if (!rows.some(({ phase }) => phase === 'leaving')) return undefined;
    const timer = setTimeout(
      () => setState((last) => ({ ...last, rows: last.rows.filter(({ phase }) => phase !== 'leaving') })),
      ROW_HOLD_MS + ROW_COLLAPSE_MS,
    );
    return () => clearTimeout(timer);
  }, [rows]);
  return rows;
}

function reconcile<T extends { id: string }>(
  last: readonly Presence<T>[],
  items: readonly T[],
  farewell?: (item: T) => T | null,
): Presence<T>[] {
  const lastIds = new Set(last.map(({ id }) => id));
  const ids = new Set(items.map(({ id }) => id));
  const arrived = items.filter(({ id }) => !lastIds.has(id)).length;
  const left = last.filter(({ id, phase }) => phase !== 'leaving' && !ids.has(id)).length;
  if (arrived + left > MOST_ANIMATED) return items.map(present);

  const rows = items.map((item): Presence<T> => ({
    id: item.id,
    item,
    phase: lastIds.has(item.id) ? 'present' : 'entering',
  }));
  last.forEach((row, index) => {
    if (ids.has(row.id)) return;
    const item = row.phase === 'leaving' ? row.item : ((row.item && farewell?.(row.item)) ?? null);
    rows.splice(index, 0, { id: row.id, item, phase: 'leaving' });
  });
  return rows;
}
