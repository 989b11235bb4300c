import { useState, type ReactNode } from 'react';

import { ClockSection } from './clock-section';
import { CrashReportingSection } from './crash-reporting-section';
import { DisplaySection } from './display-section';
import { HealthSection } from './health-section';
import { NotificationSection } from './notification-section';
import { SharingSection } from './sharing-section';
import { StandingTestSection } from './standing-test-section';
import { StorageSection } from './storage-section';
import type { Preview } from '../preview/create-preview';

export function DevPanel({ preview }: { preview: Preview }): ReactNode {
  const [isOpen, setIsOpen] = useState(false);
  const { services } = preview;
  return (
    <>
      <aside aria-label="Dev panel" className={isOpen ? 'dev-panel is-open' : 'dev-panel'}>
        <h1>Dev panel</h1>
        <p>Controls the simulated phone. Reloading the page restarts the app.</p>
        <StorageSection preview={preview} />
        <ClockSection services={services} />
        <NotificationSection services={services} />
        <HealthSection services={services} />
        <StandingTestSection services={services} />
        <DisplaySection services={services} />
        <SharingSection fileSharing={services.fileSharing} />
        <CrashReportingSection services={services} />
      </aside>
      <button
        className="dev-panel-toggle"
        aria-expanded={isOpen}
        onClick={() => setIsOpen(!isOpen)}
      >
        {isOpen ? 'Back to app' : 'Dev panel'}
      </button>
    </>
  );
}
