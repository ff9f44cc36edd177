/* A Wait that lasts until a person taps, or a topic says so. */
import type { StepContext, StepKind } from './stepKind';
import { firstValue, sleep } from '../../base/time/waiting';
import { fieldOf, hasValue } from '../../model/fieldValue';
import type { StepOf } from '../../model/mission';
import { hasPublisher } from '../../robot/discovery/discovery';
import type { AttemptOutcome } from '../events';

const ASK_AGAIN_MS = 3000;
const LONGEST_SHOWN_VALUE = 40;
/** These would hold up the robot's pose, which shares their socket. */
const TOO_LARGE = /\/(Image|CompressedImage|PointCloud2?|OccupancyGrid|Costmap|Path)$/;
const CANCELED: AttemptOutcome = { kind: 'canceled' };

async function untilTapped(
  step: StepOf<'wait'>,
  { clock, signal, report }: StepContext,
): Promise<AttemptOutcome> {
  const isTapped = await firstValue<true>(clock, { signal }, (tapped) => {
    report({ phase: 'waitingForPerson', prompt: step.prompt, confirm: () => tapped(true) });
    return () => undefined;
  });
  return isTapped ? { kind: 'succeeded', message: 'Confirmed' } : CANCELED;
}

async function untilHeard(
  { topic, field, value }: StepOf<'wait'>,
  context: StepContext,
): Promise<AttemptOutcome> {
  const { robot, clock, signal, report } = context;
  report({ phase: 'waitingForTopic', heard: null });
  // A bridge refuses a topic that does not exist yet, and does not try it again.
  while ((await hasPublisher(robot.discovery, topic)) === false) {
    if (!(await sleep(clock, ASK_AGAIN_MS, signal))) return CANCELED;
  }
  const type = await robot.discovery.topicType(topic);
  if (type && TOO_LARGE.test(type)) {
    return {
      kind: 'failed',
      code: 'wrongType',
      message: `${topic} is ${type}, too large to wait on`,
    };
  }
  const outcome = await firstValue<AttemptOutcome>(clock, { signal }, (end) =>
    robot.listen(topic, type, (message) => {
      const actual = fieldOf(message, field);
      const heard = `${field} is ${String(actual).slice(0, LONGEST_SHOWN_VALUE)}`;
      if (actual === undefined)
        end({
          kind: 'failed',
          code: 'wrongType',
          message: `${topic} has no value in a field ${field}`,
        });
      else if (hasValue(actual, value)) end({ kind: 'succeeded', message: heard });
      else report({ phase: 'waitingForTopic', heard });
    }),
  );
  return outcome ?? CANCELED;
}

export const waitUntilKind: StepKind<StepOf<'wait'>> = {
  isEndedBy: [],
  isRepeatable: true,
  isTimedByRun: true,
  canMoveRobot: false,
  guessMs: ({ timeoutSec }) => Math.min(timeoutSec / 2, 30) * 1000,
  perform: (step, context) => (step.until === 'person' ? untilTapped : untilHeard)(step, context),
};
