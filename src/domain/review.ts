import { MONTHS, monthOf, yearOf, type Day } from './calendar';
import type { Catalog } from './catalog';
import { goalsOfYear } from './goals';
import { habitsInOrder } from './habits';
import type { Habit, Status } from './records';
import { isShown } from './sessions';

export interface YearReview {
  goals: Record<Status, number>;
  /** Tasks done in each month, January first. A locked month is null. */
  months: (number | null)[];
  /** Each habit's points by month, or null when locked. */
  habits: { habit: Habit; points: number[] }[] | null;
}

export function reviewYear(catalog: Catalog, year: number): YearReview & { months: number[] } {
  const goals = { done: 0, open: 0, skipped: 0 };
  for (const { status } of goalsOfYear(catalog, year)) goals[status] += 1;

  const months = MONTHS.map(() => 0);
  const rows = new Map(habitsInOrder(catalog).map((habit) => [habit.id, { habit, points: MONTHS.map(() => 0) }]));
  const prefix = `${year}-`;
  for (const task of catalog.live.task.values()) {
    if (task.status !== 'done' || !task.date.startsWith(prefix) || !isShown(catalog, task)) continue;
    const index = monthOf(task.date) - 1;
    const points = rows.get(catalog.series.get(task.ruleId ?? '')?.habitId ?? '')?.points;
    months[index] = (months[index] ?? 0) + 1;
    if (points) points[index] = (points[index] ?? 0) + 1;
  }
  const habits = [...rows.values()].filter(({ habit, points }) => !habit.archived || points.some(Boolean));
  return { goals, months, habits };
}

/** The totals and the current month. The locked figures are left out, not just covered. */
export const freeReview = (review: YearReview, year: number, today: Day): YearReview => ({
  goals: review.goals,
  months: review.months.map((done, index) => (year === yearOf(today) && index + 1 === monthOf(today) ? done : null)),
  habits: null,
});
