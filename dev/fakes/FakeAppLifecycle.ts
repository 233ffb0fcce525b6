import { createEmitter } from './createEmitter';
import type { AppLifecycle, Unsubscribe } from '../../services/device/types';

export class FakeAppLifecycle implements AppLifecycle {
  private isInForeground = true;
  private readonly emitter = createEmitter<boolean>();

  isForeground(): boolean {
    return this.isInForeground;
  }

  subscribe(listener: (isForeground: boolean) => void): Unsubscribe {
    return this.emitter.subscribe(listener);
  }

  setForeground(isForeground: boolean): void {
    this.isInForeground = isForeground;
    this.emitter.emit(isForeground);
  }
}
