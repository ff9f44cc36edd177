const isLong = Boolean(process.env.LONG);

/** A size for `npm test`, and the full one for `npm run test:long`. */
export const sized = <Size>(quick: Size, full: Size): Size => (isLong ? full : quick);

/** `SEED`, or this one. `npm run test:long` draws a fresh one, and prints it. */
export const seedOr = (usual: number): number => Number(process.env.SEED ?? usual);
