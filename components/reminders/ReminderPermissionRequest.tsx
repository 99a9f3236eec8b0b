import { type ReactNode, useEffect, useEffectEvent, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { Icon } from '@/components/ui/Icon';
import { ListRow } from '@/components/ui/ListRow';
import { LiveRegion } from '@/components/ui/LiveRegion';
import { useRuntime } from '@/lib/hooks/useAppContext';
import { useReminderStatus } from '@/lib/hooks/useReminderStatus';
import { translateText } from '@/lib/i18n';
import { SPACING } from '@/lib/theme/layout';

import { showSettingsFailure } from './showSettingsFailure';

/**
 * Explains the permissions and requests them. It fills the rest of a screen, with its buttons at the bottom.
 * `onDone` runs whatever the answer: `ReminderProblemBanner` follows up on anything that is still missing.
 */
export function ReminderPermissionRequest({ onDone }: { onDone: () => void }): ReactNode {
  const { context, synchronizer } = useRuntime();
  const { appLifecycle, reminders } = context.services;
  const supportsAlarms = useReminderStatus().reminderStatus.systemAlarms !== 'unsupported';
  // Android has no prompt for exact alarms, so they are a second step that leads to the system settings.
  const [needsExactAlarms, setNeedsExactAlarms] = useState(false);
  const alarmsHint = translateText('reminders.permission.alarmsHint');

  async function advanceStep(): Promise<void> {
    if ((await reminders.getStatus()).exactAlarms === 'blocked') setNeedsExactAlarms(true);
    else onDone();
  }

  const handleResume = useEffectEvent(() => void advanceStep().catch(showSettingsFailure));
  useEffect(() => {
    if (needsExactAlarms) return appLifecycle.subscribe((state) => state === 'active' && handleResume());
  }, [appLifecycle, needsExactAlarms]);

  function requestCurrentStep(): Promise<void> {
    return needsExactAlarms
      ? reminders.openSettings('exactAlarms')
      : reminders.requestPermissions().then(synchronizer.synchronize).then(advanceStep);
  }

  return (
    <View style={styles.container}>
      <View>
        <ListRow
          leading={<Icon name="notifications-outline" color="action" />}
          title={translateText('reminders.permission.notifications.title')}
          subtitle={translateText('reminders.permission.notifications.explanation')}
        />
        <ListRow
          leading={<Icon name="alarm-outline" color="action" />}
          title={translateText(
            supportsAlarms ? 'reminders.permission.alarms.title' : 'reminders.cannotRing.title',
          )}
          subtitle={translateText(
            supportsAlarms ? 'reminders.permission.alarms.explanation' : 'reminders.cannotRing.message',
          )}
        />
      </View>
      <View style={styles.actions}>
        {needsExactAlarms && (
          <LiveRegion role="status" message={alarmsHint}>
            <AppText align="center">{alarmsHint}</AppText>
          </LiveRegion>
        )}
        <Button
          label={translateText(
            needsExactAlarms ? 'reminders.permission.allowAlarms' : 'reminders.permission.allow',
          )}
          onPress={() => requestCurrentStep().catch(showSettingsFailure)}
        />
        <Button variant="text" label={translateText('reminders.permission.skip')} onPress={onDone} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flexGrow: 1, justifyContent: 'space-between', gap: SPACING.xl },
  actions: { gap: SPACING.sm },
});
