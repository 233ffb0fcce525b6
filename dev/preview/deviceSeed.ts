import type { Device } from '../../services/device/types';

export type DeviceSeed = {
  storageEntries: Record<string, string>;
  keychainSecrets: Record<string, string>;
};

declare global {
  interface Window {
    /** Set by end-to-end tests, to start from a device that is already signed in. */
    deviceSeed?: DeviceSeed;
  }
}

/** Writes `window.deviceSeed` to an empty `device`; a reload keeps what the app saved. */
export async function applyDeviceSeed(device: Device): Promise<void> {
  const seed = window.deviceSeed;
  if (!seed || (await device.storage.getAllKeys()).length > 0) {
    return;
  }
  for (const [key, secret] of Object.entries(seed.keychainSecrets)) {
    await device.keychain.setSecret(key, secret);
  }
  await device.storage.setMany(seed.storageEntries);
}
