import { preventUnitWrap } from '@/lib/core/domain/text/preventUnitWrap';

test('a label can wrap before its strength but not before its unit', () => {
  expect(preventUnitWrap('Vitamin B12 500 mcg')).toBe('Vitamin B12 500\u00A0mcg');
});
