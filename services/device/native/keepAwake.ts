import {
  activateKeepAwake,
  deactivateKeepAwake,
} from '@sayem314/react-native-keep-awake';

import { createKeepAwake } from '../createKeepAwake';

export const keepAwake = createKeepAwake(isActive =>
  isActive ? activateKeepAwake() : deactivateKeepAwake(),
);
