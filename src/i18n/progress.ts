import { count } from './plural';

export const habitWords = {
  new: 'New habit',
  edit: 'Edit habit',
  empty: 'No habits yet. A habit earns a point each time you tick its repeating task.',
  noRepeat: 'No repeat yet. Open a task in Week, pick its repeat days, and link this habit.',
  name: 'Habit name',
  colour: 'Colour',
  colours: { blue: 'Blue', teal: 'Teal', green: 'Green', amber: 'Amber', rose: 'Rose', violet: 'Violet' },
  allowDayOff: 'Allow a day off',
  dayOffHint: 'One miss a week keeps the streak.',
  points: 'Points',
  streak: 'Streak',
  best: 'Best',
  archive: 'Archive',
  unarchive: 'Unarchive',
  archived: 'Archived',
  nothingThisWeek: 'Nothing scheduled this week.',
  dotStatus: { done: 'Done', open: 'Open', skipped: 'Skipped', missed: 'Missed' },
  dot: (day: string, status: string): string => `${day}: ${status}`,
  monthSummary: (month: string, done: number, total: number): string => `${month}: ${done} of ${total} done`,
} as const;

export const goalWords = {
  title: 'Goal',
  add: 'Add a goal',
  anyTime: 'Any time',
  addIn: (month: string): string => `Add a goal for ${month}`,
  month: 'Month',
  edit: (text: string): string => `Edit ${text}`,
  empty: (year: number): string => `No goals for ${year} yet.`,
} as const;

export const reviewWords = {
  goals: 'Goals',
  totals: { done: 'Done', open: 'Open', skipped: 'Skipped' },
  tasksCompleted: 'Tasks completed',
  habitPoints: 'Habit points',
  fewer: 'Fewer',
  more: 'More',
  noHabits: 'Habits show here once you have one.',
  locked: 'Every month and every habit, side by side, comes with Pro.',
  monthDone: (month: string, done: number): string => `${month}: ${count(done, 'task')} completed`,
  monthLocked: (month: string): string => `${month}: locked`,
  monthPoints: (month: string, points: number): string => `${month}: ${count(points, 'point')}`,
  totalPoints: (points: number): string => count(points, 'point'),
} as const;
