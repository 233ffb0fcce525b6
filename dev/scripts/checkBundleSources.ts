/** Fails if the source map named by the first argument lists a module that must not ship. */
import fs from 'node:fs';
import path from 'node:path';
import { ROOT_DIRECTORY } from './paths';
import { exitWithMessage } from './prerequisites';

const UNSHIPPED_PATTERN =
  /^(__tests__|bench|dev|e2e|node_modules\/react-native-web)\//;

const sourceMapPath = process.argv[2];
const sourceMap: { sources: string[] } = JSON.parse(
  fs.readFileSync(sourceMapPath, 'utf8'),
);
const sources = sourceMap.sources.map(source =>
  path.relative(ROOT_DIRECTORY, source),
);

if (!sources.includes('index.js')) {
  exitWithMessage(
    `${sourceMapPath} does not list index.js of ${ROOT_DIRECTORY}`,
  );
}

const unshippedSources = sources.filter(source =>
  UNSHIPPED_PATTERN.test(source),
);
if (unshippedSources.length > 0) {
  exitWithMessage(
    `${sourceMapPath} lists modules that must not ship:\n${unshippedSources.join('\n')}`,
  );
}
