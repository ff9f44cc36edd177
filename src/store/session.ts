import { create, useStore } from 'zustand';

import type { Live } from '@/lib/base/live';
import type { Robot } from '@/lib/robot/robot';
import type { Busy } from '@/lib/session/busy';
import type { Session } from '@/lib/session/session';
import type { Sessions } from '@/lib/session/sessions';

import { showToast } from './toasts';

export type { Session };

export const sessionStore = create<{ session: Session | null }>(() => ({ session: null }));

let opened: Sessions | null = null;

export function bindSessions(sessions: Sessions): void {
  opened = sessions;
  const follow = (session: Session | null): void => {
    sessionStore.setState({ session });
    session?.keptMapName.subscribe((name) =>
      showToast({ text: `A different map came. The last one is saved as “${name}”` }),
    );
  };
  follow(sessions.current.getState());
  sessions.current.subscribe(follow);
}

/** Screens render only once these are open. */
export function sessions(): Sessions {
  if (!opened) throw new Error('The app has not started yet');
  return opened;
}

export function currentSession(): Session | null {
  return sessionStore.getState().session;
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

export function useRobotBusy(): Busy | null {
  return useStore(useSession().busy);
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
