import { DAILY, habit, rule, task } from '@/testing/builders';
import { plannerOn } from '@/testing/planner';

import { dotsOf } from '../habits';
import { moveTargets } from '../tasks';

const dec = (day) => `2026-12-${String(day).padStart(2, '0')}`;
const gym = (today = 7) => plannerOn(dec(today), [rule('Gym', [1, 3, 5], dec(7))]);

test('a task becomes its weekday’s session, with no twin', () => {
  const planner = plannerOn(dec(9), [task('Run', dec(9))]);
  const { id } = planner.on(dec(9));
  planner.revise(planner.on(dec(9)), { weekdays: [1, 3, 6] });
  expect(planner.brief()).toEqual(['9 Run', '12 Run']);
  expect(planner.on(dec(9)).id).toBe(id);
});

test('an open task on another weekday becomes the first session, also in a week not displayed yet', () => {
  const planner = plannerOn(dec(9), [task('Bins', dec(9))]);
  planner.revise(planner.on(dec(9)), { weekdays: [1] });
  expect(planner.look().later).toMatchObject([{ date: dec(14) }]);
  planner.goTo(dec(14));
  expect(planner.brief()).toEqual(['14 Bins']);
});

test('a done task on another weekday stays as it is', () => {
  const planner = plannerOn(dec(9), [task('Run', dec(9), { status: 'done' })]);
  planner.revise(planner.on(dec(9)), { weekdays: [6] });
  expect(planner.rows()).toMatchObject([
    { date: dec(9), ruleId: null },
    { date: dec(12), status: 'open' },
  ]);
});

test('a repeat begun on an overdue task starts today, and that task stays red', () => {
  const planner = plannerOn(dec(11), [task('Read', dec(7))]);
  planner.revise(planner.on(dec(7)), { weekdays: DAILY });
  expect(planner.brief()).toEqual(['7 Read', '11 Read', '12 Read', '13 Read']);
});

test('"This and future" keeps done, skipped and moved sessions, and rewords reopened ones', () => {
  const planner = plannerOn(dec(7), [rule('Gym', DAILY, dec(7))]);
  planner.setStatus(planner.on(dec(9)), 'done');
  planner.setStatus(planner.on(dec(10)), 'skipped');
  planner.setStatus(planner.on(dec(12)), 'open');
  planner.move(planner.on(dec(11)), dec(13));
  planner.revise(planner.on(dec(8)), { text: 'Swim', weekdays: [2, 3, 5, 6] });
  expect(planner.brief()).toEqual(['7 Gym', '8 Swim', '9 Gym', '10 Gym', '12 Swim', '13 Gym']);
});

test('dropping Wednesday and adding it back loses nothing', () => {
  const planner = gym();
  planner.revise(planner.on(dec(9)), { text: 'Gym, legs' }, 'only');
  planner.revise(planner.on(dec(7)), { weekdays: [1, 5] });
  expect(planner.brief()).toEqual(['7 Gym', '11 Gym']);
  planner.revise(planner.on(dec(7)), { weekdays: [1, 3, 5] });
  expect(planner.brief()).toEqual(['7 Gym', '9 Gym, legs', '11 Gym']);
});

test('"Only this" changes the days for one week, and later rewording does not extend that', () => {
  const planner = gym(9);
  planner.revise(planner.on(dec(11)), { weekdays: [2, 6] }, 'only');
  expect(planner.brief()).toEqual(['7 Gym', '12 Gym']);
  planner.revise(planner.on(dec(12)), { text: 'Swim' });
  planner.goTo(dec(14));
  expect(planner.brief()).toEqual(['7 Gym', '12 Swim', '14 Swim', '16 Swim', '18 Swim']);
});

test('picking no days ends the repeat', () => {
  const planner = gym();
  planner.revise(planner.on(dec(9)), { weekdays: [] });
  planner.goTo(dec(21));
  expect(planner.brief()).toEqual(['7 Gym']);
});

test('a deleted session stays away through later changes', () => {
  const planner = gym();
  planner.remove(planner.on(dec(9)));
  planner.revise(planner.on(dec(7)), { weekdays: [1, 2, 3] });
  expect(planner.brief()).toEqual(['7 Gym', '8 Gym']);
});

test('a habit linked later counts the earlier ticks, which ending the repeat keeps', () => {
  const planner = gym(9);
  const [fitness] = planner.save([habit('Fitness')]);
  planner.setStatus(planner.on(dec(7)), 'done');
  planner.setStatus(planner.on(dec(9)), 'done');
  planner.revise(planner.on(dec(11)), { text: 'Weights' });
  planner.revise(planner.on(dec(11)), { habitId: fitness.id });
  planner.remove(planner.on(dec(9)), 'future');
  expect(dotsOf(planner.catalog, fitness.id, dec(31)).map(({ status }) => status)).toEqual(['done', 'done']);
});

test('a session under "Plan next week" is offered next week, and can go nowhere else', () => {
  const planner = gym(13);
  expect(moveTargets(planner.on(dec(16)), dec(13), 1)).toEqual([14, 15, 17, 18, 19, 20].map(dec));
  expect(planner.move(planner.on(dec(16)), dec(13))).toEqual([]);
});
