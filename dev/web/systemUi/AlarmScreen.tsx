import type { ReactNode } from 'react';

import { findDoseTexts, formatCountLabel } from '@/dev/fakes/reminders/reminderText';
import { browserAlarmSystem } from '@/dev/web/services/alarmSystem';
import { browserClock } from '@/dev/web/services/clock';
import { browserLocaleProvider } from '@/dev/web/services/localeProvider';
import { createDisplayFormatter } from '@/lib/core/domain/text/displayFormatter';
import { translateText } from '@/lib/i18n';

import { type NotificationProps, openToday } from './NotificationCard';
import { ToneAudio } from './ToneAudio';

const { queueAction, stopRinging, dismissNotification } = browserAlarmSystem;

export function AlarmScreen({ notification, plan }: NotificationProps): ReactNode {
  const { id, title, body, doseIds, scheduledAt, alarmTone, snoozeMinutes } = notification;
  const { labels } = plan.schedule;
  const hasDoses = doseIds.length > 0;
  const doseTexts = hasDoses ? findDoseTexts(plan, doseIds) : null;
  const formatter = createDisplayFormatter(browserLocaleProvider.getLocaleSettings(), translateText);

  return (
    <section className="alarm" role="alertdialog" aria-modal aria-label={title}>
      {alarmTone !== null && <ToneAudio tone={alarmTone} />}
      <div className="alarm-content" tabIndex={0}>
        <p className="alarm-title">{title}</p>
        <p className="alarm-time">{formatter.formatInstantTime(scheduledAt, browserClock.getTimeZone())}</p>
        {doseTexts ? (
          <ul>
            {doseTexts.map(({ name, detail }, doseIndex) => (
              <li key={doseIds[doseIndex]}>
                <strong>{name}</strong> {detail}
              </li>
            ))}
          </ul>
        ) : (
          <p>
            <strong>{body}</strong>
          </p>
        )}
      </div>
      {hasDoses && (
        <button className="alarm-take" onClick={() => queueAction('take', doseIds)}>
          {formatCountLabel(labels.take, doseIds.length)}
        </button>
      )}
      {snoozeMinutes !== null && (
        <button className="alarm-snooze" onClick={() => queueAction('snooze', doseIds)}>
          {formatCountLabel(labels.snoozeDuration, snoozeMinutes)}
        </button>
      )}
      <div className="system-actions">
        {doseIds.length > 1 && <button onClick={openToday}>{labels.chooseWhich}</button>}
        <button onClick={hasDoses ? stopRinging : () => dismissNotification(id)}>{labels.stop}</button>
      </div>
    </section>
  );
}
