import type { ReactNode } from 'react';

import { useCameraChoices } from '@/store/camera';
import { useMission } from '@/store/missions';

import { PinLayer } from '../../map/layers/PinLayer';
import { useWaypointPins } from '../../missions/useWaypointPins';

/** A map layer that shows which spots have been taught, while a mission is being taught. */
export function TaughtPins(): ReactNode {
  const teachSession = useCameraChoices((choices) => choices.teachSession);
  const mission = useMission(teachSession?.mission.id ?? '').data;
  const pins = useWaypointPins(mission?.steps).map((pin) => ({
    ...pin,
    isHighlighted: pin.id === teachSession?.waypoint?.id,
  }));
  return teachSession && <PinLayer pins={pins} />;
}
