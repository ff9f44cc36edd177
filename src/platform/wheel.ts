import type { ViewInstance } from 'react-native';

import type { Point } from '@/lib/geometry/pose';
import type { Cancel } from '@/lib/time/clock';

export type WheelZoomHandler = (at: Point, factor: number) => void;

/** A wheel zooms in the browser only. */
export function watchWheelZoom(_view: ViewInstance, _onZoom: WheelZoomHandler): Cancel {
  return () => undefined;
}
