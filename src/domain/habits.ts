import { dayNumber, weekStartNumber, type Day } from './calendar';
import type { Catalog } from './catalog';
import { compareText, type Habit, type Status } from './records';
import type { Series } from './series';
import { forEachVacantSession, isUnscheduled } from './sessions';

export const HABIT_COLOURS = {
  blue: '#3F83C0',
  teal: '#23908C',
  green: '#3D9160',
  amber: '#B27616',
  rose: '#C9588A',
  violet: '#8573DC',
} as const;

/** One session of a habit. `day` is a day number. */
export interface Dot {
  day: number;
  originalDay: number;
  status: Status;
}

export interface HabitScore {
  points: number;
  streak: number;
  best: number;
}

export const seriesOfHabit = (catalog: Catalog, habitId: string): Series[] =>
  [...catalog.series.values()].filter((series) => series.habitId === habitId);

export const habitsInOrder = (catalog: Catalog): Habit[] =>
  [...catalog.live.habit.values()].sort((a, b) => compareText(a.createdAt, b.createdAt) || compareText(a.id, b.id));

/** Every stored session, and every scheduled day up to `through` that has none, in date order. */
export function dotsOf(catalog: Catalog, habitId: string, through: Day): Dot[] {
  const dots: Dot[] = [];
  for (const series of seriesOfHabit(catalog, habitId)) {
    catalog.forEachStoredSession(series.id, (task, originalDay) => {
      const day = task.date === task.originalDate ? originalDay : dayNumber(task.date);
      if (!isUnscheduled(catalog, task)) dots.push({ day, originalDay, status: task.status });
    });
    const first = Math.min(...series.rules.map(({ startDate }) => dayNumber(startDate)));
    const everyDay = new Uint8Array(Math.max(0, dayNumber(through) - first + 1)).fill(1);
    forEachVacantSession(catalog, series, first, everyDay, (day) =>
      dots.push({ day, originalDay: day, status: 'open' }),
    );
  }
  return dots.sort((a, b) => a.day - b.day || a.originalDay - b.originalDay);
}

export function scoreDots(dots: readonly Dot[], allowDayOff: boolean, today: Day, weekStart: number): HabitScore {
  const todayNumber = dayNumber(today);
  const score = { points: 0, streak: 0, best: 0 };
  let weekOfLastMiss: number | null = null;
  for (const { day, status } of dots) {
    if (status === 'done') {
      score.points += 1;
      score.streak += 1;
      score.best = Math.max(score.best, score.streak);
    } else if (status === 'skipped' || day < todayNumber) {
      const week = weekStartNumber(day, weekStart);
      if (!allowDayOff || week === weekOfLastMiss) score.streak = 0;
      weekOfLastMiss = week;
    }
  }
  return score;
}

export function dotsBetween(dots: readonly Dot[], first: Day, last: Day): Dot[] {
  const [from, to] = [dayNumber(first), dayNumber(last)];
  return dots.filter(({ day }) => day >= from && day <= to);
}
