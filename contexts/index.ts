export { DeviceProvider, useDevice } from './DeviceContext';
