import type { ViewInstance } from 'react-native';

import type { Unsubscribe } from '@/lib/base/time/clock';

import type { WheelZoomHandler } from './pointer';

const PIXELS_TO_DOUBLE = 300;
const PIXELS_PER_LINE = 33;
/** A trackpad's pinch arrives as a wheel with Ctrl held, in much smaller steps. */
const PINCH_GAIN = 5;

export function watchWheelZoom(view: ViewInstance, onZoom: WheelZoomHandler): Unsubscribe {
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

/** Chromium takes a quick drag for a fling, whatever `touch-action` says, and eats the next tap. */
export function claimDrags(view: ViewInstance): Unsubscribe {
  const element = view as unknown as HTMLElement;
  const claim = (event: TouchEvent): void => event.preventDefault();
  element.addEventListener('touchmove', claim, { passive: false });
  return () => element.removeEventListener('touchmove', claim);
}
