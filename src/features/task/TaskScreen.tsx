import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';

import { MissingPage } from '@/components/Placeholder';
import { useLastKnown } from '@/hooks/useLastKnown';
import { usePlanner } from '@/state/plannerStore';
import { findTask } from '@/state/weekStore';

import { TaskEditor } from './TaskEditor';

export function TaskScreen(): ReactNode {
  const { id } = useLocalSearchParams<{ id: string }>();
  const isLoading = usePlanner((state) => state.health.phase !== 'complete');
  const task = useLastKnown(usePlanner(() => findTask(id)));
  return task ? <TaskEditor key={task.id} task={task} /> : <MissingPage isLoading={isLoading} />;
}
