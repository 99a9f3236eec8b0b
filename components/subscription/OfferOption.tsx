import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { getChoiceStateStyle } from '@/components/ui/ChoiceChip';
import { Icon } from '@/components/ui/Icon';
import { PressableSurface } from '@/components/ui/PressableSurface';
import {
  formatIntroductoryTerms,
  formatRecurringPrice,
  type Offer,
} from '@/lib/core/domain/subscription/offer';
import { translateText } from '@/lib/i18n';
import { BORDER_RADIUS, SPACING } from '@/lib/theme/layout';
import { useColors } from '@/lib/theme/useColors';

interface OfferOptionProps {
  offer: Offer;
  isChecked: boolean;
  onPress: () => void;
}

export function OfferOption({ offer, isChecked, onPress }: OfferOptionProps): ReactNode {
  const stateStyle = getChoiceStateStyle(isChecked, useColors());

  return (
    <PressableSurface
      role="radio"
      aria-checked={isChecked}
      onPress={onPress}
      style={[styles.option, stateStyle]}
    >
      <Icon
        name={isChecked ? 'radio-button-on' : 'radio-button-off'}
        color={isChecked ? 'action' : 'textSecondary'}
      />
      <View style={styles.text}>
        <AppText variant="caption" color="textSecondary">
          {[offer.name, ...formatIntroductoryTerms(offer, translateText)].join(' · ')}
        </AppText>
        {/* Both stores require the regular price to be more prominent than a trial. */}
        <AppText variant="heading">{formatRecurringPrice(offer.price, offer.period, translateText)}</AppText>
      </View>
    </PressableSurface>
  );
}

const styles = StyleSheet.create({
  option: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    padding: SPACING.md,
    borderWidth: 2,
    borderRadius: BORDER_RADIUS,
  },
  text: { flex: 1 },
});
