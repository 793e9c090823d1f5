import type { Settings } from '@/domain/records';

import { save } from './changeStore';
import { catalog, database } from './database';

export const setWeekStart = (weekStart: number): boolean => save([{ ...catalog.settings, weekStart }]);

/** Goes around `save`, since appearance works on view-only desktop too. */
export const setAppearance = (appearance: Settings['appearance']): void =>
  database.edit([{ ...catalog.settings, appearance }]);
