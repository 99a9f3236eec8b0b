import { preventUnitWrap } from '@/lib/core/domain/text/preventUnitWrap';

test.each([
  'Vitamin B12 500_mcg',
  'Taken as needed_· 2_puffs',
  '08:00, 2_tablets_· 20:00_· 0,5_ml',
  'Taken at 08:00 from the reminder',
  'Sunday, June_7',
  'June_7, 2026',
  '10/160/12.5 mg',
  '150000.000–450000.000 cells',
  'Omega 3 hydrochlorothiazide',
])('"%s" has a no-break space at each underscore', (template) => {
  expect(preventUnitWrap(template.replaceAll('_', ' '))).toBe(template.replaceAll('_', '\u00A0'));
});

test('a range has a word joiner after its dash', () => {
  expect(preventUnitWrap('65–85 mmHg')).toBe('65–\u206085\u00A0mmHg');
});
