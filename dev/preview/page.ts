import fs from 'node:fs';
import path from 'node:path';
import { ROOT_DIRECTORY } from '../scripts/paths';

const FONT_DIRECTORIES = [
  'assets/fonts',
  'node_modules/@react-native-vector-icons/material-design-icons/fonts',
];

/** Returns the font files, relative to the repository root. */
export function listFontPaths(): string[] {
  return FONT_DIRECTORIES.flatMap(directory =>
    fs
      .readdirSync(path.join(ROOT_DIRECTORY, directory))
      .filter(fileName => fileName.endsWith('.ttf'))
      .map(fileName => `${directory}/${fileName}`),
  );
}

/** The family is the file name, which is the PostScript name that phones use. */
function renderFontFace(fontPath: string): string {
  const family = path.basename(fontPath, '.ttf');
  return `@font-face { font-family: '${family}'; src: url('/assets/${fontPath}'); }`;
}

export function renderPage(urls: {
  apiUrl: string;
  bundleUrl: string;
}): string {
  return `<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <title>Psalmkey</title>
    <link rel="icon" href="data:," />
    <style>
      ${listFontPaths().map(renderFontFace).join('\n      ')}
      html, body, #root { height: 100%; margin: 0; overflow: hidden; }
      #root { display: flex; }
      /* A phone draws neither scrollbar tracks nor a ring around a focused field. */
      * { scrollbar-width: none; }
      input, textarea { outline: none; }
    </style>
  </head>
  <body>
    <div id="root" data-api-url="${urls.apiUrl}"></div>
    <script src="${urls.bundleUrl}"></script>
  </body>
</html>
`;
}
