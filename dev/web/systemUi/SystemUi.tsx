import type { CSSProperties, ReactNode } from 'react';
import { createRoot } from 'react-dom/client';
import { useStore } from 'zustand';

import { findRingingNotification } from '@/dev/fakes/reminders/alarmSystem';
import { browserAlarmSystem } from '@/dev/web/services/alarmSystem';
import { useTextScaleStore } from '@/dev/web/textScale';
import type { AppServices } from '@/lib/core/services/appServices';
import { synchronizeInBackground } from '@/lib/runtime/synchronizeInBackground';
import { COLOR_SCHEMES, type ColorName } from '@/lib/theme/colors';

import { AlarmScreen } from './AlarmScreen';
import { NotificationCard } from './NotificationCard';
import { playNotificationSound } from './notificationSound';
import { SettingCard } from './SettingCard';
import { useSystemUiStore } from './systemUiStore';

const { store, deliveryEvents } = browserAlarmSystem;

const COLOR_VARIABLES: CSSProperties = Object.fromEntries(
  Object.entries(COLOR_SCHEMES.light).map(([colorName, lightColor]) => [
    `--${colorName}`,
    `light-dark(${lightColor}, ${COLOR_SCHEMES.dark[colorName as ColorName]})`,
  ]),
);

function SystemUi(): ReactNode {
  const state = useStore(store);
  const { isVisible } = useSystemUiStore();
  const { textScale } = useTextScaleStore();
  const { plan, displayedNotifications, openedSetting } = state;
  const alarm = findRingingNotification(state);
  const visiblePlan = isVisible ? plan : null;

  return (
    <div className="system-layer" style={{ ...COLOR_VARIABLES, '--textScale': textScale } as CSSProperties}>
      {visiblePlan && alarm ? (
        <AlarmScreen key={alarm.id} notification={alarm} plan={visiblePlan} />
      ) : (
        <div className="system-cards" aria-live="polite">
          {openedSetting && <SettingCard requirement={openedSetting} />}
          {visiblePlan &&
            displayedNotifications.map((notification) => (
              <NotificationCard key={notification.id} notification={notification} plan={visiblePlan} />
            ))}
        </div>
      )}
    </div>
  );
}

/** Draws and plays what a phone would over the app: notifications, the alarm screen and system settings. */
export function mountSystemUi(services: AppServices): void {
  deliveryEvents.subscribe(() => {
    const { isVisible, isSilenced } = useSystemUiStore.getState();
    const hasSound = isVisible && !isSilenced && store.getState().status.notificationSound === 'allowed';
    if (hasSound && !findRingingNotification(store.getState())) playNotificationSound();
  });
  // Android runs its headless task on both events. Publishing the plan delivers what the clock has passed.
  for (const events of [deliveryEvents, services.clock])
    events.subscribe(() => void synchronizeInBackground(services));
  createRoot(document.getElementById('system-ui') as HTMLElement).render(<SystemUi />);
}
