import { addDays, daysBetween, firstDayOfWeek, weekdayOf, yearOf } from '@/domain/calendar';
import { HABIT_COLOURS } from '@/domain/habits';

import { DAILY, goal, habit, list, rule, session, task, week } from './builders';

/** A seeded source of numbers from 0 up to 1. */
export function seededRandom(seed) {
  let state = Math.imul(seed + 1, 2_654_435_761) >>> 0;
  return () => {
    state = (Math.imul(state, 1_664_525) + 1_013_904_223) >>> 0;
    return state / 2 ** 32;
  };
}

const ROUTINES = [
  'Stretch',
  'Read',
  'Walk',
  'Practise piano',
  'Gym',
  'Water the plants',
  'Journal',
  'Swim',
  'Tidy up',
  'Study',
];
const VERBS = ['Buy', 'Return', 'Book', 'Fix', 'Send', 'Renew', 'Collect', 'Sort out'];
const THINGS = [
  'the train tickets',
  'a new kettle',
  'the library books',
  'the tax form',
  'bike lights',
  'the spare key',
  'photos',
];

/** A well-kept planner up to `today`: 4,000 tasks a year, ten repeats with habits, and three things overdue. */
export function history(years, today, seed = 1) {
  const random = seededRandom(seed);
  const pick = (items) => items[Math.floor(random() * items.length)];
  const start = firstDayOfWeek(addDays(today, -Math.round(years * 365.25)), 1);
  const days = daysBetween(start, addDays(today, -1));
  const lists = ['Home', 'Work', 'Errands'].map((name) => list(name));
  const colours = Object.values(HABIT_COLOURS);
  const habits = ROUTINES.map((name, index) =>
    habit(name, { color: colours[index % colours.length], allowDayOff: index % 2 === 0 }),
  );
  const rules = habits.map(({ name, id }, index) =>
    rule(name, index < 3 ? DAILY : DAILY.filter((day) => (day + index) % 2), start, { habitId: id }),
  );
  const outcome = (date) => {
    const at = `${date}T18:00:00.000Z`;
    return random() < 0.9 ? { status: 'done', doneAt: at, updatedAt: at } : { status: 'skipped', updatedAt: at };
  };
  const errand = (date, rest) => task(`${pick(VERBS)} ${pick(THINGS)}`, date, { listId: pick(lists).id, ...rest });

  const sessions = days.flatMap((date) =>
    rules.filter(({ weekdays }) => weekdays.includes(weekdayOf(date))).map((one) => session(one, date, outcome(date))),
  );
  const errands = Array.from({ length: years * 4000 - sessions.length }, () => pick(days)).map((date) =>
    errand(date, outcome(date)),
  );
  const open = [-9, -2, -1, 0, 0, 0, 1, 2].map((offset) => errand(addDays(today, offset), {}));
  const goals = Array.from({ length: years * 20 }, (_, index) =>
    goal(`Goal ${index + 1}`, yearOf(today) - (index % years), {
      month: pick([null, 3, 6, 9, 12]),
      status: pick(['open', 'done', 'skipped']),
    }),
  );
  const weeks = days.filter((date) => weekdayOf(date) === 1).map(week);
  return [...lists, ...habits, ...sessions, ...errands, ...open, ...goals, ...rules, ...weeks];
}
