export type DownloadRequest = {
  url: string;
  headers: Record<string, string>;
  path: string;
};

export type DownloadResult = {
  status: number;
  /** True only for status 200 with the type application/pdf. */
  isSaved: boolean;
  /** The text of an error response, otherwise empty. */
  body: string;
};

/**
 * The app's private files. Each `path` is relative and separated by "/", so it
 * stays valid when an update moves the app's directory.
 */
export interface FileStore {
  /** True if `path` is a file. */
  exists(path: string): Promise<boolean>;
  readBytes(path: string): Promise<Uint8Array>;
  /** Returns the names of the files in `directory`, or none if it is missing. */
  listFiles(directory: string): Promise<string[]>;
  /** Creates missing directories and replaces a file at `destinationPath`. */
  move(sourcePath: string, destinationPath: string): Promise<void>;
  /** Removes a file or a whole directory, if present. */
  remove(path: string): Promise<void>;
  /** Returns a multipart body with the PDF at `path` in the field `file`. */
  createPdfForm(path: string): Promise<FormData>;
  /** Leaves either a complete PDF at `path` or no change. Rejects if no response completes. */
  downloadPdf(request: DownloadRequest): Promise<DownloadResult>;
}

export const PDF_MIME_TYPE = 'application/pdf';

/** The FileStore directory of picked files. Each pick empties it. */
export const PICKED_DIRECTORY = 'picked';

export type PickedFile = {
  name: string;
  /** In bytes. */
  size: number;
  /** In the FileStore. Has no file if the original is unreadable or over 50 MB. */
  path: string;
};

export type TextFile = { name: string; mimeType: string; text: string };

/** Called before each picked file is copied into the FileStore. */
export type CopyProgressListener = (
  copiedCount: number,
  totalCount: number,
) => void;

export interface DocumentPicker {
  /** Resolves with null if the user cancels. */
  pickPdf(): Promise<PickedFile | null>;
  /** Accepts any type, since song files have no registered one. Empty if the user cancels. */
  pickFiles(onProgress?: CopyProgressListener): Promise<PickedFile[]>;
  /** Asks where to save `file` as UTF-8. Resolves with false if the user cancels. */
  saveFile(file: TextFile): Promise<boolean>;
}
