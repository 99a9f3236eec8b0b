import { type ReactNode, useState } from 'react';
import { createRoot } from 'react-dom/client';

import { profileName } from '@/dev/web/profile';
import type { AppServices } from '@/lib/core/services/appServices';
import { ServicesContext } from '@/lib/runtime/contexts';

import { ClockSection } from './ClockSection';
import { FixtureSection } from './FixtureSection';
import { PhoneSection } from './PhoneSection';
import { ReminderSection } from './ReminderSection';
import { StorageSection } from './StorageSection';
import { StoreSection } from './StoreSection';
import { WidgetSection } from './WidgetSection';

function DevPanel(): ReactNode {
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <button
        className="panel-toggle"
        aria-label="Dev panel"
        aria-expanded={isOpen}
        onClick={() => setIsOpen(!isOpen)}
      >
        Dev
      </button>
      <aside className="panel" aria-label="Dev panel">
        <h2>Simulated phone: {profileName}</h2>
        <ClockSection />
        <ReminderSection />
        <WidgetSection />
        <PhoneSection />
        <StorageSection />
        <StoreSection />
        <FixtureSection />
      </aside>
    </>
  );
}

export function mountDevPanel(services: AppServices): void {
  createRoot(document.getElementById('dev-panel') as HTMLElement).render(
    <ServicesContext value={services}>
      <DevPanel />
    </ServicesContext>,
  );
}
