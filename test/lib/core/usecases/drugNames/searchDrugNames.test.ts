import { searchDrugNames } from '@/lib/core/usecases/drugNames/searchDrugNames';
import { createDeviceDrugNames } from '@/lib/device/drugNames';
import { createTestApp } from '@/test/support/testApp';

test('searchDrugNames sends the trimmed text, and nothing when it is too short or the phone is offline', async () => {
  const { context, services } = await createTestApp();
  expect(await searchDrugNames(context, ' metf ')).toEqual({
    matches: [{ name: 'Metformin', rxcui: '6809' }],
  });
  expect(await searchDrugNames(context, 'zz')).toEqual({ failure: 'noMatches' });
  expect(await searchDrugNames(context, ' m ')).toEqual({ failure: 'tooShort' });
  services.networkStatus.setConnected(false);
  expect(await searchDrugNames(context, 'rami')).toEqual({ failure: 'unavailable' });
  expect(services.drugNames.sentTexts).toEqual(['metf', 'zz']);
});

test('searchDrugNames is unavailable when no source is configured', async () => {
  const { context } = await createTestApp();
  context.services.drugNames = createDeviceDrugNames(undefined);
  expect(await searchDrugNames(context, 'metf')).toEqual({ failure: 'unavailable' });
});
