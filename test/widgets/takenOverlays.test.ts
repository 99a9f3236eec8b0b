import expectedOverlays from '@/test/fixtures/takenOverlays.json';
import { addMedicine } from '@/test/support/medicines';
import { createTestApp } from '@/test/support/testApp';
import { readWidgetContent } from '@/test/support/widgets';
import { groupTakenOverlays } from '@/widgets/takenOverlays';

test('a row has an overlay at its position in each widget that displays it, and in no other', async () => {
  const app = await createTestApp();
  addMedicine(app);
  await app.runtime.stop();
  const doseLists = [
    { widgetId: 6, width: 320, rowHeight: 92, content: readWidgetContent(app, 1) },
    { widgetId: 7, width: 320, rowHeight: 55, content: readWidgetContent(app, 2) },
    { widgetId: 8, width: 360, rowHeight: 52, content: readWidgetContent(app, 4) },
    { widgetId: 9, width: 320, rowHeight: 55, content: null },
  ];
  const [firstRow, secondRow] = readWidgetContent(app).page;

  const overlaysByRow = groupTakenOverlays(doseLists, 1);
  expect(overlaysByRow[firstRow.sortIndex]).toMatchObject([
    { widgetId: 6, top: 66 },
    { widgetId: 7, top: 47.5 },
    { widgetId: 8, top: 46 },
  ]);
  expect(overlaysByRow[secondRow.sortIndex]).toEqual(expectedOverlays);
});
