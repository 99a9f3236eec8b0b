import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { LegalLinks } from '@/components/legal/LegalLinks';
import { OfferForm } from '@/components/subscription/OfferForm';
import { PaywallIntroduction } from '@/components/subscription/PaywallIntroduction';
import { ReminderNoticeBanner } from '@/components/subscription/ReminderNoticeBanner';
import { RestorePurchasesButton } from '@/components/subscription/RestorePurchasesButton';
import { useOpenStoreSettings } from '@/components/subscription/useOpenStoreSettings';
import { Button } from '@/components/ui/Button';
import { ScreenContainer } from '@/components/ui/ScreenContainer';
import { WrappingRow } from '@/components/ui/WrappingRow';
import { readPaywall } from '@/lib/core/usecases/subscription/readSubscriptionNotices';
import { useReadModel } from '@/lib/hooks/useReadModel';
import { translateText } from '@/lib/i18n';

export default function PaywallScreen(): ReactNode {
  const { reason, reminderNotice } = useReadModel(readPaywall);
  const openStoreSettings = useOpenStoreSettings();
  return (
    <ScreenContainer isRoot title={translateText(`subscription.heading.${reason}.title`)}>
      <PaywallIntroduction reason={reason} />
      {reminderNotice && <ReminderNoticeBanner notice={reminderNotice} />}
      <OfferForm />
      <View>
        {reason === 'lapsed' && (
          <Button
            variant="text"
            label={translateText('subscription.updatePayment')}
            onPress={openStoreSettings}
          />
        )}
        <WrappingRow>
          <RestorePurchasesButton />
          <Button
            variant="text"
            label={translateText('subscription.exportData')}
            onPress={() => router.navigate('/settings/export')}
          />
        </WrappingRow>
        <LegalLinks />
      </View>
    </ScreenContainer>
  );
}
