import type { ReactNode } from 'react';
import type { Control } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { FormTextField } from '@/components/ui/FormTextField';
import { Section } from '@/components/ui/Section';
import type { VitalType } from '@/lib/core/domain/vitals/vital';
import type { RangeName, VitalTypeFormValues } from '@/lib/core/domain/vitals/vitalTypeForm';
import { translateText } from '@/lib/i18n';
import { SPACING } from '@/lib/theme/layout';

import { formatLabelWithUnit, getNumberKeyboardType } from './numberField';

const BOUNDS = [
  { suffix: 'Min', labelKey: 'vitals.type.min' },
  { suffix: 'Max', labelKey: 'vitals.type.max' },
] as const;

interface RangeSectionProps {
  control: Control<VitalTypeFormValues, unknown, VitalType>;
  rangeName: RangeName;
  title: string;
  hint?: string;
  unitSymbol: string;
  allowsNegative: boolean;
}

export function RangeSection({
  control,
  rangeName,
  title,
  hint,
  unitSymbol,
  allowsNegative,
}: RangeSectionProps): ReactNode {
  return (
    <Section title={title} gap={SPACING.sm}>
      <View style={styles.row}>
        {BOUNDS.map(({ suffix, labelKey }) => {
          const label = formatLabelWithUnit(translateText(labelKey), unitSymbol);
          return (
            <FormTextField
              key={suffix}
              control={control}
              name={`${rangeName}${suffix}`}
              label={label}
              aria-label={translateText('vitals.type.boundLabel', { range: title, bound: label })}
              keyboardType={getNumberKeyboardType(allowsNegative)}
              style={styles.field}
            />
          );
        })}
      </View>
      {hint ? (
        <AppText variant="caption" color="textSecondary">
          {hint}
        </AppText>
      ) : null}
    </Section>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: SPACING.sm },
  field: { flex: 1 },
});
