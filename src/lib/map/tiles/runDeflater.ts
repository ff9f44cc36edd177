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

const SYMBOLS = Array.from({ length: END_OF_BLOCK + 1 }, (_, symbol) => symbolCode(symbol));
const COPIES = Array.from({ length: LONGEST_COPY - SHORTEST_COPY + 1 }, (_, beyond) =>
  copyCode(beyond + SHORTEST_COPY),
);

export interface RunDeflater {
  addRun(byte: number, length: number): void;
  finish(): Uint8Array;
}

/** `mostBytes` is the length of all the runs together. */
export function createRunDeflater(mostBytes: number): RunDeflater {
  const output = new Uint8Array(Math.ceil((mostBytes * 9) / 8) + 16);
  let written = 0;
  let heldBits = 0;
  let heldCount = 0;
  let adlerLow = 1;
  let adlerHigh = 0;

  const put = (code: Code): void => {
    let bits = heldBits | (code.bits << heldCount);
    let count = heldCount + code.count;
    for (; count >= 8; count -= 8, bits >>= 8) output[written++] = bits;
    heldBits = bits;
    heldCount = count;
  };

  put(START);
  return {
    addRun(byte, length) {
      adlerHigh =
        (adlerHigh + length * adlerLow + (byte * length * (length + 1)) / 2) % ADLER_MODULUS;
      adlerLow = (adlerLow + byte * length) % ADLER_MODULUS;
      const literal = SYMBOLS[byte]!;
      put(literal);
      let left = length - 1;
      while (left >= SHORTEST_COPY) {
        const copied = left < LONGEST_COPY ? left : LONGEST_COPY;
        put(COPIES[copied - SHORTEST_COPY]!);
        left -= copied;
      }
      for (; left > 0; left--) put(literal);
    },
    finish() {
      put(SYMBOLS[END_OF_BLOCK]!);
      put({ bits: 0, count: (8 - heldCount) % 8 });
      output.set([adlerHigh >> 8, adlerHigh, adlerLow >> 8, adlerLow], written);
      return output.subarray(0, written + 4);
    },
  };
}
