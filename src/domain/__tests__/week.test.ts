import * as fc from 'fast-check';

import { settings, task } from '@/testing/builders';
import { plannerOn } from '@/testing/planner';

import { addDays, todayAt } from '../calendar';

const ZONES = [
  'Pacific/Kiritimati',
  'Pacific/Pago_Pago',
  'America/Santiago',
  'America/Havana',
  'Europe/London',
  'Asia/Kathmandu',
  'Australia/Lord_Howe',
];
const moment = fc.integer({ min: Date.UTC(2020, 0, 1), max: Date.UTC(2032, 0, 1) });
const zone = fc.constantFrom(...ZONES);
const localDay = (ms, timeZone) => new Date(ms).toLocaleDateString('en-CA', { timeZone });
const isoWeekday = (day) => new Date(`${day}T12:00:00Z`).getUTCDay() || 7;

test('today starts and ends at local midnight in every zone', () => {
  const check = (ms, timeZone) => {
    const { date, startsAt, endsAt } = todayAt(ms, timeZone);
    const [start, end] = [Date.parse(startsAt), Date.parse(endsAt)];
    expect([start - 1, start, ms, end - 1, end].map((at) => localDay(at, timeZone))).toEqual([
      addDays(date, -1),
      date,
      date,
      date,
      addDays(date, 1),
    ]);
  };
  // Santiago and Havana skip midnight itself when summer time starts.
  const examples = [
    [Date.UTC(2026, 8, 6, 12), 'America/Santiago'],
    [Date.UTC(2026, 8, 5, 12), 'America/Santiago'],
    [Date.UTC(2026, 2, 8, 12), 'America/Havana'],
    [Date.UTC(2026, 9, 25, 12), 'Europe/London'],
  ];
  fc.assert(fc.property(moment, zone, check), { seed: 1, numRuns: 200, examples });
});

test('for any zone and week start, the days run to the week’s end and every open task shows once', () => {
  const tasks = fc.array(fc.tuple(fc.integer({ min: -400, max: 20 }), fc.constantFrom('open', 'done', 'skipped')), {
    maxLength: 20,
  });
  const check = (ms, timeZone, weekStart, drafts) => {
    const today = localDay(ms, timeZone);
    const records = drafts.map(([offset, status]) => task('Task', addDays(today, offset), { status }));
    const planner = plannerOn(ms, [settings({ weekStart }), ...records], timeZone);
    const { days, nextWeek, overdue } = planner.look();

    const expectedDays = [today];
    while (isoWeekday(addDays(expectedDays.at(-1), 1)) !== weekStart)
      expectedDays.push(addDays(expectedDays.at(-1), 1));
    expect(days.map(({ date }) => date)).toEqual(expectedDays);
    expect(nextWeek.map(({ date }) => date)).toEqual(
      days.length === 1 ? [1, 2, 3, 4, 5, 6, 7].map((offset) => addDays(today, offset)) : [],
    );

    const late = drafts
      .filter(([offset, status]) => offset < 0 && status === 'open')
      .map(([offset]) => addDays(today, offset));
    expect(overdue.map(({ date }) => date)).toEqual(late.sort());
    const ids = (rows) =>
      rows
        .filter(({ status }) => status === 'open')
        .map(({ id }) => id)
        .sort();
    expect(ids(planner.rows())).toEqual(ids(records));
  };
  fc.assert(fc.property(moment, zone, fc.integer({ min: 1, max: 7 }), tasks, check), { seed: 2, numRuns: 200 });
});

test('"Cleared today" empties at midnight', () => {
  const planner = plannerOn('2026-12-09', [task('Pay rent', '2026-11-02')]);
  planner.setStatus(planner.rows()[0], 'skipped');
  expect(planner.look().clearedToday).toMatchObject([{ date: '2026-11-02', status: 'skipped' }]);
  planner.goTo('2026-12-10');
  expect(planner.rows()).toEqual([]);
});

test('moving a skipped task reopens it, and moving a done one does not', () => {
  const planner = plannerOn('2026-12-09', [
    task('A', '2026-12-09', { status: 'skipped' }),
    task('B', '2026-12-09', { status: 'done' }),
  ]);
  for (const row of planner.rows()) planner.move(row, '2026-12-10');
  expect(planner.rows().map(({ status }) => status)).toEqual(['open', 'done']);
});
