import type { ViewInstance } from 'react-native';

import type { Cancel } from '@/lib/time/clock';

import type { WheelZoomHandler } from './wheel';

const PIXELS_TO_DOUBLE = 300;
const PIXELS_PER_LINE = 33;
/** A trackpad's pinch arrives as a wheel with Ctrl held, in much smaller steps. */
const PINCH_GAIN = 5;

export function watchWheelZoom(view: ViewInstance, onZoom: WheelZoomHandler): Cancel {
  const element = view as unknown as HTMLElement;
  const onWheel = (event: WheelEvent): void => {
    event.preventDefault();
    const { left, top } = element.getBoundingClientRect();
    const unit = event.deltaMode === WheelEvent.DOM_DELTA_PIXEL ? 1 : PIXELS_PER_LINE;
    const pixels = event.deltaY * unit * (event.ctrlKey ? PINCH_GAIN : 1);
    onZoom({ x: event.clientX - left, y: event.clientY - top }, 2 ** (-pixels / PIXELS_TO_DOUBLE));
  };
  element.addEventListener('wheel', onWheel, { passive: false });
  return () => element.removeEventListener('wheel', onWheel);
}
