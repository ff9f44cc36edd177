import { router, useLocalSearchParams } from 'expo-router';

import type { TeachSession } from '@/lib/capture/teach';
import { useCameraChoices } from '@/store/camera';

/** Opens Camera over this screen, to add waypoints to a stored mission or to teach one again. */
export function startTeaching(
  mission: TeachSession['mission'],
  waypoint: TeachSession['waypoint'] = null,
): void {
  useCameraChoices.setState({ teachSession: { mission, waypoint } });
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
