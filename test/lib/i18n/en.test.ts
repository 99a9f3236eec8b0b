import * as englishText from '@/lib/i18n/en';

function listStrings(resource): string[] {
  return typeof resource === 'string' ? [resource] : Object.values(resource).flatMap(listStrings);
}

test('no text judges a reading or recommends a treatment', () => {
  const advicePattern = /\b(high|low|(ab)?normal|elevated|(un)?healthy|dangerous|recommend\w*|catch.up)\b/i;
  const strings = listStrings(englishText);
  expect(strings).toContain('Outside target');
  expect(strings.filter((text) => advicePattern.test(text))).toEqual([]);
});
