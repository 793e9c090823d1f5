import { memo, useCallback, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Card } from '@/components/Card';
import { EntryLine } from '@/components/rows/EntryLine';
import { Section } from '@/components/Section';
import { space } from '@/components/theme';
import { Type } from '@/components/Type';
import type { Day } from '@/domain/calendar';
import type { Task } from '@/domain/records';
import { useRowPresence } from '@/hooks/useRowPresence';
import { dayAndMonth, dayName } from '@/i18n/dates';
import { weekWords } from '@/i18n/week';
import { useViewOnly } from '@/state/proStore';
import { addTasks } from '@/state/taskActions';
import { useToday } from '@/state/todayStore';
import { useWeek } from '@/state/weekStore';

import { TaskRows } from './TaskRows';

const NO_TASKS: Task[] = [];

export const DaySection = memo(function DaySection({ date, level }: { date: Day; level?: 3 }): ReactNode {
  const today = useToday((state) => state.date);
  const isViewOnly = useViewOnly();
  const onSave = useCallback((lines: string[]) => addTasks(date, lines), [date]);
  const name = dayName(date, today);
  return (
    <Section title={`${name} · ${dayAndMonth(date)}`} tone={date === today ? 'brand' : undefined} level={level}>
      <Card holdsRows>
        <DayRows date={date} isViewOnly={isViewOnly} />
        {!isViewOnly && (
          <EntryLine
            testID={`entry-${date}`}
            label={weekWords.addTaskOn(`${name}, ${dayAndMonth(date)}`)}
            placeholder={weekWords.addTask}
            saveOn={today}
            onSave={onSave}
          />
        )}
      </Card>
    </Section>
  );
});

function DayRows({ date, isViewOnly }: { date: Day; isViewOnly: boolean }): ReactNode {
  const tasks = useWeek(
    ({ days, nextWeek }) => [...days, ...nextWeek].find((day) => day.date === date)?.tasks ?? NO_TASKS,
  );
  const rows = useRowPresence(tasks);
  if (rows.length > 0) return <TaskRows rows={rows} />;
  return (
    isViewOnly && (
      <Type tone="quiet" style={styles.none}>
        {weekWords.noTasks}
      </Type>
    )
  );
}

const styles = StyleSheet.create({ none: { paddingHorizontal: space[16], paddingVertical: space[12] } });
