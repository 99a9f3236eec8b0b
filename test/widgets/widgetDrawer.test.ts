import { createElement } from 'react';

import { SECOND_MS } from '@/lib/core/domain/time/durations';
import { resolveWidgetContent } from '@/lib/core/domain/widgets/resolveWidgetContent';
import { parseWallTime } from '@/test/fakes/clock';
import { addMedicine } from '@/test/support/medicines';
import { createTestApp } from '@/test/support/testApp';
import { pressWidgetTake } from '@/test/support/widgets';
import { createWidgetDrawer } from '@/widgets/widgetDrawer';

const WIDGET_INFO = { widgetId: 7, widgetName: 'TodayWidget', width: 320, height: 160, screenInfo: null };

async function createDrawerWithAppClosed() {
  const app = await createTestApp();
  addMedicine(app);
  await app.runtime.stop();
  const { clock, doseActionQueue, reminders } = app.services;
  const drawnTexts: string[] = [];
  const redrawInstants: number[] = [];
  const { redrawWidgets } = createWidgetDrawer({
    clock,
    doseActionQueue,
    doseAlarms: {
      getWidgetSnapshot: async () => JSON.stringify(reminders.getState().widgetSnapshot),
      scheduleWidgetRedraw: (redrawAt) => redrawInstants.push(redrawAt),
    },
    listWidgets: async () => [WIDGET_INFO],
    renderWidget(_widgetInfo, source, now) {
      const row = source && resolveWidgetContent(source, 1, now, clock.getTimeZone()).page[0];
      const element = createElement('text', { text: row ? `${row.time} ${row.state}` : 'outdated' });
      return { light: element, dark: element };
    },
    requestWidgetUpdateById: async ({ renderWidget }) =>
      void drawnTexts.push(renderWidget().light.props.text),
  });
  return { app, redrawWidgets, drawnTexts, redrawInstants };
}

test('a widget is drawn when its content changes or the system requests it', async () => {
  const { app, redrawWidgets, drawnTexts, redrawInstants } = await createDrawerWithAppClosed();
  await redrawWidgets();
  await redrawWidgets();
  expect(drawnTexts).toEqual(['08:00 open']);
  await redrawWidgets(WIDGET_INFO.widgetId);
  expect(redrawInstants.at(-1)).toBe(parseWallTime('2026-06-10 08:00'));

  app.clock.setTime('2026-06-10 08:00');
  await redrawWidgets();
  app.services.doseActionQueue.listActions = () => Promise.reject(new Error('Simulated failure'));
  await redrawWidgets();
  expect(drawnTexts).toEqual(['08:00 open', '08:00 open', '08:00 due', 'outdated']);
});

test('after a slow cold start, Taken is displayed for the full page delay', async () => {
  const { app, redrawWidgets, drawnTexts, redrawInstants } = await createDrawerWithAppClosed();
  pressWidgetTake(app, 0);
  app.clock.advanceTime(8 * SECOND_MS);
  await redrawWidgets();
  expect(redrawInstants).toEqual([app.clock.getTime() + 5 * SECOND_MS]);

  app.clock.advanceTime(5 * SECOND_MS);
  await redrawWidgets();
  expect(drawnTexts).toEqual(['08:00 taken', '20:00 open']);
});
