import { randomUUID } from 'node:crypto';

import { addDays, daysBetween } from '@/domain/calendar';
import { purchaseOf } from '@/domain/entitlement';
import { DEFAULT_LIST, DEFAULT_SETTINGS, idNamed } from '@/domain/records';
import { displayedWeek } from '@/domain/sessions';

const LONG_AGO = '2016-01-01T00:00:00.000Z';
export const DAILY = [1, 2, 3, 4, 5, 6, 7];

const common = () => ({ id: randomUUID(), updatedAt: LONG_AGO, deletedAt: null });

export const task = (text, date, rest = {}) => ({
  kind: 'task',
  ...common(),
  listId: DEFAULT_LIST.id,
  text,
  date,
  status: 'open',
  doneAt: null,
  clearedAt: null,
  ruleId: null,
  originalDate: null,
  sortOrder: 1,
  ...rest,
});

export function rule(text, weekdays, startDate, rest = {}) {
  const base = { ...common(), ...rest };
  const terms = {
    listId: DEFAULT_LIST.id,
    text,
    weekdays,
    habitId: null,
    startDate,
    endDate: null,
    createdAt: LONG_AGO,
  };
  return { kind: 'rule', seriesId: base.id, ...terms, ...base };
}

export const session = (ofRule, date, rest = {}) =>
  task(ofRule.text, date, {
    id: idNamed(`${ofRule.seriesId}/${date}`),
    ruleId: ofRule.seriesId,
    originalDate: date,
    sortOrder: 0,
    ...rest,
  });

export const ticked = (ofRule, first, last) =>
  daysBetween(first, last).map((date) => session(ofRule, date, { status: 'done', doneAt: `${date}T12:00:00.000Z` }));

export const habit = (name, rest = {}) => ({
  kind: 'habit',
  ...common(),
  name,
  color: '#3F83C0',
  allowDayOff: false,
  archived: false,
  createdAt: LONG_AGO,
  ...rest,
});

export const list = (name, rest = {}) => ({
  kind: 'list',
  ...common(),
  name,
  sortOrder: 1,
  createdAt: LONG_AGO,
  ...rest,
});

export const goal = (text, year, rest = {}) => ({
  kind: 'goal',
  ...common(),
  year,
  month: null,
  text,
  status: 'open',
  doneAt: null,
  sortOrder: 1,
  ...rest,
});

export const week = (startDate) => ({ ...displayedWeek(startDate), updatedAt: LONG_AGO });
export const settings = (rest) => ({ ...DEFAULT_SETTINGS, updatedAt: LONG_AGO, ...rest });
export const pro = (expiresAt = null) => ({
  ...purchaseOf(expiresAt ? 'yearly' : 'lifetime', expiresAt),
  updatedAt: LONG_AGO,
});

export const overdueTasks = (count, before) =>
  Array.from({ length: count }, (_, index) =>
    task(`Errand ${index + 1}`, addDays(before, -1), { sortOrder: index + 1 }),
  );
