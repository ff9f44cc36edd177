import type { PartContext } from './robot';
import type { Unsubscribe } from '../base/time/clock';
import type { Subscription } from '../link/robotLink';

/** Runs `start` on each connect, and what it returns when the link is lost or the robot closes. */
export function whileConnected({ link, closed }: PartContext, start: () => Unsubscribe): void {
  let end: Unsubscribe | null = null;
  const follow = (): void => {
    if (link.status === 'connected' && !closed.aborted) {
      end ??= start();
      return;
    }
    end?.();
    end = null;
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
