import { useIsFocused } from 'expo-router';
import { type ReactNode, useEffect, useRef } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { GestureDetector, usePanGesture } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { clamp, type Point } from '@/lib/base/geometry/pose';
import { useCameraChoices } from '@/store/camera';
import { useBannersBottom } from '@/store/overlays';
import { radius, size, space, STICK_INSET, themedStyles, useBreakpoints } from '@/theme';

import { CameraFeed } from './CameraFeed';
import { clearOfControls } from './pipPlace';
import { openSection } from '../shell/navigation';
import { Touchable } from '../ui/Touchable';
import { useDragSurface } from '../ui/useDragSurface';
import { useGestureValue } from '../ui/useGestureValue';

const FRAME_ASPECT = 16 / 9;
/** Under the first line of notices. */
const FIRST_CORNER = { x: space.sm, y: size.bar + size.target + space.xs };

function FloatingView(): ReactNode {
  const styles = useStyles();
  const screen = useWindowDimensions();
  const insets = useSafeAreaInsets();
  const surface = useDragSurface();
  const top = Math.max(FIRST_CORNER.y, useBannersBottom() + space.xs);
  const { isShort, isStacked } = useBreakpoints();
  const stick = (isShort ? size.joystick : size.tabletJoystick) + space.lg;
  const area = {
    width: screen.width - insets.left - insets.right,
    height: screen.height - insets.top - insets.bottom,
  };
  // It shrinks between the notices and the stick before it gives way into the map's middle.
  const widthThatFits = Math.floor((area.height - top - stick) * FRAME_ASPECT);
  const width = clamp(
    widthThatFits,
    size.leastPip,
    isShort || isStacked ? size.pip : size.tabletPip,
  );
  const height = width / FRAME_ASPECT;
  const place = (wanted: Point): Point =>
    clearOfControls(wanted, { width, height }, area, {
      top,
      left: space.sm,
      right: size.toolStrip,
      bottom: size.target + space.lg,
      stick: { width: STICK_INSET + stick + size.toolHeight + space.md, height: stick },
    });
  const corner = place(useCameraChoices(({ pipCorner }) => pipCorner) ?? FIRST_CORNER);

  const dragged = useGestureValue<Point | null>(null);
  const { drawn } = dragged;
  const grip = useRef({ x: 0, y: 0 });
  const hasMoved = useRef(false);
  const pan = usePanGesture({
    runOnJS: true,
    onBegin({ absoluteX, absoluteY }) {
      grip.current = { x: absoluteX - corner.x, y: absoluteY - corner.y };
      hasMoved.current = false;
    },
    onUpdate({ absoluteX, absoluteY }) {
      hasMoved.current = true;
      dragged.set(place({ x: absoluteX - grip.current.x, y: absoluteY - grip.current.y }));
    },
    onDeactivate() {
      useCameraChoices.setState({ pipCorner: dragged.get() ?? corner });
    },
  });
  const position = useAnimatedStyle(() => {
    const { x, y } = drawn.get() ?? corner;
    return { transform: [{ translateX: x }, { translateY: y }] };
  });
  // From here on the stored corner is in force, and follows the size of the screen.
  useEffect(() => dragged.set(null), [dragged, corner.x, corner.y]);

  return (
    <Animated.View style={[styles.pip, { width, left: insets.left, top: insets.top }, position]}>
      <GestureDetector gesture={pan}>
        <View ref={surface} collapsable={false}>
          <Touchable
            testID="camera-pip"
            aria-label="Camera view. Opens the camera"
            // In a browser the end of a drag is a click too.
            onPress={() => hasMoved.current || openSection('camera')}
            style={styles.view}
          >
            <CameraFeed isSmall />
          </Touchable>
        </View>
      </GestureDetector>
    </Animated.View>
  );
}

/** The small camera view, while it is switched on. Its parent is the whole screen. */
export function CameraPip(): ReactNode {
  const isShown = useCameraChoices(({ isPipShown }) => isPipShown);
  return useIsFocused() && isShown && <FloatingView />;
}

const useStyles = themedStyles((colors) => ({
  pip: { position: 'absolute' },
  view: {
    aspectRatio: FRAME_ASPECT,
    overflow: 'hidden',
    borderRadius: radius.button,
    borderWidth: size.border,
    borderColor: colors.border,
  },
}));
