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
    setupFiles: ['test/support/setup.ts'],
  },
});
