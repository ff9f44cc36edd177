/** Gives a number from 0 up to 1. */
export type Random = () => number;

/** The same number for the same integer, and an unrelated one for the next. */
export function scatter(integer: number): number {
  let bits = Math.imul(integer ^ 0x5bd1e995, 0x9e3779b1);
  bits = Math.imul(bits ^ (bits >>> 16), 0x85ebca6b);
  bits = Math.imul(bits ^ (bits >>> 13), 0xc2b2ae35);
  return ((bits ^ (bits >>> 16)) >>> 0) / 2 ** 32;
}

export function seededRandom(seed: number): Random {
  let position = Math.floor(scatter(seed) * 2 ** 31);
  return () => scatter(position++);
}
