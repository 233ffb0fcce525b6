import { useEffect, type ComponentType } from 'react';

import { createEmitter, type Emitter } from './createEmitter';
import type {
  PedalDirection,
  PedalInputProps,
} from '../../services/device/types';

export class FakePedal {
  private readonly presses = createEmitter<PedalDirection>();
  /** Calls `onPress` of each mounted `Input`. */
  readonly press = this.presses.emit;
  readonly Input = createInput(this.presses);
}

function createInput(
  presses: Emitter<PedalDirection>,
): ComponentType<PedalInputProps> {
  return function FakePedalInput({ onPress }) {
    useEffect(() => presses.subscribe(onPress), [onPress]);
    return null;
  };
}
