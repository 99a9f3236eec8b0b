import type { ReactNode } from 'react';

import { FIXTURE_NAMES } from '@/dev/fixtures/loadFixture';
import { eraseProfile } from '@/dev/web/profile';

import { PanelSection } from './controls';

async function reinstallApp(launchUrl: string): Promise<void> {
  await eraseProfile();
  location.assign(launchUrl);
}

export function FixtureSection(): ReactNode {
  return (
    <PanelSection title="Erase this profile and load">
      <button onClick={() => reinstallApp('/')}>fresh install</button>
      {FIXTURE_NAMES.map((fixtureName) => (
        <button key={fixtureName} onClick={() => reinstallApp(`/?fixture=${fixtureName}`)}>
          {fixtureName}
        </button>
      ))}
    </PanelSection>
  );
}
