import { createEmitter } from './createEmitter';
import type { Network, Unsubscribe } from '../../services/device/types';

export class FakeNetwork implements Network {
  isConnected = true;
  private readonly emitter = createEmitter<boolean>();

  subscribe(listener: (isConnected: boolean) => void): Unsubscribe {
    let isSubscribed = true;
    const unsubscribe = this.emitter.subscribe(listener);
    Promise.resolve().then(() => isSubscribed && listener(this.isConnected));
    return () => {
      isSubscribed = false;
      unsubscribe();
    };
  }

  setConnected(isConnected: boolean): void {
    this.isConnected = isConnected;
    this.emitter.emit(isConnected);
  }
}
