/* A map as the PGM and YAML that Nav2's map server loads, together in one ZIP. */
import { strToU8, Zip, ZipDeflate } from 'fflate';

import { type CellKind, kindOfCell } from './cells';
import type { Grid } from './grid';
import { endOfRun, joinBytes, wordsOf } from '../base/bytes/words';
import { type OutgoingFile, safeFileName } from '../base/files';
import type { Clock } from '../base/time/clock';
import { runSliced, type Sliced } from '../base/time/slices';

const GREYS: Record<CellKind, number> = { free: 254, occupied: 0, unknown: 205 };

/** `unzip` garbles the UTF-8 name of an entry that says it was made on DOS. */
const MADE_ON_UNIX = { os: 3, attrs: 0o100644 * 2 ** 16 };

/** Grey 205 reads as 0.19608, so a `free_thresh` of 0.25 would load unknown cells as free. */
function mapYaml({ resolution, origin }: Grid, imageName: string): string {
  return `image: ${JSON.stringify(imageName)}
mode: trinary
resolution: ${resolution}
origin: [${origin.x}, ${origin.y}, ${Number(origin.theta.toFixed(9))}]
negate: 0
occupied_thresh: 0.65
free_thresh: 0.196
`;
}

function greyRow({ cells, width }: Grid, words: Int32Array, row: number): Uint8Array {
  const greys = new Uint8Array(width);
  const start = row * width;
  for (let at = start; at < start + width;) {
    const end = endOfRun(cells, words, cells[at]!, at, start + width);
    greys.fill(GREYS[kindOfCell(cells[at]!)], at - start, end - start);
    at = end;
  }
  return greys;
}

function* zipMap(grid: Grid, baseName: string): Sliced<Uint8Array> {
  const parts: Uint8Array[] = [];
  const zip = new Zip((error, part) => {
    if (error) throw error;
    parts.push(part);
  });
  const addFile = (name: string): ZipDeflate => {
    const file = new ZipDeflate(name, { level: 1 });
    Object.assign(file, MADE_ON_UNIX);
    zip.add(file);
    return file;
  };
  addFile(`${baseName}.yaml`).push(strToU8(mapYaml(grid, `${baseName}.pgm`)), true);
  const image = addFile(`${baseName}.pgm`);
  image.push(strToU8(`P5\n${grid.width} ${grid.height}\n255\n`));
  const words = wordsOf(grid.cells);
  for (let row = grid.height - 1; row >= 0; row--) {
    image.push(greyRow(grid, words, row), row === 0);
    yield;
  }
  zip.end();
  return joinBytes(parts);
}

export function nav2Export(name: string, grid: Grid, clock: Clock): OutgoingFile {
  // The names end up on a launch command line, so they hold nothing that a shell would read.
  const baseName = safeFileName(name.replace(/[^\p{L}\p{M}\p{N}.-]+/gu, '_'));
  return {
    name: `${baseName}.zip`,
    mimeType: 'application/zip',
    writeTo: async (append) => append(await runSliced(clock, zipMap(grid, baseName))),
  };
}
