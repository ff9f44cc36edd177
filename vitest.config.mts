import { fileURLToPath } from 'node:url';
import { defineConfig } from 'vitest/config';

const folder = (path: string): string => fileURLToPath(new URL(path, import.meta.url));

export default defineConfig({
  resolve: { alias: { '@': folder('src'), '@test': folder('test') } },
  test: {
    include: ['{src,cli,test}/**/*.test.ts'],
    exclude: ['test/native/**'],
    // Only for a hang: the long scenes take minutes on a small, busy machine.
    testTimeout: 600_000,
    hookTimeout: 600_000,
    // The scenes make much short-lived garbage, which a larger nursery collects less often.
    execArgv: ['--max-semi-space-size=64'],
    setupFiles: ['test/support/setup.ts'],
  },
});
