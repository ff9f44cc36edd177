/* The one place where a robot, a runner and storage are wired together. */
import { create, useStore } from 'zustand';

import type { Live } from '@/lib/base/live';
import { createSerialQueue } from '@/lib/base/time/serialQueue';
import { webSocketDial } from '@/lib/base/webSocketDial';
import { createPhotographer } from '@/lib/capture/createPhotographer';
import type { Photographer } from '@/lib/capture/photographer';
import { createRunner } from '@/lib/mission/runner/createRunner';
import type { Runner } from '@/lib/mission/runner/runner';
import type { RobotProfile } from '@/lib/model/profile';
import { createRobot } from '@/lib/robot/createRobot';
import { isUnderWay } from '@/lib/robot/isUnderWay';
import type { Debts } from '@/lib/robot/motion/motion';
import type { Robot } from '@/lib/robot/robot';
import { createDemoRobot } from '@/lib/sim/demo';
import { makeThumbnail } from '@/platform/thumbnails';

import { usePreferences } from './preferences';
import { storage } from './stored';

/** The robot in use, connected or not, and what works with it. */
export interface Session {
  profile: RobotProfile;
  robot: Robot;
  photographer: Photographer;
  runner: Runner;
  /** True while a goal or a run of this app's has not ended. */
  isBusy(): boolean;
  /** True where leaving the robot now could leave it moving. */
  mayBeLeftMoving(): boolean;
  close(): Promise<Debts>;
}

export const sessionStore = create<{ session: Session | null }>(() => ({ session: null }));

function createSession(profile: RobotProfile, debts?: Debts): Session {
  const { clock } = storage();
  const demo = profile.isDemo ? createDemoRobot(clock) : null;
  const dial = demo?.dial ?? webSocketDial(WebSocket);
  const { installId } = usePreferences.getState();
  const robot = createRobot({ profile, dial, clock, installId, debts });
  const photographer = createPhotographer({ robot, storage: storage(), makeThumbnail });
  const runner = createRunner({ robot, storage: storage(), photographer });
  async function close(): Promise<Debts> {
    // Side by side, so that stopping the robot does not wait for storage.
    const [, owed] = await Promise.all([runner.close(), robot.close()]);
    demo?.close();
    return owed;
  }
  function isBusy(): boolean {
    const goal = robot.motion.goal.getState();
    const hasOwnGoal = goal !== null && goal.owner !== 'found' && isUnderWay(goal);
    const run = runner.run.getState()?.state;
    return (
      hasOwnGoal || run?.status === 'running' || (run?.status === 'paused' && run.attempt !== null)
    );
  }
  function mayBeLeftMoving(): boolean {
    const { stopState, mayStillBeMoving, isCancelUnconfirmed } = robot.motion;
    const isStopInDoubt = ['owed', 'unconfirmed'].includes(stopState.getState());
    return isStopInDoubt || mayStillBeMoving.getState() || isCancelUnconfirmed.getState();
  }
  return { profile, robot, photographer, runner, isBusy, mayBeLeftMoving, close };
}

const enqueue = createSerialQueue();

/**
 * Leaves the robot in use, stopping what this app started on it, and connects to this one. Saving
 * a profile is not leaving its robot, so whatever is owed to it is handed on.
 */
export function switchSession(profile: RobotProfile | null): Promise<void> {
  return enqueue(async () => {
    const { session } = sessionStore.getState();
    const owed = await session?.close();
    const debts = session?.profile.id === profile?.id ? owed : undefined;
    sessionStore.setState({ session: profile && createSession(profile, debts) });
    usePreferences.setState({ lastProfileId: profile?.id ?? null });
  });
}

export function useOptionalSession(): Session | null {
  return sessionStore((state) => state.session);
}

/** For components under `NeedsRobot`. */
export function useSession(): Session {
  const session = useOptionalSession();
  if (!session) throw new Error('No robot has been chosen');
  return session;
}

/** Follows one of the robot's values: `useRobotValue((robot) => robot.motion.goal)`. */
export function useRobotValue<Value>(pick: (robot: Robot) => Live<Value>): Value {
  return useStore(pick(useSession().robot));
}

export function useIsConnected(): boolean {
  return useStore(useSession().robot.connection.status, (status) => status === 'connected');
}

/** True while the robot's pose is known. It does not re-render as the robot moves. */
export function useIsLocalized(): boolean {
  return useStore(
    useSession().robot.localization.estimate,
    (estimate) => estimate.kind === 'localized',
  );
}
