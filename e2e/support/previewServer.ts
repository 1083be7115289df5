import { once } from 'node:events';
import { createServer } from 'node:http';
import type { AddressInfo } from 'node:net';
import path from 'node:path';
import type { FileLoader } from './previewFiles';

/** An empty page on the app's origin, from which a test can fill localStorage before the app starts. */
export const BLANK_PAGE_PATH = '/blank.html';

const CONTENT_TYPES: Record<string, string> = {
  '': 'text/html',
  '.html': 'text/html',
  '.js': 'text/javascript',
  '.bundle': 'text/javascript',
  '.css': 'text/css',
};

/** Serves the browser preview on a free loopback port until this process ends, and returns its URL. */
export async function startPreviewServer(loadFile: FileLoader) {
  async function loadContent({ pathname, search }: URL) {
    if (pathname === BLANK_PAGE_PATH) return '';
    const isAppRoute = !path.extname(pathname) && !pathname.startsWith('/assets');
    return loadFile(isAppRoute ? '/index.html' : pathname + search);
  }

  const server = createServer((request, response) => {
    const url = new URL(request.url ?? '/', 'http://127.0.0.1');
    const headers = {
      'Content-Type': CONTENT_TYPES[path.extname(url.pathname)] ?? 'application/octet-stream',
      'Cache-Control': 'max-age=3600',
    };
    loadContent(url).then(
      (content) => response.writeHead(200, headers).end(content),
      (error) => response.writeHead(404).end(String(error)),
    );
  });
  await once(server.listen(0, '127.0.0.1').unref(), 'listening');
  return `http://127.0.0.1:${(server.address() as AddressInfo).port}`;
}
