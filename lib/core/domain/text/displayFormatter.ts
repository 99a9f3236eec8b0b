import { addDays, type LocalDate, type Weekday } from '@/lib/core/domain/time/localDate';
import type { LocalTime } from '@/lib/core/domain/time/localTime';
import { getYear } from '@/lib/core/domain/time/month';
import { type TimeZone, toWallTime } from '@/lib/core/domain/time/wallTime';

import type { LocaleSettings } from './localeSettings';
import type { TranslateText } from './translateText';

const DATE_STYLES = {
  /** Thursday 21 January */
  long: { weekday: 'long', day: 'numeric', month: 'long' },
  /** Thu 21 January */
  medium: { weekday: 'short', day: 'numeric', month: 'long' },
  /** 21 Jan */
  short: { day: 'numeric', month: 'short' },
  /** 21 Jan 2027 */
  withYear: { day: 'numeric', month: 'short', year: 'numeric' },
  /** January */
  month: { month: 'long' },
  /** January 2027 */
  monthWithYear: { month: 'long', year: 'numeric' },
} satisfies Record<string, Intl.DateTimeFormatOptions>;

type DateStyle = keyof typeof DATE_STYLES;

/** Any Sunday: adding an ISO weekday number to it gives a date with that weekday. */
const REFERENCE_SUNDAY = '2023-12-31';
const GREGORIAN_UTC_OPTIONS = { calendar: 'gregory', timeZone: 'UTC' };
const DAY_FIRST_LANGUAGE_TAG = 'en-GB';
const MONTH_FIRST_LANGUAGE_TAG = 'en-US';

/** Formats in English, with the date order, clock and decimal separator of the phone's locale. */
export interface DisplayFormatter {
  locale: LocaleSettings;
  formatTime: (time: LocalTime) => string;
  /** Formats the wall time that `instant` has in `timeZone`. */
  formatInstantTime: (instant: number, timeZone: TimeZone) => string;
  formatDate: (date: LocalDate, style: DateStyle) => string;
  /** Uses the `long` style in the year of `today`, and `withYear` in any other. */
  formatLongDate: (date: LocalDate, today: LocalDate) => string;
  /**
   * Returns "Today", "Yesterday", "Tomorrow" or the date, with its year when that differs from the year of
   * `today`. The `inline` position is for use inside a sentence.
   */
  formatRelativeDate: (date: LocalDate, today: LocalDate, position?: 'standalone' | 'inline') => string;
  formatWeekday: (weekday: Weekday, width: 'long' | 'short' | 'narrow') => string;
  /** Rounds to exactly `decimalCount` decimals. Digits are never grouped, so the text can be typed back. */
  formatNumber: (value: number, decimalCount: number) => string;
}

/** Weekday and month names appear in English sentences, so another language supplies only its date order. */
function selectEnglishLanguageTag(languageTag: string): string {
  if (languageTag.split('-')[0] === 'en') return languageTag;
  const date = new Date(REFERENCE_SUNDAY);
  const options = { ...GREGORIAN_UTC_OPTIONS, month: 'numeric', day: 'numeric' } as const;
  const dateText = new Intl.DateTimeFormat(languageTag, options).format(date);
  const isMonthFirst = dateText.startsWith(String(date.getUTCMonth() + 1));
  return isMonthFirst ? MONTH_FIRST_LANGUAGE_TAG : DAY_FIRST_LANGUAGE_TAG;
}

/**
 * Hermes does not apply `calendar: 'gregory'`, because it passes that name to system APIs that expect
 * `gregorian`. A locale with another calendar would then label Gregorian months and years with its own.
 */
function selectGregorianLanguageTag(languageTag: string): string {
  const date = new Date(REFERENCE_SUNDAY);
  const yearFormat = new Intl.DateTimeFormat(languageTag, { ...GREGORIAN_UTC_OPTIONS, year: 'numeric' });
  const expectedYearText = date.getUTCFullYear().toLocaleString(languageTag, { useGrouping: false });
  return yearFormat.format(date).includes(expectedYearText) ? languageTag : DAY_FIRST_LANGUAGE_TAG;
}

export function createDisplayFormatter(
  locale: LocaleSettings,
  translateText: TranslateText,
): DisplayFormatter {
  const languageTag = selectGregorianLanguageTag(selectEnglishLanguageTag(locale.languageTag));
  // Both caches avoid repeated `Intl` calls, which are native calls on Hermes.
  const formatByStyle = new Map<string, Intl.DateTimeFormat>();
  const textByKey = new Map<string, string>();

  function formatUtc(isoText: string, styleName: string, options: Intl.DateTimeFormatOptions): string {
    let text = textByKey.get(styleName + isoText);
    if (text === undefined) {
      const dateTimeFormat =
        formatByStyle.get(styleName) ??
        new Intl.DateTimeFormat(languageTag, { ...options, ...GREGORIAN_UTC_OPTIONS });
      formatByStyle.set(styleName, dateTimeFormat);
      text = dateTimeFormat.format(Date.parse(isoText));
      textByKey.set(styleName + isoText, text);
    }
    return text;
  }

  /** The no-break space keeps "8:00 PM" on one line. */
  function formatTime(time: LocalTime): string {
    return formatUtc(
      `${REFERENCE_SUNDAY}T${time}:00Z`,
      'time',
      locale.uses24HourClock
        ? { hour: '2-digit', minute: '2-digit', hourCycle: 'h23' }
        : { hour: 'numeric', minute: '2-digit', hourCycle: 'h12' },
    ).replace(/\s/g, '\u00A0');
  }

  function formatDate(date: LocalDate, style: DateStyle): string {
    return formatUtc(date, style, DATE_STYLES[style]);
  }

  return {
    locale,
    formatTime,
    formatDate,
    formatLongDate: (date, today) => formatDate(date, getYear(date) === getYear(today) ? 'long' : 'withYear'),
    formatInstantTime: (instant, timeZone) => formatTime(toWallTime(instant, timeZone).localTime),
    formatRelativeDate(date, today, position = 'standalone') {
      if (date === today) return translateText(`common.relativeDate.${position}.today`);
      if (date === addDays(today, -1)) return translateText(`common.relativeDate.${position}.yesterday`);
      if (date === addDays(today, 1)) return translateText(`common.relativeDate.${position}.tomorrow`);
      return formatDate(date, getYear(date) === getYear(today) ? 'medium' : 'withYear');
    },
    formatWeekday: (weekday, width) =>
      formatUtc(addDays(REFERENCE_SUNDAY, weekday), `weekday-${width}`, { weekday: width }),
    formatNumber: (value, decimalCount) => value.toFixed(decimalCount).replace('.', locale.decimalSeparator),
  };
}
