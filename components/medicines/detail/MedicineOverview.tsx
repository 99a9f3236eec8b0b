import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { TimeZoneNote } from '@/components/medicines/TimeZoneNote';
import { MedicineAdherence } from '@/components/progress/MedicineAdherence';
import { Section } from '@/components/ui/Section';
import type { MedicineDetail } from '@/lib/core/usecases/medicines/readMedicineDetail';
import { translateText } from '@/lib/i18n';
import { SPACING } from '@/lib/theme/layout';

import { InactiveBanner } from './InactiveBanner';
import { MedicineActions } from './MedicineActions';
import { MedicineFacts } from './MedicineFacts';
import { MedicineHeader } from './MedicineHeader';

interface MedicineOverviewProps {
  detail: MedicineDetail;
  onRemoved: () => void;
}

/** Everything on Medicine Detail above the history rows. */
export function MedicineOverview({ detail, onRemoved }: MedicineOverviewProps): ReactNode {
  const { medicine, schedule } = detail;
  const isScheduled = schedule.kind !== 'asNeeded';
  return (
    <View style={styles.overview}>
      <MedicineHeader medicine={medicine} />
      <InactiveBanner detail={detail} />
      {isScheduled && <MedicineAdherence medicineId={medicine.id} />}
      {isScheduled && <TimeZoneNote />}
      <MedicineFacts detail={detail} />
      <MedicineActions detail={detail} onRemoved={onRemoved} />
      <Section title={translateText('medicines.detail.history')} />
    </View>
  );
}

const styles = StyleSheet.create({
  overview: { gap: SPACING.md },
});
