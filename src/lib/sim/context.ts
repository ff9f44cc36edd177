import type { Fault } from './faults';
import { Graph } from './graph/graph';
import { type Stamp, stampOf } from './graph/messages';
import { Recorder } from './log';
import type { Settings } from './settings';
import { Timers } from './timers';
import type { Clock } from '../base/time/clock';

/** What every part of one simulator shares. */
export interface SimContext {
  timers: Timers;
  settings: Settings;
  faults: Set<Fault>;
  recorder: Recorder;
  graph: Graph;
  /** The robot's own time at this uptime, or now. */
  stamp(atMs?: number): Stamp;
}

const SIM_TIME_START_MS = 21_000;
const NAV2_NAMES = new RegExp(
  '^/(navigate_|follow_|compute_path|spin|backup|drive_on|wait|assisted_|(un)?dock_robot|cmd_vel_|' +
    'lifecycle_manager|(local|global)_costmap|bt_navigator|velocity_smoother|collision_monitor|waypoint_follower|\\w+_server\\b)',
);
const NAV2_DOCK_NAMES = /^\/(un)?dock_robot\b/;
const TURTLEBOT_DOCK_NAMES = /^\/(dock|undock|dock_status)\b/;

export function createContext(clock: Clock, settings: Settings): SimContext {
  const timers = new Timers(clock);
  const faults = new Set<Fault>();
  const [startedMs, startedAt] = [timers.nowMs, clock.now()];
  return {
    timers,
    settings,
    faults,
    recorder: new Recorder(timers),
    graph: new Graph({
      namespaceOf(name) {
        if (name === '/rosout') return '';
        if (faults.has('shared-tf')) return name.startsWith('/tf') ? '' : '/robot1';
        return faults.has('namespaced') ? '/robot1' : settings.namespace;
      },
      isLaunched(name) {
        if (faults.has('no-nav2') && NAV2_NAMES.test(name)) return false;
        return !(faults.has('turtlebot4-dock') ? NAV2_DOCK_NAMES : TURTLEBOT_DOCK_NAMES).test(name);
      },
    }),
    stamp(atMs = timers.nowMs) {
      const zeroMs = faults.has('sim-time') ? SIM_TIME_START_MS : startedAt + settings.clockSkewMs;
      return stampOf(zeroMs + atMs - startedMs);
    },
  };
}
