import type { Day } from './calendar';
import { compareText, type RepeatRule } from './records';

/** One repeating task through all its changes. Each change appends a rule, and the latest rule to cover a day wins. */
export interface Series {
  id: string;
  /** Oldest first. */
  rules: RepeatRule[];
  habitId: string | null;
}

export function groupIntoSeries(rules: Iterable<RepeatRule>): Map<string, Series> {
  const series = new Map<string, Series>();
  for (const rule of [...rules].sort((a, b) => compareText(a.createdAt, b.createdAt) || compareText(a.id, b.id))) {
    const group = series.get(rule.seriesId) ?? { id: rule.seriesId, rules: [], habitId: rule.habitId };
    group.rules.push(rule);
    series.set(group.id, group);
  }
  return series;
}

export const ruleOn = (series: Series, day: Day): RepeatRule | undefined =>
  series.rules.filter((rule) => rule.startDate <= day && (rule.endDate === null || day <= rule.endDate)).at(-1);
