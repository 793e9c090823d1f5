import type { Day } from '@/domain/calendar';
import type { Status, Task } from '@/domain/records';
import { deleteTask, formFor, repeats, reviseTask, type Scope, type TaskForm } from '@/domain/repeats';
import { moveTasks, newTasks, withStatus } from '@/domain/tasks';
import { commonWords } from '@/i18n/common';
import { briefDate } from '@/i18n/dates';
import { taskWords, weekWords } from '@/i18n/week';

import { announce, editContext, save } from './changeStore';
import { catalog } from './database';
import { saveLines } from './entryActions';
import { findTask, useWeek } from './weekStore';

/** Acts on the task as it is now, since sync or another window may have changed it while a sheet was open. */
function withTask(id: string, act: (task: Task) => void): void {
  const task = findTask(id);
  if (task) act(task);
}

export const addTasks = (date: Day, lines: readonly string[]): void =>
  saveLines(lines, (texts) => newTasks(editContext(), date, texts));

export const setTaskStatus = (id: string, status: Status): void =>
  withTask(id, (task) => save([withStatus(editContext(), task, status)], commonWords.did[status](task.text)));

export const moveTask = (id: string, date: Day): void =>
  withTask(id, (task) => {
    const context = editContext();
    save(moveTasks(context, [task], date), weekWords.moved(task.text, briefDate(date, context.today)));
  });

export function moveOverdueToToday(): void {
  const context = editContext();
  const { overdue } = useWeek.getState();
  const moved = moveTasks(context, overdue, context.today);
  const description = weekWords.movedAll(moved.length, overdue.length - moved.length);
  if (moved.length === 0) announce(description);
  else save(moved, description);
}

export function skipOverdue(): void {
  const context = editContext();
  const skipped = useWeek.getState().overdue.map((task) => withStatus(context, task, 'skipped'));
  save(skipped, weekWords.skippedAll(skipped.length));
}

export const taskForm = (task: Task): TaskForm => formFor(catalog, task);

export const taskRepeats = (task: Task): boolean => repeats(catalog, task);

export const saveTask = (id: string, form: TaskForm, scope: Scope): void =>
  withTask(id, (task) => {
    const context = editContext();
    const records = reviseTask(context, task, form, scope);
    const shifted = records.find((record) => record.kind === 'task' && record.id === id && record.date !== task.date);
    const description =
      shifted?.kind === 'task'
        ? taskWords.repeatsFrom(form.text, briefDate(shifted.date, context.today))
        : commonWords.did.saved(form.text);
    save(records, description);
  });

export const removeTask = (id: string, scope: Scope): void =>
  withTask(id, (task) => {
    const describe = scope === 'future' ? taskWords.ended : commonWords.did.deleted;
    save(deleteTask(editContext(), task, scope), describe(task.text));
  });
