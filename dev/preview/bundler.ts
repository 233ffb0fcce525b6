import fs from 'node:fs/promises';
import type { IncomingMessage, ServerResponse } from 'node:http';
import path from 'node:path';
import { context as createEsbuildContext } from 'esbuild';
import { loadConfig, runBuild, runServer } from 'metro';
import { BUILD_DIRECTORY, ROOT_DIRECTORY } from '../scripts/paths';
import { listFontPaths, renderPage } from './page';

export type PreviewOptions = { port: number; apiUrl: string };

const ENTRY_PATH = 'dev/preview/index';
const OUTPUT_DIRECTORY = path.join(BUILD_DIRECTORY, 'preview');
const HOST = 'localhost';

function loadPreviewConfig(port: number): ReturnType<typeof loadConfig> {
  return loadConfig({ config: path.join(__dirname, 'metro.config.js'), port });
}

/** Serves a development bundle of the working tree; a page reload picks up edits. */
export async function serveDevPreview({
  port,
  apiUrl,
}: PreviewOptions): Promise<void> {
  const bundleUrl = `/${ENTRY_PATH}.bundle?platform=web&dev=true`;
  await runServer(await loadPreviewConfig(port), {
    host: HOST,
    unstable_extraMiddleware: [
      (
        request: IncomingMessage,
        response: ServerResponse,
        next: () => void,
      ) => {
        if (request.url !== '/') {
          return next();
        }
        response.setHeader('Content-Type', 'text/html');
        response.end(renderPage({ apiUrl, bundleUrl }));
      },
    ],
  });
}

/** Builds a minified static site and serves it. */
export async function serveReleasePreview({
  port,
  apiUrl,
}: PreviewOptions): Promise<void> {
  const { code, assets = [] } = await runBuild(await loadPreviewConfig(port), {
    entry: `${ENTRY_PATH}.tsx`,
    platform: 'web',
    assets: true,
  });
  const assetPaths = assets
    .flatMap(asset => asset.files)
    .map(file => path.relative(ROOT_DIRECTORY, file));

  await fs.rm(OUTPUT_DIRECTORY, { recursive: true, force: true });
  // The URL of an asset is /assets/ followed by its path in the repository.
  for (const assetPath of [...assetPaths, ...listFontPaths()]) {
    await fs.cp(
      path.join(ROOT_DIRECTORY, assetPath),
      path.join(OUTPUT_DIRECTORY, 'assets', assetPath),
    );
  }
  await fs.writeFile(path.join(OUTPUT_DIRECTORY, 'index.js'), code);
  await fs.writeFile(
    path.join(OUTPUT_DIRECTORY, 'index.html'),
    renderPage({ apiUrl, bundleUrl: '/index.js' }),
  );

  const staticServer = await createEsbuildContext({});
  await staticServer.serve({ servedir: OUTPUT_DIRECTORY, host: HOST, port });
}
