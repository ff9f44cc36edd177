import type { Clock } from './clock';
import { sleep } from './waiting';

/** Long work, which yields wherever it may be paused. */
export type Sliced<T> = Generator<void, T, void>;

type SliceClock = Pick<Clock, 'uptimeMs' | 'after'>;

/** Short beside the 100 ms between velocity commands, and long beside a pause's own cost. */
const SLICE_MS = 8;

/** Does the work, letting timers and touches run between slices. Null once the signal aborts. */
export function runSliced<T>(clock: SliceClock, work: Sliced<T>): Promise<T>;
export function runSliced<T>(
  clock: SliceClock,
  work: Sliced<T>,
  signal: AbortSignal,
): Promise<T | null>;
export async function runSliced<T>(
  clock: SliceClock,
  work: Sliced<T>,
  signal?: AbortSignal,
): Promise<T | null> {
  let sliceStartMs = clock.uptimeMs();
  while (!signal?.aborted) {
    const step = work.next();
    if (step.done) return step.value;
    if (clock.uptimeMs() - sliceStartMs < SLICE_MS) continue;
    await sleep(clock, 0, signal);
    sliceStartMs = clock.uptimeMs();
  }
  return null;
}

/** For long work that awaits storage: await it between pieces, and it pauses once a slice is used up. */
export function createPacer(clock: SliceClock): () => Promise<void> {
  let sliceStartMs = clock.uptimeMs();
  return async () => {
    if (clock.uptimeMs() - sliceStartMs < SLICE_MS) return;
    await sleep(clock, 0);
    sliceStartMs = clock.uptimeMs();
  };
}

export function runWhole<T>(work: Sliced<T>): T {
  let step = work.next();
  while (!step.done) step = work.next();
  return step.value;
}

export interface NewestOnly<Job> {
  readonly isBusy: boolean;
  offer(job: Job): void;
}

/** Works on one job at a time, to its end. Of those offered meanwhile, only the newest waits. */
export function newestOnly<Job>(work: (job: Job) => Promise<unknown>): NewestOnly<Job> {
  const waiting: Job[] = [];
  const worker = {
    isBusy: false,
    offer(job: Job): void {
      waiting[0] = job;
      if (!worker.isBusy) void drain();
    },
  };
  const drain = async (): Promise<void> => {
    worker.isBusy = true;
    try {
      while (waiting.length > 0) await work(waiting.pop()!);
    } finally {
      worker.isBusy = false;
    }
  };
  return worker;
}
