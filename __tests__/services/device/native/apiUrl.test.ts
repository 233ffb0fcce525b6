import { NativeModules } from 'react-native';

import {
  getDebugApiUrl,
  getReleaseApiUrl,
} from '../../../../services/device/native/apiUrl';

function setBundleUrl(scriptURL) {
  NativeModules.SourceCode.getConstants = () => ({ scriptURL });
}

test('a release build uses the configured HTTPS address', () => {
  expect(getReleaseApiUrl('https://api.example.org/')).toBe(
    'https://api.example.org',
  );
});

test.each([undefined, '', 'http://api.example.org'])(
  'a release build refuses the address %p',
  configuredUrl => {
    expect(() => getReleaseApiUrl(configuredUrl)).toThrow(
      'PSALMKEY_API_URL must start with https://',
    );
  },
);

test.each([
  ['an Android emulator', '10.0.2.2'],
  ['an iOS simulator', 'localhost'],
  ['a phone on the LAN', '192.168.1.20'],
])('a debug build on %s uses the host that served the bundle', (_, host) => {
  setBundleUrl(`http://${host}:8081/index.bundle?dev=true`);

  expect(getDebugApiUrl(undefined)).toBe(`http://${host}:8000`);
});

test('a debug build uses the configured port', () => {
  setBundleUrl('http://localhost:8081/index.bundle');

  expect(getDebugApiUrl(undefined, '9000')).toBe('http://localhost:9000');
});

test('a debug build prefers a configured address', () => {
  expect(getDebugApiUrl('http://staging.local:8000')).toBe(
    'http://staging.local:8000',
  );
});
