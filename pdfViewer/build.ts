import { readFileSync, writeFileSync } from 'node:fs';
import path from 'node:path';

import { buildSync } from 'esbuild';

const OUTPUT_PATH = path.join(
  __dirname,
  '../services/device/pdf/viewerHtml.js',
);

function bundleScript(
  entryPoint: string,
  define: Record<string, string> = {},
): string {
  const { outputFiles } = buildSync({
    absWorkingDir: __dirname,
    entryPoints: [entryPoint],
    define,
    bundle: true,
    minify: true,
    format: 'iife',
    target: ['safari15', 'chrome90'],
    // pdf.js reads import.meta only under Node.
    logOverride: { 'empty-import-meta': 'silent' },
    write: false,
  });
  return outputFiles[0].text;
}

const workerSource = bundleScript('pdfjs-dist/legacy/build/pdf.worker.mjs');
const script = bundleScript('./main.ts', {
  WORKER_SOURCE: JSON.stringify(workerSource),
});
const template = readFileSync(path.join(__dirname, 'index.html'), 'utf8');
// A replacer function keeps "$&" in script from being expanded.
const html = template.replace(
  '<script></script>',
  () => `<script>${script}</script>`,
);

writeFileSync(
  OUTPUT_PATH,
  `export const VIEWER_HTML = ${JSON.stringify(html)};\n`,
);
