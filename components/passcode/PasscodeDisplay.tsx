import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { translateText } from '@/lib/i18n';
import { BORDER_RADIUS, SPACING } from '@/lib/theme/layout';
import { useColors } from '@/lib/theme/useColors';

/** Shows a passcode in two groups. A screen reader speaks it digit by digit. */
export function PasscodeDisplay({ passcode }: { passcode: string }): ReactNode {
  return (
    <View
      accessible
      role="group"
      aria-label={translateText('passcode.spokenDigits', { digits: [...passcode].join(' ') })}
      style={[styles.container, { backgroundColor: useColors().surface }]}
    >
      <AppText variant="figure" align="center" style={styles.digits}>
        {`${passcode.slice(0, 3)} ${passcode.slice(3)}`}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { paddingVertical: SPACING.xl, borderRadius: BORDER_RADIUS },
  digits: { letterSpacing: 2 },
});
