import { useFocusEffect } from 'expo-router';
import { useCallback, type ReactNode } from 'react';
import { StyleSheet, useWindowDimensions } from 'react-native';
import { useShallow } from 'zustand/react/shallow';

import { Page } from '@/components/Page';
import { Hint } from '@/components/Section';
import { ROW_HEIGHT, space } from '@/components/theme';
import { Type } from '@/components/Type';
import { tasksIn, type WeekView } from '@/domain/week';
import { useHasPainted } from '@/hooks/useHasPainted';
import { weekWords } from '@/i18n/week';
import { useViewOnly } from '@/state/proStore';
import { trackDisplayedWeeks, useWeek } from '@/state/weekStore';

import { DaySection } from './DaySection';
import { FoldedTasks } from './FoldedTasks';
import { OverdueGroup } from './OverdueGroup';
import { WeekHeader } from './WeekHeader';

/** A week with this few tasks is quick to draw whole. */
const LIGHT_WEEK = 20;

export function WeekScreen(): ReactNode {
  const days = useWeek(useShallow((week) => week.days.map(({ date }) => date)));
  const nextWeek = useWeek(useShallow((week) => week.nextWeek.map(({ date }) => date)));
  const { height } = useWindowDimensions();
  // The first frame has only the days that fit on the screen.
  const dayLimit = useHasPainted() ? Infinity : daysToFill(useWeek.getState(), height);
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

function daysToFill(week: WeekView, height: number): number {
  const { overdue, days, nextWeek } = week;
  if (tasksIn(week).length <= LIGHT_WEEK) return Infinity;
  // The header, and each day's title with its entry line, are two rows high.
  let rows = 2 + overdue.length;
  return (
    [...days, ...nextWeek].findIndex(({ tasks }) => (rows += 2 + tasks.length) * ROW_HEIGHT >= height) + 1 || Infinity
  );
}

function EmptyHint(): ReactNode {
  const isEmpty = useWeek((week) => tasksIn(week).length === week.later.length + week.clearedToday.length);
  const isViewOnly = useViewOnly();
  return isEmpty && <Hint>{isViewOnly ? weekWords.emptyViewOnly : weekWords.empty}</Hint>;
}

const styles = StyleSheet.create({ plan: { marginTop: space[32], marginBottom: -space[8] } });
