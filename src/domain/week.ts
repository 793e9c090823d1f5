import { addDays, daysBetween, daysOfWeek, firstDayOfWeek, lastDayOfWeek, type Day, type Today } from './calendar';
import type { Catalog } from './catalog';
import { compareText, type Task } from './records';
import { isShown, type Projection } from './sessions';

export interface DayPlan {
  date: Day;
  tasks: Task[];
}

export interface WeekView {
  overdue: Task[];
  /** Today to the week's last day. */
  days: DayPlan[];
  /** Seven days on the week's last day, and none before it. */
  nextWeek: DayPlan[];
  clearedToday: Task[];
  later: Task[];
}

/** The first day of each week that the Week list displays. */
export function weeksOnScreen(today: Day, weekStart: number): Day[] {
  const first = firstDayOfWeek(today, weekStart);
  return today === lastDayOfWeek(today, weekStart) ? [first, addDays(today, 1)] : [first];
}

const inListOrder = (a: Task, b: Task): number =>
  compareText(a.date, b.date) || a.sortOrder - b.sortOrder || compareText(a.text, b.text) || compareText(a.id, b.id);

export function buildWeek(catalog: Catalog, projections: readonly Projection[], today: Today): WeekView {
  const { weekStart } = catalog.settings;
  const emptyPlan = (date: Day): DayPlan => ({ date, tasks: [] });
  const nextStart = weeksOnScreen(today.date, weekStart)[1];
  const view: WeekView = {
    overdue: [],
    days: daysBetween(today.date, lastDayOfWeek(today.date, weekStart)).map(emptyPlan),
    nextWeek: nextStart ? daysOfWeek(nextStart, weekStart).map(emptyPlan) : [],
    clearedToday: [],
    later: [],
  };
  const onScreen = new Map([...view.days, ...view.nextWeek].map(({ date, tasks }) => [date, tasks]));

  const stored = Array.from(catalog.currentTasks(today.date)).filter((task) => isShown(catalog, task));
  const projected = projections
    .filter(({ task }) => task.date < today.date || onScreen.has(task.date))
    .filter(({ task, day }) => !catalog.holderOf(task.ruleId, day))
    .map(({ task }) => task);

  for (const task of stored.concat(projected).sort(inListOrder)) {
    if (task.date >= today.date) (onScreen.get(task.date) ?? view.later).push(task);
    else if (task.status === 'open') view.overdue.push(task);
    else if (wasClearedOn(task, today)) view.clearedToday.push(task);
  }
  return view;
}

const wasClearedOn = ({ clearedAt }: Task, today: Today): boolean =>
  clearedAt !== null && clearedAt >= today.startsAt && clearedAt < today.endsAt;

export const tasksIn = (view: WeekView): Task[] =>
  [view.overdue, ...[...view.days, ...view.nextWeek].map(({ tasks }) => tasks), view.clearedToday, view.later].flat();

/** Today's rows and the overdue ones finished today. A skipped task counts for neither side. */
export function progressToday(view: WeekView): { done: number; total: number } {
  const counted = [...(view.days[0]?.tasks ?? []), ...view.clearedToday].filter(({ status }) => status !== 'skipped');
  return { done: counted.filter(({ status }) => status === 'done').length, total: counted.length };
}
