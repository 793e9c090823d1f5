import type { PlannerRecord } from '@/domain/records';
import { splitToFit } from '@/domain/text';
import { commonWords } from '@/i18n/common';

import { announce, save } from './changeStore';

/** Saves what an entry line handed over. A line over the limit becomes several records, and the bar says so. */
export function saveLines(lines: readonly string[], toRecords: (texts: string[]) => PlannerRecord[]): void {
  const texts = lines.flatMap(splitToFit);
  if (save(toRecords(texts)) && texts.length > lines.length) announce(commonWords.splitLongText(texts.length));
}
