import { router } from 'expo-router';
import { useCallback, type ReactNode } from 'react';

import { Card } from '@/components/Card';
import { Tappable } from '@/components/Tappable';
import type { Habit } from '@/domain/records';
import { useToday } from '@/state/todayStore';
import { useHistory } from '@/state/useHistory';

import { HabitOverview } from './HabitOverview';
import { summariseHabit } from './habitSummary';

/** Works out its own figures, so that a habit that is not drawn costs nothing. */
export function HabitTile({ habit }: { habit: Habit }): ReactNode {
  const today = useToday((state) => state.date);
  const summary = useHistory(useCallback((catalog) => summariseHabit(catalog, habit, today), [habit, today]));
  return (
    summary && (
      <Tappable onPress={() => router.navigate(`/habit/${habit.id}`)}>
        <Card>
          <HabitOverview summary={summary} />
        </Card>
      </Tappable>
    )
  );
}
