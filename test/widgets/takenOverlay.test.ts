import expectedOverlay from '@/test/fixtures/takenOverlay.json';
import { createTakenOverlay } from '@/widgets/takenOverlay';

test('createTakenOverlay returns the fixture that TakenOverlayTest.kt parses', () => {
  const options = { rowWidth: 320, rowHeight: 55, labels: { taken: 'Taken' }, textScale: 1 };
  expect(createTakenOverlay({ takeLabel: 'Take' }, 1, options)).toEqual(expectedOverlay);
});
