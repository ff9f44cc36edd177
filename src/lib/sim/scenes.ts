import type { Bridge } from './bridge/bridge';
import type { SimContext } from './context';
import type { Scene } from './faults';
import { STATUS } from './graph/goalList';
import type { Nav2 } from './nav2/nav2';
import type { Network } from './network/network';
import type { MapServer } from './robot/mapServer';
import type { Point, Pose2D } from '../base/geometry/pose';

interface Stage {
  network: Network;
  bridge: Bridge;
  nav2: Nav2;
  mapServer: MapServer;
  start: Pose2D;
  block(spot: Point): void;
}

interface Cues {
  onConnection(): void;
  onTopicSent(name: string): void;
}

/** Plays the faults that wait for the client to do something. */
export function directScenes(context: SimContext, stage: Stage): Cues {
  const { faults, timers, recorder } = context;
  const { network, bridge, nav2 } = stage;
  const cued = new Set<Scene>();

  const cue = (scene: Scene, delayMs: number, play: () => void): void => {
    if (!faults.has(scene) || cued.has(scene)) return;
    cued.add(scene);
    timers.after(delayMs, () => {
      cued.delete(scene);
      if (faults.delete(scene)) play();
    });
  };

  recorder.on('velocities', ({ linear, angular }) => {
    if (linear === 0 && angular === 0) return;
    cue('radio-hole', 1000, () => timers.after(10_000, network.holdAll()));
    cue('late-motion', 1000, () => timers.after(8000, network.holdOpenSockets()));
    cue('drop-while-driving', 1000, () => network.dropAll());
  });

  recorder.on('goals', ({ pose }) => {
    if (!pose) return;
    cue('blocked-goal', 0, () => stage.block(pose));
    cue('drop-mid-leg', 2000, () => network.dropAll());
    cue('rival-goal', 2000, () => nav2.sendGoal(stage.start));
    cue('navigator-aborts', 2000, nav2.controls.abortNavigator);
    cue('nav2-deactivates', 2000, nav2.controls.deactivate);
    cue('navigator-restarts', 2000, () => {
      nav2.controls.killNavigator();
      timers.after(2000, nav2.controls.restartNavigator);
    });
    cue('frozen-server', 1000, () => {
      nav2.freeze();
      timers.after(10_000, nav2.thaw);
    });
    cue('outage', 1000, () => {
      network.isRefusing = true;
      network.dropAll();
      timers.after(10_000, () => (network.isRefusing = false));
    });
  });

  recorder.on('goalEnds', ({ action, status }) => {
    if (action !== '/navigate_to_pose' || status !== STATUS.succeeded) return;
    cue('cut-on-arrival', 0, () => {
      faults.add('cut-frames');
      timers.after(3000, () => faults.add('padded-frames').delete('cut-frames'));
    });
  });

  return {
    onConnection() {
      cue('late-map', 5000, () => stage.mapServer.republish(true));
      cue('deaf', 5000, () => (bridge.isUnresponsive = true));
    },
    onTopicSent(name) {
      if (faults.has('slow-map') && /(^|\/)map$/.test(name)) timers.after(1000, network.holdAll());
    },
  };
}
