import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { SPACING } from '@/lib/theme/layout';
import { useColors } from '@/lib/theme/useColors';

import { ListRow, type ListRowProps } from './ListRow';

interface SwitchRowProps extends Pick<ListRowProps, 'title' | 'subtitle' | 'control'> {
  value: boolean;
  onChange: (value: boolean) => void;
}

/** The whole row is the switch, so it is one large touch target and one element for screen readers. */
export function SwitchRow({ value, onChange, ...rowProps }: SwitchRowProps): ReactNode {
  const colors = useColors();
  return (
    <ListRow
      {...rowProps}
      role="switch"
      isChecked={value}
      onPress={() => onChange(!value)}
      trailing={
        <View
          style={[
            styles.track,
            value && styles.checkedTrack,
            { backgroundColor: value ? colors.action : colors.outline },
          ]}
        >
          <View style={[styles.thumb, { backgroundColor: value ? colors.onAction : colors.background }]} />
        </View>
      }
    />
  );
}

const styles = StyleSheet.create({
  track: { width: 52, marginVertical: SPACING.sm, padding: 3, borderRadius: 16 },
  checkedTrack: { alignItems: 'flex-end' },
  thumb: { width: 26, height: 26, borderRadius: 13 },
});
