import type { Pose2D } from '@/lib/base/geometry/pose';
import type { StepDraft } from '@/lib/mission/editing/stepDraft';
import { placedWaypoints } from '@/lib/mission/editing/stepList';
import { useOffMap } from '@/store/places';

import type { Pin } from '../map/layers/PinLayer';

/** The waypoints that have a place on the map that is shown, under their own numbers. */
export function useWaypointPins(steps: readonly StepDraft[] = []): (Pin & { at: Pose2D })[] {
  const offMap = useOffMap();
  return placedWaypoints(steps)
    .filter(({ pose }) => !offMap(pose))
    .map(({ id, pose, label, number }) => ({ id, at: pose, label, number }));
}
