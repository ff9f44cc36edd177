import { type RefObject, useEffect, useRef } from 'react';
import type { ViewInstance } from 'react-native';

import { claimDrags } from '@/platform/pointer';

/** The ref of a view that is dragged, so that a quick drag does not cost the tap after it. */
export function useDragSurface(): RefObject<ViewInstance | null> {
  const surface = useRef<ViewInstance>(null);
  useEffect(() => (surface.current ? claimDrags(surface.current) : undefined), []);
  return surface;
}
