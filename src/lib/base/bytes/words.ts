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
  const wordCount = leftWords.length & ~3;
  for (let word = 0; word < wordCount; word += 4) {
    const isSame =
      leftWords[word] === rightWords[word] &&
      leftWords[word + 1] === rightWords[word + 1] &&
      leftWords[word + 2] === rightWords[word + 2] &&
      leftWords[word + 3] === rightWords[word + 3];
    if (!isSame) return false;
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
  const lastFour = lastWord - 3;
  while (
    word < lastFour &&
    words[word] === pattern &&
    words[word + 1] === pattern &&
    words[word + 2] === pattern &&
    words[word + 3] === pattern
  ) {
    word += 4;
  }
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
