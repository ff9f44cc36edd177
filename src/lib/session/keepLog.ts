import { z } from 'zod';

import type { KeyValues } from './device';
import { LOG_AREAS, logEvent, readLog, restoreLog, watchLog } from '../base/diagnostics';
import type { Unsubscribe } from '../base/time/clock';
import { newestOnly } from '../base/time/slices';
import { parseJson } from '../onboard/topics';

const KEY = 'log';
const ENTRIES_KEPT = 200;

const storedSchema = z.array(
  z.object({ at: z.number(), area: z.enum(LOG_AREAS), text: z.string() }),
);

/** Brings back the log of earlier starts, and stores each entry as it comes, since a crash gives no notice. */
export async function keepLog(keyValues: KeyValues): Promise<Unsubscribe> {
  // A failure here is not logged, which would only bring another write.
  const stored = await keyValues.getItem(KEY).catch(() => null);
  restoreLog(storedSchema.safeParse(parseJson(stored ?? '')).data ?? []);
  const writer = newestOnly<void>(() =>
    keyValues.setItem(KEY, JSON.stringify(readLog().slice(-ENTRIES_KEPT))).catch(() => undefined),
  );
  const stop = watchLog(writer.offer);
  logEvent('app', 'Started');
  return stop;
}
