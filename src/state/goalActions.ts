import { goalsOfYear } from '@/domain/goals';
import { UNSTAMPED, nextSortOrder, type Goal, type Status } from '@/domain/records';
import { commonWords } from '@/i18n/common';

import { editContext, save } from './changeStore';
import { catalog, newId } from './database';
import { saveLines } from './entryActions';

const endOfYear = (year: number): number => nextSortOrder(goalsOfYear(catalog, year));

export const addGoals = (year: number, month: number | null, lines: readonly string[]): void =>
  saveLines(lines, (texts) => {
    const firstPlace = endOfYear(year);
    return texts.map((text, index) => ({
      kind: 'goal',
      id: newId(),
      ...UNSTAMPED,
      year,
      month,
      text,
      status: 'open',
      doneAt: null,
      sortOrder: firstPlace + index,
    }));
  });

export const setGoalStatus = (goal: Goal, status: Status): boolean =>
  save([{ ...goal, status, doneAt: status === 'done' ? editContext().now : null }], commonWords.did[status](goal.text));

export const changeGoal = (goal: Goal, change: Pick<Goal, 'text' | 'month'>): boolean =>
  save([{ ...goal, ...change }], commonWords.did.saved(change.text));
