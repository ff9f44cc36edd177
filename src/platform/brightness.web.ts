import type { Unsubscribe } from '@/lib/base/time/clock';

/** A page cannot set the screen's brightness. */
export function dimScreen(): Unsubscribe {
  return () => undefined;
}
