import { EventEmitter } from 'eventemitter3';

import { firstValue } from '../../base/time/waiting';
import { whileConnected } from '../listening';
import type { PartContext } from '../partContext';

/**
 * How far each stream's stamp may lie behind the robot's clock as it leaves the bridge. Scans come
 * on another socket, so they may lie any way behind. AMCL's transform is not among them: it is
 * stamped a second ahead.
 */
const STAMP_AGE_MS = { odometry: 100, laser: null, pose: 400 } as const;
const WAIT_FOR_STAMP_MS = 1000;

type StampSource = keyof typeof STAMP_AGE_MS;

export interface RobotTime {
  note(source: StampSource, stampMs: number | null): void;
  latestStampMs(): number | null;
  read(signal?: AbortSignal): Promise<number | null>;
}

/** The robot's clock, known from its stamps alone, so that simulated time needs nothing special. */
export function createRobotTime(context: PartContext): RobotTime {
  const { link, clock } = context;
  const events = new EventEmitter<{ tick: [notYetPassedMs: number] }>();
  const lastStampsMs = new Map<StampSource, number>();
  let latestMs: number | null = null;

  whileConnected(context, () => () => {
    lastStampsMs.clear();
    latestMs = null;
  });

  return {
    note(source, stampMs) {
      if (stampMs === null) return;
      const lastMs = lastStampsMs.get(source);
      lastStampsMs.set(source, stampMs);
      // A first or repeated stamp may be that of a latched message, of any age.
      if (lastMs === undefined || stampMs === lastMs) return;
      const wasReset = stampMs < lastMs;
      latestMs = wasReset ? stampMs : Math.max(latestMs ?? stampMs, stampMs);
      const ageMs = STAMP_AGE_MS[source];
      if (!wasReset && ageMs !== null) events.emit('tick', stampMs + ageMs);
    },
    latestStampMs: () => latestMs,
    async read(signal) {
      if (latestMs === null || !(await link.drainTelemetry(signal))) return null;
      return firstValue<number>(clock, { timeoutMs: WAIT_FOR_STAMP_MS, signal }, (report) => {
        events.on('tick', report);
        return () => events.off('tick', report);
      });
    },
  };
}
