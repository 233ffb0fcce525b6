import { useState } from 'react';
import { useDevice } from '../../../contexts';
import {
  getPdfPageCountError,
  getPdfSizeError,
  hasPdfHeader,
} from '../../../model/pdfValidation';
import type { PickedFile } from '../../../services/device/fileTypes';
import type { PdfError } from '../../../services/device/pdf/types';

const ERROR_MESSAGES: Record<PdfError | 'notPdf', string> = {
  password: 'This PDF needs a password. Save a copy without one and try again.',
  damaged: "This PDF is damaged and can't be opened.",
  notPdf: "This file isn't a PDF.",
  unavailable:
    "This file couldn't be read. If it's in cloud storage, download it first.",
};

type PdfCheck = {
  /** `null` until the preview has loaded. */
  pageCount: number | null;
  /** Why the file cannot be imported. */
  refusal: string | null;
  onLoad: (pageCount: number) => void;
  onError: (error: PdfError) => Promise<void>;
};

/** Checks `file` on the device, from what its preview reports, so nothing is uploaded to be refused. */
export function usePdfCheck(file: PickedFile): PdfCheck {
  const { files } = useDevice();
  const [pageCount, setPageCount] = useState<number | null>(null);
  const [errorMessage, setErrorMessage] = useState<string | null>(null);

  async function handleError(error: PdfError): Promise<void> {
    // pdf.js reports any other kind of file as damaged.
    const isOtherFormat =
      error === 'damaged' &&
      !(await files.readBytes(file.path).then(hasPdfHeader, () => true));
    setErrorMessage(ERROR_MESSAGES[isOtherFormat ? 'notPdf' : error]);
  }

  return {
    pageCount,
    refusal:
      getPdfSizeError(file.size) ??
      getPdfPageCountError(pageCount ?? 0) ??
      errorMessage,
    onLoad: setPageCount,
    onError: handleError,
  };
}
