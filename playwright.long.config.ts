import { defineConfig } from '@playwright/test';

import base from './playwright.config';

/** Browser runs that are started by hand. */
export default defineConfig(base, { testMatch: '*.long.ts' });
