import type { Keychain } from '../../services/device/types';

const KEY_PREFIX = 'keychain:';

export const keychain: Keychain = {
  getSecret: async key => localStorage.getItem(KEY_PREFIX + key),
  setSecret: async (key, value) =>
    localStorage.setItem(KEY_PREFIX + key, value),
  removeSecret: async key => localStorage.removeItem(KEY_PREFIX + key),
};
