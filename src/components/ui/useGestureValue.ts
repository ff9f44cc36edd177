import { useState } from 'react';
import { type SharedValue, useSharedValue } from 'react-native-reanimated';

interface GestureValue<Value> {
  /** For an animated style. */
  drawn: SharedValue<Value>;
  get(): Value;
  set(value: Value): void;
}

/**
 * A value that a gesture builds on from one event to the next. A shared value alone will not do:
 * on a phone it is set on the UI thread, later, and reads as it was until then.
 */
export function useGestureValue<Value>(initial: Value): GestureValue<Value> {
  const drawn = useSharedValue(initial);
  const [gestureValue] = useState(() => {
    const latest = { value: initial };
    return {
      drawn,
      get: () => latest.value,
      set(value: Value) {
        latest.value = value;
        drawn.set(value);
      },
    };
  });
  return gestureValue;
}
