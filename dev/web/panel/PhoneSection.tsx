import type { ReactNode } from 'react';

import { useLifecycleStore } from '@/dev/web/services/appLifecycle';
import { useLocaleStore } from '@/dev/web/services/localeProvider';
import { useTextScaleStore } from '@/dev/web/textScale';

import { PanelSection, PanelSelect } from './controls';

function changeLocale(languageTag: string): void {
  useLocaleStore.setState({ languageTag });
  location.reload();
}

export function PhoneSection(): ReactNode {
  return (
    <PanelSection title="Phone">
      <PanelSelect
        label="App state"
        options={['active', 'inactive', 'background']}
        value={useLifecycleStore().state}
        onChange={(state) => useLifecycleStore.setState({ state })}
      />
      <PanelSelect
        label="Locale"
        options={['en-GB', 'en-US', 'de-DE']}
        value={useLocaleStore().languageTag}
        onChange={changeLocale}
      />
      <PanelSelect
        label="Text scale"
        options={['1', '1.5', '2']}
        value={String(useTextScaleStore().textScale)}
        onChange={(textScale) => useTextScaleStore.setState({ textScale: Number(textScale) })}
      />
    </PanelSection>
  );
}
