/*
 * A tap often puts another control under the finger: Resume becomes Pause, and Save opens the next
 * screen. So the place of a tap takes no other for as long as a double tap lasts.
 */
import { type ReactNode, useEffect } from 'react';
import { View } from 'react-native';
import { create } from 'zustand';

import type { Point } from '@/lib/base/geometry/pose';
import { systemClock } from '@/lib/base/time/clock';

const DOUBLE_TAP_MS = 350;
/** How far a second tap strays from the first, and less than the way to a neighbour's middle. */
const REACH = 24;

/** On Android, gestures pass through a view that has no background. */
const UNSEEN = 'rgba(0,0,0,0.004)';

const useLastTap = create<{ at: Point | null }>(() => ({ at: null }));

/** False for the second of a double tap, which can arrive before the cover has been drawn. */
export function takeTap(at: Point): boolean {
  const last = useLastTap.getState().at;
  if (last && Math.abs(at.x - last.x) < REACH && Math.abs(at.y - last.y) < REACH) return false;
  useLastTap.setState({ at });
  return true;
}

/** Drawn once, over all but Stop. Its time counts from when the tap's result is on screen. */
export function SecondTapCover(): ReactNode {
  const { at } = useLastTap();
  useEffect(() => {
    if (at) return systemClock.after(DOUBLE_TAP_MS, () => useLastTap.setState({ at: null }));
  }, [at]);
  if (!at) return null;
  const [left, top, side] = [at.x - REACH, at.y - REACH, 2 * REACH];
  return (
    <View
      aria-hidden
      testID="second-tap-cover"
      collapsable={false}
      onStartShouldSetResponder={() => true}
      // It stays under a finger, or a browser would give the click to what lies beneath.
      onResponderGrant={() => useLastTap.setState({ at: { ...at } })}
      style={{
        position: 'absolute',
        left,
        top,
        width: side,
        height: side,
        backgroundColor: UNSEEN,
      }}
    />
  );
}
