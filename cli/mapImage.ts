import { PNG, type PNGWithMetadata } from 'pngjs';

import { LIMITS } from '../src/lib/model/limits';

/** Pixels are counted row by row from the top, and both of their values run from 0 to 1. */
export interface MapImage {
  width: number;
  height: number;
  brightness(pixel: number): number;
  opacity?(pixel: number): number;
}

const GAP = String.raw`(?:\s|#[^\r\n]*[\r\n])+`;
const PGM_HEADER = new RegExp(String.raw`^P([25])${GAP}(\d+)${GAP}(\d+)${GAP}(\d+)\s`);
const MOST_HEADER_BYTES = 65_536;

function checkSize(width: number, height: number): void {
  if (width * height === 0) throw new Error('it has no pixels');
  if (width * height > LIMITS.gridCells) {
    throw new Error(`${width} x ${height} is over the limit of 25 million cells`);
  }
}

function decodePgm(file: Buffer): MapImage {
  const header = PGM_HEADER.exec(file.toString('latin1', 0, MOST_HEADER_BYTES));
  if (!header) throw new Error('it is neither a PGM (P2 or P5) nor a PNG');
  const [kind, width, height, white] = header.slice(1).map(Number) as [
    number,
    number,
    number,
    number,
  ];
  checkSize(width, height);
  if (white < 1 || white > 65_535) throw new Error(`its white level is ${white}, not 1 to 65535`);

  const body = file.subarray(header[0].length);
  let levels: ArrayLike<number> = body;
  if (kind === 2) {
    const words = body.toString('latin1').replace(/#.*/g, '').match(/\S+/g) ?? [];
    const stray = words.find((word) => !/^\d+$/.test(word));
    if (stray !== undefined) throw new Error(`"${stray.slice(0, 20)}" is not a grey level`);
    levels = words.map(Number);
  } else if (white > 255) {
    levels = new Uint16Array(body.length >> 1).map((_, pixel) => body.readUInt16BE(2 * pixel));
  }
  if (levels.length < width * height) {
    throw new Error(`it ends after ${levels.length} of its ${width * height} pixels`);
  }
  return { width, height, brightness: (pixel) => levels[pixel]! / white };
}

function readPng(file: Buffer): PNGWithMetadata {
  // The size is checked first, since decoding allocates whatever the header claims.
  if (file.length >= 24) checkSize(file.readUInt32BE(16), file.readUInt32BE(20));
  try {
    return PNG.sync.read(file);
  } catch (cause) {
    throw new Error('it is a damaged PNG', { cause });
  }
}

function decodePng(file: Buffer): MapImage {
  const { width, height, data, alpha } = readPng(file);
  return {
    width,
    height,
    brightness: (pixel) => (data[4 * pixel]! + data[4 * pixel + 1]! + data[4 * pixel + 2]!) / 765,
    opacity: alpha ? (pixel) => data[4 * pixel + 3]! / 255 : undefined,
  };
}

export function decodeMapImage(file: Buffer): MapImage {
  return file.toString('latin1', 1, 4) === 'PNG' ? decodePng(file) : decodePgm(file);
}
