import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { ScreenContainer } from '@/components/ui/ScreenContainer';
import { VitalTypeRow } from '@/components/vitals/VitalTypeRow';
import { MAX_CUSTOM_VITAL_COUNT } from '@/lib/core/domain/vitals/vital';
import { canAddCustomVital, readVitalTypes } from '@/lib/core/usecases/vitals/vitalTypes';
import { showMessage } from '@/lib/hooks/prompts';
import { useReadModel } from '@/lib/hooks/useReadModel';
import { translateText } from '@/lib/i18n';

export default function ManageVitalsScreen(): ReactNode {
  const entries = useReadModel(readVitalTypes);
  const canAdd = useReadModel(canAddCustomVital);

  function addVital(): void {
    if (canAdd) return router.navigate('/vitals/types/new');
    void showMessage({
      title: translateText('vitals.manage.limitTitle', { maxCount: MAX_CUSTOM_VITAL_COUNT }),
      message: translateText('vitals.manage.limitMessage'),
    });
  }

  return (
    <ScreenContainer
      title={translateText('vitals.manage.title')}
      footer={
        <Button variant="tonal" icon="add" label={translateText('vitals.manage.add')} onPress={addVital} />
      }
    >
      <View>
        {entries.map((entry) => (
          <VitalTypeRow key={entry.type.id} {...entry} />
        ))}
      </View>
      <AppText variant="caption" color="textSecondary">
        {translateText('vitals.manage.hint')}
      </AppText>
    </ScreenContainer>
  );
}
