import type { ReactNode } from 'react';

import { PERIOD_DAYS_OPTIONS, type PeriodDays } from '@/lib/core/domain/time/period';
import { translateText } from '@/lib/i18n';

import { SegmentedControl, type SingleSelectProps } from './SegmentedControl';

export function PeriodSelector(props: Pick<SingleSelectProps<PeriodDays>, 'value' | 'onChange'>): ReactNode {
  const options = PERIOD_DAYS_OPTIONS.map((count) => ({
    value: count,
    label: translateText('common.dayCount', { count }),
  }));
  return <SegmentedControl label={translateText('common.period')} options={options} {...props} />;
}
