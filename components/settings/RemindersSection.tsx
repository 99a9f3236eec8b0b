import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Section } from '@/components/ui/Section';
import { SelectField } from '@/components/ui/SelectField';
import { SwitchRow } from '@/components/ui/SwitchRow';
import { SNOOZE_MINUTES_OPTIONS } from '@/lib/core/domain/medicines/medicine';
import { readSettings, savePreferences } from '@/lib/core/usecases/settings/settings';
import { useCommand } from '@/lib/hooks/useCommand';
import { useReadModel } from '@/lib/hooks/useReadModel';
import { translateText } from '@/lib/i18n';
import { SPACING } from '@/lib/theme/layout';

import { TonePreviewRow } from './TonePreviewRow';

export function RemindersSection(): ReactNode {
  const { defaultSnoozeMinutes, repeatsEnabled } = useReadModel(readSettings);
  const runSavePreferences = useCommand(savePreferences);
  return (
    <Section title={translateText('settings.reminders.title')} gap={SPACING.sm}>
      <SelectField
        label={translateText('settings.reminders.defaultSnooze')}
        hint={translateText('settings.reminders.defaultSnoozeHint')}
        options={SNOOZE_MINUTES_OPTIONS.map((value) => ({
          value,
          label: translateText('common.minuteCount', { count: value }),
        }))}
        value={defaultSnoozeMinutes}
        onChange={(value) => runSavePreferences({ defaultSnoozeMinutes: value })}
      />
      <View>
        <SwitchRow
          title={translateText('settings.reminders.repeats')}
          subtitle={translateText('settings.reminders.repeatsHint')}
          value={repeatsEnabled}
          onChange={(value) => runSavePreferences({ repeatsEnabled: value })}
        />
        <TonePreviewRow />
      </View>
    </Section>
  );
}
