import { storage } from '../../../../services/device/native/storage';

jest.mock('@react-native-async-storage/async-storage', () =>
  require('@react-native-async-storage/async-storage/jest'),
);

test('getMany returns written values, and null for a missing key', async () => {
  await storage.setMany({ song: 'Dawn' });

  expect(await storage.getMany(['song', 'missing'])).toEqual({
    song: 'Dawn',
    missing: null,
  });
});

test('getAllKeys omits removed keys', async () => {
  await storage.setMany({ song: 'Dawn', note: 'Softly' });

  await storage.removeMany(['song']);

  expect(await storage.getAllKeys()).toEqual(['note']);
});
