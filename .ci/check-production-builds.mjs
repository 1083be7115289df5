// Fails if a production build contains a stand-in or a test login.
// Usage: node .ci/check-production-builds.mjs APP_EXPORT_DIRECTORY SERVER_BUILD_DIRECTORY
import assert from 'node:assert/strict';
import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';

const DEV_DIRECTORIES = ['dev', 'server/dev'];
const DEV_MARKERS = [
  'FakePushService',
  'fake-push-token',
  'devSettingsOverride',
  '@graddeck.test',
  'graddeck-test-login',
  'dev-token-',
  'dev-back-office-key',
  'dev-signing-secret',
  'Injected fault',
  '/dev/me',
  '/dev/employer',
  'createMemoryVideoStorage',
];
const DEV_MODULE_PATTERN = /^(dev|test|e2e|server)\//;

function readFiles(directory, namePattern) {
  const files = readdirSync(directory, { recursive: true })
    .filter((name) => namePattern.test(name))
    .map((name) => path.join(directory, name))
    .map((filePath) => ({ filePath, content: readFileSync(filePath, 'utf8') }));
  assert(files.length > 0, `${directory} has no file that matches ${namePattern}`);
  return files;
}

const [appExportDirectory, serverBuildDirectory] = process.argv.slice(2);
const devFiles = DEV_DIRECTORIES.flatMap((directory) => readFiles(directory, /\.tsx?$/));
const builtFiles = [appExportDirectory, serverBuildDirectory].flatMap((directory) =>
  readFiles(directory, /\.js$/),
);
const sourceMaps = readFiles(appExportDirectory, /\.js\.map$/);

for (const marker of DEV_MARKERS) {
  assert(
    devFiles.some(({ content }) => content.includes(marker)),
    `DEV_MARKERS lists "${marker}", which no development file contains`,
  );
  for (const { filePath, content } of builtFiles) {
    assert(!content.includes(marker), `${filePath} contains "${marker}"`);
  }
}

for (const { filePath, content } of sourceMaps) {
  const sources = JSON.parse(content).sources.map((source) =>
    source.replace(process.cwd(), '').replace(/^\//, ''),
  );
  assert(sources.includes('App.tsx'), `${filePath} does not list App.tsx relative to the repository root`);
  const devModules = sources.filter((source) => DEV_MODULE_PATTERN.test(source));
  assert(devModules.length === 0, `${filePath} includes ${devModules.join(', ')}`);
}

console.log(`No stand-in or test login in ${builtFiles.length} built files.`);
