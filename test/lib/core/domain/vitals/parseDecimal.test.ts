import { parseDecimal } from '@/lib/core/domain/vitals/parseDecimal';
import { LOCALES } from '@/test/fakes/locales';

test.each([
  ['12,8', 'en-GB', { value: 12.8 }],
  ['12.8', 'de-DE', { value: 12.8 }],
  [' 71.2\u00a0', 'en-GB', { value: 71.2 }],
  [',5', 'en-GB', { value: 0.5 }],
  ['120.', 'en-GB', { value: 120 }],
  ['−1,5', 'de-DE', { value: -1.5 }],
  ['0,125', 'en-GB', { value: 0.125 }],
  ['1.200', 'en-GB', { value: 1.2 }],
  ['1,200', 'de-DE', { value: 1.2 }],
  ['1,200', 'en-GB', { error: 'ambiguous' }],
  ['1.200', 'de-DE', { error: 'ambiguous' }],
  ['1,200.5', 'en-GB', { error: 'grouped' }],
  ['1 200', 'de-DE', { error: 'grouped' }],
  ['1000000000', 'en-GB', { error: 'tooLong' }],
])('parseDecimal(%j) in %s returns %j', (text, languageTag, expected) => {
  expect(parseDecimal(text, LOCALES[languageTag])).toEqual(expected);
});

test.each(['12abc', '120/80', '1e3', '0x10', 'Infinity', '1.2.3', '12 8', '-', '.'])(
  'parseDecimal rejects %j',
  (text) => {
    expect(parseDecimal(text, LOCALES['en-GB'])).toEqual({ error: 'notANumber' });
  },
);
