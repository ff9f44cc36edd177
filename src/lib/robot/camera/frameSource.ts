import { type Arrival, readArrival, topicRefusal } from './cameraMessages';
import type { Unsubscribe } from '../../base/time/clock';
import { COMPRESSED_IMAGE_TYPE } from '../../ros/sensorMessages';
import type { Discovery } from '../discovery/discovery';
import type { PartContext } from '../partContext';

export interface FrameRequest {
  /** In full. */
  topic: string;
  /** One steady subscription at this pace. Without it, frames come as fast as the link allows. */
  throttleMs?: number;
  mostPerSec?: number;
}

/** Starts a fresh subscription. The listener never runs before it returns. */
export type FrameSource = (
  request: FrameRequest,
  listener: (arrival: Arrival) => void,
) => Unsubscribe;

/** Long enough for a run's next capture, and short enough for a camera that has been put right. */
const REFUSAL_KEPT_MS = 15_000;

/** A topic's type is asked first, since one raw frame would take the link for seconds. */
export function createFrameSource({ link, clock }: PartContext, discovery: Discovery): FrameSource {
  const provenTopics = new Set<string>();
  const refusals = new Map<string, { message: string; untilMs: number }>();

  return ({ topic, ...pace }, listener) => {
    let unsubscribe: Unsubscribe | null = null;
    let isEnded = false;
    let isFirst = true;

    const onMessage = (message: unknown): void => {
      const arrival = readArrival(topic, message, discovery.catalog.getState());
      if (arrival.kind === 'frame') provenTopics.add(topic);
      if (arrival.kind === 'refused') {
        refusals.set(topic, {
          message: arrival.message,
          untilMs: clock.uptimeMs() + REFUSAL_KEPT_MS,
        });
        release();
      }
      listener(arrival.kind === 'frame' ? { ...arrival, isFirst } : arrival);
      isFirst = false;
    };

    function release(): void {
      unsubscribe?.();
      unsubscribe = null;
      link.off(`message:${topic}`, onMessage);
    }

    async function subscribeOnceConnected(): Promise<void> {
      if (link.status !== 'connected') return;
      const type = await (provenTopics.has(topic) ? null : discovery.topicType(`/${topic}`));
      if (isEnded || unsubscribe) return;
      const earlier = refusals.get(topic);
      const refusal =
        earlier && clock.uptimeMs() < earlier.untilMs
          ? earlier.message
          : topicRefusal(topic, type, discovery.catalog.getState());
      if (refusal !== null) return listener({ kind: 'refused', message: refusal });
      link.on(`message:${topic}`, onMessage);
      const delivery = 'camera';
      unsubscribe = link.subscribe({ topic, type: COMPRESSED_IMAGE_TYPE, delivery, ...pace });
    }

    const onStatus = (): void => void subscribeOnceConnected();
    link.on('status', onStatus);
    onStatus();
    return () => {
      isEnded = true;
      link.off('status', onStatus);
      release();
    };
  };
}
