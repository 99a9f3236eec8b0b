import type { ReactNode } from 'react';

import { redirectSystemPath } from '@/app/+native-intent';
import { formatCountLabel } from '@/dev/fakes/reminders/reminderText';
import type { SystemNotification } from '@/dev/fakes/reminders/systemNotification';
import { browserAlarmSystem } from '@/dev/web/services/alarmSystem';
import { useLifecycleStore } from '@/dev/web/services/appLifecycle';
import type { ReminderPlan } from '@/lib/core/domain/reminders/reminderPlan';

const { queueAction, stopRinging, dismissNotification } = browserAlarmSystem;

export interface NotificationProps {
  notification: SystemNotification;
  plan: ReminderPlan;
}

export function openToday(): void {
  stopRinging();
  useLifecycleStore.setState({ state: 'active' });
  redirectSystemPath({ path: 'dosewren:///', initial: false });
}

export function NotificationCard({ notification, plan }: NotificationProps): ReactNode {
  const { id, title, body, doseIds, snoozeMinutes } = notification;
  const { labels } = plan.schedule;

  function openApp(): void {
    dismissNotification(id);
    openToday();
  }

  return (
    <article className="system-card" aria-label={title}>
      <button className="notification-content" onClick={openApp}>
        <small>Dosewren</small> <strong>{title}</strong> {body}
      </button>
      <button className="notification-dismiss" aria-label="Dismiss" onClick={() => dismissNotification(id)}>
        ×
      </button>
      {doseIds.length > 0 && (
        <div className="system-actions">
          <button onClick={() => queueAction('take', doseIds)}>
            {formatCountLabel(labels.take, doseIds.length)}
          </button>
          <button onClick={() => queueAction('skip', doseIds)}>
            {formatCountLabel(labels.skip, doseIds.length)}
          </button>
          {snoozeMinutes !== null && (
            <button onClick={() => queueAction('snooze', doseIds)}>{labels.snooze}</button>
          )}
        </div>
      )}
    </article>
  );
}
