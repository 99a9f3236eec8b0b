export const LOCALES = {
  'en-GB': { languageTag: 'en-GB', uses24HourClock: true, firstWeekday: 1, decimalSeparator: '.' },
  'en-US': { languageTag: 'en-US', uses24HourClock: false, firstWeekday: 7, decimalSeparator: '.' },
  'de-DE': { languageTag: 'de-DE', uses24HourClock: true, firstWeekday: 1, decimalSeparator: ',' },
} as const;
