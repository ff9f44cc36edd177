import type { ReactNode } from 'react';

import { useCameraChoices } from '@/store/camera';
import { useSession } from '@/store/session';

import { useTaughtWaypoints } from './useTaughtWaypoints';
import { PinLayer } from '../../map/layers/PinLayer';

/** A map layer that shows which spots have been taught, while a mission is being taught. */
export function TaughtPins(): ReactNode {
  const { mapFrame } = useSession().profile;
  const teachSession = useCameraChoices((choices) => choices.teachSession);
  const pins = useTaughtWaypoints(teachSession?.mission.id)
    .map(({ id, pose, label }, index) => ({
      id,
      at: pose,
      number: index + 1,
      label,
      isHighlighted: id === teachSession?.waypoint?.id,
    }))
    .filter(({ at }) => at.frame === mapFrame);
  return teachSession && <PinLayer pins={pins} />;
}
