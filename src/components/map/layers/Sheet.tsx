import type { ReactNode } from 'react';
import { View } from 'react-native';
import Svg, { Path } from 'react-native-svg';

import type { Point } from '@/lib/base/geometry/pose';
import { boxAround, dotsPath, linePath } from '@/lib/map/view/drawing';
import { MAP_TONES, mapSize, type MapTone } from '@/theme/map';

import { useOverlayViewport } from '../canvas/Stage';

interface SheetProps {
  /** All that it draws lies about these. */
  points: readonly Point[];
  testID?: string;
  children: ReactNode;
}

/** A phone draws each SVG into a bitmap of its whole size, so this is no larger than what it holds. */
function Sheet({ points, testID, children }: SheetProps): ReactNode {
  const box = boxAround(useOverlayViewport(), points, mapSize.dot);
  if (!box) return null;
  const { left, top, width, height } = box;
  return (
    <View testID={testID} style={{ position: 'absolute', ...box }}>
      <Svg width={width} height={height} viewBox={`${left} ${top} ${width} ${height}`}>
        {children}
      </Svg>
    </View>
  );
}

interface DotsProps extends Omit<SheetProps, 'children'> {
  color: string;
  size: number;
}

export function DotLayer({ points, color, size, testID }: DotsProps): ReactNode {
  const path = dotsPath(useOverlayViewport(), points);
  if (path === '') return null;
  return (
    <Sheet points={points} testID={testID}>
      <Path d={path} stroke={color} strokeWidth={size} strokeLinecap="round" />
    </Sheet>
  );
}

interface LineProps {
  /** Each is drawn as a line of its own. */
  lines: readonly (readonly Point[])[];
  tone?: MapTone;
  /** Instead of a tone. */
  color?: string;
  isDashed?: boolean;
  testID?: string;
}

/** Routes and trails. */
export function LineLayer({
  lines,
  tone = 'primary',
  color,
  isDashed,
  testID,
}: LineProps): ReactNode {
  const viewport = useOverlayViewport();
  const path = lines.map((points) => linePath(viewport, points)).join('');
  if (path === '') return null;
  return (
    <Sheet points={lines.flat()} testID={testID}>
      <Path
        d={path}
        fill="none"
        stroke={color ?? MAP_TONES[tone]}
        strokeWidth={isDashed ? mapSize.outline : mapSize.line}
        strokeDasharray={isDashed ? [mapSize.dot, mapSize.dot] : undefined}
        strokeLinecap="round"
        strokeLinejoin="round"
      />
    </Sheet>
  );
}
