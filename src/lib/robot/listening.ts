import type { PartContext } from './partContext';
import type { Unsubscribe } from '../base/time/clock';
import type { Subscription } from '../link/robotLink';

/**
 * Runs `start` on each connect. When the link is lost or the robot closes, its signal aborts and
 * what it returned is run.
 */
export function whileConnected(
  { link, closed }: PartContext,
  start: (lost: AbortSignal) => Unsubscribe | void,
): void {
  let current: { lost: AbortController; end: Unsubscribe | void } | null = null;
  const follow = (): void => {
    if (link.status === 'connected' && !closed.aborted) {
      const lost = new AbortController();
      current ??= { lost, end: start(lost.signal) };
      return;
    }
    current?.lost.abort();
    current?.end?.();
    current = null;
  };
  link.on('status', follow);
  closed.addEventListener('abort', () => {
    link.off('status', follow);
    follow();
  });
  follow();
}

/** Subscribes until cancelled or closed. What trickles in while the link is down is old, and is dropped. */
export function listenTo(
  { link, closed }: PartContext,
  subscription: Subscription,
  onMessage: (message: unknown) => void,
): Unsubscribe {
  const event = `message:${subscription.topic}` as const;
  const listener = (message: unknown): void => {
    if (link.status === 'connected') onMessage(message);
  };
  link.on(event, listener);
  const unsubscribe = link.subscribe(subscription);
  const cancel = (): void => {
    closed.removeEventListener('abort', cancel);
    link.off(event, listener);
    unsubscribe();
  };
  closed.addEventListener('abort', cancel);
  return cancel;
}

/** Runs `start` now and after each doze. What it returned is run as a doze begins, and at the end. */
export function whileAwake(
  { link, closed }: PartContext,
  start: (hasDozed: boolean) => Unsubscribe,
): Unsubscribe {
  let end = link.isQuiet.getState() ? null : start(false);
  const stopFollowing = link.isQuiet.subscribe(() => {
    if (!link.isQuiet.getState() && !closed.aborted) return void (end ??= start(true));
    end?.();
    end = null;
  });
  return () => {
    stopFollowing();
    end?.();
  };
}
