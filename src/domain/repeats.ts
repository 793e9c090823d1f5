import { addDays, daysBetween, firstDayOfWeek, lastDayOfWeek, weekdayOf, type Day } from './calendar';
import type { Catalog } from './catalog';
import { UNSTAMPED, stampAfter, type PlannerRecord, type RepeatRule, type Task } from './records';
import { ruleOn, type Series } from './series';
import { followsRule, isSession, type Session } from './sessions';
import type { EditContext } from './tasks';

/** What Task Detail edits. */
export interface TaskForm {
  text: string;
  listId: string;
  weekdays: number[];
  habitId: string | null;
}

export type Scope = 'future' | 'only';

type RuleTerms = Pick<RepeatRule, 'text' | 'listId' | 'weekdays' | 'startDate' | 'endDate'>;

const seriesOf = (catalog: Catalog, task: Task): Series | undefined =>
  isSession(task) ? catalog.series.get(task.ruleId) : undefined;
const laterOf = (a: Day, b: Day): Day => (a > b ? a : b);
const weekdaysKey = (weekdays: readonly number[]): string => [...weekdays].sort().join();

export const repeats = (catalog: Catalog, task: Task): boolean => seriesOf(catalog, task) !== undefined;

export function formFor(catalog: Catalog, task: Task): TaskForm {
  const series = seriesOf(catalog, task);
  const rule = series && (ruleOn(series, task.originalDate ?? task.date) ?? series.rules[0]);
  return {
    text: task.text,
    listId: catalog.listFor(task.listId).id,
    weekdays: rule?.weekdays ?? [],
    habitId: series?.habitId ?? null,
  };
}

export interface FormChanges {
  wording: boolean;
  days: boolean;
  habit: boolean;
}

export const changesBetween = (before: TaskForm, after: TaskForm): FormChanges => ({
  wording: before.text !== after.text || before.listId !== after.listId,
  days: weekdaysKey(before.weekdays) !== weekdaysKey(after.weekdays),
  habit: before.habitId !== after.habitId,
});

/** The records that saving Task Detail writes. `scope` matters only for a session. */
export function reviseTask(context: EditContext, task: Task, form: TaskForm, scope: Scope): PlannerRecord[] {
  const changed = changesBetween(formFor(context.catalog, task), form);
  const reworded = { ...task, text: form.text, listId: form.listId };
  const series = seriesOf(context.catalog, task);
  if (!series || !isSession(task)) {
    if (changed.days) return startRepeat(context, reworded, form);
    return changed.wording ? [reworded] : [];
  }

  const records: PlannerRecord[] = changed.habit ? linkHabit(series, form.habitId) : [];
  if (changed.wording) records.push(reworded);
  if (!changed.days && (!changed.wording || scope === 'only')) return records;

  const span = scope === 'future' ? { startDate: task.originalDate, endDate: null } : restOfWeek(context, task);
  const { text, listId, weekdays } = form;
  const terms = changed.days
    ? [{ text, listId, weekdays, ...span }]
    : scheduleFrom(series, span.startDate).map((rule) => ({ ...rule, text, listId }));
  records.push(...appendRules(context, series, terms));

  // A session that was touched and reopened is stored, so it no longer takes its wording from the rule.
  if (changed.wording) {
    context.catalog.forEachStoredSession(series.id, (other) => {
      const inSpan = other.date >= span.startDate && (span.endDate === null || other.date <= span.endDate);
      if (other.id !== task.id && inSpan && followsRule(other)) records.push({ ...other, text, listId });
    });
  }
  return records;
}

/** "This and future" ends the repeat and keeps every tick, this session's included. */
export function deleteTask(context: EditContext, task: Task, scope: Scope): PlannerRecord[] {
  const tombstone = { ...task, deletedAt: context.now };
  const series = seriesOf(context.catalog, task);
  if (!series || !isSession(task) || scope === 'only') return [tombstone];
  const { text, listId, originalDate: startDate } = task;
  const stop = appendRules(context, series, [{ text, listId, weekdays: [], startDate, endDate: null }]);
  return task.status === 'done' ? stop : [...stop, tombstone];
}

function startRepeat(context: EditContext, task: Task, form: TaskForm): PlannerRecord[] {
  const id = context.newId();
  const startDate = laterOf(task.date, context.today);
  const rule: RepeatRule = {
    kind: 'rule',
    id,
    ...UNSTAMPED,
    ...form,
    seriesId: id,
    startDate,
    endDate: null,
    createdAt: context.now,
  };
  const candidates =
    task.status === 'open' ? [task.date, ...daysBetween(startDate, addDays(startDate, 6))] : [task.date];
  const date = candidates.find((day) => form.weekdays.includes(weekdayOf(day)));
  if (!date) return [rule, task];
  return [rule, { ...task, date, ruleId: id, originalDate: date, sortOrder: date === task.date ? task.sortOrder : 0 }];
}

/** The session's week, less the days already gone before it: a change for one week makes no new red rows there. */
function restOfWeek({ catalog, today }: EditContext, { originalDate }: Session): { startDate: Day; endDate: Day } {
  const { weekStart } = catalog.settings;
  return {
    startDate: laterOf(firstDayOfWeek(originalDate, weekStart), originalDate < today ? originalDate : today),
    endDate: lastDayOfWeek(originalDate, weekStart),
  };
}

/** The rules still in force from `day` on, cut to start there, so that new wording keeps one-week changes and stops. */
function scheduleFrom(series: Series, day: Day): RuleTerms[] {
  const reaching = series.rules
    .filter((rule) => rule.endDate === null || rule.endDate >= day)
    .map((rule) => ({ ...rule, startDate: laterOf(rule.startDate, day) }));
  return reaching.filter(
    (rule, index) =>
      !reaching.slice(index + 1).some((next) => next.endDate === null && next.startDate <= rule.startDate),
  );
}

function appendRules({ now, newId }: EditContext, series: Series, terms: readonly RuleTerms[]): RepeatRule[] {
  let createdAt = series.rules.at(-1)?.createdAt ?? now;
  return terms.map((term) => {
    createdAt = stampAfter(createdAt, Date.parse(now));
    return { ...term, kind: 'rule', id: newId(), ...UNSTAMPED, seriesId: series.id, habitId: null, createdAt };
  });
}

const linkHabit = (series: Series, habitId: string | null): RepeatRule[] =>
  series.rules.slice(0, 1).map((first) => ({ ...first, habitId }));
