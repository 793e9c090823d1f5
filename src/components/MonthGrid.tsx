import { useState, type ReactNode } from 'react';
import { View } from 'react-native';

import {
  FIRST_YEAR,
  LAST_YEAR,
  daysOfMonth,
  firstOfMonth,
  monthOf,
  weekdayOf,
  weekdaysFrom,
  yearOf,
  type Day,
} from '@/domain/calendar';
import { commonWords } from '@/i18n/common';
import { dayWithWeekday, monthAndYear, shortWeekday, spokenDate } from '@/i18n/dates';

import { Stepper } from './Stepper';
import { Tappable } from './Tappable';
import { TARGET, corner, space, styleHook } from './theme';
import { Type } from './Type';

interface Props {
  today: Day;
  /** The day that is already set, which can't be picked. */
  current: Day;
  weekStart: number;
  onPick: (day: Day) => void;
}

export function MonthGrid({ today, current, weekStart, onPick }: Props): ReactNode {
  const styles = useStyles();
  const opensOn = current > today ? current : today;
  const [monthCount, setMonthCount] = useState(yearOf(opensOn) * 12 + monthOf(opensOn) - 1);
  const [year, month] = [Math.floor(monthCount / 12), (monthCount % 12) + 1];
  const weekdays = weekdaysFrom(weekStart);
  const first = firstOfMonth(year, month);
  const days = daysOfMonth(year, month);
  const lead = weekdays.indexOf(weekdayOf(first));

  const cell = (day: Day | undefined, key: number): ReactNode =>
    day === undefined ? (
      <View key={key} style={styles.cell} />
    ) : (
      <Tappable
        key={day}
        testID={day === current ? undefined : `move-${day}`}
        aria-label={spokenDate(day)}
        disabled={day === current}
        onPress={() => onPick(day)}
        style={[styles.cell, day === today && styles.today, day === current && styles.current]}
      >
        <Type variant={day === today ? 'name' : 'body'} tone={day === today ? 'brand' : day < today ? 'quiet' : 'text'}>
          {Number(day.slice(8))}
        </Type>
      </Tappable>
    );

  return (
    <View style={styles.calendar}>
      <Stepper
        text={monthAndYear(first)}
        labels={[commonWords.previousMonth, commonWords.nextMonth]}
        value={monthCount}
        range={[FIRST_YEAR * 12, LAST_YEAR * 12 + 11]}
        onChange={setMonthCount}
      />
      <View style={styles.week} aria-hidden>
        {weekdays.map((weekday) => (
          <Type key={weekday} variant="tab" tone="quiet" numberOfLines={1} style={styles.weekday}>
            {shortWeekday(dayWithWeekday(weekday))}
          </Type>
        ))}
      </View>
      {/* Always six weeks, so that the arrows stay under the finger from month to month. */}
      {[0, 1, 2, 3, 4, 5].map((week) => (
        <View key={week} style={styles.week}>
          {weekdays.map((_, column) => cell(days[week * 7 + column - lead], column))}
        </View>
      ))}
    </View>
  );
}

const useStyles = styleHook((colours) => ({
  calendar: { gap: 2 },
  week: { flexDirection: 'row' },
  weekday: { flex: 1, textAlign: 'center', paddingTop: space[8] },
  cell: { flex: 1, minHeight: TARGET, alignItems: 'center', justifyContent: 'center', borderRadius: corner.control },
  today: { backgroundColor: colours.brandTint },
  current: { opacity: 0.4 },
}));
