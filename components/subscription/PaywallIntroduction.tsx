import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Icon } from '@/components/ui/Icon';
import { OFFLINE_GRACE_DAYS } from '@/lib/core/domain/subscription/entitlement';
import type { PaywallModel } from '@/lib/core/usecases/subscription/readSubscriptionNotices';
import { translateText } from '@/lib/i18n';
import { SPACING } from '@/lib/theme/layout';

const FEATURES = ['reminders', 'trends', 'sharing'] as const;

export function PaywallIntroduction({ reason }: Pick<PaywallModel, 'reason'>): ReactNode {
  return (
    <>
      <AppText color="textSecondary">
        {translateText(`subscription.heading.${reason}.message`, { dayCount: OFFLINE_GRACE_DAYS })}
      </AppText>
      {reason === 'subscribe' && (
        <View style={styles.features}>
          {FEATURES.map((feature) => (
            <View key={feature} style={styles.feature}>
              <Icon name="checkmark-circle" color="success" />
              <AppText style={styles.featureText}>
                {translateText(`subscription.features.${feature}`)}
              </AppText>
            </View>
          ))}
        </View>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  features: { gap: SPACING.md },
  feature: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
  featureText: { flex: 1 },
});
