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
import { listenTo, whileConnected } from '../listening';
import type { PartContext } from '../robot';

const THROTTLE_MS = 100;
const FIRST_WAIT_MS = 1500;
const LATER_WAIT_MS = 5000;

interface PoseTopicNeeds {
  discovery: Pick<Discovery, 'topicType'>;
  /** False while TF gives the pose, so that a silent topic is left alone. */
  isNeeded(): boolean;
  onReport(report: PoseReport): void;
}

/**
 * The bridge ignores a subscription of the wrong type without a word. So the type is asked for,
 * and where the robot cannot say, every pose type is offered and the bridge takes the right one.
 */
export function followPoseTopic(context: PartContext, needs: PoseTopicNeeds): void {
  const { profile, link, clock } = context;
  const topic = inNamespace(profile, profile.poseTopic);

  whileConnected(context, () => {
    const lost = new AbortController();
    let isHeard = false;
    let cancels: Unsubscribe[] = [];

    function unsubscribe(): void {
      for (const cancel of cancels.splice(0)) cancel();
    }

    function subscribe(types: readonly string[], delivery: 'stream' | 'latched'): void {
      const [first, ...others] = types.map((type) => ({
        topic,
        type,
        delivery,
        throttleMs: THROTTLE_MS,
      }));
      if (!first || lost.signal.aborted) return;
      const stopListening = listenTo(context, first, (message) => {
        const report = readPoseReport(message);
        if (!report) return;
        isHeard = true;
        needs.onReport(report);
      });
      cancels = [stopListening, ...others.map((other) => link.subscribe(other))];
    }

    async function askAndSubscribe(): Promise<void> {
      // Our own subscription would lend its type to the answer.
      unsubscribe();
      const type = await needs.discovery.topicType(profile.poseTopic);
      subscribe(type !== null && POSE_TYPES.includes(type) ? [type] : POSE_TYPES, 'stream');
    }

    async function subscribeUntilHeard(): Promise<void> {
      if (topic.endsWith('/amcl_pose')) subscribe([POSE_WITH_COVARIANCE_TYPE], 'latched');
      else await askAndSubscribe();
      let waitMs = FIRST_WAIT_MS;
      while ((await sleep(clock, waitMs, lost.signal)) && !isHeard) {
        if (needs.isNeeded()) await askAndSubscribe();
        waitMs = LATER_WAIT_MS;
      }
    }

    void subscribeUntilHeard();
    return () => {
      lost.abort();
      unsubscribe();
    };
  });
}
