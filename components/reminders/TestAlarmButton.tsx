import { type ReactNode, useEffect, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { LiveRegion } from '@/components/ui/LiveRegion';
import { canRingAlarms } from '@/lib/core/domain/reminders/reminderStatus';
import { SECOND_MS } from '@/lib/core/domain/time/durations';
import { scheduleTestAlarm, TEST_ALARM_DELAY_SECONDS } from '@/lib/core/usecases/reminders/reminderCheck';
import { showMessage } from '@/lib/hooks/prompts';
import { useRuntime } from '@/lib/hooks/useAppContext';
import { useReminderStatus } from '@/lib/hooks/useReminderStatus';
import { translateText } from '@/lib/i18n';
import { SPACING } from '@/lib/theme/layout';

export function TestAlarmButton(): ReactNode {
  const { context } = useRuntime();
  const { reminderStatus } = useReminderStatus();
  const [isScheduled, setIsScheduled] = useState(false);
  const canNotify = reminderStatus.notifications === 'allowed';

  useEffect(() => {
    if (!isScheduled) return;
    const timer = setTimeout(() => setIsScheduled(false), TEST_ALARM_DELAY_SECONDS * SECOND_MS);
    return () => clearTimeout(timer);
  }, [isScheduled]);

  async function startTest(): Promise<void> {
    try {
      await scheduleTestAlarm(context);
      setIsScheduled(true);
    } catch {
      await showMessage(translateText('reminders.testAlarm.failed', { returnObjects: true }));
    }
  }

  function getHint(): string {
    if (!canNotify) return translateText('reminders.testAlarm.unavailableHint');
    if (isScheduled) return translateText('reminders.testAlarm.scheduled');
    return translateText(
      canRingAlarms(reminderStatus) ? 'reminders.testAlarm.hint' : 'reminders.testAlarm.fallbackHint',
    );
  }

  const hint = getHint();

  return (
    <View style={styles.container}>
      <Button
        variant="tonal"
        icon="alarm-outline"
        label={translateText('reminders.testAlarm.start', { count: TEST_ALARM_DELAY_SECONDS })}
        isDisabled={isScheduled || !canNotify}
        onPress={startTest}
      />
      <LiveRegion message={hint} isInitiallySilent>
        <AppText variant="caption" color="textSecondary" align="center">
          {hint}
        </AppText>
      </LiveRegion>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { gap: SPACING.sm },
});
