import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { AddButton } from '@/components/ui/AddButton';
import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { ScreenContainer } from '@/components/ui/ScreenContainer';
import { VitalRow } from '@/components/vitals/VitalRow';
import { readVitalsOverview } from '@/lib/core/usecases/vitals/readVitalsOverview';
import { useReadModel } from '@/lib/hooks/useReadModel';
import { translateText } from '@/lib/i18n';

export default function VitalsScreen(): ReactNode {
  const { rows, today } = useReadModel(readVitalsOverview);
  const hasVitals = rows.length > 0;
  const addButton = (
    <AddButton
      accessibilityLabel={translateText('vitals.addReading')}
      onPress={() => router.navigate('/vitals/readings/new')}
    />
  );
  const manageButton = (
    <Button
      variant={hasVitals ? 'secondary' : 'primary'}
      label={translateText('vitals.manage.title')}
      onPress={() => router.navigate('/vitals/manage')}
    />
  );

  return (
    <ScreenContainer isTab title={translateText('navigation.vitals')} headerAction={hasVitals && addButton}>
      {hasVitals ? (
        <>
          <View>
            {rows.map((row) => (
              <VitalRow key={row.vital.id} {...row} today={today} />
            ))}
          </View>
          {manageButton}
        </>
      ) : (
        <EmptyState
          icon="pulse-outline"
          title={translateText('vitals.noneEnabled.title')}
          message={translateText('vitals.noneEnabled.message')}
        >
          {manageButton}
        </EmptyState>
      )}
    </ScreenContainer>
  );
}
