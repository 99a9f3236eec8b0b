import { type ReactNode, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { formatRelativeInstant } from '@/lib/core/domain/text/formatRelativeInstant';
import { readTravelChoices, type TravelChoice } from '@/lib/core/usecases/today/readTravelChoices';
import { keepScheduleTimeZone, switchToPhoneTimeZone } from '@/lib/core/usecases/travel/switchTimeZone';
import { useRuntime } from '@/lib/hooks/useAppContext';
import { useCommand } from '@/lib/hooks/useCommand';
import { useReadModel } from '@/lib/hooks/useReadModel';
import { translateText } from '@/lib/i18n';
import { BORDER_RADIUS, SPACING } from '@/lib/theme/layout';
import { useColors } from '@/lib/theme/useColors';
import { useIsNarrowLayout } from '@/lib/theme/useIsNarrowLayout';

import { TravelGroupPreview } from './TravelGroupPreview';

/** With more groups, only the first is shown at first, so that both choices stay within reach. */
const MAX_UNCOLLAPSED_GROUP_COUNT = 3;

interface TravelChoicesProps {
  scheduleCity: string;
  /** Called once the choice is saved. */
  onAnswer?: () => void;
}

/** Both choices look alike, because the app recommends neither. */
export function TravelChoices({ scheduleCity: city, onAnswer }: TravelChoicesProps): ReactNode {
  const colors = useColors();
  const { context } = useRuntime();
  const { display, groups, ...affectedDoses } = useReadModel(readTravelChoices);
  const commands = { switch: useCommand(switchToPhoneTimeZone), keep: useCommand(keepScheduleTimeZone) };
  const [isExpanded, setIsExpanded] = useState(false);
  const isCollapsible = useIsNarrowLayout() || groups.length > MAX_UNCOLLAPSED_GROUP_COUNT;
  const visibleGroups = isCollapsible && !isExpanded ? groups.slice(0, 1) : groups;
  const hiddenMedicineCount = groups
    .slice(visibleGroups.length)
    .flatMap((group) => group.medicineLabels).length;

  async function saveChoice(choice: TravelChoice): Promise<void> {
    if ((await commands[choice]()).isSuccess) onAnswer?.();
  }

  const switchNotes = (['keptDoses', 'excludedDoses'] as const).flatMap((kind) =>
    affectedDoses[kind].map(({ scheduledAt, medicineLabels }) => (
      <View key={kind + scheduledAt} accessible>
        <AppText variant="caption" weight="semiBold" color="warning">
          {translateText(`travel.${kind}`, {
            time: formatRelativeInstant(scheduledAt, display.timeZone, display.today, context, 'inline'),
          })}
        </AppText>
        <AppText variant="caption">{medicineLabels.join(', ')}</AppText>
      </View>
    )),
  );

  return (['switch', 'keep'] as const).map((choice) => (
    <View
      key={choice}
      style={[styles.choice, { backgroundColor: colors.background, borderColor: colors.divider }]}
    >
      <AppText role="heading" aria-level={2} weight="semiBold">
        {translateText(`travel.heading.${choice}`, { city })}
      </AppText>
      {visibleGroups.map(({ medicineLabels, nextDoses }, groupIndex) => (
        <TravelGroupPreview
          key={groupIndex}
          medicineLabels={medicineLabels}
          nextDoses={nextDoses[choice]}
          display={display}
        />
      ))}
      {hiddenMedicineCount > 0 && (
        <Button
          variant="text"
          label={translateText('travel.showMore', { count: hiddenMedicineCount })}
          onPress={() => setIsExpanded(true)}
          style={styles.showMoreButton}
        />
      )}
      {choice === 'switch' && switchNotes}
      <Button
        variant="tonal"
        label={translateText(`travel.action.${choice}`, { city })}
        onPress={() => saveChoice(choice)}
      />
    </View>
  ));
}

const styles = StyleSheet.create({
  choice: { gap: SPACING.sm, padding: SPACING.md, borderWidth: 1, borderRadius: BORDER_RADIUS },
  showMoreButton: { alignSelf: 'flex-start', paddingHorizontal: 0, marginVertical: -SPACING.sm },
});
