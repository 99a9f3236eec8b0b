import { memo, type ReactNode, type Ref, type RefObject } from 'react';
import { type ScrollView, StyleSheet, View } from 'react-native';

import { Button } from '@/components/ui/Button';
import { Section } from '@/components/ui/Section';
import {
  countDueDosesBefore,
  findCurrentGroup,
  findLatestStartedGroup,
  isLongDay,
} from '@/lib/core/domain/today/doseGroup';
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
  scrollViewRef: RefObject<ScrollView | null>;
}

export const DoseList = memo(function DoseList({
  model,
  currentGroupRef,
  scrollViewRef,
}: DoseListProps): ReactNode {
  const { groups, asNeededMedicines, display, regimenStatus } = model;
  const { handleAction, dialog } = useDoseActions();
  if (groups.length + asNeededMedicines.length === 0)
    return <TodayEmptyState regimenStatus={regimenStatus} />;

  const currentGroup = findCurrentGroup(groups);
  const doses = groups.flatMap((group) => group.doses);
  // A long day opens at its latest group, which scrolls earlier due doses out of view.
  const latestGroup = findLatestStartedGroup(groups);
  const earlierDueCount =
    latestGroup && isLongDay(doses) ? countDueDosesBefore(doses, latestGroup.scheduledAt) : 0;
  // Below a long day's rows, an inhaler would be several screens away.
  const isAsNeededFirst = isLongDay(doses);
  const asNeededSection = asNeededMedicines.length > 0 && (
    <Section title={translateText('today.asNeeded.title')}>
      <View role="list">
        {asNeededMedicines.map((asNeededMedicine) => (
          <AsNeededRow key={asNeededMedicine.medicine.id} display={display} {...asNeededMedicine} />
        ))}
      </View>
    </Section>
  );

  return (
    <View style={styles.list}>
      {isAsNeededFirst && asNeededSection}
      {groups.map((group) => (
        <View key={group.scheduledAt} ref={group === currentGroup ? currentGroupRef : undefined}>
          {group === latestGroup && earlierDueCount > 0 && (
            <Button
              variant="secondary"
              icon="arrow-up"
              label={translateText('today.status.unlogged', { count: earlierDueCount })}
              onPress={() => scrollViewRef.current?.scrollTo({ y: 0, animated: false })}
              style={styles.earlierDosesButton}
            />
          )}
          <DoseGroupSection group={group} display={display} onAction={handleAction} />
        </View>
      ))}
      {!isAsNeededFirst && asNeededSection}
      {dialog}
    </View>
  );
});

const styles = StyleSheet.create({
  list: { gap: SPACING.md },
  earlierDosesButton: { marginBottom: SPACING.md },
});
