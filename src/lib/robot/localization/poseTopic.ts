import type { Unsubscribe } from '../../base/time/clock';
import { sleep } from '../../base/time/waiting';
import { inNamespace } from '../../model/profile';
import {
  POSE_TYPES,
  POSE_WITH_COVARIANCE_TYPE,
  type PoseReport,
  readPoseReport,
} from '../../ros/poseMessages';
import type { Discovery } from '../discovery/discovery';
import { whileConnected } from '../listening';
import type { PartContext } from '../partContext';

const THROTTLE_MS = 100;
const FIRST_WAIT_MS = 1500;
const LATER_WAIT_MS = 5000;

interface PoseTopicNeeds {
  discovery: Pick<Discovery, 'topicType' | 'catalog'>;
  /** False while TF gives the pose, so that a silent topic is left alone. */
  isNeeded(): boolean;
  onReport(report: PoseReport): void;
}

/**
 * The bridge ignores a subscription of the wrong type without a word, and keeps the type that a
 * topic is first given. So none is guessed: the robot names it, or else the bridge finds it.
 */
export function followPoseTopic(context: PartContext, needs: PoseTopicNeeds): void {
  const { profile, link, clock, closed } = context;
  const topic = inNamespace(profile, profile.poseTopic);
  const isAmcl = topic.endsWith('/amcl_pose');
  const cancels = new Map<string | null, Unsubscribe>();
  let isHeard = false;

  function onMessage(message: unknown): void {
    const report = link.status === 'connected' ? readPoseReport(message) : null;
    if (!report) return;
    isHeard = true;
    needs.onReport(report);
  }

  function subscribe(type: string | null, delivery: 'stream' | 'latched'): void {
    const cancelEarlier = cancels.get(type);
    cancels.set(type, link.subscribe({ topic, type, delivery, throttleMs: THROTTLE_MS }));
    cancelEarlier?.();
  }

  async function askAndSubscribe(signal: AbortSignal): Promise<void> {
    const type = await needs.discovery.topicType(profile.poseTopic);
    if (signal.aborted || isHeard) return;
    if (type === null && needs.discovery.catalog.getState().topics === null)
      subscribe(null, 'stream');
    else if (type && POSE_TYPES.includes(type) && !cancels.has(type)) subscribe(type, 'stream');
  }

  async function subscribeUntilHeard(signal: AbortSignal): Promise<void> {
    if (!isAmcl) await askAndSubscribe(signal);
    let waitMs = FIRST_WAIT_MS;
    while ((await sleep(clock, waitMs, signal)) && !isHeard) {
      if (needs.isNeeded()) await askAndSubscribe(signal);
      waitMs = LATER_WAIT_MS;
    }
  }

  link.on(`message:${topic}`, onMessage);
  if (isAmcl) subscribe(POSE_WITH_COVARIANCE_TYPE, 'latched');
  whileConnected(context, (lost) => {
    isHeard = false;
    void subscribeUntilHeard(lost);
  });
  closed.addEventListener('abort', () => {
    link.off(`message:${topic}`, onMessage);
    for (const cancel of cancels.values()) cancel();
  });
}
