/* A phone has no JIT, so long stretches of cells are looked at four at a time. */

export type Bytes = Int8Array | Uint8Array;

/** The whole 32-bit words in these bytes. A view, unless their start is not aligned. */
export function wordsOf(bytes: Bytes): Int32Array {
  const aligned = bytes.byteOffset % 4 === 0 ? bytes : new Uint8Array(bytes);
  return new Int32Array(aligned.buffer, aligned.byteOffset, bytes.length >> 2);
}

export function haveSameBytes(left: Bytes, right: Bytes): boolean {
  if (left === right) return true;
  if (left.length !== right.length) return false;
  const leftWords = wordsOf(left);
  const rightWords = wordsOf(right);
  const wordCount = leftWords.length;
  for (let word = 0; word < wordCount; word++) {
    if (leftWords[word] !== rightWords[word]) return false;
  }
  for (let index = wordCount * 4; index < left.length; index++) {
    if (left[index] !== right[index]) return false;
  }
  return true;
}

/** The first index from `start` that does not hold `value`, or `end`. */
export function endOfRun(
  bytes: Bytes,
  words: Int32Array,
  value: number,
  start: number,
  end: number,
): number {
  let index = start;
  for (; index < end && (index & 3) !== 0; index++) if (bytes[index] !== value) return index;
  const pattern = Math.imul(value & 0xff, 0x01010101);
  const lastWord = end >> 2;
  let word = index >> 2;
  while (word < lastWord && words[word] === pattern) word++;
  if (word << 2 > index) index = word << 2;
  while (index < end && bytes[index] === value) index++;
  return index;
}

export function joinBytes(parts: readonly Uint8Array[]): Uint8Array {
  const whole = new Uint8Array(parts.reduce((length, part) => length + part.length, 0));
  let at = 0;
  for (const part of parts) {
    whole.set(part, at);
    at += part.length;
  }
  return whole;
}
