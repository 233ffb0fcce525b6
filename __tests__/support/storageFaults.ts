import type { FakeStorage } from '../../dev/fakes/FakeStorage';

/** Rejects each `setMany` call that has `text` in a value, until the returned spy is restored. */
export function failWritesContaining(storage: FakeStorage, text: string) {
  const setMany = storage.setMany.bind(storage);
  return jest.spyOn(storage, 'setMany').mockImplementation(async entries => {
    if (Object.values(entries).some(value => value.includes(text))) {
      throw new Error('SQLITE_FULL');
    }
    await setMany(entries);
  });
}

/** Delays `getAllKeys`, and so the load of the whole cache, until the returned function is called. */
export function pauseKeyListing(storage: FakeStorage) {
  const getAllKeys = storage.getAllKeys.bind(storage);
  let resume = () => {};
  const resumed = new Promise<void>(resolve => (resume = resolve));
  jest
    .spyOn(storage, 'getAllKeys')
    .mockImplementation(() => resumed.then(getAllKeys));
  return resume;
}
