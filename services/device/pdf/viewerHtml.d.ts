/** `npm run build:pdf-viewer` generates viewerHtml.js from pdfViewer/. */
export const VIEWER_HTML: string;
