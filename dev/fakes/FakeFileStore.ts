import {
  PDF_MIME_TYPE,
  type DownloadRequest,
  type DownloadResult,
  type FileStore,
} from '../../services/device/fileTypes';
import { getFileNames, getPathsUnder } from './filePaths';

/** Bytes are a saved PDF; anything else is a response that is not one. */
type DownloadResponse = Uint8Array | Omit<DownloadResult, 'isSaved'>;

export class FakeFileStore implements FileStore {
  readonly contents = new Map<string, Uint8Array>();

  /** Replace this to answer `downloadPdf`. By default, the network fails. */
  respondToDownload: (request: DownloadRequest) => Promise<DownloadResponse> =
    async ({ url }) => {
      throw new Error(`respondToDownload is not set for url ${url}`);
    };

  async exists(path: string): Promise<boolean> {
    return this.contents.has(path);
  }

  async readBytes(path: string): Promise<Uint8Array> {
    const bytes = this.contents.get(path);
    if (!bytes) {
      throw new Error(`path ${path} does not exist`);
    }
    return bytes;
  }

  async listFiles(directory: string): Promise<string[]> {
    return getFileNames([...this.contents.keys()], directory);
  }

  async move(sourcePath: string, destinationPath: string): Promise<void> {
    this.contents.set(destinationPath, await this.readBytes(sourcePath));
    this.contents.delete(sourcePath);
  }

  async remove(path: string): Promise<void> {
    getPathsUnder([...this.contents.keys()], path).forEach(removedPath =>
      this.contents.delete(removedPath),
    );
  }

  async createPdfForm(path: string): Promise<FormData> {
    const bytes = await this.readBytes(path);
    const form = new FormData();
    form.append(
      'file',
      new Blob([bytes.slice()], { type: PDF_MIME_TYPE }),
      'chart.pdf',
    );
    return form;
  }

  async downloadPdf(request: DownloadRequest): Promise<DownloadResult> {
    const response = await this.respondToDownload(request);
    if ('status' in response) {
      return { ...response, isSaved: false };
    }
    this.contents.set(request.path, response);
    return { status: 200, isSaved: true, body: '' };
  }
}
