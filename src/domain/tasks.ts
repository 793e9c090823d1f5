import { daysOfWeek, type Day, type Stamp } from './calendar';
import type { Catalog } from './catalog';
import { DEFAULT_LIST, UNSTAMPED, nextSortOrder, type Status, type Task } from './records';
import { isSession } from './sessions';

/** What an edit needs to know about the world. */
export interface EditContext {
  catalog: Catalog;
  today: Day;
  now: Stamp;
  newId: () => string;
}

const endOfDay = ({ catalog, today }: EditContext, date: Day): number =>
  nextSortOrder(Array.from(catalog.currentTasks(today)).filter((task) => task.date === date));

export function newTasks(context: EditContext, date: Day, texts: readonly string[]): Task[] {
  const firstPlace = endOfDay(context, date);
  return texts.map((text, index) => ({
    kind: 'task',
    id: context.newId(),
    ...UNSTAMPED,
    listId: DEFAULT_LIST.id,
    text,
    date,
    status: 'open',
    doneAt: null,
    clearedAt: null,
    ruleId: null,
    originalDate: null,
    sortOrder: firstPlace + index,
  }));
}

export function withStatus({ today, now }: EditContext, task: Task, status: Status): Task {
  return {
    ...task,
    status,
    doneAt: status === 'done' ? now : null,
    clearedAt: status !== 'open' && task.date < today ? now : null,
  };
}

/** The days that the Move sheet leads with: what remains of this week, or of a session's own week. */
export function moveTargets(task: Task, today: Day, weekStart: number): Day[] {
  const week = daysOfWeek(isSession(task) ? task.originalDate : today, weekStart);
  return week.filter((day) => day >= today && day !== task.date);
}

/** Moves those tasks that may go to `date` to the end of that day, in order. */
export function moveTasks(context: EditContext, tasks: readonly Task[], date: Day): Task[] {
  const week = daysOfWeek(date, context.catalog.settings.weekStart);
  const firstPlace = endOfDay(context, date);
  return tasks
    .filter((task) => task.date !== date && (!isSession(task) || week.includes(task.originalDate)))
    .map((task, index) => ({
      ...task,
      date,
      sortOrder: firstPlace + index,
      status: task.status === 'skipped' ? 'open' : task.status,
      clearedAt: task.status === 'done' && date < context.today ? context.now : null,
    }));
}
