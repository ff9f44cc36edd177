// The Expo CLI, set to work on a robot's network, which often has no internet.
import { existsSync, readFileSync } from 'node:fs';
import { createRequire } from 'node:module';
import { homedir } from 'node:os';
import { join } from 'node:path';

function isSignedIn() {
  const state = join(homedir(), '.expo', 'state.json');
  const hasSession = existsSync(state) && JSON.parse(readFileSync(state, 'utf8')).auth;
  return Boolean(process.env.EXPO_TOKEN || hasSession);
}

// Expo Go on an iPhone opens only a project served under its own account, and offline the CLI
// leaves the account out of the manifest.
const servesAnAccount = process.argv[2] === 'start' && isSignedIn();
if (!servesAnAccount) process.env.EXPO_OFFLINE ??= '1';

// Its advice is to move to other patch versions than the tested ones in the lockfile.
process.env.EXPO_NO_DEPENDENCY_VALIDATION ??= '1';
process.env.EXPO_NO_TELEMETRY ??= '1';
process.env.EXPO_NO_TYPESCRIPT_SETUP ??= '1';

createRequire(import.meta.url)('expo/bin/cli');
