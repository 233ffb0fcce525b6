/** Fails if the source map named by the first argument lists a module that must not ship. */
import fs from 'node:fs';
import { exitWithMessage } from './prerequisites';

const UNSHIPPED_PATTERN =
  /^(__tests__|bench|dev|e2e|node_modules\/react-native-web)\//;

const sourceMapPath = process.argv[2];
const { sources }: { sources: string[] } = JSON.parse(
  fs.readFileSync(sourceMapPath, 'utf8'),
);

if (!sources.includes('index.js')) {
  exitWithMessage(
    `The sources of ${sourceMapPath} are not relative to the repository root`,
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
