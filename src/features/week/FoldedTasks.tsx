import type { ReactNode } from 'react';

import { Card } from '@/components/Card';
import { Fold } from '@/components/Fold';
import { useRowPresence } from '@/hooks/useRowPresence';
import { weekWords } from '@/i18n/week';
import { useWeek } from '@/state/weekStore';

import { TaskRows } from './TaskRows';

export function FoldedTasks({ group }: { group: 'clearedToday' | 'later' }): ReactNode {
  const tasks = useWeek((week) => week[group]);
  const rows = useRowPresence(tasks);
  if (rows.length === 0) return null;
  return (
    <Fold title={weekWords[group]} count={tasks.length}>
      <Card holdsRows>
        <TaskRows rows={rows} showsDates />
      </Card>
    </Fold>
  );
}
