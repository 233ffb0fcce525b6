import { FakeKeychain, FakeStorage } from '../../../dev/fakes';
import { limitFault } from '../../../dev/fakeServer';
import { getValues } from '../../../model/byId';
import type { User } from '../../../model/types';
import type { AppThunk } from '../../../store';
import { selectFailedEdits } from '../../../store/conflicts/selectors';
import {
  discardMine,
  keepMine,
  saveAsNew,
} from '../../../store/conflicts/thunks';
import { selectNotesById } from '../../../store/notes/selectors';
import { deleteNote, saveNote } from '../../../store/notes/thunks';
import { selectServicesById } from '../../../store/services/selectors';
import {
  createService,
  deleteService,
  updateService,
} from '../../../store/services/thunks';
import { selectSongsById } from '../../../store/songs/selectors';
import { deleteSong, saveSong } from '../../../store/songs/thunks';
import { syncAll } from '../../../store/sync/thunks';
import { buildServiceFields, buildSongFields } from '../../support/factories';
import { startStoreOn, type TestStore } from '../../support/startStore';
import { createTestDevice, seedSession } from '../../support/TestDevice';
import type { TestTeam } from '../../support/TestTeam';
import { type EditLedger, getText, type TextCollection } from './EditLedger';
import { KillableStorage } from './KillableStorage';
import type { UnreliableNetwork } from './UnreliableNetwork';

export interface World {
  team: TestTeam;
  network: UnreliableNetwork;
  ledger: EditLedger;
  /** The song that the notes belong to. No device deletes it. */
  noteSongId: string;
}

interface OpenedRecord {
  collection: TextCollection;
  id?: string;
  version: number;
  text: string;
}

const DELETE_THUNKS = {
  songs: deleteSong,
  services: deleteService,
  notes: deleteNote,
};

/** A phone that runs the real store, and the person who uses it. */
export class SimulatedDevice {
  store!: TestStore;
  storage!: KillableStorage;
  private readonly disk = new FakeStorage();
  private readonly keychain = new FakeKeychain();
  private editor: OpenedRecord | null = null;

  constructor(
    private readonly name: string,
    readonly user: User,
    private readonly world: World,
  ) {}

  async start(): Promise<void> {
    const { server } = this.world.team;
    const isFirstStart = this.disk.entries.size === 0;
    if (!isFirstStart) {
      this.storage.isKilled = true;
      this.store.stop();
    }
    this.storage = new KillableStorage(this.disk);
    const { storage, keychain } = this;
    const testDevice = createTestDevice(server, { storage, keychain });
    const fault = limitFault(
      /sync|charts|songs|services|notes/,
      this.world.network.fault,
    );
    if (isFirstStart) {
      await seedSession(testDevice.device, server, this.user);
    } else {
      testDevice.connection.fault = fault;
    }
    this.store = await startStoreOn(testDevice);
    testDevice.connection.fault = fault;
  }

  getRecords(collection: TextCollection) {
    const selectors = {
      songs: () => getValues(this.store.select(selectSongsById)),
      services: () => getValues(this.store.select(selectServicesById)),
      notes: () => getValues(this.store.select(selectNotesById)),
    };
    return selectors[collection]();
  }

  sync(): void {
    this.store.dispatch(syncAll());
  }

  /** Opens an editor on a record, or saves the editor that is open. */
  edit(collection: TextCollection, choice: number): void {
    if (this.editor) {
      this.acceptOwnOverwrite(this.editor);
      this.save(this.editor);
      this.editor = null;
    } else {
      this.editor = this.open(collection, choice);
    }
  }

  /** Edits a record in one step, even while its editor is open. */
  quickEdit(collection: TextCollection, choice: number): void {
    this.save(this.open(collection, choice));
  }

  create(collection: TextCollection): void {
    this.save({ collection, version: 0, text: '' });
  }

  delete(collection: TextCollection, choice: number): void {
    const { id, text } = this.open(collection, choice);
    if (id && id !== this.world.noteSongId && id !== this.editor?.id) {
      this.world.ledger.recordOverride(id, text);
      if (collection === 'notes') {
        this.world.ledger.recordAccounted(text);
      }
      this.run(DELETE_THUNKS[collection](id));
    }
  }

  /** Notes every conflict that the app shows now. */
  observeConflicts(): number {
    const failedEdits = this.store.select(selectFailedEdits);
    for (const { action, collection, kind, message, mine } of failedEdits) {
      if (
        kind === 'refused' ||
        action === 'send' ||
        collection === 'awayPeriods'
      ) {
        this.world.ledger.violations.push(`refused: ${message}`);
      } else {
        this.world.ledger.recordAccounted(getText(mine));
      }
    }
    return failedEdits.length;
  }

  resolveConflict(choice: number): void {
    const [failedEdit] = this.store.select(selectFailedEdits);
    if (
      !failedEdit ||
      failedEdit.action === 'send' ||
      failedEdit.collection === 'awayPeriods'
    ) {
      return;
    }
    const { action, recordId, mine, theirs } = failedEdit;
    if (choice % 2 === 0) {
      this.run(discardMine(recordId));
    } else if (theirs) {
      const key = action === 'save' ? getText(mine) : recordId;
      this.world.ledger.recordOverride(key, getText(theirs));
      this.run(keepMine(recordId));
    } else {
      this.run(saveAsNew(recordId));
    }
  }

  /** Nobody conflicts with themselves: the user's later save replaces their own. */
  private acceptOwnOverwrite({ collection, id }: OpenedRecord): void {
    const record = this.getRecords(collection).find(other => other.id === id);
    if (record) {
      this.world.ledger.recordAccounted(getText(record));
    }
  }

  private open(collection: TextCollection, choice: number): OpenedRecord {
    const records = this.getRecords(collection);
    const record = records[choice % records.length];
    if (!record) {
      return { collection, version: 0, text: '' };
    }
    const { id, version } = record;
    return { collection, id, version, text: getText(record) };
  }

  private save({ collection, id, version, text: openedText }: OpenedRecord) {
    const { ledger, noteSongId: songId } = this.world;
    const text = ledger.appendEdit(openedText, this.name);
    const thunks = {
      songs: () =>
        saveSong({ id, version, fields: buildSongFields({ title: text }) }),
      services: () =>
        id
          ? updateService(id, () => ({ title: text }), version)
          : createService(buildServiceFields({ title: text })),
      notes: () => saveNote({ id, version, songId, sectionLabel: '', text }),
    };
    this.run(thunks[collection](), () => ledger.recordSaved(text));
  }

  private run(thunk: AppThunk<Promise<unknown>>, onSuccess = () => {}): void {
    this.store.dispatch(thunk).then(onSuccess, error => {
      // The editor of a deleted service refuses to save, and says so.
      if (error.code !== 'not_found') {
        this.world.ledger.violations.push(`rejected: ${error.message}`);
      }
    });
  }
}
