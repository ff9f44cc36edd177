/* A docking or undocking that the operator has asked for. Like a goal by hand, it takes the robot over. */
import type { Dock } from './dockActions';
import type { DockingPhase, DockingRequest } from './dockingJob';
import { createLive, type Live } from '../../base/live';
import type { Motion } from '../motion/motion';
import type { Outcome } from '../outcome';
import type { PartContext } from '../partContext';

const INTERRUPTED: Outcome = {
  kind: 'notSent',
  message: 'The link was lost, or the app left the screen',
};

export type Maneuver = 'dock' | 'undock';

export type ManualDocking = { maneuver: Maneuver; dock: Dock } & (
  { kind: 'underWay'; phase: DockingPhase } | { kind: 'ended'; outcome: Outcome }
);

export interface DockingByHand {
  /** The one under way, or else the one that ended last. */
  shown: Live<ManualDocking | null>;
  start(maneuver: Maneuver, dock: Dock): Promise<Outcome>;
  cancel(): void;
  /** Cancels it too. */
  dismiss(): void;
}

export interface ByHandParts {
  motion: Pick<Motion, 'navigate' | 'sendAction' | 'takeOverByHand' | 'onTakeover'>;
  isInForeground: Live<boolean>;
}

export function createDockingByHand(
  { link, clock, closed }: PartContext,
  { motion, isInForeground }: ByHandParts,
  perform: Record<Maneuver, (dock: Dock, request: DockingRequest) => Promise<Outcome>>,
): DockingByHand {
  const shown = createLive<ManualDocking | null>(null);
  let current: { controller: AbortController; askedAtMs: number; isInterrupted: boolean } | null =
    null;

  const cancel = (): void => current?.controller.abort();
  const noteInterruption = (): void => void (current && (current.isInterrupted = true));
  function dismiss(): void {
    cancel();
    current = null;
    shown.set(null);
  }

  motion.onTakeover((takeover, _by, ageMs) => {
    if (!current || clock.uptimeMs() - ageMs < current.askedAtMs) return;
    if (takeover === 'goal') dismiss();
    else cancel();
  });
  link.on('status', noteInterruption);
  isInForeground.subscribe(noteInterruption);
  closed.addEventListener('abort', cancel);

  async function start(maneuver: Maneuver, dock: Dock): Promise<Outcome> {
    const takenOver = motion.takeOverByHand();
    const own = {
      controller: new AbortController(),
      askedAtMs: clock.uptimeMs(),
      isInterrupted: false,
    };
    current = own;
    const show = (next: ManualDocking): void => void (current === own && shown.set(next));
    const onPhase = (phase: DockingPhase): void =>
      show({ kind: 'underWay', maneuver, dock, phase });
    onPhase(`${maneuver}ing`);
    await takenOver;
    const outcome = await perform[maneuver](dock, {
      signal: own.controller.signal,
      onPhase,
      // The goal under way is left to finish, but another would be a departure that nobody watches.
      motion: {
        navigate: async (request) => (own.isInterrupted ? INTERRUPTED : motion.navigate(request)),
        sendAction: async (command) =>
          own.isInterrupted ? INTERRUPTED : motion.sendAction(command),
      },
    });
    show({ kind: 'ended', maneuver, dock, outcome });
    return outcome;
  }

  return { shown, start, cancel, dismiss };
}
