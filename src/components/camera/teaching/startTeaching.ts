import { router, useLocalSearchParams } from 'expo-router';

import type { Lesson } from '@/lib/capture/teach';
import { useCameraChoices } from '@/store/camera';

/** Opens Camera over this screen, to add waypoints to a stored mission or to teach one again. */
export function startTeaching(
  mission: Lesson['mission'],
  waypoint: Lesson['waypoint'] = null,
): void {
  useCameraChoices.setState({ lesson: { mission, waypoint } });
  router.push({ pathname: '/camera', params: { then: 'back' } });
}

/** The function ends the lesson, and is true where it has gone back to the screen that began it. */
export function useEndLesson(): () => boolean {
  const { then } = useLocalSearchParams<{ then?: string }>();
  return () => {
    useCameraChoices.setState({ lesson: null });
    const goesBack = then === 'back' && router.canGoBack();
    if (goesBack) router.back();
    return goesBack;
  };
}
