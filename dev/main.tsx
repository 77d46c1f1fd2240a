import type { ReactNode } from 'react';
import { createRoot } from 'react-dom/client';
import { enableScreens } from 'react-native-screens';
import initSqlJs from 'sql.js';
import wasmUrl from 'sql.js/dist/sql-wasm-browser.wasm?url';
import App from '../App';
import { loadTheme } from './loadTheme';
import { PreviewFrame, PreviewMessage } from './PreviewFrame';
import { SAMPLE_PROFILES, type SampleProfile } from './samples/profiles';
import { createBrowserServices } from './services/createBrowserServices';
import { createPersistentDriver } from './services/persistentDriver';
import { acquireTabLock } from './services/tabLock';

// As on a phone, screens that are not displayed leave the layout and the focus order.
enableScreens();
loadTheme();

const root = createRoot(document.getElementById('root') as HTMLElement);
const sampleId = new URLSearchParams(location.search).get('sample');
const sample = SAMPLE_PROFILES.find(profile => profile.id === sampleId);
// Not awaited here, so that SQLite loads while React starts.
const sqlJs = initSqlJs({ locateFile: () => wasmUrl });

function renderPreview(content: ReactNode): void {
  root.render(<PreviewFrame sample={sample}>{content}</PreviewFrame>);
}

async function startSample(profile: SampleProfile): Promise<void> {
  renderPreview(<PreviewMessage title="Simulating a learner" text={profile.description} />);
  const { createSampleDriver } = await import('./samples/createSampleDriver');
  const driver = await createSampleDriver(await sqlJs, profile, new Date());
  renderPreview(<App services={createBrowserServices(driver)} />);
}

async function startSavedData(): Promise<void> {
  await acquireTabLock(() =>
    renderPreview(
      <PreviewMessage
        title="Osteon is open elsewhere"
        text="Close it in the other tab or window, and it will open here."
      />,
    ),
  );
  renderPreview(<App services={createBrowserServices(createPersistentDriver(sqlJs))} />);
}

if (sample) {
  startSample(sample);
} else {
  startSavedData();
}
