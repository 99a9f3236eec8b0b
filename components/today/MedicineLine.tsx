import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { MedicinePicture } from '@/components/medicines/MedicinePicture';
import { AppText } from '@/components/ui/AppText';
import type { Medicine } from '@/lib/core/domain/medicines/medicine';
import { SPACING } from '@/lib/theme/layout';

interface MedicineLineProps {
  medicine: Medicine;
  label: string;
  /** One line each, below the label. Empty values are omitted. */
  captions?: (string | false | null)[];
  /** A button at the end of the line. It moves below when the text needs the room. */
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
  return (
    <View style={styles.line}>
      <View style={styles.identity}>
        <MedicinePicture medicine={medicine} />
        <View accessible style={styles.text}>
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
    flexShrink: 1,
    flexBasis: '73%',
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
  },
  text: { flex: 1 },
});
