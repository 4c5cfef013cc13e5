import { registerRootComponent } from 'expo';
import Constants from 'expo-constants';
import { Platform } from 'react-native';
import { App } from 'App';
import { Column } from 'components/layout';
import { createServices } from 'services';
import { createBrowserStandIns } from './browser';
import { applyPreviewParameters } from './browser/previewParameters';
import { FakeBilling } from './FakeBilling';
import { DevPanel } from './panel/DevPanel';

const DEV_SERVER_PORT = 4000;
const isBrowser = Platform.OS === 'web';

// In the browser preview, the query parameter `apiUrl` selects another server.
function getApiUrl() {
  const { hostname, searchParams } = new URL(
    isBrowser ? location.href : `http://${Constants.expoConfig.hostUri}`,
  );
  return searchParams.get('apiUrl') ?? `http://${hostname}:${DEV_SERVER_PORT}`;
}

if (isBrowser) applyPreviewParameters();

const services = {
  ...createServices({ apiUrl: getApiUrl() }),
  ...(isBrowser && createBrowserStandIns()),
  billing: new FakeBilling(),
};

registerRootComponent(() => (
  <Column isFlexible>
    <App services={services} />
    <DevPanel services={services} hasBrowserStandIns={isBrowser} />
  </Column>
));
