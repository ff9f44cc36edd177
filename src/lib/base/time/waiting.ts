import type { Unsubscribe, Clock } from './clock';

/**
 * Resolves with the first value that `listen` reports, or with null at the deadline or on abort.
 * Whatever `listen` started is always ended.
 */
export function firstValue<T>(
  clock: Pick<Clock, 'after'>,
  limits: { timeoutMs?: number; signal?: AbortSignal },
  listen: (report: (value: T) => void) => Unsubscribe,
): Promise<T | null> {
  const { timeoutMs, signal } = limits;
  if (signal?.aborted) return Promise.resolve(null);
  return new Promise((resolve) => {
    const cleanUps: Unsubscribe[] = [];
    let isSettled = false;
    const settle = (value: T | null): void => {
      isSettled = true;
      for (const cleanUp of cleanUps.splice(0)) cleanUp();
      resolve(value);
    };
    const giveUp = (): void => settle(null);
    if (timeoutMs !== undefined) cleanUps.push(clock.after(timeoutMs, giveUp));
    signal?.addEventListener('abort', giveUp);
    cleanUps.push(() => signal?.removeEventListener('abort', giveUp));
    const stopListening = listen(settle);
    if (isSettled) stopListening();
    else cleanUps.push(stopListening);
  });
}

/** Resolves true once the time has passed, or false as soon as the signal aborts. */
export async function sleep(
  clock: Pick<Clock, 'after'>,
  delayMs: number,
  signal?: AbortSignal,
): Promise<boolean> {
  const woke = await firstValue<true>(clock, { signal }, (report) =>
    clock.after(delayMs, () => report(true)),
  );
  return woke ?? false;
}

/** Gives `work` a signal that aborts at the deadline, or with any of `signals`. */
export async function withDeadline<T>(
  clock: Clock,
  { timeoutMs, signals }: { timeoutMs?: number; signals: readonly (AbortSignal | undefined)[] },
  work: (signal: AbortSignal) => Promise<T>,
): Promise<T> {
  const controller = new AbortController();
  const abort = (): void => controller.abort();
  const cancelTimer = timeoutMs === undefined ? null : clock.after(timeoutMs, abort);
  for (const signal of signals) {
    if (signal?.aborted) abort();
    signal?.addEventListener('abort', abort);
  }
  try {
    return await work(controller.signal);
  } finally {
    cancelTimer?.();
    for (const signal of signals) signal?.removeEventListener('abort', abort);
  }
}

const LOOK_MS = 20;

/** For a condition that has many causes. It also ends at the deadline, or on abort. */
export async function waitUntil(
  clock: Clock,
  limits: { timeoutMs?: number; signal?: AbortSignal },
  condition: () => boolean,
): Promise<void> {
  if (condition()) return;
  await firstValue<true>(clock, limits, (report) =>
    clock.every(LOOK_MS, () => condition() && report(true)),
  );
}
