// The browser preview: the app with stand-ins for the parts that need a phone.
import { registerRootComponent } from 'expo';

import App from '../src/App';
import { createAnalytics } from '../src/services/analytics';
import { createApiClient } from '../src/services/apiClient';
import { showToast } from '../src/services/toasts';
import { prepareBrowser } from './browserEnvironment';
import { createBrowserFileStore } from './browserFileStore';
import { createFakeApiClient } from './fakeApiClient';
import { createFixtureDatasets } from './fixtureDatasets';
import MapLibreRenderer from './MapLibreRenderer';

const DEFAULT_API_BASE_URL = process.env.EXPO_PUBLIC_API_BASE_URL || 'http://127.0.0.1:8000';

/** `?api=URL` selects a server. `?fake` selects the fake client: `?fake=html&delayMs=2000`. */
function selectApiClient(query) {
  if (!query.has('fake')) return createApiClient(query.get('api') ?? DEFAULT_API_BASE_URL);

  const fakeApiClient = createFakeApiClient(createFixtureDatasets());
  fakeApiClient.setFault({ kind: query.get('fake'), delayMs: Number(query.get('delayMs')) });
  return fakeApiClient;
}

async function copyToClipboard(text) {
  await navigator.clipboard.writeText(text);
  showToast('info', '클립보드에 복사했습니다');
}

const apiClient = selectApiClient(new URLSearchParams(window.location.search));
const services = {
  apiClient,
  analytics: createAnalytics(apiClient),
  fileStore: createBrowserFileStore(),
  shareText: copyToClipboard,
  MapRenderer: MapLibreRenderer,
};

prepareBrowser().then(() => registerRootComponent(() => <App services={services} />));
