import { type ByHandParts, createDockingByHand, type DockingByHand, type Maneuver } from './byHand';
import { dock } from './dock';
import { type Dock, DOCK_ACTIONS, stagingPose } from './dockActions';
import type { DockingJob, DockingRequest } from './dockingJob';
import { createDockingServer } from './dockingServer';
import { undock } from './undock';
import { sleep, waitUntil } from '../../base/time/waiting';
import type { Discovery } from '../discovery/discovery';
import type { Motion } from '../motion/motion';
import { CANCELED, type Outcome } from '../outcome';
import type { PartContext } from '../partContext';

/** For the status lists and the battery to be heard on a new connection. */
const HEARING_MS = 3000;
const UNSEEN: Outcome = { kind: 'unknown', message: 'The app closed meanwhile' };

/** How the robot gets onto its dock and off it. Neither moves a robot that is already there. */
export interface Docking {
  /** From anywhere. It succeeds once the charge holds, or where nothing can show that. */
  dock(dock: Dock, request: DockingRequest): Promise<Outcome>;
  /** It succeeds once the robot is off the dock, and knows where it is. */
  undock(dock: Dock, request: DockingRequest): Promise<Outcome>;
  /** Follows either from before a restart until the robot stands, and sends no goal. */
  rejoin(dock: Dock, what: Maneuver, signal: AbortSignal): Promise<Outcome>;
  byHand: DockingByHand;
}

interface DockingParts extends Pick<DockingJob, 'power' | 'localization'>, ByHandParts {
  discovery: Pick<Discovery, 'catalog'>;
  motion: Pick<Motion, 'mover' | 'reclaimAction' | 'rejoinGoal'> & ByHandParts['motion'];
}

export function createDocking(context: PartContext, parts: DockingParts): Docking {
  const { clock, link } = context;
  const { discovery, motion, power, localization } = parts;
  const server = createDockingServer(context, discovery.catalog);

  function jobFor(place: Dock, request: DockingRequest): DockingJob {
    if (place.dock === 'turtlebot4') power.followDockStatus();
    return { ...request, dock: place, clock, power, localization, server };
  }

  const maneuvers: Pick<Docking, Maneuver> = {
    dock: (place, request) => dock(jobFor(place, request)),
    undock: (place, request) => undock(jobFor(place, request)),
  };

  return {
    ...maneuvers,
    byHand: createDockingByHand(context, parts, maneuvers),
    async rejoin(place, what, signal) {
      for (const { target, msgType: type } of Object.values(DOCK_ACTIONS[place.dock])) {
        motion.reclaimAction({ target, type, signal });
      }
      if (place.dock === 'turtlebot4' && what === 'dock') {
        void motion.rejoinGoal({
          owner: 'mission',
          pose: stagingPose(place),
          label: place.label,
          signal,
        });
      }
      await waitUntil(clock, { signal }, () => link.status === 'connected');
      await sleep(clock, HEARING_MS, signal);
      await waitUntil(clock, { signal }, () => motion.mover.getState() !== 'ownGoal');
      await sleep(clock, HEARING_MS, signal);
      if (signal.aborted) return CANCELED;
      const isDone = power.contact(place) === (what === 'dock' ? 'charging' : 'away');
      return isDone
        ? { kind: 'succeeded', message: what === 'dock' ? 'Docked' : 'Undocked' }
        : UNSEEN;
    },
  };
}
