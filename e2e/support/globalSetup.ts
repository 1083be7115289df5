import { rm } from 'node:fs/promises';
import path from 'node:path';
import type { FullConfig } from '@playwright/test';
import { startApiServer } from './apiServer';
import { connectToMetro, exportPreview } from './previewFiles';
import { startPreviewServer } from './previewServer';

/**
 * Starts the preview and the API, and passes their URLs to the workers. To skip the export, set
 * E2E_PREVIEW_URL to the origin of a running `npx expo start dev --no-dev --localhost`.
 */
export default async function startServers({ projects: [{ outputDir }], metadata }: FullConfig) {
  const metroUrl = process.env.E2E_PREVIEW_URL;
  const exportDirectory = path.join(outputDir, 'preview');
  const loadFile = metroUrl
    ? await connectToMetro(metroUrl)
    : await exportPreview(exportDirectory, metadata.isMinified);
  const appUrl = await startPreviewServer(loadFile);
  const apiServer = await startApiServer(appUrl);
  process.env.E2E_APP_URL = appUrl;
  process.env.E2E_API_URL = apiServer.url;

  return async () => {
    await apiServer.stop();
    await rm(exportDirectory, { recursive: true, force: true });
  };
}
