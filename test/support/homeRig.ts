import { formatTimeOfDay } from '@/lib/base/text';
import { putBookmark } from '@/lib/db/bookmarks';
import { listRuns } from '@/lib/db/runs';
import type { HomeRole } from '@/lib/model/home';
import type { Mission, MissionStep } from '@/lib/model/mission';
import type { RunScope } from '@/lib/model/run';
import { NEW_SCHEDULE, type Schedule } from '@/lib/model/schedule';
import { setHome } from '@/lib/session/home';
import { checkRun } from '@/lib/session/startRun';
import { checkArm, nextScheduled } from '@/lib/session/unattended/scheduler';

import { aBookmark, aMission, aPose } from './builders';
import { agree, sessionRig } from './sessionRig';
import { saveMission } from './storage';

export const MINUTE_MS = 60_000;

interface Setup extends NonNullable<Parameters<typeof sessionRig>[0]> {
  /** Home is where the robot starts, on its dock where it has one. */
  dock?: HomeRole['dock'];
  mission?: Partial<Mission>;
}

/** A session with one stored mission, and perhaps a Home. */
export async function homeRig(
  steps: MissionStep[],
  { dock, mission: changes, ...options }: Setup = {},
) {
  const faults = [
    ...(options.faults ?? []),
    ...(dock === 'turtlebot4' ? ['turtlebot4-dock' as const] : []),
  ];
  const rig = await sessionRig({ recoveryRetries: 0, ...options, faults });
  const { clock, simulator, session } = rig;
  const { db } = session().storage;
  const mission = aMission(steps, changes);
  await saveMission(db, mission);
  if (dock) {
    const bookmark = aBookmark({ pose: aPose() });
    await db.write(['bookmarks'], (sql) => putBookmark(sql, bookmark));
    await setHome(session(), bookmark, { dock, dockId: '' });
    if (dock !== 'none') simulator.putOnDock();
  }
  await clock.advance(7000);
  const run = () => session().runner.run.getState()!;
  const check = (scope: RunScope = { kind: 'whole' }) =>
    clock.advanceThrough(
      checkRun(session(), async () => ({ missionId: mission.id, mission, scope })),
    );
  return Object.assign(rig, {
    mission,
    run,
    check,
    state: () => run().state,
    /** What the robot was sent: an action's name, or a navigation goal's x. */
    sent: () =>
      simulator.log.goals.map(({ action, pose }) =>
        action === '/navigate_to_pose' ? pose!.x : action,
      ),
    runs: async () => (await listRuns(db, { missionId: mission.id }, 1000)).reverse(),
    nextAt: () => nextScheduled(session().scheduler.entries.getState())?.nextAt ?? null,
    counting: () => session().countdown.shown.getState(),
    start: async (scope?: RunScope) => clock.advanceThrough(agree(await check(scope))),
    untilEnd: () => clock.advanceUntil(() => run()?.state.endedAt, 40 * MINUTE_MS),
    untilPaused: () => clock.advanceUntil(() => run()?.state.pause, 10 * MINUTE_MS),
    /** For the next whole minute, unless told otherwise. */
    async arm(schedule: Partial<Schedule> = {}) {
      const startTime = formatTimeOfDay(clock.now() + MINUTE_MS);
      const checked = checkArm(session(), mission.id, { ...NEW_SCHEDULE, startTime, ...schedule });
      await clock.advanceThrough(checked.then(agree));
    },
  });
}
