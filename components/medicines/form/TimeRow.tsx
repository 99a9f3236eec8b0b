import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Icon } from '@/components/ui/Icon';
import { IconButton } from '@/components/ui/IconButton';
import { ListRow } from '@/components/ui/ListRow';
import { formatDoseDetail } from '@/lib/core/domain/doses/dose';
import type { ScheduledTime } from '@/lib/core/domain/schedules/schedule';
import { useFormatter } from '@/lib/hooks/useAppContext';
import { translateText } from '@/lib/i18n';

interface TimeRowProps {
  scheduledTime: ScheduledTime;
  onEdit: () => void;
  onRemove: () => void;
}

export function TimeRow({ scheduledTime, onEdit, onRemove }: TimeRowProps): ReactNode {
  const time = useFormatter().formatTime(scheduledTime.time);
  const detail = formatDoseDetail(scheduledTime);
  return (
    <ListRow
      leading={<Icon name="time-outline" />}
      title={time}
      subtitle={detail || translateText('medicines.times.changeHint')}
      onPress={onEdit}
      control={
        <IconButton
          icon="close"
          color="textSecondary"
          accessibilityLabel={translateText('medicines.times.remove', { time })}
          onPress={onRemove}
          style={styles.removeButton}
        />
      }
    />
  );
}

const styles = StyleSheet.create({
  removeButton: { alignItems: 'flex-end' },
});
