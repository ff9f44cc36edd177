// Builds what the published package holds: the browser console, and the command with its threads.
import { execSync } from 'node:child_process';
import { copyFileSync, cpSync, realpathSync } from 'node:fs';

// For a git URL npm runs `prepare` alone, so the build has to be here. It also runs it on every
// install in a checkout, which needs none.
const isCheckoutInstall =
  realpathSync(process.env.npm_config_local_prefix ?? '.') === realpathSync('.') &&
  process.env.npm_config_global !== 'true' &&
  !['pack', 'publish', 'run', 'run-script'].includes(process.env.npm_command);

if (!isCheckoutInstall) {
  // `npm pack` prints the archive's name on stdout, and scripts read it there.
  execSync('npm run export:web', { stdio: ['ignore', process.stderr, process.stderr] });
  const { build } = await import('esbuild');
  await build({
    entryPoints: {
      cli: 'cli/main.ts',
      imagingThread: 'cli/threads/imagingThread.ts',
      sqliteThread: 'cli/threads/sqliteThread.ts',
    },
    outdir: 'dist',
    bundle: true,
    platform: 'node',
    target: 'node20',
    banner: {
      js: "#!/usr/bin/env node\n'use strict';\nconst scriptUrl = require('node:url').pathToFileURL(__filename).href;",
    },
    define: { 'import.meta.url': 'scriptUrl' },
  });
  // The libraries look for these beside the scripts that they are part of.
  cpSync(
    'node_modules/node-sqlite3-wasm/dist/node-sqlite3-wasm.wasm',
    'dist/node-sqlite3-wasm.wasm',
  );
  cpSync(
    'node_modules/@jsquash/jpeg/codec/dec/mozjpeg_dec.wasm',
    'dist/codec/dec/mozjpeg_dec.wasm',
  );
}

// All that the command needs is now in dist, so the archive asks for no library.
if (['pack', 'publish'].includes(process.env.npm_command)) {
  copyFileSync('package.json', 'dist/checkout-package.json');
  execSync('npm pkg delete dependencies');
}
