import { useEffect } from 'react';
import { create, useStore } from 'zustand';

import type { Layer, Layers } from '@/lib/robot/layers';

export type LayerName = keyof Layers | 'scaleBar';

/** Not stored: a layer costs the robot's Wi-Fi, so each start of the app begins with none. */
export const useShownLayers = create<Partial<Record<LayerName, boolean>>>(() => ({}));

/** Asks the robot for a layer for as long as the component shows. */
export function useLayer<Value>(layer: Layer<Value>): Value | null {
  useEffect(() => layer.watch(), [layer]);
  return useStore(layer.value);
}
