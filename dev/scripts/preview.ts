/** Serves the browser preview. `--release` serves a minified build. */
import { serveDevPreview, serveReleasePreview } from '../preview/bundler';
import { apiUrl, previewPort } from './environment';

const servePreview = process.argv.includes('--release')
  ? serveReleasePreview
  : serveDevPreview;

servePreview({ port: previewPort, apiUrl });
