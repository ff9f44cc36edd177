import {
  getBrightnessAsync,
  restoreSystemBrightnessAsync,
  setBrightnessAsync,
} from 'expo-brightness';

import { logError } from '@/lib/base/diagnostics';
import type { Unsubscribe } from '@/lib/base/time/clock';
import { createSerialQueue } from '@/lib/base/time/serialQueue';

const DIM = 0.02;
const inTurn = createSerialQueue();
const log = (error: unknown): void => logError('app', 'set the brightness', error);

/** Gives what undoes it. iOS keeps a brightness after the app has left, so undo it on leaving. */
export function dimScreen(): Unsubscribe {
  const before = inTurn(async () => {
    const level = await getBrightnessAsync();
    await setBrightnessAsync(Math.min(level, DIM));
    return level;
  });
  before.catch(log);
  return () =>
    void inTurn(async () => {
      await setBrightnessAsync(await before);
      await restoreSystemBrightnessAsync();
    }).catch(log);
}
