import { readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';

import { readInput } from './readInput';
import type { Pose2D } from '../src/lib/base/geometry/pose';

const PLACE_M = 2;
const SIGNATURES = ['ffd8ff', '89504e'];

function readPicture(path: string): Uint8Array {
  const bytes = readFileSync(path);
  if (!SIGNATURES.includes(bytes.toString('hex', 0, 3))) throw new Error('it is not a JPEG or PNG');
  return bytes;
}

/** Each square of 2 m shows one of the folder's pictures, and its neighbours the next ones. */
export function loadFrames(folder: string): (pose: Pose2D) => Uint8Array {
  const names = readInput(folder, (path) => {
    const found = readdirSync(path).filter((name) => /^[^.].*\.(jpe?g|png)$/i.test(name));
    if (found.length === 0) throw new Error('it holds no JPEG or PNG file');
    return found.sort();
  });
  const pictures = names.map((name) => readInput(join(folder, name), readPicture));
  const perRow = Math.max(1, Math.floor(Math.sqrt(pictures.length)));
  return ({ x, y }) => {
    const place = Math.round(x / PLACE_M) + perRow * Math.round(y / PLACE_M);
    return pictures.at(place % pictures.length)!;
  };
}
