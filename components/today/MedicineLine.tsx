import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { MedicinePicture } from '@/components/medicines/MedicinePicture';
import { AppText } from '@/components/ui/AppText';
import type { Medicine } from '@/lib/core/domain/medicines/medicine';
import { SPACING } from '@/lib/theme/layout';
import { useIsNarrowLayout } from '@/lib/theme/useIsNarrowLayout';

interface MedicineLineProps {
  medicine: Medicine;
  label: string;
  /** One line each, below the label. Empty values are omitted. */
  captions?: (string | false | null)[];
  /** A button at the end of the line. It moves below when the text needs the width. */
  control?: ReactNode;
  /** Shown below the captions. */
  children?: ReactNode;
}

export function MedicineLine({
  medicine,
  label,
  captions = [],
  control,
  children,
}: MedicineLineProps): ReactNode {
  const isNarrow = useIsNarrowLayout();
  return (
    <View style={styles.line}>
      <View style={[styles.identity, isNarrow && styles.fullWidth]}>
        <MedicinePicture medicine={medicine} />
        <View accessible style={isNarrow ? styles.fullWidth : styles.text}>
          <AppText weight="semiBold">{label}</AppText>
          {captions.filter(Boolean).map((caption, captionIndex) => (
            <AppText key={captionIndex} variant="caption" color="textSecondary">
              {caption}
            </AppText>
          ))}
          {children}
        </View>
      </View>
      {control}
    </View>
  );
}

const styles = StyleSheet.create({
  line: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'flex-end',
    columnGap: SPACING.sm,
  },
  identity: {
    flexGrow: 1,
    flexBasis: '73%',
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: SPACING.md,
  },
  text: { flex: 1 },
  fullWidth: { flexBasis: '100%' },
});
