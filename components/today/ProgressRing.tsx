import { type ReactNode, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Icon } from '@/components/ui/Icon';
import { translateText } from '@/lib/i18n';

import { RingArc, STROKE_WIDTH } from './RingArc';

const MIN_DIAMETER = 84;
const LABEL_INSET = STROKE_WIDTH + 4;

interface ProgressRingProps {
  takenCount: number;
  scheduledCount: number;
}

/** The ring grows with its label, so large text and three-digit counts fit. */
export function ProgressRing({ takenCount, scheduledCount }: ProgressRingProps): ReactNode {
  const [diameter, setDiameter] = useState(MIN_DIAMETER);
  if (scheduledCount === 0) {
    return (
      <View style={[styles.ring, { width: MIN_DIAMETER, height: MIN_DIAMETER }]}>
        <RingArc fraction={0} />
        <Icon name="cafe-outline" color="textSecondary" size={32} />
      </View>
    );
  }

  return (
    <View
      accessible
      role="img"
      aria-label={translateText('today.progress', { takenCount, count: scheduledCount })}
      style={[styles.ring, { minWidth: MIN_DIAMETER, height: diameter }]}
      onLayout={({ nativeEvent }) =>
        setDiameter(Math.max(MIN_DIAMETER, Math.round(nativeEvent.layout.width)))
      }
    >
      <RingArc fraction={takenCount / scheduledCount} />
      <AppText variant="heading" style={styles.label}>
        {`${takenCount}/${scheduledCount}`}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  ring: { alignItems: 'center', justifyContent: 'center' },
  label: { marginHorizontal: LABEL_INSET, fontVariant: ['tabular-nums'] },
});
