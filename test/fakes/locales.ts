export const LOCALES = {
  'en-GB': {
    languageTag: 'en-GB',
    regionCode: 'GB',
    uses24HourClock: true,
    firstWeekday: 1,
    decimalSeparator: '.',
  },
  'en-US': {
    languageTag: 'en-US',
    regionCode: 'US',
    uses24HourClock: false,
    firstWeekday: 7,
    decimalSeparator: '.',
  },
  'de-DE': {
    languageTag: 'de-DE',
    regionCode: 'DE',
    uses24HourClock: true,
    firstWeekday: 1,
    decimalSeparator: ',',
  },
} as const;
