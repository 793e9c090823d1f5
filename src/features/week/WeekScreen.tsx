import { useFocusEffect } from 'expo-router';
import { useCallback, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useShallow } from 'zustand/react/shallow';

import { Page } from '@/components/Page';
import { Hint } from '@/components/Section';
import { space } from '@/components/theme';
import { Type } from '@/components/Type';
import { useFirstScreenful } from '@/components/useFirstScreenful';
import { tasksIn } from '@/domain/week';
import { weekWords } from '@/i18n/week';
import { useViewOnly } from '@/state/proStore';
import { trackDisplayedWeeks, useWeek } from '@/state/weekStore';

import { DaySection } from './DaySection';
import { FoldedTasks } from './FoldedTasks';
import { OverdueGroup } from './OverdueGroup';
import { WeekHeader } from './WeekHeader';

export function WeekScreen(): ReactNode {
  const days = useWeek(useShallow((week) => week.days.map(({ date }) => date)));
  const nextWeek = useWeek(useShallow((week) => week.nextWeek.map(({ date }) => date)));
  const first = useWeek.getState();
  const dayLimit = useFirstScreenful(
    [...first.days, ...first.nextWeek].map(({ tasks }) => tasks.length),
    first.overdue.length,
  );
  useFocusEffect(useCallback(() => trackDisplayedWeeks(), []));

  return (
    // A new day starts at the top, where its overdue tasks are.
    <Page subject={days[0]}>
      <WeekHeader />
      <OverdueGroup />
      <EmptyHint />
      {/* One keyed list, so that a line being typed in keeps its focus when next week becomes this week. */}
      {[
        ...days.slice(0, dayLimit).map((date) => <DaySection key={date} date={date} />),
        <FoldedTasks key="cleared" group="clearedToday" />,
        nextWeek.length > 0 && (
          <Type key="plan" variant="heading" level={2} style={styles.plan}>
            {weekWords.planNextWeek}
          </Type>
        ),
        ...nextWeek
          .slice(0, Math.max(0, dayLimit - days.length))
          .map((date) => <DaySection key={date} date={date} level={3} />),
      ]}
      <FoldedTasks group="later" />
    </Page>
  );
}

function EmptyHint(): ReactNode {
  const isEmpty = useWeek((week) => tasksIn(week).length === week.later.length + week.clearedToday.length);
  const isViewOnly = useViewOnly();
  return isEmpty && <Hint>{isViewOnly ? weekWords.emptyViewOnly : weekWords.empty}</Hint>;
}

const styles = StyleSheet.create({ plan: { marginTop: space[32], marginBottom: -space[8] } });
