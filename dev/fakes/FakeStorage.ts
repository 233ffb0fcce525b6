import type { KeyValueStorage } from '../../services/device/types';

export class FakeStorage implements KeyValueStorage {
  readonly entries: Map<string, string>;
  /** While set, `setMany` and `removeMany` reject with it and write nothing. */
  writeError: Error | null = null;

  constructor(entries: Record<string, string> = {}) {
    this.entries = new Map(Object.entries(entries));
  }

  async getMany(keys: string[]): Promise<Record<string, string | null>> {
    return Object.fromEntries(
      keys.map(key => [key, this.entries.get(key) ?? null]),
    );
  }

  async setMany(entries: Record<string, string>): Promise<void> {
    this.assertWritable();
    Object.entries(entries).forEach(([key, value]) =>
      this.entries.set(key, value),
    );
  }

  async removeMany(keys: string[]): Promise<void> {
    this.assertWritable();
    keys.forEach(key => this.entries.delete(key));
  }

  async getAllKeys(): Promise<string[]> {
    return [...this.entries.keys()];
  }

  private assertWritable(): void {
    if (this.writeError) {
      throw this.writeError;
    }
  }
}
