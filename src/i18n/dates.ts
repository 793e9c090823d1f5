import { getCalendars, getLocales } from 'expo-localization';
import { DateTime, Info } from 'luxon';

import { addDays, dayNumber, firstOfMonth, weekdaysFrom, yearOf, type Day, type Stamp } from '@/domain/calendar';

import { weekWords } from './week';

const [{ languageCode, languageScriptCode, regionCode }] = getLocales();

/** Built from its parts, since a system's own tag can be one that Intl refuses, such as `en-US@posix`. */
export const deviceLocale = [languageCode ?? 'en', languageScriptCode, regionCode].filter(Boolean).join('-');

const calendar = { locale: deviceLocale, outputCalendar: 'gregory' } as const;

/** Lists ask for the same few days over and over, so each format remembers its answers. */
function format(options: Intl.DateTimeFormatOptions): (day: Day) => string {
  const answers = new Map<Day, string>();
  return (day) => {
    const answer = answers.get(day) ?? DateTime.fromISO(day, { zone: 'utc', ...calendar }).toLocaleString(options);
    answers.set(day, answer);
    return answer;
  };
}

export const shortWeekday = format({ weekday: 'short' });
export const longWeekday = format({ weekday: 'long' });
export const dayAndMonth = format({ day: 'numeric', month: 'short' });
export const dayMonthAndYear = format({ day: 'numeric', month: 'short', year: 'numeric' });
export const headlineDate = format({ weekday: 'long', day: 'numeric', month: 'short' });
export const spokenDate = format({ weekday: 'long', day: 'numeric', month: 'long', year: 'numeric' });
export const monthAndYear = format({ month: 'long', year: 'numeric' });

const monthFormats = { long: format({ month: 'long' }), short: format({ month: 'short' }) };

// 2024 began on a Monday.
export const dayWithWeekday = (weekday: number): Day => addDays('2024-01-01', weekday - 1);
export const monthName = (month: number, width: 'long' | 'short' = 'long'): string =>
  monthFormats[width](firstOfMonth(2024, month));

export const shortDate = (day: Day, today: Day): string =>
  yearOf(day) === yearOf(today) ? dayAndMonth(day) : dayMonthAndYear(day);

/** "Today", "Tomorrow" or the weekday. */
export function dayName(day: Day, today: Day): string {
  if (day === today) return weekWords.today;
  return day === addDays(today, 1) ? weekWords.tomorrow : longWeekday(day);
}

/** The shortest way to say a day that can't be mistaken: "Yesterday", "Tue", "8 Dec". */
export function briefDate(day: Day, today: Day): string {
  const distance = dayNumber(day) - dayNumber(today);
  if (distance === -1) return weekWords.yesterday;
  if (distance === 0 || distance === 1) return dayName(day, today);
  return Math.abs(distance) < 7 ? shortWeekday(day) : shortDate(day, today);
}

export const dateAndTime = (stamp: Stamp): string =>
  DateTime.fromISO(stamp, calendar).toLocaleString(DateTime.DATETIME_MED);

/** Expo counts Sunday as 1 on phones, and has no steady answer on the web, where luxon does. */
export function regionWeekStart(): number {
  if (process.env.EXPO_OS === 'web') return Info.getStartOfWeek({ locale: deviceLocale });
  return weekdaysFrom(7)[(getCalendars()[0].firstWeekday ?? 0) - 1] ?? 1;
}
