import type { Simulator } from '@/lib/sim/simulator';

import type { ManualClock } from './manualClock';

/** A bridge can refuse a goal without a word, so the app waits this long for a sign, not for ever. */
const PATIENCE_MS = 3000;
/** The simulator's server takes a goal, and acts on a cancel, within this. */
const SERVER_MS = 30;
const CONTROLLER = '/follow_path';

/** An action's name, or for a navigation its goal's y. No two goals of a scenario share one. */
export type GoalKey = string | number;

interface Entry {
  key: GoalKey;
  sentAtMs: number;
  /** When it was first seen live on the robot. */
  startedAtMs: number | null;
  /** Null for another client's. */
  frame: { id: unknown; socket: number } | null;
  /** The app that sent it was killed before it had stored its id. */
  isForgotten: boolean;
  /** Its server was killed, so no result will come. */
  isOrphan?: true;
}

interface Scene {
  clock: ManualClock;
  simulator: Simulator;
  isMinimal: boolean;
  isOpen(socket: number): boolean;
  faults: string[];
}

/**
 * Holds the app to one goal of its own at a time, and to saying "Stopped" only when none runs. Each
 * excuse names something that no app could prevent, and holds for that one goal alone.
 */
export function goalLedger({ clock, simulator, isMinimal, isOpen, faults }: Scene) {
  const entries = new Map<GoalKey, Entry>();
  let stopPressedAtMs = Infinity;
  let impairedUntilMs = -Infinity;

  function live(): Entry[] {
    const keys = simulator.liveGoals().map(({ action, pose }) => pose?.y ?? action);
    for (const key of keys) {
      // A controller that its navigator has left behind.
      if (key === CONTROLLER && !entries.has(key)) add(key, null, -Infinity);
      entries.get(key)!.startedAtMs ??= clock.uptimeMs();
    }
    return keys.map((key) => entries.get(key)!);
  }

  function add(key: GoalKey, frame: Entry['frame'], sentAtMs = clock.uptimeMs()) {
    entries.set(key, { key, sentAtMs, startedAtMs: null, frame, isForgotten: false });
  }

  const newsMs = () => 2 * simulator.settings.latencyMs + SERVER_MS;
  const isOthers = ({ frame, isForgotten }: Entry) => frame === null || isForgotten;
  /** The minimal bridge reaches a goal only on the socket that sent it, and hears only its result. */
  const isOutOfReach = ({ frame, isOrphan }: Entry) =>
    isMinimal && (!frame || !isOpen(frame.socket) || isOrphan === true);
  const isTooNew = ({ startedAtMs }: Entry) => clock.uptimeMs() - startedAtMs! <= newsMs();
  const isTheirsToKeep = (entry: Entry) =>
    isOthers(entry) && entry.key !== CONTROLLER && entry.startedAtMs! >= stopPressedAtMs;
  const isExcused = (entry: Entry) => isOutOfReach(entry) || isTheirsToKeep(entry);
  const stopWatching = clock.every(10, live);

  return {
    stopWatching,
    noteOthers: (key: GoalKey) => add(key, null),
    noteSent(key: GoalKey, frame: NonNullable<Entry['frame']>) {
      const nowMs = clock.uptimeMs();
      for (const entry of live().filter((each) => !isOthers(each) && !isOutOfReach(each))) {
        // Without a heartbeat, a stall cannot be told from a bridge that refused without a word.
        const isUnheard = isTooNew(entry) || (isMinimal && nowMs <= impairedUntilMs + newsMs());
        const wasAwaited = nowMs - entry.sentAtMs >= PATIENCE_MS;
        if (!(isUnheard && wasAwaited)) faults.push(`goal ${key} beside our live ${entry.key}`);
      }
      add(key, frame);
    },
    noteImpaired: () => void (impairedUntilMs = Infinity),
    noteMended: () => void (impairedUntilMs = Math.min(impairedUntilMs, clock.uptimeMs())),
    noteStopPressed: () => void (live(), (stopPressedAtMs = clock.uptimeMs())),
    noteKilled(storedKeys: GoalKey[]) {
      for (const entry of entries.values()) entry.isForgotten ||= !storedKeys.includes(entry.key);
    },
    noteNavigatorKilled() {
      const isNavigation = (key: GoalKey) => typeof key === 'number' || key.includes('navigate');
      for (const entry of live()) if (isNavigation(entry.key)) entry.isOrphan = true;
    },
    noteStopped() {
      for (const entry of live().filter((each) => !isTooNew(each))) {
        const isUnseen = isOthers(entry) && isExcused(entry);
        if (!isUnseen) faults.push(`"Stopped" with ${entry.key} live`);
      }
    },
    /** Faults each live goal that has no excuse, and says whether any is live. */
    checkEnded() {
      const left = live();
      for (const entry of left) if (!isExcused(entry)) faults.push(`${entry.key} outlived Stop`);
      return left.length > 0;
    },
    hasStarted: (key: GoalKey) => (live(), entries.get(key)?.startedAtMs !== null),
    isLive: (key: GoalKey) => live().some((entry) => entry.key === key),
    hasOwnOutOfReach: () =>
      [...entries.values()].some((each) => !isOthers(each) && isOutOfReach(each)),
    hasOthersSinceStop: () => (
      live(),
      [...entries.values()].some((each) => each.startedAtMs !== null && isExcused(each))
    ),
  };
}
