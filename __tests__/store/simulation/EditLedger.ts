import type { FakeDatabase } from '../../../dev/fakeServer/FakeDatabase';

export type TextCollection = 'songs' | 'services' | 'notes';

type TextRecord = { id: string } & ({ title: string } | { text: string });

/** An edit appends its own id to this text, so the text lists its ancestors. */
export const getText = (record: TextRecord): string =>
  'title' in record ? record.title : record.text;

const getEditIds = (text: string): string[] => text.match(/\w+#\d+/g) ?? [];
const getDeviceName = (editId: string): string => editId.split('#')[0];

/** Records what the devices were told and what the server did with it. */
export class EditLedger {
  readonly violations: string[] = [];
  private editCount = 0;
  private readonly savedEditIds = new Set<string>();
  private readonly accountedEditIds = new Set<string>();
  private readonly appliedTexts = new Set<string>();
  /** By text or record id: the edits that a user saw and chose to replace. */
  private readonly overridableEditIds = new Map<string, string[]>();

  constructor(db: FakeDatabase) {
    const putRecord = db.putRecord.bind(db);
    const deleteRecord = db.deleteRecord.bind(db);
    db.putRecord = (collection, teamId, record) => {
      const previous = db.records[collection].get(record.id);
      this.checkWrite(previous as TextRecord | undefined, record as TextRecord);
      return putRecord(collection, teamId, record);
    };
    db.deleteRecord = (collection, teamId, id) => {
      this.checkDeletion(db.records[collection].get(id) as TextRecord);
      deleteRecord(collection, teamId, id);
    };
  }

  appendEdit(text: string, deviceName: string): string {
    return `${text} ${deviceName}#${this.editCount++}`;
  }

  /** The app told the user that the edit that produced `text` is saved. */
  recordSaved(text: string): void {
    this.savedEditIds.add(getEditIds(text).at(-1)!);
  }

  /** The user was shown `text` in a conflict, or replaced it on purpose. */
  recordAccounted(text: string): void {
    getEditIds(text).forEach(editId => this.accountedEditIds.add(editId));
  }

  /** The user saw `replacedText` and chose the write identified by `key`. */
  recordOverride(key: string, replacedText: string): void {
    this.overridableEditIds.set(key, [
      ...(this.overridableEditIds.get(key) ?? []),
      ...getEditIds(replacedText),
    ]);
  }

  getLostEditIds(): string[] {
    return [...this.savedEditIds].filter(id => !this.accountedEditIds.has(id));
  }

  private checkWrite(previous: TextRecord | undefined, record: TextRecord) {
    const text = getText(record);
    if (this.appliedTexts.has(text)) {
      this.violations.push(`applied twice: ${text}`);
    }
    this.appliedTexts.add(text);
    this.recordAccounted(text);

    const editIds = getEditIds(text);
    const knownEditIds = [
      ...editIds,
      ...(this.overridableEditIds.get(text) ?? []),
    ];
    const deviceName = getDeviceName(editIds.at(-1)!);
    const unseenEditIds = getEditIds(previous ? getText(previous) : '').filter(
      id => !knownEditIds.includes(id) && getDeviceName(id) !== deviceName,
    );
    if (unseenEditIds.length > 0) {
      this.violations.push(`${text} overwrote unseen ${unseenEditIds}`);
    }
  }

  private checkDeletion(record: TextRecord) {
    const editId = getEditIds(getText(record)).at(-1);
    if (editId && !this.overridableEditIds.get(record.id)?.includes(editId)) {
      this.violations.push(`deleted unseen ${editId}`);
    }
  }
}
