import { defineConfig } from '@playwright/test';

import baseConfig from '../../../playwright.config';
import type { WorkerFixtures } from '../../e2e/support/backendFixtures';

export default defineConfig<object, WorkerFixtures>({
  ...baseConfig,
  testDir: '..',
  testMatch: '*.scenarios.ts',
  globalSetup: '../../e2e/support/globalSetup.ts',
  outputDir: '../../../test-results',
  use: { ...baseConfig.use, deviceScaleFactor: 2, hasSampleData: true },
});
