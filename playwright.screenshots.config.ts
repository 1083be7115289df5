import { defineConfig } from '@playwright/test';
import baseConfig from './playwright.config';

export default defineConfig(baseConfig, {
  testDir: 'e2e/screenshots',
  testIgnore: [],
  timeout: 300_000,
  use: { deviceScaleFactor: 2 },
});
