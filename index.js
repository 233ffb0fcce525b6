import './services/device/native/polyfills';

import { AppRegistry } from 'react-native';

import App from './App';
import { name as appName } from './app.json';
import { createNativeDevice } from './services/device/native';
import {
  getDebugApiUrl,
  getReleaseApiUrl,
} from './services/device/native/apiUrl';

// Babel replaces these environment variables with their values at build time.
const apiUrl = __DEV__
  ? getDebugApiUrl(process.env.PSALMKEY_API_URL, process.env.API_PORT)
  : getReleaseApiUrl(process.env.PSALMKEY_API_URL);

// Created outside Root, because Android runs this file without rendering to
// deliver a notification event.
const device = createNativeDevice();

function Root() {
  return <App device={device} apiUrl={apiUrl} />;
}

AppRegistry.registerComponent(appName, () => Root);
