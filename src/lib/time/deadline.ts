import type { Clock } from './clock';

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
