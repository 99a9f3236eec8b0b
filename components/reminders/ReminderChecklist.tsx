import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Icon } from '@/components/ui/Icon';
import { ListRow } from '@/components/ui/ListRow';
import { REMINDER_REQUIREMENTS, type ReminderRequirement } from '@/lib/core/domain/reminders/reminderStatus';
import { readReminderCoverage } from '@/lib/core/usecases/reminders/reminderCheck';
import { useFormatter } from '@/lib/hooks/useAppContext';
import { useReadModel } from '@/lib/hooks/useReadModel';
import { useReminderStatus } from '@/lib/hooks/useReminderStatus';
import { translateText } from '@/lib/i18n';

import { useProblemResolver } from './useProblemResolver';

const SUCCESS_ICON = <Icon name="checkmark-circle" color="success" />;
const WARNING_ICON = <Icon name="alert-circle" color="warning" />;

function RequirementRow({ requirement }: { requirement: ReminderRequirement }): ReactNode {
  const state = useReminderStatus().reminderStatus[requirement];
  const resolveProblem = useProblemResolver();
  if (!state) return null;

  return (
    <ListRow
      leading={state === 'allowed' ? SUCCESS_ICON : WARNING_ICON}
      title={translateText(`reminders.requirements.${requirement}.title`)}
      subtitle={translateText(
        state === 'allowed' || state === 'blocked'
          ? `reminders.requirements.${requirement}.${state}`
          : `reminders.check.${state}`,
      )}
      onPress={state === 'blocked' || state === 'requestable' ? () => resolveProblem(requirement) : undefined}
    />
  );
}

function CoverageRow(): ReactNode {
  const formatter = useFormatter();
  const { hasFailed, reminderStatus } = useReminderStatus();
  const { today, lastDate } = useReadModel(readReminderCoverage);

  if (hasFailed)
    return <ListRow leading={WARNING_ICON} title={translateText('reminders.check.coverage.failed')} />;
  if (lastDate === null || reminderStatus.notifications !== 'allowed') {
    return (
      <ListRow
        leading={<Icon name="remove-circle-outline" color="textSecondary" />}
        title={translateText('reminders.check.coverage.empty')}
        subtitle={translateText(
          lastDate === null
            ? 'reminders.check.coverage.emptyReason'
            : 'reminders.check.coverage.blockedReason',
        )}
      />
    );
  }
  const date = formatter.formatLongDate(lastDate, today);
  return (
    <ListRow
      leading={SUCCESS_ICON}
      title={translateText('reminders.check.coverage.set')}
      subtitle={translateText('reminders.check.coverage.until', { date })}
    />
  );
}

export function ReminderChecklist(): ReactNode {
  return (
    <View>
      {REMINDER_REQUIREMENTS.map((requirement) => (
        <RequirementRow key={requirement} requirement={requirement} />
      ))}
      <CoverageRow />
    </View>
  );
}
