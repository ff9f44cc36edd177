import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import Svg, { Path } from 'react-native-svg';

import type { Point } from '@/lib/base/geometry/pose';
import { dotsPath, linePath } from '@/lib/map/view/drawing';
import { MAP_TONES, mapSize, type MapTone } from '@/theme/map';

import { useOverlayViewport } from '../canvas/Stage';

/** A drawing of one layer's own, so that it is redrawn alone. */
export function Sheet({ testID, children }: { testID?: string; children: ReactNode }): ReactNode {
  const { width, height } = useOverlayViewport();
  return (
    <Svg testID={testID} width={width} height={height} style={styles.sheet}>
      {children}
    </Svg>
  );
}

export function Dots(props: { points: readonly Point[]; color: string; size: number }): ReactNode {
  const path = dotsPath(useOverlayViewport(), props.points);
  if (path === '') return null;
  return <Path d={path} stroke={props.color} strokeWidth={props.size} strokeLinecap="round" />;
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
    <Sheet testID={testID}>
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

const styles = StyleSheet.create({ sheet: { position: 'absolute' } });
