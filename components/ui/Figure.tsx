import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { ColorName } from '@/lib/theme/colors';
import { SPACING } from '@/lib/theme/layout';

import { AppText } from './AppText';

/** A longer value would not fit a 320 dp screen at the largest text size. */
const MAX_FIGURE_LENGTH = 7;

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
        <AppText variant={value.length > MAX_FIGURE_LENGTH ? 'title' : 'figure'} color={color}>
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
