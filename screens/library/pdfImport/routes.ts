import { PdfImportScreen } from './PdfImportScreen';

export const pdfImportModals = { PdfImport: PdfImportScreen };
