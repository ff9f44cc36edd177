export type SerialQueue = <T>(work: () => Promise<T>) => Promise<T>;

/** Each piece of work starts once the one before it has ended, however that went. */
export function createSerialQueue(): SerialQueue {
  let lastTurn: Promise<unknown> = Promise.resolve();
  return (work) => {
    const turn = lastTurn.then(work);
    lastTurn = turn.catch(() => undefined);
    return turn;
  };
}
