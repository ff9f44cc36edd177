const isLong = Boolean(process.env.LONG);

/** A size for `npm test`, and the full one for `npm run test:long`. */
export const sized = <Size>(quick: Size, full: Size): Size => (isLong ? full : quick);
