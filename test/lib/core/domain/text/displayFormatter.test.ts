import { createDisplayFormatter } from '@/lib/core/domain/text/displayFormatter';
import { translateText } from '@/lib/i18n';
import { LOCALES } from '@/test/fakes/locales';

const createFormatter = (languageTag, overrides = {}) =>
  createDisplayFormatter({ ...LOCALES[languageTag], ...overrides }, translateText);

test('formatTime follows the clock setting, not the language', () => {
  expect(createFormatter('en-GB').formatTime('00:05')).toBe('00:05');
  expect(createFormatter('en-US').formatTime('20:00')).toBe('8:00\u00A0PM');
  expect(createFormatter('en-US', { uses24HourClock: true }).formatTime('00:05')).toBe('00:05');
  expect(createFormatter('en-GB', { uses24HourClock: false }).formatTime('12:05')).toMatch(/^12:05\spm$/);
});

test.each([
  ['2026-06-10', /^Today$/],
  ['2026-06-09', /^Yesterday$/],
  ['2026-06-11', /^Tomorrow$/],
  ['2026-06-02', /^Tue,? 2 June$/],
  ['2025-12-31', /^31 Dec 2025$/],
])('formatRelativeDate formats %s on 2026-06-10', (date, expectedText) => {
  expect(createFormatter('en-GB').formatRelativeDate(date, '2026-06-10')).toMatch(expectedText);
});

test('formatWeekday uses ISO weekday numbers', () => {
  const { formatWeekday } = createFormatter('en-GB');
  expect([formatWeekday(1, 'long'), formatWeekday(7, 'short')]).toEqual(['Monday', 'Sun']);
});

test.each([
  ['de-DE', '10 Jun'],
  ['ar-EG', '10 Jun'],
  ['ja-JP', 'Jun 10'],
  ['en-US', 'Jun 10'],
])('%s has English names in its own date order', (languageTag, expectedText) => {
  const { formatDate, formatWeekday } = createFormatter('en-GB', { languageTag });
  expect([formatWeekday(1, 'long'), formatDate('2026-06-10', 'short')]).toEqual(['Monday', expectedText]);
});

test('formatNumber uses the decimal separator and no grouping', () => {
  expect(createFormatter('de-DE').formatNumber(1234.56, 1)).toBe('1234,6');
});

describe('on an engine that ignores the calendar option', () => {
  const { DateTimeFormat } = Intl;
  beforeEach(() => {
    jest
      .spyOn(Intl, 'DateTimeFormat')
      .mockImplementation(
        (languageTag, { calendar, ...options }) => new DateTimeFormat(languageTag, options),
      );
  });
  afterEach(() => jest.restoreAllMocks());

  test.each(['fa-IR', 'th-TH', 'en-US-u-ca-buddhist'])(
    'formatDate returns the Gregorian month for %s',
    (languageTag) => {
      const { formatDate } = createFormatter('en-GB', { languageTag });
      expect(formatDate('2026-06-01', 'monthWithYear')).toBe('June 2026');
    },
  );
});
