// Hermes has no crypto.getRandomValues, which uuid calls.
import 'react-native-get-random-values';
// React Native's URL misparses hosts, which link validation depends on.
import 'react-native-url-polyfill/auto';

import { TextDecoder } from '@exodus/bytes/encoding-lite.js';

// Hermes has TextEncoder but no TextDecoder.
Object.assign(globalThis, { TextDecoder });
