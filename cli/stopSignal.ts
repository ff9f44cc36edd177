import { setMaxListeners } from 'node:events';

export interface StopSignal {
  /** Its reason is the signal's name in words, or the error. */
  signal: AbortSignal;
  stopFor(error: unknown): void;
}

/** Whatever would end the program aborts this instead, so that the robot is stopped first. */
export function stopSignal(onFault: (error: unknown) => void): StopSignal {
  // Every part of a robot listens for its closing, which Node takes for a leak.
  setMaxListeners(100);
  const stopper = new AbortController();
  const stopFor = (error: unknown): void => {
    onFault(error);
    stopper.abort(error);
  };
  for (const name of ['SIGINT', 'SIGTERM', 'SIGHUP'])
    process.on(name, () => stopper.abort(`It got ${name}`));
  process.on('uncaughtException', stopFor);
  return { signal: stopper.signal, stopFor };
}
