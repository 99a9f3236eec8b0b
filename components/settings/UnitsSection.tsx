import type { ReactNode } from 'react';

import { FieldContainer } from '@/components/ui/FieldContainer';
import { Section } from '@/components/ui/Section';
import { SegmentedControl } from '@/components/ui/SegmentedControl';
import { CONCENTRATION_UNITS, TEMPERATURE_UNITS, WEIGHT_UNITS } from '@/lib/core/domain/settings';
import { readSettings, savePreferences } from '@/lib/core/usecases/settings/settings';
import { useCommand } from '@/lib/hooks/useCommand';
import { useReadModel } from '@/lib/hooks/useReadModel';
import { translateText } from '@/lib/i18n';
import { SPACING } from '@/lib/theme/layout';

const UNIT_SETTINGS = [
  { settingName: 'concentrationUnit', symbols: CONCENTRATION_UNITS },
  { settingName: 'weightUnit', symbols: WEIGHT_UNITS },
  { settingName: 'temperatureUnit', symbols: TEMPERATURE_UNITS },
] as const;

export function UnitsSection(): ReactNode {
  const settings = useReadModel(readSettings);
  const runSavePreferences = useCommand(savePreferences);
  return (
    <Section title={translateText('vitals.units.title')} gap={SPACING.md}>
      {UNIT_SETTINGS.map(({ settingName, symbols }) => {
        const label = translateText(`vitals.units.${settingName}`);
        return (
          <FieldContainer key={settingName} label={label}>
            <SegmentedControl
              label={label}
              options={symbols.map((symbol) => ({ value: symbol, label: symbol }))}
              value={settings[settingName]}
              onChange={(symbol) => runSavePreferences({ [settingName]: symbol })}
            />
          </FieldContainer>
        );
      })}
    </Section>
  );
}
