import { execFile } from 'node:child_process';
import { readFile } from 'node:fs/promises';
import path from 'node:path';
import { promisify } from 'node:util';

/** Resolves to the content at `requestPath`, which starts with a slash and may have a query string. */
export type FileLoader = (requestPath: string) => Promise<Buffer>;

const DEV_PROJECT_DIRECTORY = path.resolve(__dirname, '../../dev');

export async function exportPreview(outputDirectory: string, isMinified = false): Promise<FileLoader> {
  await promisify(execFile)(
    process.execPath,
    [
      require.resolve('expo/bin/cli'),
      'export',
      '--platform=web',
      ...(isMinified ? [] : ['--no-minify']),
      `--output-dir=${outputDirectory}`,
    ],
    { cwd: DEV_PROJECT_DIRECTORY, env: { ...process.env, EXPO_OFFLINE: '1', EXPO_UNSTABLE_HEADLESS: '1' } },
  );
  return (requestPath) => readFile(path.join(outputDirectory, requestPath));
}

/** Fetches each file once, so that an edit during the run does not change the app under test. */
export async function connectToMetro(metroUrl: string): Promise<FileLoader> {
  const contentsByPath = new Map<string, Promise<Buffer>>();

  async function fetchFile(requestPath: string) {
    const response = await fetch(metroUrl + requestPath);
    if (!response.ok) {
      const detail = (await response.text()).slice(0, 2000);
      throw new Error(`Metro returned ${response.status} for ${requestPath}: ${detail}`);
    }
    return Buffer.from(await response.arrayBuffer());
  }

  function loadFile(requestPath: string) {
    const content = contentsByPath.get(requestPath) ?? fetchFile(requestPath);
    contentsByPath.set(requestPath, content);
    return content;
  }

  // Loading the bundle now reports a syntax error once, before any test starts.
  const html = String(await loadFile('/index.html'));
  for (const [, scriptPath] of html.matchAll(/<script src="([^"]+)"/g)) await loadFile(scriptPath);
  return loadFile;
}
