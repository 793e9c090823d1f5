import { mayAddHabit } from '@/domain/entitlement';
import { HABIT_COLOURS } from '@/domain/habits';
import { UNSTAMPED, type Habit } from '@/domain/records';

import { editContext, save } from './changeStore';
import { catalog, newId } from './database';
import { usePro } from './proStore';

export type HabitForm = Pick<Habit, 'name' | 'color' | 'allowDayOff'>;

const hasRoom = (): boolean => mayAddHabit(catalog, usePro.getState().isPro);

export function blankHabit(): HabitForm {
  const colours = Object.values(HABIT_COLOURS);
  return {
    name: '',
    color: colours[catalog.live.habit.size % colours.length] ?? HABIT_COLOURS.blue,
    allowDayOff: false,
  };
}

/** The new habit's id, or null where it takes Pro. */
export function addHabit(form: HabitForm): string | null {
  const habit: Habit = {
    kind: 'habit',
    id: newId(),
    ...UNSTAMPED,
    ...form,
    archived: false,
    createdAt: editContext().now,
  };
  return hasRoom() && save([habit]) ? habit.id : null;
}

/** The habit's id, or null where unarchiving it takes Pro. */
export function changeHabit(id: string, change: Partial<HabitForm & Pick<Habit, 'archived'>>): string | null {
  const habit = catalog.live.habit.get(id);
  if (!habit || (habit.archived && change.archived === false && !hasRoom())) return null;
  return save([{ ...habit, ...change }]) ? id : null;
}
