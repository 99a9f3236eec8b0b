import type { ReactNode } from 'react';
import { View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { formatRelativeInstant } from '@/lib/core/domain/text/formatRelativeInstant';
import type { DisplayContext } from '@/lib/core/usecases/today/displayContext';
import type { NextDose } from '@/lib/core/usecases/today/readTravelChoices';
import { useRuntime } from '@/lib/hooks/useAppContext';
import { translateText } from '@/lib/i18n';
import { SPACING } from '@/lib/theme/layout';
import { useIsNarrowLayout } from '@/lib/theme/useIsNarrowLayout';

interface TravelGroupPreviewProps {
  medicineLabels: string[];
  nextDoses: NextDose[];
  display: DisplayContext;
}

function formatDuration(totalMinutes: number): string {
  const hourCount = Math.floor(totalMinutes / 60);
  const minuteCount = totalMinutes % 60;
  return [
    hourCount > 0 && translateText('travel.hourCount', { count: hourCount }),
    (minuteCount > 0 || hourCount === 0) && translateText('common.minuteCount', { count: minuteCount }),
  ]
    .filter(Boolean)
    .join(' ');
}

export function TravelGroupPreview({
  medicineLabels,
  nextDoses,
  display,
}: TravelGroupPreviewProps): ReactNode {
  const { context } = useRuntime();

  function describeDose({ scheduledAt, intervalMinutes }: NextDose, doseIndex: number): string {
    const time = formatRelativeInstant(scheduledAt, display.timeZone, display.today, context);
    if (intervalMinutes === null) return time;
    const duration = formatDuration(intervalMinutes);
    return translateText(doseIndex === 0 ? 'travel.firstInterval' : 'travel.nextInterval', {
      time,
      duration,
    });
  }

  return (
    <View accessible style={useIsNarrowLayout() && { gap: SPACING.sm }}>
      <AppText variant="caption" weight="medium">
        {medicineLabels.join(', ')}
      </AppText>
      {nextDoses.map((nextDose, doseIndex) => (
        <AppText key={doseIndex} variant="caption" color="textSecondary">
          {describeDose(nextDose, doseIndex)}
        </AppText>
      ))}
    </View>
  );
}
