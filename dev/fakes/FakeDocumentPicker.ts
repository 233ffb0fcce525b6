import {
  PICKED_DIRECTORY,
  type DocumentPicker,
  type PickedFile,
  type TextFile,
} from '../../services/device/fileTypes';
import type { FakeFileStore } from './FakeFileStore';

/** A null `content` is an unreadable file. `size` defaults to its length. */
type SelectedFile = {
  name: string;
  content: string | Uint8Array | null;
  size?: number;
};

export class FakeDocumentPicker implements DocumentPicker {
  /** What the user chooses in the picker. Empty is a cancellation. */
  selection: SelectedFile[] = [];
  readonly savedFiles: TextFile[] = [];
  private pickedFileCount = 0;

  constructor(private readonly files: FakeFileStore) {}

  async pickPdf(): Promise<PickedFile | null> {
    return (await this.pickFiles())[0] ?? null;
  }

  async pickFiles(): Promise<PickedFile[]> {
    if (this.selection.length > 0) {
      await this.files.remove(PICKED_DIRECTORY);
    }
    return this.selection.map(({ name, content, size }) => {
      const path = `${PICKED_DIRECTORY}/file-${this.pickedFileCount++}`;
      const bytes =
        typeof content === 'string'
          ? new TextEncoder().encode(content)
          : content;
      if (bytes) {
        this.files.contents.set(path, bytes);
      }
      return { name, size: size ?? bytes?.length ?? 0, path };
    });
  }

  async saveFile(file: TextFile): Promise<boolean> {
    this.savedFiles.push(file);
    return true;
  }
}
