import isEqual from 'fast-deep-equal';
import { memo, type ReactNode, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/ui/Button';
import { type DoseGroup, listOpenDoses, listUndoableBatch } from '@/lib/core/domain/today/doseGroup';
import type { DisplayContext } from '@/lib/core/usecases/today/displayContext';
import { useRuntime } from '@/lib/hooks/useAppContext';
import { translateText } from '@/lib/i18n';
import { SPACING } from '@/lib/theme/layout';
import { useColors } from '@/lib/theme/useColors';

import { DoseRow } from './DoseRow';
import { formatDoseTime } from './doseText';
import { GroupHeading } from './GroupHeading';
import { GroupToggle } from './GroupToggle';
import type { DoseActionHandler } from './useDoseActions';

interface DoseGroupSectionProps {
  group: DoseGroup;
  display: DisplayContext;
  onAction: DoseActionHandler;
}

export const DoseGroupSection = memo(function DoseGroupSection({
  group,
  display,
  onAction,
}: DoseGroupSectionProps): ReactNode {
  const colors = useColors();
  const [isExpanded, setIsExpanded] = useState(false);
  const { doses, isCollapsible } = group;
  const time = formatDoseTime(group.scheduledAt, display, useRuntime().context);
  const isCollapsed = isCollapsible && !isExpanded;
  const isDue = doses.some((dose) => dose.isDue);

  const openDoses = listOpenDoses(doses);
  const actionType = openDoses.length > 1 ? 'take' : 'undo';
  const targets = actionType === 'take' ? openDoses : listUndoableBatch(doses);
  const action = translateText(`today.group.${actionType}All`, { count: targets.length });
  const takeVariant = isDue ? 'primary' : 'tonal';

  return (
    <>
      <View
        style={[
          styles.header,
          isCollapsed && [styles.collapsedHeader, { borderBottomColor: colors.divider }],
        ]}
      >
        <View style={styles.title}>
          <GroupHeading group={group} display={display} isDue={isDue} />
          {isCollapsible && (
            <GroupToggle
              doses={doses}
              time={time}
              isExpanded={isExpanded}
              onPress={() => setIsExpanded(!isExpanded)}
            />
          )}
        </View>
        {targets.length > 1 && !(isCollapsed && actionType === 'take') && (
          <Button
            // A press that began on Take all must not end on Undo all.
            key={actionType}
            variant={actionType === 'take' ? takeVariant : 'text'}
            label={action}
            accessibilityLabel={translateText('today.group.actionLabel', { action, time })}
            onPress={() => onAction(actionType, targets)}
            style={actionType === 'take' && styles.takeAllButton}
          />
        )}
      </View>
      {!isCollapsed && (
        <View role="list">
          {doses.map((todayDose) => (
            <DoseRow
              key={todayDose.dose.id}
              todayDose={todayDose}
              display={display}
              isPrimary={todayDose.isDue && openDoses.length === 1}
              onAction={onAction}
            />
          ))}
        </View>
      )}
    </>
  );
}, isEqual);

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'flex-end',
    gap: SPACING.sm,
  },
  collapsedHeader: { paddingBottom: SPACING.md, borderBottomWidth: 1 },
  title: {
    flexGrow: 1,
    flexBasis: '52%',
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: SPACING.md,
  },
  takeAllButton: { paddingHorizontal: SPACING.lg },
});
