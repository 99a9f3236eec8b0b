import type { ReactNode } from 'react';
import { View } from 'react-native';

import { AppLockSwitch } from '@/components/lock/AppLockSwitch';
import { SwitchRow } from '@/components/ui/SwitchRow';
import { readSettings, savePreferences } from '@/lib/core/usecases/settings/settings';
import { useCommand } from '@/lib/hooks/useCommand';
import { useReadModel } from '@/lib/hooks/useReadModel';
import { translateText } from '@/lib/i18n';

export function PrivacySwitches(): ReactNode {
  const { hideMedicineNames } = useReadModel(readSettings);
  const runSavePreferences = useCommand(savePreferences);
  return (
    <View>
      <AppLockSwitch />
      <SwitchRow
        title={translateText('settings.privacy.hideNames')}
        subtitle={translateText('settings.privacy.hideNamesHint')}
        value={hideMedicineNames}
        onChange={(value) => runSavePreferences({ hideMedicineNames: value })}
      />
    </View>
  );
}
