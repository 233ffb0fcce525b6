import './services/device/native/polyfills';

import { AppRegistry } from 'react-native';

import App from './App';
import { name as appName } from './app.json';
import { nativeDevice } from './services/device/native';
import {
  getDebugApiUrl,
  getReleaseApiUrl,
} from './services/device/native/apiUrl';

// Babel replaces these environment variables with their values at build time.
const apiUrl = __DEV__
  ? getDebugApiUrl(process.env.PSALMKEY_API_URL, process.env.API_PORT)
  : getReleaseApiUrl(process.env.PSALMKEY_API_URL);

function Root() {
  return <App device={nativeDevice} apiUrl={apiUrl} />;
}

AppRegistry.registerComponent(appName, () => Root);
