import type { ReactNode } from 'react';
import type { Control } from 'react-hook-form';

import { AppText } from '@/components/ui/AppText';
import { FormTextFieldRow } from '@/components/ui/FormTextFieldRow';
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
  const fields = BOUNDS.map(({ suffix, labelKey }) => {
    const label = formatLabelWithUnit(translateText(labelKey), unitSymbol);
    return {
      name: `${rangeName}${suffix}` as const,
      label,
      'aria-label': translateText('vitals.type.boundLabel', { range: title, bound: label }),
      keyboardType: getNumberKeyboardType(allowsNegative),
    };
  });
  return (
    <Section title={title} gap={SPACING.sm}>
      <FormTextFieldRow control={control} fields={fields} />
      {hint ? (
        <AppText variant="caption" color="textSecondary">
          {hint}
        </AppText>
      ) : null}
    </Section>
  );
}
