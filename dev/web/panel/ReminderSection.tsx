import type { ReactNode } from 'react';
import { useStore } from 'zustand';

import { ALLOWED_STATUS_BY_SYSTEM } from '@/dev/fakes/reminders/systemStatus';
import { browserAlarmSystem, changeSystemSettings } from '@/dev/web/services/alarmSystem';
import { browserClock, setPreviewTime } from '@/dev/web/services/clock';
import { useSystemUiStore } from '@/dev/web/systemUi/systemUiStore';
import type { ReminderStatus } from '@/lib/core/domain/reminders/reminderStatus';
import { toWallTime } from '@/lib/core/domain/time/wallTime';
import type { AppServices } from '@/lib/core/services/appServices';
import { useServices } from '@/lib/hooks/useAppContext';
import { synchronizeInBackground } from '@/lib/runtime/synchronizeInBackground';

import { PanelCheckbox, PanelSection, PanelSelect } from './controls';

type SystemName = keyof typeof ALLOWED_STATUS_BY_SYSTEM;

const REQUESTABLE_REQUIREMENTS = ['notifications', 'systemAlarms'];

function getSystemName({ systemAlarms }: ReminderStatus): SystemName {
  if (systemAlarms === undefined) return 'Android';
  return systemAlarms === 'unsupported' ? 'iOS 18' : 'iOS 26.1';
}

async function jumpToNextReminder(services: AppServices): Promise<void> {
  // The latest commit may not have been published yet.
  await synchronizeInBackground(services);
  const [nextNotification] = browserAlarmSystem.store.getState().pendingNotifications;
  if (nextNotification) setPreviewTime(nextNotification.fireAt);
}

export function ReminderSection(): ReactNode {
  const services = useServices();
  const { status, pendingNotifications } = useStore(browserAlarmSystem.store);
  const { isSilenced, isVisible } = useSystemUiStore();
  const nextFireAt = pendingNotifications[0]?.fireAt;
  const nextWallTime = nextFireAt && toWallTime(nextFireAt, browserClock.getTimeZone());

  return (
    <PanelSection title="Reminders">
      <p>
        {pendingNotifications.length} pending
        {nextWallTime && `, next on ${nextWallTime.localDate} at ${nextWallTime.localTime}`}
      </p>
      <button onClick={() => jumpToNextReminder(services)}>Jump to next reminder</button>
      <PanelCheckbox
        label="Silent switch"
        value={isSilenced}
        onChange={(value) => useSystemUiStore.setState({ isSilenced: value })}
      />
      <PanelCheckbox
        label="Show and play reminders"
        value={isVisible}
        onChange={(value) => useSystemUiStore.setState({ isVisible: value })}
      />
      <PanelSelect
        label="System"
        options={Object.keys(ALLOWED_STATUS_BY_SYSTEM) as SystemName[]}
        value={getSystemName(status)}
        onChange={(systemName) => changeSystemSettings(ALLOWED_STATUS_BY_SYSTEM[systemName])}
      />
      {Object.entries(status).map(([requirement, state]) => (
        <PanelSelect
          key={requirement}
          label={requirement}
          options={
            REQUESTABLE_REQUIREMENTS.includes(requirement)
              ? ['allowed', 'requestable', 'blocked']
              : ['allowed', 'blocked']
          }
          value={state}
          onChange={(newState) => changeSystemSettings({ ...status, [requirement]: newState })}
        />
      ))}
    </PanelSection>
  );
}
