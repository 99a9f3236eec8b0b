import { memo, type ReactNode, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Banner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { Dialog } from '@/components/ui/Dialog';
import { Icon } from '@/components/ui/Icon';
import { formatTimeZoneName } from '@/lib/core/domain/time/timeZoneName';
import { readTravelPromptStatus, type TravelStatus } from '@/lib/core/usecases/travel/readTravelStatus';
import { useReadModel } from '@/lib/hooks/useReadModel';
import { translateText } from '@/lib/i18n';
import { SPACING } from '@/lib/theme/layout';

import { TravelChoices } from './TravelChoices';

function getPromptText({
  phoneTimeZone,
  scheduleTimeZone,
}: TravelStatus): Record<'city' | 'title' | 'message', string> {
  const city = formatTimeZoneName(scheduleTimeZone);
  return {
    city,
    title: translateText('travel.title', { city: formatTimeZoneName(phoneTimeZone) }),
    message: translateText('travel.message', { city }),
  };
}

/** Asks which time zone the schedules follow, while the phone's differs and the user has not answered. */
export function TravelBanner(): ReactNode {
  const status = useReadModel(readTravelPromptStatus);
  if (!status || status.isSwitchDeclined) return null;

  const { city, title, message } = getPromptText(status);
  return (
    <Banner variant="info" title={title} message={message}>
      <TravelChoices scheduleCity={city} />
    </Banner>
  );
}

/** Lets the user switch after choosing to keep the schedule's time zone. */
export const KeptTimeZoneLine = memo(function KeptTimeZoneLine(): ReactNode {
  const status = useReadModel(readTravelPromptStatus);
  const [isDialogOpen, setIsDialogOpen] = useState(false);
  if (!status?.isSwitchDeclined) return null;

  const closeDialog = (): void => setIsDialogOpen(false);
  const { city, title, message } = getPromptText(status);
  return (
    <View style={styles.line}>
      <Icon name="globe-outline" color="textSecondary" size={18} />
      <AppText variant="caption" color="textSecondary" style={styles.text}>
        {translateText('travel.declined', { city })}
      </AppText>
      <Button
        variant="text"
        label={translateText('travel.change')}
        accessibilityLabel={translateText('travel.changeLabel')}
        onPress={() => setIsDialogOpen(true)}
      />
      {isDialogOpen && (
        <Dialog title={title} onDismiss={closeDialog}>
          <AppText>{message}</AppText>
          <TravelChoices scheduleCity={city} onAnswer={closeDialog} />
        </Dialog>
      )}
    </View>
  );
});

const styles = StyleSheet.create({
  line: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'flex-end',
    columnGap: SPACING.sm,
    marginTop: SPACING.xs,
  },
  text: { flexGrow: 1, flexBasis: '60%' },
});
