import { preventUnitWrap } from '@/lib/core/domain/text/preventUnitWrap';

test.each([
  'Vitamin B12 500_mcg',
  'Taken as needed_· 2_puffs',
  '08:00, 2_tablets_· 20:00_· 0,5_ml',
  '10/160/12.5_mg',
  'Omega 3 hydrochlorothiazide',
])('"%s" has a no-break space at each underscore', (template) => {
  expect(preventUnitWrap(template.replaceAll('_', ' '))).toBe(template.replaceAll('_', '\u00A0'));
});
