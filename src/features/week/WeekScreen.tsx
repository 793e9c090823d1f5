import { useFocusEffect } from 'expo-router';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useShallow } from 'zustand/react/shallow';

import { Page } from '@/components/Page';
import { FirstScreenful, type PagePart } from '@/components/rows/FirstScreenful';
import { Hint } from '@/components/Section';
import { space } from '@/components/theme';
import { Type } from '@/components/Type';
import { tasksIn, type DayPlan } from '@/domain/week';
import { weekWords } from '@/i18n/week';
import { useViewOnly } from '@/state/proStore';
import { trackDisplayedWeeks, useWeek } from '@/state/weekStore';

import { DaySection } from './DaySection';
import { FoldedTasks } from './FoldedTasks';
import { OverdueGroup } from './OverdueGroup';
import { WeekHeader } from './WeekHeader';

export function WeekScreen(): ReactNode {
  // Rows come and go without redrawing the screen, so only the dates are watched. Next week's follow from these.
  const [today] = useWeek(useShallow(({ days }) => days.map(({ date }) => date)));
  const { overdue, days, nextWeek } = useWeek.getState();
  const dayPart = ({ date, tasks }: DayPlan, level?: 3): PagePart => ({
    key: date,
    rowCount: tasks.length,
    content: <DaySection date={date} level={level} />,
  });
  const planHeading = nextWeek.length > 0 && (
    <Type variant="heading" level={2} style={styles.plan}>
      {weekWords.planNextWeek}
    </Type>
  );

  return (
    // A new day starts at the top, where its overdue tasks are.
    <Page subject={today}>
      <WeekHeader />
      {/* Keyed by date, so that a line being typed in keeps its focus when next week becomes this week. */}
      <FirstScreenful
        parts={[
          { key: 'overdue', rowCount: overdue.length, content: <OverdueGroup /> },
          { key: 'empty', content: <EmptyHint /> },
          ...days.map((day) => dayPart(day)),
          { key: 'cleared', content: <FoldedTasks group="clearedToday" /> },
          { key: 'plan', content: planHeading },
          ...nextWeek.map((day) => dayPart(day, 3)),
          { key: 'later', content: <FoldedTasks group="later" /> },
        ]}
      />
      <WeekTracker />
    </Page>
  );
}

/** On its own, since `useFocusEffect` draws its component a second time. */
function WeekTracker(): null {
  useFocusEffect(trackDisplayedWeeks);
  return null;
}

function EmptyHint(): ReactNode {
  const isEmpty = useWeek((week) => tasksIn(week).length === week.later.length + week.clearedToday.length);
  const isViewOnly = useViewOnly();
  return isEmpty && <Hint>{isViewOnly ? weekWords.emptyViewOnly : weekWords.empty}</Hint>;
}

const styles = StyleSheet.create({ plan: { marginTop: space[32], marginBottom: -space[8] } });
