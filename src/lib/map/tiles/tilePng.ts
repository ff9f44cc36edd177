/* Cells as a palette PNG, in which each cell's own byte is its index into the palette. */
import { strFromU8, strToU8 } from 'fflate';

import { deflateRuns } from './runDeflater';
import { crc32 } from '../../base/bytes/crc32';
import { endOfRun, joinBytes, wordsOf } from '../../base/bytes/words';
import { OCCUPIED_CELL } from '../cells';
import type { Grid } from '../grid';

/** Counted in cells from the picture's top left corner, so rows run the other way to the grid's. */
export interface TileBox {
  left: number;
  top: number;
  width: number;
  height: number;
}

/** From 0 to 255. Occupied is always black. */
interface Greys {
  free: number;
  unknown: number;
}

/** One colour to lay over the map: clear where a cell is free or unknown, strongest where occupied. */
interface Tint {
  rgb: readonly [number, number, number];
  opacity: number;
}

/** Sets of tiles are told apart by this object's identity. */
export type Palette = Greys | Tint;

const SIGNATURE = Uint8Array.of(0x89, 0x50, 0x4e, 0x47, 0x0d, 0x0a, 0x1a, 0x0a);
/** 8 bits, palette, deflate, adaptive filters, not interlaced. */
const PALETTE_FORMAT = [8, 3, 0, 0, 0];
const FILTER_NONE = 0;
const FILTER_UP = 2;
const ONE_BYTE = 1 << 8;
const SHORT_RUN = 7;

function chunk(type: string, data: Uint8Array): Uint8Array {
  const bytes = new Uint8Array(data.length + 12);
  const view = new DataView(bytes.buffer);
  view.setUint32(0, data.length);
  bytes.set(strToU8(type, true), 4);
  bytes.set(data, 8);
  view.setUint32(data.length + 8, crc32(bytes.subarray(4, -4)));
  return bytes;
}

const END_CHUNK = chunk('IEND', new Uint8Array());
const paletteChunks = new Map<Palette, Uint8Array>();

/** What lies between free and occupied is linear. The rest is unknown. */
function greyChunk({ free, unknown }: Greys): Uint8Array {
  const greyOf = (cell: number): number =>
    cell <= OCCUPIED_CELL ? Math.round(free - (free * cell) / OCCUPIED_CELL) : unknown;
  return chunk(
    'PLTE',
    new Uint8Array(256 * 3).map((_, at) => greyOf(Math.floor(at / 3))),
  );
}

function tintChunks({ rgb, opacity }: Tint): Uint8Array {
  const colours = new Uint8Array(256 * 3).map((_, at) => rgb[at % 3]!);
  const alphas = new Uint8Array(256).map((_, cell) =>
    cell <= OCCUPIED_CELL ? (255 * opacity * cell) / OCCUPIED_CELL : 0,
  );
  return joinBytes([chunk('PLTE', colours), chunk('tRNS', alphas)]);
}

function paletteChunk(palette: Palette): Uint8Array {
  const bytes =
    paletteChunks.get(palette) ?? ('rgb' in palette ? tintChunks(palette) : greyChunk(palette));
  paletteChunks.set(palette, bytes);
  return bytes;
}

function headerChunk(width: number, height: number): Uint8Array {
  const header = new Uint8Array(13);
  const view = new DataView(header.buffer);
  view.setUint32(0, width);
  view.setUint32(4, height);
  header.set(PALETTE_FORMAT, 8);
  return chunk('IHDR', header);
}

/** The box's cells, top row first. */
export function cutPixels({ cells, width, height }: Grid, box: TileBox): Uint8Array {
  const pixels = new Uint8Array(box.width * box.height);
  for (let row = 0; row < box.height; row++) {
    const start = cells.byteOffset + (height - 1 - box.top - row) * width + box.left;
    pixels.set(new Uint8Array(cells.buffer, start, box.width), row * box.width);
  }
  return pixels;
}

function deflateRows(pixels: Uint8Array, width: number, scale: number): Uint8Array {
  const words = wordsOf(pixels);
  const runs: number[] = [];
  const cellLength = scale << 8;
  let runCount = 0;
  for (let rowEnd = width, at = 0; at < pixels.length; rowEnd += width) {
    runs[runCount++] = ONE_BYTE | FILTER_NONE;
    while (at < rowEnd) {
      const start = at;
      const byte = pixels[at++]!;
      // Most runs on a noisy map end within a few cells, which costs less than a call.
      const nearEnd = at + SHORT_RUN < rowEnd ? at + SHORT_RUN : rowEnd;
      while (at < nearEnd && pixels[at] === byte) at++;
      if (at === nearEnd) at = endOfRun(pixels, words, byte, at, rowEnd);
      runs[runCount++] = ((at - start) * cellLength) | byte;
    }
    for (let repeat = 1; repeat < scale; repeat++) {
      runs[runCount++] = ONE_BYTE | FILTER_UP;
      runs[runCount++] = width * cellLength;
    }
  }
  return deflateRuns(runs, (pixels.length / width) * scale * (width * scale + 1));
}

/** A data URI. `scale` is the whole number of pixels along each side of a cell. */
export function tilePng(
  pixels: Uint8Array,
  { width, height }: Pick<TileBox, 'width' | 'height'>,
  look: { palette: Palette; scale: number },
): string {
  const parts = [
    SIGNATURE,
    headerChunk(width * look.scale, height * look.scale),
    paletteChunk(look.palette),
    chunk('IDAT', deflateRows(pixels, width, look.scale)),
    END_CHUNK,
  ];
  // Without a JIT, the engine's own base64 is ten times quicker than a library's.
  return `data:image/png;base64,${btoa(strFromU8(joinBytes(parts), true))}`;
}
