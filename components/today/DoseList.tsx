import { memo, type ReactNode, type Ref } from 'react';
import { StyleSheet, View } from 'react-native';

import { Section } from '@/components/ui/Section';
import { TapGuardView } from '@/components/ui/TapGuardView';
import { findCurrentGroup } from '@/lib/core/domain/today/doseGroup';
import type { TodayModel } from '@/lib/core/usecases/today/readToday';
import { translateText } from '@/lib/i18n';
import { SPACING } from '@/lib/theme/layout';

import { AsNeededRow } from './AsNeededRow';
import { DoseGroupSection } from './DoseGroupSection';
import { TodayEmptyState } from './TodayEmptyState';
import { useDoseActions } from './useDoseActions';

interface DoseListProps {
  model: TodayModel;
  /** Receives the group at which Today opens. */
  currentGroupRef: Ref<View>;
}

export const DoseList = memo(function DoseList({ model, currentGroupRef }: DoseListProps): ReactNode {
  const { groups, asNeededMedicines, display, regimenStatus } = model;
  const { handleAction, dialog } = useDoseActions();
  if (groups.length + asNeededMedicines.length === 0)
    return <TodayEmptyState regimenStatus={regimenStatus} />;

  const currentGroup = findCurrentGroup(groups);
  return (
    <TapGuardView style={styles.list}>
      {groups.map((group) => (
        <View key={group.scheduledAt} ref={group === currentGroup ? currentGroupRef : undefined}>
          <DoseGroupSection group={group} display={display} onAction={handleAction} />
        </View>
      ))}
      {asNeededMedicines.length > 0 && (
        <Section title={translateText('today.asNeeded.title')}>
          <View role="list">
            {asNeededMedicines.map((asNeededMedicine) => (
              <AsNeededRow key={asNeededMedicine.medicine.id} display={display} {...asNeededMedicine} />
            ))}
          </View>
        </Section>
      )}
      {dialog}
    </TapGuardView>
  );
});

const styles = StyleSheet.create({
  list: { gap: SPACING.md },
});
