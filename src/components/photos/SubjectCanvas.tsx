import { type ReactNode, useRef } from 'react';
import { StyleSheet, View } from 'react-native';
import { GestureDetector, usePanGesture } from 'react-native-gesture-handler';

import type { Point } from '@/lib/base/geometry/pose';
import type { Size } from '@/lib/base/geometry/viewport';
import { boxBetween, fixedCorner } from '@/lib/capture/subject/dragBox';
import type { Box, CapturedImage } from '@/lib/model/photo';
import { DISABLED_OPACITY, radius, size, space, themedStyles } from '@/theme';

import { PhotoView } from './PhotoView';
import { useDragSurface } from '../ui/useDragSurface';
import { useSize } from '../ui/useSize';

const CORNERS = [
  { left: -space.sm, top: -space.sm },
  { right: -space.sm, top: -space.sm },
  { left: -space.sm, bottom: -space.sm },
  { right: -space.sm, bottom: -space.sm },
];

interface Props {
  photo: CapturedImage;
  box: Box | null;
  onChange(box: Box): void;
}

function Outline({ box, shown: { width, height } }: { box: Box; shown: Size }): ReactNode {
  const styles = useStyles();
  const [left, top] = [box.left * width, box.top * height];
  const [right, bottom] = [(1 - box.right) * width, (1 - box.bottom) * height];
  const outside = {
    borderLeftWidth: Math.max(0, left),
    borderTopWidth: Math.max(0, top),
    borderRightWidth: Math.max(0, right),
    borderBottomWidth: Math.max(0, bottom),
  };
  return (
    <>
      <View style={[StyleSheet.absoluteFill, styles.shade, outside]} />
      <View testID="subject-box" style={[styles.box, { left, top, right, bottom }]}>
        {CORNERS.map((corner, index) => (
          <View key={index} style={[styles.handle, corner]} />
        ))}
      </View>
    </>
  );
}

/** The whole photo, as large as there is room for, with a box to drag on it. */
export function SubjectCanvas({ photo, box, onChange }: Props): ReactNode {
  const styles = useStyles();
  const surface = useDragSurface();
  const [room, onLayout] = useSize();
  const scale = Math.min(room.width / photo.width, room.height / photo.height);
  const shown = { width: photo.width * scale, height: photo.height * scale };
  const inShares = ({ x, y }: Point): Point => ({ x: x / shown.width, y: y / shown.height });
  const corner = useRef({ x: 0, y: 0 });
  const pan = usePanGesture({
    runOnJS: true,
    minDistance: space.xs,
    onBegin(touch) {
      const reach = inShares({ x: size.target / 2, y: size.target / 2 });
      corner.current = fixedCorner(box, inShares(touch), reach);
    },
    onUpdate: (touch) => onChange(boxBetween(corner.current, inShares(touch))),
  });
  return (
    <View style={styles.room} onLayout={onLayout}>
      <GestureDetector gesture={pan}>
        <View
          ref={surface}
          collapsable={false}
          testID="subject-canvas"
          style={[styles.photo, shown]}
        >
          <PhotoView photo={photo} isWhole label="The reference photo" />
          {box && <Outline box={box} shown={shown} />}
        </View>
      </GestureDetector>
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  room: { flex: 1, alignItems: 'center', justifyContent: 'center' },
  photo: { position: 'absolute', backgroundColor: colors.picture },
  shade: { borderColor: colors.backdrop, opacity: DISABLED_OPACITY, pointerEvents: 'none' },
  box: {
    position: 'absolute',
    borderWidth: space.xxs,
    borderColor: colors.onPicture,
    pointerEvents: 'none',
  },
  handle: {
    position: 'absolute',
    width: space.lg - space.xxs,
    height: space.lg - space.xxs,
    borderRadius: radius.full,
    borderWidth: space.xxs,
    borderColor: colors.onPicture,
    backgroundColor: colors.primary,
  },
}));
