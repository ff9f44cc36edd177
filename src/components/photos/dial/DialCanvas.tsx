import { type ReactNode, useRef, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { GestureDetector, usePanGesture } from 'react-native-gesture-handler';
import Svg, { Circle, Polyline } from 'react-native-svg';

import { distanceM, type Point } from '@/lib/base/geometry/pose';
import { cropOf } from '@/lib/capture/crop';
import { type CheckedDraft, SPOT_COUNT } from '@/lib/capture/reader/dialDraft';
import type { Needle, Spot } from '@/lib/model/dial';
import type { CapturedImage } from '@/lib/model/photo';
import { radius, size, space, themedStyles, useColors } from '@/theme';

import { Text } from '../../ui/Text';
import { useDragSurface } from '../../ui/useDragSurface';
import { useSize } from '../../ui/useSize';
import { NeedleLine } from '../NeedleLine';
import { PhotoView, placeOf } from '../PhotoView';

const SPOT_RADIUS = 6;
/** From a mark to the middle of its label, away from the hub and so clear of the printed number. */
const LABEL_GAP = 24;
const LABEL_WIDTH = 96;

interface Props extends Pick<CheckedDraft, 'arc' | 'values'> {
  /** With the box that the view is cropped to. */
  photo: CapturedImage;
  spots: Spot[];
  needle: Needle | null;
  onChange(spots: Spot[]): void;
}

function MarkLabel({ hub, mark, words }: { hub: Point; mark: Point; words: string }): ReactNode {
  const styles = useStyles();
  const by = LABEL_GAP / Math.max(1, distanceM(hub, mark));
  const left = mark.x + by * (mark.x - hub.x) - LABEL_WIDTH / 2;
  const top = mark.y + by * (mark.y - hub.y) - space.md;
  return (
    <View style={[styles.labelPlace, { left, top }]}>
      <Text variant="label" numberOfLines={1} testID="dial-mark" style={styles.label}>
        {words}
      </Text>
    </View>
  );
}

/** The dial, enlarged. A touch places the next point, or once all are placed moves the nearest. */
export function DialCanvas({ photo, spots, arc, values, needle, onChange }: Props): ReactNode {
  const styles = useStyles();
  const { primary, onPrimary } = useColors();
  const surface = useDragSurface();
  const [frame, onLayout] = useSize();
  const place = placeOf(photo, cropOf(photo, frame.width / frame.height || 1)!, frame);
  const onScreen = ({ x, y }: Spot): Point => ({
    x: place.left + x * place.width,
    y: place.top + y * place.height,
  });

  const [dragged, setDragged] = useState<Spot[] | null>(null);
  const held = useRef(-1);
  const withHeldAt = ({ x, y }: Point): Spot[] => {
    const moved = [...spots];
    moved[held.current] = { x: (x - place.left) / place.width, y: (y - place.top) / place.height };
    return moved;
  };
  const pan = usePanGesture({
    runOnJS: true,
    minDistance: 0,
    onBegin(touch) {
      const gaps = spots.map((spot) => distanceM(onScreen(spot), touch));
      const nearest = Math.min(...gaps);
      // The second of a double tap is on the point just placed.
      const reach = spots.length < SPOT_COUNT ? space.md : size.target;
      const next = spots.length < SPOT_COUNT ? spots.length : -1;
      held.current = nearest <= reach ? gaps.indexOf(nearest) : next;
      if (held.current >= 0) setDragged(withHeldAt(touch));
    },
    onUpdate: (touch) => held.current >= 0 && setDragged(withHeldAt(touch)),
    onFinalize(touch) {
      if (held.current >= 0) onChange(withHeldAt(touch));
      setDragged(null);
    },
  });

  const points = (dragged ?? spots).map(onScreen);
  const line = arc.map(onScreen).map(({ x, y }) => `${x},${y}`);
  return (
    <GestureDetector gesture={pan}>
      <View
        ref={surface}
        collapsable={false}
        testID="dial-canvas"
        onLayout={onLayout}
        style={styles.canvas}
      >
        <PhotoView photo={photo} label="The dial in the reference photo" />
        <View style={styles.over}>
          <Svg width={frame.width} height={frame.height} style={StyleSheet.absoluteFill}>
            {line.length > 0 && (
              <Polyline points={line.join(' ')} fill="none" stroke={primary} strokeWidth={2} />
            )}
            {points.map(({ x, y }, index) => (
              <Circle
                key={index}
                cx={x}
                cy={y}
                r={SPOT_RADIUS}
                fill={primary}
                stroke={onPrimary}
                strokeWidth={2}
              />
            ))}
          </Svg>
          {needle && !dragged && <NeedleLine needle={needle} frame={frame} place={place} />}
          {points.slice(1).map((mark, index) => (
            <MarkLabel
              key={index}
              hub={points[0]!}
              mark={mark}
              words={String(values[index] ?? '?')}
            />
          ))}
        </View>
      </View>
    </GestureDetector>
  );
}

const useStyles = themedStyles((colors) => ({
  canvas: {
    flex: 1,
    overflow: 'hidden',
    borderRadius: radius.chip,
    backgroundColor: colors.picture,
  },
  over: { position: 'absolute', inset: 0, pointerEvents: 'none' },
  labelPlace: { position: 'absolute', width: LABEL_WIDTH, alignItems: 'center' },
  label: {
    paddingHorizontal: space.xs,
    paddingVertical: space.xxs,
    overflow: 'hidden',
    borderRadius: space.xs,
    color: colors.onPrimary,
    backgroundColor: colors.primary,
  },
}));
