import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { ColorName } from '@/lib/theme/colors';
import { SPACING } from '@/lib/theme/layout';

import { AppText } from './AppText';

interface FigureProps {
  value: string;
  unit?: string;
  color?: ColorName;
  /** One line each, below the value. */
  captions: readonly string[];
}

/** A large number with its captions, which a screen reader reads as one element. */
export function Figure({ value, unit, color, captions }: FigureProps): ReactNode {
  return (
    <View accessible>
      <View style={styles.valueRow}>
        <AppText variant="figure" color={color}>
          {value}
        </AppText>
        {unit ? (
          <AppText variant="caption" color="textSecondary">
            {unit}
          </AppText>
        ) : null}
      </View>
      {captions.map((caption, captionIndex) => (
        <AppText key={captionIndex} variant="caption" color="textSecondary">
          {caption}
        </AppText>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  valueRow: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'baseline', columnGap: SPACING.sm },
});
