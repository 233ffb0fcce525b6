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
