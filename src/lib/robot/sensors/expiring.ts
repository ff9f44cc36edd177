import { createLive, type Live } from '../../base/live';
import type { Unsubscribe } from '../../base/time/clock';
import { whileConnected } from '../listening';
import type { PartContext } from '../partContext';

export interface Expiring<T> {
  value: Live<T>;
  /** Without a lifetime it lasts until it is cleared. */
  set(value: T, lifetimeMs?: number): void;
  clear(): void;
}

/** A reading that goes back to `empty` when it grows old or the link is lost. */
export function createExpiring<T>(context: PartContext, empty: T): Expiring<T> {
  const value = createLive(empty);
  let cancelExpiry: Unsubscribe | null = null;

  function set(next: T, lifetimeMs?: number): void {
    cancelExpiry?.();
    cancelExpiry = lifetimeMs === undefined ? null : context.clock.after(lifetimeMs, clear);
    value.set(next);
  }

  function clear(): void {
    set(empty);
  }

  whileConnected(context, () => clear);
  return { value, set, clear };
}
