/** On iOS the library reports no widgets and starts no task, so nothing is drawn. */
import { PixelRatio } from 'react-native';
import {
  getWidgetInfo,
  registerWidgetTaskHandler,
  requestWidgetUpdateById,
} from 'react-native-android-widget';

import type { AppServices } from '@/lib/core/services/appServices';
import { synchronizeInBackground } from '@/lib/runtime/synchronizeInBackground';
import { loadDoseAlarmsModule } from '@/modules/dose-alarms';

import { renderWidget, WIDGET_NAMES } from './renderWidget';
import { createWidgetDrawer, type WidgetDrawer, type WidgetServices } from './widgetDrawer';

/** The publisher and the library's task share it, so that their draws stay in order. */
let drawer: WidgetDrawer | undefined;

export function redrawAndroidWidgets(
  { clock, doseActionQueue }: WidgetServices,
  requestedWidgetId?: number,
): Promise<void> {
  drawer ??= createWidgetDrawer({
    clock,
    doseActionQueue,
    doseAlarms: loadDoseAlarmsModule(),
    listWidgets: async () => (await Promise.all(Object.values(WIDGET_NAMES).map(getWidgetInfo))).flat(),
    renderWidget: (widgetInfo, source, now) =>
      renderWidget(widgetInfo, {
        source,
        now,
        timeZone: clock.getTimeZone(),
        textScale: PixelRatio.getFontScale(),
      }),
    requestWidgetUpdateById,
  });
  return drawer.redrawWidgets(requestedWidgetId);
}

export function registerAndroidWidgets(services: AppServices): void {
  services.doseActionQueue.subscribe(() => void redrawAndroidWidgets(services));
  registerWidgetTaskHandler(async ({ widgetInfo }) => {
    await redrawAndroidWidgets(services, widgetInfo.widgetId);
    await synchronizeInBackground(services);
  });
}
