import { memo, useState, type ReactNode } from 'react';
import { View, useWindowDimensions } from 'react-native';

import { Card } from '@/components/Card';
import { YearStepper } from '@/components/Stepper';
import { COLUMN_WIDTH, space, styleHook } from '@/components/theme';
import { Type } from '@/components/Type';
import { MONTHS, dayNumber, firstOfMonth, yearOf } from '@/domain/calendar';
import type { Dot } from '@/domain/habits';
import { monthName } from '@/i18n/dates';
import { habitWords } from '@/i18n/progress';
import { useToday } from '@/state/todayStore';

import { DotMark } from './DotMark';
import { stateOf, type DotState, type HabitSummary } from './habitSummary';

/** The page's and the card's padding, and the month labels. */
const RESERVED_WIDTH = 104;

/** A row for each month and a place for each day. Where a day has two sessions, a tick shows. */
export const YearDots = memo(function YearDots({ summary: { habit, dots } }: { summary: HabitSummary }): ReactNode {
  const styles = useStyles();
  const today = useToday((state) => state.date);
  const [year, setYear] = useState(yearOf(today));
  const pitch = Math.floor((Math.min(useWindowDimensions().width, COLUMN_WIDTH) - RESERVED_WIDTH) / 31);
  const size = Math.max(4, Math.min(pitch - 2, 13));

  function monthRow(month: number): ReactNode {
    const first = dayNumber(firstOfMonth(year, month));
    const length = dayNumber(firstOfMonth(year, month + 1)) - first;
    const inMonth = dots.filter(({ day }) => day >= first && day < first + length);
    const byDay = new Map<number, Dot>();
    for (const dot of inMonth) if (byDay.get(dot.day)?.status !== 'done') byDay.set(dot.day, dot);
    const done = inMonth.filter(({ status }) => status === 'done').length;
    return (
      <View
        key={month}
        role="img"
        aria-label={habitWords.monthSummary(monthName(month), done, inMonth.length)}
        style={styles.month}
      >
        <Type variant="tab" tone="quiet" numberOfLines={1} style={styles.label}>
          {monthName(month, 'short')}
        </Type>
        <View style={[styles.days, { width: pitch * 31, height: size, gap: pitch - size }]}>
          {Array.from({ length }, (_, index) => {
            const dot = byDay.get(first + index);
            return dot ? (
              <DotMark key={index} state={stateOf(dot, today)} colour={habit.color} size={size} />
            ) : (
              <View key={index} style={[styles.blank, { width: size }]} />
            );
          })}
        </View>
      </View>
    );
  }

  return (
    <>
      <YearStepper year={year} onChange={setYear} />
      <Card style={styles.card}>
        {MONTHS.map(monthRow)}
        <View style={styles.legend}>
          {(Object.keys(habitWords.dotStatus) as DotState[]).map((state) => (
            <View key={state} style={styles.key}>
              <DotMark state={state} colour={habit.color} size={10} />
              <Type variant="caption">{habitWords.dotStatus[state]}</Type>
            </View>
          ))}
        </View>
      </Card>
    </>
  );
});

const useStyles = styleHook((colours) => ({
  card: { marginTop: space[8], gap: space[4] },
  month: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center' },
  label: { flexGrow: 1 },
  days: { flexDirection: 'row' },
  blank: { borderRadius: 3, backgroundColor: colours.fill },
  legend: { marginTop: space[8], flexDirection: 'row', flexWrap: 'wrap', columnGap: space[12] },
  key: { flexDirection: 'row', alignItems: 'center', gap: space[4] },
}));
