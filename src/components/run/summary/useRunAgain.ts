import { findMission } from '@/lib/db/missions';
import { requestAgain, type RunPlan, type RunScope } from '@/lib/mission/plan';
import { storage } from '@/store/stored';

import { useStartRun } from '../useStartRun';

/** Starts a new run of this run's mission. */
export function useRunAgain(plan: RunPlan): (scope: RunScope) => void {
  const startRun = useStartRun();
  return (scope) =>
    startRun(async () => {
      const saved =
        plan.missionId === null ? null : await findMission(storage().db, plan.missionId);
      return requestAgain(plan, saved, scope);
    });
}
