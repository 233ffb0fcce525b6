import { createKeepAwake } from '../../services/device/createKeepAwake';
import type {
  KeepAwake,
  Links,
  ShareSheet,
  SplashScreen,
} from '../../services/device/types';

export class FakeKeepAwake implements KeepAwake {
  isActive = false;
  readonly acquire = createKeepAwake(isActive => {
    this.isActive = isActive;
  }).acquire;
}

export class FakeShareSheet implements ShareSheet {
  readonly sharedTexts: string[] = [];

  async shareText(text: string): Promise<void> {
    this.sharedTexts.push(text);
  }
}

export class FakeLinks implements Links {
  readonly openedUrls: string[] = [];
  hasOpenedSettings = false;

  async openSettings(): Promise<void> {
    this.hasOpenedSettings = true;
  }

  async openUrl(url: string): Promise<void> {
    this.openedUrls.push(url);
  }
}

export class FakeSplashScreen implements SplashScreen {
  isVisible = true;

  async hide(): Promise<void> {
    this.isVisible = false;
  }
}
