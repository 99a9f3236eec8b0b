import { router } from 'expo-router';
import type { ReactNode } from 'react';

import { IconButton } from '@/components/ui/IconButton';
import { SwitchRow } from '@/components/ui/SwitchRow';
import { formatRanges } from '@/lib/core/domain/vitals/formatVital';
import { setVitalEnabled, type VitalTypeEntry } from '@/lib/core/usecases/vitals/vitalTypes';
import { useFormatter } from '@/lib/hooks/useAppContext';
import { useCommand } from '@/lib/hooks/useCommand';
import { translateText } from '@/lib/i18n';

export function VitalTypeRow({ type, vital }: VitalTypeEntry): ReactNode {
  const runSetVitalEnabled = useCommand(setVitalEnabled);
  const range = formatRanges(vital.targets, vital.unit, useFormatter(), translateText);
  return (
    <SwitchRow
      title={vital.name}
      subtitle={
        range ? translateText('vitals.detail.target', { range }) : translateText('vitals.manage.noTarget')
      }
      value={type.isEnabled}
      onChange={(isEnabled) => runSetVitalEnabled(type.id, isEnabled)}
      control={
        <IconButton
          icon="create-outline"
          color="action"
          accessibilityLabel={translateText('vitals.manage.edit', { name: vital.name })}
          onPress={() => router.navigate(`/vitals/types/${type.id}`)}
        />
      }
    />
  );
}
