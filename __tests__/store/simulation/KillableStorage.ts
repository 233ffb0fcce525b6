import { FakeStorage } from '../../../dev/fakes';

export type KillPoint = 'beforeWrite' | 'afterWrite';

const NEVER = new Promise<never>(() => {});

/** One process's access to `disk`. After a kill, no write returns. */
export class KillableStorage extends FakeStorage {
  isKilled = false;
  killPoint: KillPoint | null = null;

  constructor(private readonly disk: FakeStorage) {
    super();
  }

  getMany = (keys: string[]) => this.disk.getMany(keys);

  getAllKeys = () => this.disk.getAllKeys();

  setMany = (entries: Record<string, string>) =>
    this.write(() => this.disk.setMany(entries));

  removeMany = (keys: string[]) => this.write(() => this.disk.removeMany(keys));

  private async write(writeToDisk: () => Promise<void>): Promise<void> {
    if (!this.isKilled && this.killPoint !== 'beforeWrite') {
      await writeToDisk();
    }
    this.isKilled ||= this.killPoint !== null;
    return this.isKilled ? NEVER : undefined;
  }
}
