import { defineConfig } from '@playwright/test';
import baseConfig from './playwright.config';

export default defineConfig(baseConfig, {
  testDir: 'e2e/screenshots',
  testIgnore: [],
  timeout: 300_000,
  use: { deviceScaleFactor: 2 },
  // The tagged tests show the whole catalogue, so they run before other tests publish awkward data into it.
  projects: [
    { name: 'fixtures', grep: /@fixtures/ },
    { name: 'published', grepInvert: /@fixtures/, dependencies: ['fixtures'] },
  ],
});
