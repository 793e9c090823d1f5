import { MONTHS } from './calendar';
import type { Catalog } from './catalog';
import { compareText, type Goal } from './records';

/** Null stands for "Any time". */
export const GOAL_MONTHS: readonly (number | null)[] = [null, ...MONTHS];

export const goalsOfYear = (catalog: Catalog, year: number): Goal[] =>
  [...catalog.live.goal.values()]
    .filter((goal) => goal.year === year)
    .sort((a, b) => a.sortOrder - b.sortOrder || compareText(a.id, b.id));
