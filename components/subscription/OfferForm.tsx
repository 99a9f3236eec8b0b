import { type ReactNode, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Banner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { LoadingIndicator } from '@/components/ui/LoadingIndicator';
import { formatOfferTerms, hasFreeTrial } from '@/lib/core/domain/subscription/offer';
import { purchaseSubscription } from '@/lib/core/usecases/subscription/purchaseSubscription';
import { useCommand } from '@/lib/hooks/useCommand';
import { translateText } from '@/lib/i18n';
import { SPACING } from '@/lib/theme/layout';

import { OfferOption } from './OfferOption';
import { showPurchaseOutcome } from './showPurchaseOutcome';
import { useOffers } from './useOffers';

export function OfferForm(): ReactNode {
  const { result, reloadOffers } = useOffers();
  const runPurchase = useCommand(purchaseSubscription);
  const [selectedOfferId, setSelectedOfferId] = useState<string>();
  if (!result) return <LoadingIndicator />;

  const offers = 'value' in result ? result.value : [];
  const selectedOffer = offers.find(({ id }) => id === selectedOfferId) ?? offers[0];
  if (!selectedOffer) {
    const outcome = 'failure' in result ? result.failure : 'noOffers';
    return (
      <View style={styles.form}>
        <Banner {...translateText(`subscription.outcome.${outcome}`, { returnObjects: true })}>
          <Button label={translateText('common.tryAgain')} onPress={reloadOffers} />
        </Banner>
      </View>
    );
  }

  return (
    <View style={styles.form}>
      <View role="radiogroup" aria-label={translateText('subscription.plans')} style={styles.options}>
        {offers.map((offer) => (
          <OfferOption
            key={offer.id}
            offer={offer}
            isChecked={offer === selectedOffer}
            onPress={() => setSelectedOfferId(offer.id)}
          />
        ))}
      </View>
      <AppText variant="caption" color="textSecondary" align="center">
        {translateText('subscription.terms.renewal', {
          terms: formatOfferTerms(selectedOffer, translateText),
        })}
      </AppText>
      <Button
        showsProgress
        label={translateText(
          hasFreeTrial(selectedOffer) ? 'subscription.startTrial' : 'subscription.subscribe',
        )}
        onPress={() => runPurchase(selectedOffer.id).then(showPurchaseOutcome)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  form: { flexGrow: 1, gap: SPACING.md, paddingTop: SPACING.xs },
  options: { flexGrow: 1, gap: SPACING.sm },
});
