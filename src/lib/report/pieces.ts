/**
 * A multiple of 3, so that the pieces' base64 joins up. Small enough that, without a JIT, encoding
 * or writing one does not hold up a velocity command.
 */
const PIECE_BYTES = 3 * 64 * 1024;

export function* piecesOf(bytes: Uint8Array): Generator<Uint8Array> {
  for (let start = 0; start < bytes.length; start += PIECE_BYTES) {
    yield bytes.subarray(start, start + PIECE_BYTES);
  }
}
