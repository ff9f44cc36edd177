import type { ViewInstance } from 'react-native';

import type { Point } from '@/lib/base/geometry/pose';
import type { Unsubscribe } from '@/lib/base/time/clock';

export type WheelZoomHandler = (at: Point, factor: number) => void;

/** A wheel zooms in the browser only. */
export function watchWheelZoom(_view: ViewInstance, _onZoom: WheelZoomHandler): Unsubscribe {
  return () => undefined;
}

/** Only a browser reads a drag as a fling of its own. */
export function claimDrags(_view: ViewInstance): Unsubscribe {
  return () => undefined;
}
