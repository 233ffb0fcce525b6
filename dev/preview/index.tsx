import { AppRegistry } from 'react-native';
import App from '../../App';
import { name as appName } from '../../app.json';
import { createBrowserDevice } from '../standins';
import { applyDeviceSeed } from './deviceSeed';

async function startPreview(): Promise<void> {
  const rootTag = document.getElementById('root');
  const apiUrl = rootTag?.dataset.apiUrl;
  if (!apiUrl) {
    throw new Error('The page has no #root element with a data-api-url value');
  }

  // A phone has its fonts before the first layout, so text is measured once.
  await Promise.all(Array.from(document.fonts, font => font.load()));

  const device = createBrowserDevice();
  await applyDeviceSeed(device);
  AppRegistry.registerComponent(appName, () => () => (
    <App device={device} apiUrl={apiUrl} />
  ));
  AppRegistry.runApplication(appName, { rootTag });
}

startPreview();
