// The Expo CLI, set to work on a robot's network, which often has no internet.
import { createRequire } from 'node:module';

process.env.EXPO_OFFLINE ??= '1';
process.env.EXPO_NO_TELEMETRY ??= '1';
process.env.EXPO_NO_TYPESCRIPT_SETUP ??= '1';

createRequire(import.meta.url)('expo/bin/cli');
