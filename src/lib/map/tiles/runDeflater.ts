/*
 * A zlib stream written from runs: each is one literal, then copies of the byte before, in
 * deflate's fixed codes (RFC 1951, 3.2.6). Its cost follows the runs and not the bytes.
 */

const ADLER_MODULUS = 65_521;
const SHORTEST_COPY = 3;
const LONGEST_COPY = 258;
const END_OF_BLOCK = 256;
const DISTANCE_ONE_BITS = 5;
/** zlib's two header bytes, then "last block, fixed codes". */
const START = { bits: 0x03_01_78, count: 19 };

interface Code {
  bits: number;
  count: number;
}

/** Huffman codes are packed starting from their highest bit. */
function reversed(code: number, count: number): Code {
  let bits = 0;
  for (let bit = 0; bit < count; bit++) bits = (bits << 1) | ((code >> bit) & 1);
  return { bits, count };
}

function symbolCode(symbol: number): Code {
  if (symbol < 144) return reversed(0x30 + symbol, 8);
  if (symbol < 256) return reversed(0x190 + symbol - 144, 9);
  return symbol < 280 ? reversed(symbol - 256, 7) : reversed(0xc0 + symbol - 280, 8);
}

function copyCode(length: number): Code {
  const beyond = length - SHORTEST_COPY;
  const extraCount = length === LONGEST_COPY ? 0 : Math.max(0, 29 - Math.clz32(beyond));
  const symbol = length === LONGEST_COPY ? 285 : 257 + 4 * extraCount + (beyond >> extraCount);
  const { bits, count } = symbolCode(symbol);
  const extra = beyond & ((1 << extraCount) - 1);
  return { bits: bits | (extra << count), count: count + extraCount + DISTANCE_ONE_BITS };
}

/** Each code's bits, above its length in the low five. */
const tableOf = (length: number, codeAt: (index: number) => Code): Int32Array =>
  Int32Array.from({ length }, (_, index) => (codeAt(index).bits << 5) | codeAt(index).count);

const LITERALS = tableOf(END_OF_BLOCK, symbolCode);
const COPIES = tableOf(LONGEST_COPY + 1, (length) => copyCode(Math.max(length, SHORTEST_COPY)));

/** A run is its length times 256, plus its byte. One loop with no calls, since phones have no JIT. */
export function deflateRuns(runs: readonly number[], byteCount: number): Uint8Array {
  const output = new Uint8Array(Math.ceil((byteCount * 9) / 8) + 16);
  let { bits, count } = START;
  let written = 0;
  let adlerLow = 1;
  let adlerHigh = 0;
  for (let index = 0, runCount = runs.length; index < runCount; index++) {
    const run = runs[index]!;
    const byte = run & 0xff;
    let left = run >> 8;
    const lowBefore = adlerLow;
    adlerLow += byte * left;
    adlerHigh += (left * (lowBefore + byte + adlerLow)) / 2;
    let code = LITERALS[byte]!;
    for (left--; ;) {
      for (; count >= 8; count -= 8, bits >>= 8) output[written++] = bits;
      bits |= (code >> 5) << count;
      count += code & 31;
      if (left === 0) break;
      const step = left < SHORTEST_COPY ? 1 : left < LONGEST_COPY ? left : LONGEST_COPY;
      code = step === 1 ? LITERALS[byte]! : COPIES[step]!;
      left -= step;
    }
  }
  // The end of the block is all zero bits, as is the padding after it.
  count += symbolCode(END_OF_BLOCK).count;
  for (; count > 0; count -= 8, bits >>= 8) output[written++] = bits;
  // Up to 8 million bytes, both sums are exact without a remainder on the way.
  adlerLow %= ADLER_MODULUS;
  adlerHigh %= ADLER_MODULUS;
  output.set([adlerHigh >> 8, adlerHigh, adlerLow >> 8, adlerLow], written);
  return output.subarray(0, written + 4);
}
