import { existsSync, readdirSync } from 'node:fs';
import { join, resolve } from 'node:path';

/**
 * Real maps and camera frames are other people's, so they stay outside the repository, in
 * `maps/<name>/` and `frames/` under this folder. Tests that need them skip where it is missing.
 */
const SAMPLES = resolve(process.env.SAMPLES_DIR ?? '../shared');

export const hasSamples = existsSync(join(SAMPLES, 'maps'));

export const sampleFramesFolder = join(SAMPLES, 'frames');

export const samplePairsFolder = join(SAMPLES, 'pairs');

export const sampleGaugesFolder = join(SAMPLES, 'gauges');

export const sampleMapNames = () =>
  hasSamples ? readdirSync(join(SAMPLES, 'maps')).filter((name) => !name.includes('.')) : [];

export function sampleMapYaml(name: string) {
  const folder = join(SAMPLES, 'maps', name);
  return join(
    folder,
    readdirSync(folder).find((file) => file.endsWith('.yaml'))!,
  );
}
