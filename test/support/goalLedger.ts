import type { Simulator } from '@/lib/sim/simulator';

import type { ManualClock } from './manualClock';
import type { watchApp } from './robotRig';

/** A bridge can refuse a goal without a word, so the app waits this long for a sign, not for ever. */
const PATIENCE_MS = 3000;
/** The simulator's server takes a goal, and acts on a cancel, within this. */
const SERVER_MS = 20;

interface Scene {
  clock: ManualClock;
  simulator: Simulator;
  isMinimal: boolean;
  sockets: () => ReturnType<typeof watchApp>['sockets'];
}

/**
 * Holds the app to one goal at a time, and to saying "Stopped" only when none runs. It excuses
 * what no app could prevent, and nothing else:
 * - a goal that a stall or a freeze has held up without a sign, when the next one is wanted;
 * - a goal on the minimal bridge whose socket is gone, which nothing can reach;
 * - a held-up goal that was let go so lately that no news of it can have reached the phone.
 */
export function goalLedger({ clock, simulator, isMinimal, sockets }: Scene, faults: string[]) {
  const unanswered = new Map<unknown, { socket: number; sentAtMs: number }>();
  let isImpaired = false;
  let wasFrozen = false;
  let releasedAtMs = -Infinity;
  let excusedGoals = 0;

  const isOutOfReach = ({ socket }: { socket: number }) => isMinimal && !sockets().has(socket);
  const isNewsInFlight = () =>
    clock.uptimeMs() - releasedAtMs <= 2 * simulator.settings.latencyMs + SERVER_MS;
  const isRobotBusy = () => simulator.liveGoals().length > 0;

  return {
    noteSent(id: unknown, socket: number) {
      const nowMs = clock.uptimeMs();
      const earlier = [...unanswered.values()];
      const isHeldUp = ({ socket, sentAtMs }: (typeof earlier)[number]) =>
        sockets().has(socket) ? nowMs - sentAtMs >= PATIENCE_MS : wasFrozen;
      const isSilent = (isImpaired || isNewsInFlight()) && earlier.some(isHeldUp);
      const isBlind = earlier.some(isOutOfReach) || (isMinimal && isSilent);
      if (isRobotBusy() && !isBlind && !(isSilent && isNewsInFlight())) {
        faults.push('a goal beside a live one');
      }
      if (isSilent || isBlind) excusedGoals++;
      unanswered.set(id, { socket, sentAtMs: nowMs });
    },
    noteReceived(text: string) {
      if (text.includes('"action_result"')) unanswered.delete(JSON.parse(text).id);
    },
    noteImpaired: () => void (isImpaired = true),
    noteFrozen: () => void (wasFrozen = true),
    noteMended() {
      if (isImpaired && unanswered.size > 0) releasedAtMs = clock.uptimeMs();
      isImpaired = false;
    },
    noteStopped() {
      if (isRobotBusy() && !isNewsInFlight()) faults.push('"Stopped" with a live goal');
    },
    holdsUpGoalOn: (socket: number | undefined) =>
      isImpaired && [...unanswered.values()].some((goal) => goal.socket === socket),
    hasGoalOutOfReach: () => [...unanswered.values()].some(isOutOfReach),
    /** A server aborts a goal that is still live when the next one comes. */
    checkOverlaps() {
      const overlaps = simulator.log.goalEnds.filter(({ status }) => status === 6).length;
      if (overlaps > excusedGoals) faults.push('two live goals');
    },
  };
}
