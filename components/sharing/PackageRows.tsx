import type { ReactNode } from 'react';
import { View } from 'react-native';

import { DoseStateIcon } from '@/components/doses/DoseStateIcon';
import { formatCounts } from '@/components/progress/countsText';
import { AppText } from '@/components/ui/AppText';
import { LinkRow } from '@/components/ui/LinkRow';
import { ListRow } from '@/components/ui/ListRow';
import { Section } from '@/components/ui/Section';
import { describeSharedDose, type FollowedDay } from '@/lib/core/domain/sharing/followedDoses';
import type { FollowedVital } from '@/lib/core/domain/sharing/followedVitals';
import type { SharedDose } from '@/lib/core/domain/sharing/sharePackage';
import { DISPLAY_TIME_ZONE, toDisplayInstant } from '@/lib/core/domain/sharing/timestamp';
import { formatRelativeInstant } from '@/lib/core/domain/text/formatRelativeInstant';
import { formatReading } from '@/lib/core/domain/vitals/formatVital';
import { useFormatter, useRuntime } from '@/lib/hooks/useAppContext';
import { translateText } from '@/lib/i18n';
import { SPACING } from '@/lib/theme/layout';

import type { FollowedPersonView } from './useFollowedPerson';

interface RowProps<Value> {
  person: FollowedPersonView;
  value: Value;
}

export function FollowedVitalRow({
  person,
  value: { vital, latestReading },
}: RowProps<FollowedVital>): ReactNode {
  const { context } = useRuntime();
  const valueText = formatReading(latestReading, vital.unit, context.formatter);
  const timeText = formatRelativeInstant(
    latestReading.takenAt,
    latestReading.timeZone,
    person.today,
    context,
  );
  return (
    <LinkRow
      href={`/sharing/people/${person.id}/${vital.id}`}
      title={vital.name}
      subtitle={`${valueText} · ${timeText}`}
    />
  );
}

export function FollowedDayHeading({ person, value: day }: RowProps<FollowedDay>): ReactNode {
  return (
    <View style={{ paddingTop: SPACING.lg }}>
      <Section title={useFormatter().formatRelativeDate(day.date, person.today)}>
        {day.doses.some(({ asNeeded }) => !asNeeded) && (
          <AppText variant="caption" color="textSecondary">
            {formatCounts(day.counts)}
          </AppText>
        )}
      </Section>
    </View>
  );
}

export function FollowedDoseRow({ person, value: dose }: RowProps<SharedDose>): ReactNode {
  const { context } = useRuntime();
  const time = context.formatter.formatInstantTime(toDisplayInstant(dose.at), DISPLAY_TIME_ZONE);
  return (
    <ListRow
      leading={<DoseStateIcon state={dose.state} />}
      title={translateText('sharing.person.doseTitle', { time, medicine: dose.med })}
      subtitle={[describeSharedDose(dose, person.content.created, context), dose.amount]
        .filter(Boolean)
        .join(' · ')}
    />
  );
}
