import { availableParallelism } from 'node:os';

import { defineConfig } from '@playwright/test';

import { chromiumLaunchOptions } from './e2e/support/chromium';

export default defineConfig({
  testDir: 'e2e',
  testMatch: process.env.BRIDGE_PORT ? 'anyBridge.spec.ts' : '*.spec.ts',
  grepInvert: process.env.LONG ? [] : /@long/,
  timeout: 90_000,
  expect: { timeout: 15_000 },
  fullyParallel: true,
  workers: Math.min(3, availableParallelism()),
  // The retry only tells a flaky test from a broken one. Either fails the run.
  retries: process.env.CI ? 1 : 0,
  failOnFlakyTests: true,
  forbidOnly: true,
  reporter: 'list',
  use: {
    viewport: { width: 844, height: 390 },
    hasTouch: true,
    actionTimeout: 15_000,
    screenshot: 'only-on-failure',
    launchOptions: chromiumLaunchOptions,
  },
});
