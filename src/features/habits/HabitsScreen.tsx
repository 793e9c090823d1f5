import { router } from 'expo-router';
import { useCallback, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button, ButtonRow } from '@/components/Button';
import { Card } from '@/components/Card';
import { Fold } from '@/components/Fold';
import { Page } from '@/components/Page';
import { Spinner } from '@/components/Placeholder';
import { Hint } from '@/components/Section';
import { Tappable } from '@/components/Tappable';
import { space } from '@/components/theme';
import { TitleBar } from '@/components/TitleBar';
import { habitsInOrder } from '@/domain/habits';
import { commonWords } from '@/i18n/common';
import { habitWords } from '@/i18n/progress';
import { useViewOnly } from '@/state/proStore';
import { useToday } from '@/state/todayStore';
import { useHistory } from '@/state/useHistory';

import { HabitOverview } from './HabitOverview';
import { summariseHabit, type HabitSummary } from './habitSummary';

export function HabitsScreen(): ReactNode {
  const today = useToday((state) => state.date);
  const isViewOnly = useViewOnly();
  const summaries = useHistory(
    useCallback((catalog) => habitsInOrder(catalog).map((habit) => summariseHabit(catalog, habit, today)), [today]),
  );
  const active = summaries?.filter(({ habit }) => !habit.archived);
  const archived = summaries?.filter(({ habit }) => habit.archived) ?? [];

  return (
    <Page>
      <TitleBar isTab title={commonWords.tabs.habits} />
      {!active && <Spinner />}
      {active?.length === 0 && <Hint>{habitWords.empty}</Hint>}
      <View style={styles.cards}>{active?.map(habitCard)}</View>
      {!isViewOnly && (
        <ButtonRow>
          <Button label={habitWords.new} onPress={() => router.navigate('/habit/new')} style={styles.add} />
        </ButtonRow>
      )}
      {archived.length > 0 && (
        <Fold title={habitWords.archived} count={archived.length}>
          {archived.map(habitCard)}
        </Fold>
      )}
    </Page>
  );
}

const habitCard = (summary: HabitSummary): ReactNode => (
  <Tappable key={summary.habit.id} onPress={() => router.navigate(`/habit/${summary.habit.id}`)}>
    <Card>
      <HabitOverview summary={summary} />
    </Card>
  </Tappable>
);

const styles = StyleSheet.create({
  cards: { marginTop: space[8], gap: space[12] },
  add: { flexGrow: 1 },
});
