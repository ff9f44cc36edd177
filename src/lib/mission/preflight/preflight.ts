import { type PreflightNotice, preflightNotices } from './checks';
import { findRunPlan } from '../../db/runRecords';
import { findLastRun, listRuns } from '../../db/runs';
import type { Storage } from '../../db/storage';
import type { MapFingerprint } from '../../map/fingerprint';
import type { Robot } from '../../robot/robot';
import { type RunRequest, stepsAhead } from '../plan';

async function lastRunMap(
  { db }: Storage,
  missionId: string | null,
): Promise<MapFingerprint | null> {
  const lastRun = missionId === null ? null : await findLastRun(db, missionId);
  return (lastRun && (await findRunPlan(db, lastRun.id)))?.map ?? null;
}

/** Takes about a second at most. With nothing to say, the run can start without a question. */
export async function runPreflight(
  robot: Robot,
  storage: Storage,
  request: RunRequest,
): Promise<PreflightNotice[]> {
  const { profile, discovery } = robot;
  const steps = stepsAhead(request);
  const navigates = steps.some(({ type }) => type === 'waypoint');
  const [catalog, navigatorState, freeBytes, earlierRuns, map] = await Promise.all([
    discovery.refresh(),
    navigates ? discovery.navigatorState() : 'unknown',
    storage.files.freeBytes(),
    listRuns(storage.db, { profileId: profile.id }, 1),
    lastRunMap(storage, request.missionId),
  ]);
  return preflightNotices({
    steps,
    profile,
    catalog,
    isNavigationActive: navigatorState === 'unknown' ? null : navigatorState === 'active',
    freeBytes,
    isFirstRun: earlierRuns.every(({ scope }) => scope === 'sample'),
    lastRunMap: map,
    mover: robot.motion.mover.getState(),
    deleted: request.redo?.deleted ?? [],
    estimate: robot.localization.estimate.getState(),
    grid: robot.map.grid.getState(),
    battery: robot.sensors.battery.getState(),
  });
}
