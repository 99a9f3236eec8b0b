import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { MedicinePicture } from '@/components/medicines/MedicinePicture';
import { AppText } from '@/components/ui/AppText';
import type { Medicine } from '@/lib/core/domain/medicines/medicine';
import { translateText } from '@/lib/i18n';
import { SPACING } from '@/lib/theme/layout';

/** A longer name in the title size would fill the screen. */
const MAX_TITLE_LENGTH = 24;

export function MedicineHeader({ medicine }: { medicine: Medicine }): ReactNode {
  const { name, strength, form } = medicine;
  const formText = form === 'other' ? null : translateText(`medicines.forms.${form}`);
  const subtitle = strength ? translateText(`medicines.strengthAndForm.${form}`, { strength }) : formText;
  return (
    <View style={styles.header}>
      <MedicinePicture medicine={medicine} size={88} />
      <View style={styles.text}>
        <AppText role="heading" variant={name.length > MAX_TITLE_LENGTH ? 'heading' : 'title'}>
          {name}
        </AppText>
        {subtitle !== null && <AppText color="textSecondary">{subtitle}</AppText>}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: SPACING.lg,
    rowGap: SPACING.sm,
  },
  text: { maxWidth: '100%' },
});
