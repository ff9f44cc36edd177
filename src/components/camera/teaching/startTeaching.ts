import { router, useLocalSearchParams } from 'expo-router';

import type { TeachSession } from '@/lib/capture/teach';
import type { MissionStep } from '@/lib/model/mission';
import { captureStepsAt } from '@/lib/model/stepGroups';
import { useCameraChoices } from '@/store/camera';

/** Opens Camera over this screen, to add waypoints to a stored mission or to teach one again. */
export function startTeaching(
  mission: TeachSession['mission'],
  waypoint: TeachSession['waypoint'] = null,
  steps: readonly MissionStep[] = [],
): void {
  const captures = waypoint ? captureStepsAt(steps, waypoint.id) : [];
  useCameraChoices.setState({ teachSession: { mission, waypoint, captures } });
  if (captures[0]) useCameraChoices.setState({ topic: captures[0].target || null });
  router.push({ pathname: '/camera', params: { then: 'back' } });
}

/** The function ends the teach session, and is true where it has gone back to the screen that began it. */
export function useEndTeachSession(): () => boolean {
  const { then } = useLocalSearchParams<{ then?: string }>();
  return () => {
    useCameraChoices.setState({ teachSession: null });
    const goesBack = then === 'back' && router.canGoBack();
    if (goesBack) router.back();
    return goesBack;
  };
}
