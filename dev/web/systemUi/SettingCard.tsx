import type { ReactNode } from 'react';

import { browserAlarmSystem, changeSystemSettings } from '@/dev/web/services/alarmSystem';
import type { ReminderRequirement } from '@/lib/core/domain/reminders/reminderStatus';
import { translateText } from '@/lib/i18n';

const { store } = browserAlarmSystem;

export function SettingCard({ requirement }: { requirement: ReminderRequirement }): ReactNode {
  return (
    <section className="system-card" role="dialog" aria-label="Phone settings">
      <p className="notification-content">
        <small>Phone settings (simulated)</small>
        <strong>{translateText(`reminders.requirements.${requirement}.title`)}</strong>
      </p>
      <div className="system-actions">
        <button
          onClick={() => changeSystemSettings({ ...store.getState().status, [requirement]: 'allowed' })}
        >
          Allow
        </button>
        <button onClick={() => changeSystemSettings(store.getState().status)}>Back to Dosewren</button>
      </div>
    </section>
  );
}
