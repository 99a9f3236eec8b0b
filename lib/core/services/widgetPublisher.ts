import type { WidgetSnapshot } from '@/lib/core/domain/widgets/widgetSnapshot';

export interface WidgetPublisher {
  /** Stores `snapshot` encrypted and redraws the widgets. `Reminders.clearAll` deletes it. */
  publishSnapshot: (snapshot: WidgetSnapshot) => Promise<void>;
}
