import type { ViewInstance } from 'react-native';

import type { Point } from '@/lib/geometry/pose';
import type { Cancel } from '@/lib/time/clock';

export type WheelZoomHandler = (at: Point, factor: number) => void;

/** A wheel zooms in the browser only. */
export function watchWheelZoom(_view: ViewInstance, _onZoom: WheelZoomHandler): Cancel {
  return () => undefined;
}

/** Only a browser reads a drag as a fling of its own. */
export function claimDrags(_view: ViewInstance): Cancel {
  return () => undefined;
}
