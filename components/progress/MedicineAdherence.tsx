import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { getCountedDoseCount } from '@/lib/core/domain/adherence/adherence';
import { readAdherenceSummary } from '@/lib/core/usecases/progress/readAdherenceSummary';
import { useReadModel } from '@/lib/hooks/useReadModel';
import { SPACING } from '@/lib/theme/layout';

import { AdherenceChart } from './AdherenceChart';
import { AdherenceFigures } from './AdherenceFigures';

const PERIOD_DAYS = 30;

export function MedicineAdherence({ medicineId }: { medicineId: string }): ReactNode {
  const adherence = useReadModel(readAdherenceSummary, medicineId, PERIOD_DAYS);
  return (
    <View style={styles.section}>
      <AdherenceFigures medicineId={medicineId} adherence={adherence} />
      {getCountedDoseCount(adherence.counts) > 0 && <AdherenceChart series={adherence.series} />}
    </View>
  );
}

const styles = StyleSheet.create({
  section: { gap: SPACING.lg },
});
