/** On iOS the library reports no widgets and starts no task, so nothing here reaches the native module. */
import { PixelRatio } from 'react-native';
import {
  registerWidgetTaskHandler,
  requestWidgetUpdate,
  type WidgetInfo,
  type WidgetRepresentation,
} from 'react-native-android-widget';

import { listRedrawInstants } from '@/lib/core/domain/widgets/resolveWidgetContent';
import type { AppServices } from '@/lib/core/services/appServices';
import { synchronizeInBackground } from '@/lib/runtime/synchronizeInBackground';
import { loadDoseAlarmsModule } from '@/modules/dose-alarms';

import { renderWidget, WIDGET_NAMES } from './renderWidget';

type WidgetServices = Pick<AppServices, 'clock' | 'doseActionQueue'>;

/** Renders the stored snapshot, without the database, and schedules the next redraw. */
async function renderStoredWidget(
  { clock, doseActionQueue }: WidgetServices,
  widgetInfo: WidgetInfo,
): Promise<WidgetRepresentation> {
  const doseAlarms = loadDoseAlarmsModule();
  // The queue is read first: an action leaves it only after a snapshot that includes it has been stored.
  const actions = await doseActionQueue.listActions();
  const snapshotJson = await doseAlarms.getWidgetSnapshot();
  const source = snapshotJson ? { snapshot: JSON.parse(snapshotJson), actions } : null;
  const now = clock.getTime();
  const [redrawAt] = source ? listRedrawInstants(source, now) : [];
  if (redrawAt !== undefined) doseAlarms.scheduleWidgetRedraw(redrawAt);
  return renderWidget(widgetInfo, {
    source,
    now,
    timeZone: clock.getTimeZone(),
    textScale: PixelRatio.getFontScale(),
  });
}

export async function redrawAndroidWidgets(services: WidgetServices): Promise<void> {
  for (const widgetName of Object.values(WIDGET_NAMES)) {
    await requestWidgetUpdate({
      widgetName,
      renderWidget: (widgetInfo) => renderStoredWidget(services, widgetInfo),
    });
  }
}

export function registerAndroidWidgets(services: AppServices): void {
  services.doseActionQueue.subscribe(() => void redrawAndroidWidgets(services));
  registerWidgetTaskHandler(async (task) => {
    if (task.widgetAction === 'WIDGET_DELETED') return;
    task.renderWidget(await renderStoredWidget(services, task.widgetInfo));
    await synchronizeInBackground(services);
  });
}
