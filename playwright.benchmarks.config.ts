import { defineConfig } from '@playwright/test';
import baseConfig from './playwright.config';

export default defineConfig(baseConfig, {
  testDir: 'e2e/benchmarks',
  testIgnore: [],
  workers: 1,
  timeout: 600_000,
  metadata: { isMinified: true },
});
