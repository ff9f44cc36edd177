import type { StepOf } from '@/lib/model/mission';
import { useMission } from '@/store/missions';

/** The mission's waypoints so far, in order. */
export function useTaughtWaypoints(missionId = ''): StepOf<'waypoint'>[] {
  return useMission(missionId).data?.steps.filter((step) => step.type === 'waypoint') ?? [];
}
