import type { Channel } from './delivery';
import type { Clock } from '../time/clock';

const ECHO_TYPE = 'std_msgs/msg/Int32';
const INT32_SPAN = 2 ** 31;

/** A mark sent round through the bridge returns behind all that was queued on its socket. */
export interface EchoProbe {
  /** False on a bridge that is silent about the echo topic. */
  readonly hasAnswered: boolean;
  /** Replaces the listener of any earlier mark. */
  send(onReturn: () => void): void;
  /** Sends the latest mark again, in case it was lost. */
  resend(): void;
  receive(message: unknown): void;
}

/** Marks are negative, unlike heartbeats, and count up with time, unlike those of an earlier socket. */
export function startEchoProbe(channel: Channel, topic: string, clock: Clock): EchoProbe {
  let count = 0;
  let hasAnswered = false;
  let listener: (() => void) | null = null;
  const mark = (): number => -1 - (count % INT32_SPAN);
  const publish = (): void => void channel.send({ op: 'publish', topic, msg: { data: mark() } });

  channel.send({ op: 'advertise', topic, type: ECHO_TYPE });
  channel.send({ op: 'subscribe', topic, type: ECHO_TYPE });
  return {
    get hasAnswered() {
      return hasAnswered;
    },
    send(onReturn) {
      count = Math.max(count + 1, Math.floor(clock.uptimeMs()));
      listener = onReturn;
      publish();
    },
    resend: publish,
    receive(message) {
      hasAnswered = true;
      if ((message as { data?: unknown } | null)?.data !== mark()) return;
      const onReturn = listener;
      listener = null;
      onReturn?.();
    },
  };
}
