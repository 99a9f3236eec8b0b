import isEqual from 'fast-deep-equal';
import type { ReactElement } from 'react';
import type * as AndroidWidget from 'react-native-android-widget';

import { MINUTE_MS } from '@/lib/core/domain/time/durations';
import { listRedrawInstants, type WidgetSource } from '@/lib/core/domain/widgets/resolveWidgetContent';
import type { WidgetSnapshot } from '@/lib/core/domain/widgets/widgetSnapshot';
import type { AppServices } from '@/lib/core/services/appServices';
import { createSerialQueue } from '@/lib/runtime/serialQueue';
import type { AndroidWidgetFunctions } from '@/modules/dose-alarms';

export type WidgetServices = Pick<AppServices, 'clock' | 'doseActionQueue'>;

interface DrawerOptions extends WidgetServices {
  doseAlarms: AndroidWidgetFunctions;
  listWidgets: () => Promise<AndroidWidget.WidgetInfo[]>;
  renderWidget: (
    widgetInfo: AndroidWidget.WidgetInfo,
    source: WidgetSource | null,
    now: number,
  ) => Record<'light' | 'dark', ReactElement>;
  requestWidgetUpdateById: typeof AndroidWidget.requestWidgetUpdateById;
}

export interface WidgetDrawer {
  /** Draws the widgets whose content has changed, and always `requestedWidgetId`. Never rejects. */
  redrawWidgets: (requestedWidgetId?: number) => Promise<void>;
}

/** Draws from the stored snapshot and the queue, without the database. */
export function createWidgetDrawer(options: DrawerOptions): WidgetDrawer {
  const { clock, doseActionQueue, doseAlarms } = options;
  const queue = createSerialQueue();
  const drawnInputsByWidgetId = new Map<number, unknown>();
  let latestAction = { actedAt: 0, latencyMs: 0 };

  /** The page delay counts from the first draw after an action, so that a cold start never replaces the page. */
  function extendPageDelay({ snapshot, actions }: WidgetSource): WidgetSource {
    const actedAt = Math.max(0, ...[...snapshot.rows, ...actions].map((item) => item.actedAt));
    if (actedAt !== latestAction.actedAt) {
      latestAction = { actedAt, latencyMs: Math.max(0, Math.min(clock.getTime() - actedAt, MINUTE_MS)) };
    }
    return { snapshot: { ...snapshot, pageDelayMs: snapshot.pageDelayMs + latestAction.latencyMs }, actions };
  }

  async function readSource(): Promise<WidgetSource | null> {
    // The queue is read first: an action leaves it only after a snapshot that includes it has been stored.
    // This read also stops Kotlin from adding overlays, so every draw needs it. See `confirmWidgetTake`.
    const actions = await doseActionQueue.listActions();
    const snapshotJson = await doseAlarms.getWidgetSnapshot();
    return snapshotJson
      ? extendPageDelay({ snapshot: JSON.parse(snapshotJson) as WidgetSnapshot, actions })
      : null;
  }

  async function drawChangedWidgets(): Promise<void> {
    const widgets = await options.listWidgets();
    if (widgets.length === 0) return;
    // After a read failure, the widgets show no doses instead of outdated ones.
    const source = await readSource().catch(() => null);
    const now = clock.getTime();
    const [redrawAt] = source ? listRedrawInstants(source, now) : [];
    if (redrawAt !== undefined) doseAlarms.scheduleWidgetRedraw(redrawAt);

    for (const widgetInfo of widgets) {
      const { widgetId, widgetName } = widgetInfo;
      const elements = options.renderWidget(widgetInfo, source, now);
      // Each draw rewrites the widget's images and reloads its list, which flickers.
      const inputs = [widgetInfo, elements.light.props];
      if (isEqual(inputs, drawnInputsByWidgetId.get(widgetId))) continue;
      await options.requestWidgetUpdateById({ widgetName, widgetId, renderWidget: () => elements });
      drawnInputsByWidgetId.set(widgetId, inputs);
    }
  }

  // A failed draw must not fail the publication of the reminders. The next request draws every widget again.
  const tryDrawWidgets = (): Promise<void> => drawChangedWidgets().catch(() => drawnInputsByWidgetId.clear());

  return {
    redrawWidgets(requestedWidgetId) {
      if (requestedWidgetId !== undefined) drawnInputsByWidgetId.delete(requestedWidgetId);
      return queue.enqueueTask(tryDrawWidgets);
    },
  };
}
