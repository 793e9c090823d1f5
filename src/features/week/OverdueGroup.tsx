import { memo, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { TARGET, space } from '@/components/theme';
import { Type } from '@/components/Type';
import type { Task } from '@/domain/records';
import { useRowPresence } from '@/hooks/useRowPresence';
import { weekWords } from '@/i18n/week';
import { useViewOnly } from '@/state/proStore';
import { moveOverdueToToday, skipOverdue } from '@/state/taskActions';
import { useWeek } from '@/state/weekStore';

import { TaskRows } from './TaskRows';

const asCleared = ({ id }: Task): Task | null => useWeek.getState().clearedToday.find((task) => task.id === id) ?? null;

export function OverdueGroup(): ReactNode {
  const overdue = useWeek((week) => week.overdue);
  const rows = useRowPresence(overdue, asCleared);
  const isViewOnly = useViewOnly();
  if (rows.length === 0) return null;
  return (
    <View style={styles.group}>
      <View style={styles.header}>
        <Type variant="overline" tone="red" level={2} style={styles.title}>
          {weekWords.overdue}
          {overdue.length > 0 && ` · ${overdue.length}`}
        </Type>
        {overdue.length > 1 && !isViewOnly && <BulkActions />}
      </View>
      <Card holdsRows isRed>
        <TaskRows rows={rows} showsDates isRed />
      </Card>
    </View>
  );
}

const BulkActions = memo(function BulkActions(): ReactNode {
  return (
    <View style={styles.actions}>
      <Button label={weekWords.moveAll} look="bare" tone="red" onPress={moveOverdueToToday} />
      <Button label={weekWords.skipAll} look="bare" tone="red" onPress={skipOverdue} />
    </View>
  );
});

const styles = StyleSheet.create({
  group: { marginTop: space[8] },
  header: { minHeight: TARGET, flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', alignContent: 'center' },
  title: { flexGrow: 1 },
  actions: { flexShrink: 1, flexDirection: 'row', flexWrap: 'wrap', marginRight: -space[8] },
});
