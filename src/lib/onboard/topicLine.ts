import { jsonIn, TEXT_TYPE } from './topics';
import type { Dial } from '../base/socket';
import type { Clock } from '../base/time/clock';
import { SideSocket } from '../link/sideSocket';
import { bridgeUrl } from '../model/address';
import { inNamespace, type RobotProfile } from '../model/profile';
import { parseFrame } from '../ros/frames';

const MUTED_MS = 1e9;

export interface LineOptions {
  profile: RobotProfile;
  dial: Dial;
  clock: Clock;
  /** Advertised before anything is subscribed to, and never let go. */
  advertises: readonly string[];
  /** Subscribed to and muted, so that the bridge destroys nothing when another client leaves. */
  holds: readonly string[];
  hears: string;
  onJson(json: unknown): void;
}

/** JSON on String topics, over a socket of its own. It is dialled only while the link is up. */
export interface TopicLine {
  /** False where nothing could be sent. It is never queued. */
  publish(topic: string, json: unknown): boolean;
  setMuted(isMuted: boolean): void;
  setLinkUp(isLinkUp: boolean): void;
  close(): void;
}

export function openTopicLine(options: LineOptions): TopicLine {
  const { profile, dial, clock, advertises, holds, hears } = options;
  const named = (topic: string): string => inNamespace(profile, topic);
  let [isMuted, isLinkUp] = [false, false];

  // The same id again changes the throttle of the subscription that stands.
  const subscribe = (topic: string, throttleMs: number): boolean =>
    socket.send({
      op: 'subscribe',
      id: topic,
      topic: named(topic),
      type: TEXT_TYPE,
      throttle_rate: throttleMs,
    });
  const listen = (): boolean => subscribe(hears, isMuted ? MUTED_MS : 0);

  const socket: SideSocket = new SideSocket(
    { url: bridgeUrl(profile), dial, clock },
    {
      onOpen() {
        for (const topic of advertises) socket.wire?.advertise(named(topic), TEXT_TYPE);
        for (const topic of holds) subscribe(topic, MUTED_MS);
        listen();
      },
      onText(text) {
        const frame = parseFrame(text);
        if (frame?.op === 'publish' && frame.topic === named(hears))
          options.onJson(jsonIn(frame.msg));
      },
      onClose: () => undefined,
    },
  );

  return {
    publish: (topic, json) =>
      socket.send({ op: 'publish', topic: named(topic), msg: { data: JSON.stringify(json) } }),
    setMuted(isNow) {
      if (isNow === isMuted) return;
      isMuted = isNow;
      listen();
    },
    setLinkUp(isNow) {
      if (isNow !== isLinkUp) socket.setLinkUp(isNow);
      isLinkUp = isNow;
    },
    close: () => socket.close(),
  };
}
