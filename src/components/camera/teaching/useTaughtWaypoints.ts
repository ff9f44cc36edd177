import { findMission } from '@/lib/db/missions';
import type { StepOf } from '@/lib/model/mission';
import { useStored } from '@/store/stored';

/** The mission's waypoints so far, in order. */
export function useTaughtWaypoints(missionId: string | undefined): StepOf<'waypoint'>[] {
  const { data = [] } = useStored(['missions'], ['taughtWaypoints', missionId], async (db) => {
    const mission = missionId === undefined ? null : await findMission(db, missionId);
    return mission?.steps.filter((step) => step.type === 'waypoint') ?? [];
  });
  return data;
}
