import type { ReactNode } from 'react';

import { useScreenLockStore } from '@/dev/web/services/authenticator';
import { useDiskStore } from '@/dev/web/services/diskSpace';
import { browserKeyStore } from '@/dev/web/services/keyStore';
import { useCameraStore } from '@/dev/web/services/photoPicker';

import { PanelCheckbox, PanelSection } from './controls';

async function deleteDatabaseKey(): Promise<void> {
  await browserKeyStore.deleteKey('databaseKey');
  location.assign('/');
}

export function StorageSection(): ReactNode {
  return (
    <PanelSection title="Storage and privacy">
      <PanelCheckbox
        label="Phone has a passcode"
        value={useScreenLockStore().hasPasscode}
        onChange={(hasPasscode) => useScreenLockStore.setState({ hasPasscode })}
      />
      <PanelCheckbox
        label="Camera allowed"
        value={useCameraStore().isAllowed}
        onChange={(isAllowed) => useCameraStore.setState({ isAllowed })}
      />
      <PanelCheckbox
        label="Disk full"
        value={useDiskStore().isFull}
        onChange={(isFull) => useDiskStore.setState({ isFull })}
      />
      <button onClick={deleteDatabaseKey}>Delete the database key</button>
    </PanelSection>
  );
}
