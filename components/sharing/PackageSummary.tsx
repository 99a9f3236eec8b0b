import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { formatAdherence, formatCounts } from '@/components/progress/countsText';
import { Banner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { FactRow } from '@/components/ui/FactRow';
import { Figure } from '@/components/ui/Figure';
import { LongTitle } from '@/components/ui/LongTitle';
import { Section } from '@/components/ui/Section';
import { getCountedDoseCount } from '@/lib/core/domain/adherence/adherence';
import { useFormatter } from '@/lib/hooks/useAppContext';
import { translateText } from '@/lib/i18n';
import { SPACING } from '@/lib/theme/layout';

import type { FollowedPersonView } from './useFollowedPerson';

export function PackageSummary({ person }: { person: FollowedPersonView }): ReactNode {
  const { counts, dateRange, days, vitals, hasOtherUtcOffset } = person.content;
  const { formatDate } = useFormatter();
  const hasCountedDoses = getCountedDoseCount(counts) > 0;
  const hasScheduledDoses = hasCountedDoses || days.some((day) => day.counts.openCount > 0);

  return (
    <View style={{ gap: SPACING.lg }}>
      <LongTitle title={person.name} />
      <Banner
        variant="info"
        title={person.packageDateText}
        message={translateText('sharing.person.snapshot')}
      >
        <Button
          variant="text"
          label={translateText('sharing.person.openUpdate')}
          onPress={() => router.navigate('/sharing/follow')}
        />
      </Banner>
      {hasOtherUtcOffset && (
        <FactRow icon="globe-outline" text={translateText('sharing.person.otherTimeZone')} />
      )}
      {hasScheduledDoses && (
        <Figure
          value={formatAdherence(counts)}
          color={hasCountedDoses ? 'textPrimary' : 'textSecondary'}
          captions={[
            hasCountedDoses ? formatCounts(counts) : translateText('progress.noDosesYet'),
            translateText('sharing.person.dateRange', {
              startDate: formatDate(dateRange.startDate, 'short'),
              endDate: formatDate(dateRange.endDate, 'withYear'),
            }),
          ]}
        />
      )}
      {vitals.length > 0 && <Section title={translateText('navigation.vitals')} />}
    </View>
  );
}
