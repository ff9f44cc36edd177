import type { Lesson } from '@/lib/capture/teach';
import { useCameraChoices } from '@/store/camera';

import { openSection } from '../../shell/navigation';

/** Opens Camera to add waypoints to a stored mission, or to teach this one again. */
export function startTeaching(
  mission: Lesson['mission'],
  waypoint: Lesson['waypoint'] = null,
): void {
  useCameraChoices.setState({ lesson: { mission, waypoint }, isPipShown: true });
  openSection('camera');
}
