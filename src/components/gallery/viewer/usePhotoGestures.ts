import { useEffect } from 'react';
import {
  usePanGesture,
  usePinchGesture,
  useSimultaneousGestures,
  useTapGesture,
} from 'react-native-gesture-handler';
import type { SharedValue } from 'react-native-reanimated';

import {
  FITTED,
  type PhotoInPane,
  type PhotoZoom,
  scalePhoto,
  shiftPhoto,
} from '@/components/gallery/viewer/photoZoom';

import { useGestureValue } from '../../ui/useGestureValue';

const SWIPE_POINTS = 60;
const TAP_SLOP_POINTS = 12;
const DOUBLE_TAP_SCALE = 3;

interface Options {
  /** One pane's. Panes side by side share the zoom, so that the same detail shows in each. */
  frame: PhotoInPane;
  /** The zoom is kept while this stays the same. */
  subjectId: string;
  onSwipe(direction: 'previous' | 'next'): void;
}

interface PhotoGestures {
  gesture: ReturnType<typeof useSimultaneousGestures>;
  zoom: SharedValue<PhotoZoom>;
  zoomBy(factor: number): void;
}

/** A drag moves a zoomed photo, and turns the page on a fitted one. */
export function usePhotoGestures({ frame, subjectId, onSwipe }: Options): PhotoGestures {
  const zoom = useGestureValue(FITTED);
  const isSwipe = useGestureValue(false);
  useEffect(() => zoom.set(FITTED), [zoom, subjectId]);

  const { width, height } = frame.pane;
  const zoomAt = (factor: number, x: number, y: number): void => {
    const focus = { x: (x % width) - width / 2, y: y - height / 2 };
    if (width > 0) zoom.set(scalePhoto(zoom.get(), factor, focus, frame));
  };

  const pinch = usePinchGesture({
    runOnJS: true,
    onUpdate({ scaleChange, focalX, focalY }) {
      isSwipe.set(false);
      zoomAt(scaleChange, focalX, focalY);
    },
  });
  const pan = usePanGesture({
    testID: 'photo-pan',
    runOnJS: true,
    averageTouches: true,
    onBegin: () => isSwipe.set(zoom.get().scale === 1),
    onUpdate({ changeX, changeY, translationX, numberOfPointers }) {
      if (numberOfPointers > 1) isSwipe.set(false);
      if (isSwipe.get()) zoom.set({ ...FITTED, x: translationX });
      else zoom.set(shiftPhoto(zoom.get(), { x: changeX, y: changeY }, frame));
    },
    onDeactivate({ translationX, canceled }) {
      if (!isSwipe.get()) return;
      zoom.set(FITTED);
      if (canceled || Math.abs(translationX) < SWIPE_POINTS) return;
      onSwipe(translationX < 0 ? 'next' : 'previous');
    },
  });
  const doubleTap = useTapGesture({
    runOnJS: true,
    numberOfTaps: 2,
    maxDistance: TAP_SLOP_POINTS,
    onActivate: ({ x, y }) => zoomAt(zoom.get().scale > 1 ? 0 : DOUBLE_TAP_SCALE, x, y),
  });

  return {
    gesture: useSimultaneousGestures(pinch, pan, doubleTap),
    zoom: zoom.drawn,
    zoomBy: (factor) => zoomAt(factor, width / 2, height / 2),
  };
}
