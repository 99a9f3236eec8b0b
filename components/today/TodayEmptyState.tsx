import { router } from 'expo-router';
import type { ReactNode } from 'react';

import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import type { TodayModel } from '@/lib/core/usecases/today/readToday';
import { translateText } from '@/lib/i18n';

const STATUS_ICONS = {
  ended: 'medkit-outline',
  paused: 'pause-outline',
  active: 'calendar-clear-outline',
} as const;

/** Shown when Today has no rows. */
export function TodayEmptyState({ regimenStatus }: Pick<TodayModel, 'regimenStatus'>): ReactNode {
  const text = translateText(`today.emptyState.${regimenStatus}`, { returnObjects: true });
  if (regimenStatus === 'empty') {
    return (
      <EmptyState icon="medkit-outline" {...text}>
        <Button
          icon="add"
          label={translateText('today.addFirstMedicine')}
          onPress={() => router.navigate('/medicine/new')}
        />
        <Button
          variant="text"
          label={translateText('restore.title')}
          onPress={() => router.navigate('/settings/restore')}
        />
        <Button
          variant="text"
          label={translateText('sharing.follow.title')}
          onPress={() => router.navigate('/sharing')}
        />
      </EmptyState>
    );
  }
  return (
    <EmptyState icon={STATUS_ICONS[regimenStatus]} {...text}>
      <Button
        variant="tonal"
        label={translateText('today.openMedicines')}
        onPress={() => router.navigate('/medicines')}
      />
    </EmptyState>
  );
}
