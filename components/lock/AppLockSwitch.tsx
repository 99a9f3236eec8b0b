import type { ReactNode } from 'react';

import { SwitchRow } from '@/components/ui/SwitchRow';
import { setLockEnabled } from '@/lib/core/usecases/lock/appLock';
import { readSettings } from '@/lib/core/usecases/settings/settings';
import { showMessage } from '@/lib/hooks/prompts';
import { useRequiredContext } from '@/lib/hooks/useAppContext';
import { useCommand } from '@/lib/hooks/useCommand';
import { useReadModel } from '@/lib/hooks/useReadModel';
import { translateText } from '@/lib/i18n';

import { AppLockContext } from './AppLockGate';

export function AppLockSwitch(): ReactNode {
  const appLock = useRequiredContext(AppLockContext, 'AppLockContext');
  const { lockEnabled } = useReadModel(readSettings);
  const runSetLockEnabled = useCommand(setLockEnabled);

  async function changeLock(isEnabled: boolean): Promise<void> {
    const result = await runSetLockEnabled(appLock, isEnabled);
    if (result.isSuccess && result.value === 'noPasscode') {
      await showMessage(translateText('lock.noPasscode', { returnObjects: true }));
    }
  }

  return (
    <SwitchRow
      title={translateText('lock.switch.title')}
      subtitle={translateText('lock.switch.subtitle')}
      value={lockEnabled}
      onChange={changeLock}
    />
  );
}
