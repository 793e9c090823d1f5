import { useIsFocused } from 'expo-router';
import { useState } from 'react';

import type { Catalog } from '@/domain/catalog';

import { catalog } from './database';
import { usePlanner } from './plannerStore';

type Derive<T> = (catalog: Catalog) => T;

/**
 * Derives something from all the records, or gives null until they have loaded. `derive` must be memoised.
 * A screen that is not in front keeps its last answer, so that a tick on Week never walks the history.
 */
export function useHistory<T>(derive: Derive<T>): T | null {
  const isFocused = useIsFocused();
  const revision = usePlanner((state) => (isFocused && state.health.phase === 'complete' ? state.revision : null));
  const [last, setLast] = useState<{ revision: number; derive: Derive<T>; value: T } | null>(null);
  if (revision !== null && (last?.revision !== revision || last.derive !== derive)) {
    setLast({ revision, derive, value: derive(catalog) });
  }
  return last?.value ?? null;
}
