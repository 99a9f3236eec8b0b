import type { WidgetPublisher } from '@/lib/core/services/widgetPublisher';
import type { DoseAlarmsModule } from '@/modules/dose-alarms';

export function createDeviceWidgetPublisher(
  doseAlarms: DoseAlarmsModule,
  redrawAndroidWidgets: () => Promise<void>,
): WidgetPublisher {
  return {
    async publishSnapshot(snapshot) {
      await doseAlarms.setWidgetSnapshot(JSON.stringify(snapshot));
      await redrawAndroidWidgets();
    },
  };
}
