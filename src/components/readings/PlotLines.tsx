import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import Svg, { Circle, Line, Polyline, Rect } from 'react-native-svg';

import type { Size } from '@/lib/base/geometry/viewport';
import type { Plot } from '@/lib/readings/plot';
import { useColors } from '@/theme';

const DOT_RADIUS = 3.5;
const BAND_OPACITY = 0.12;

interface Props extends Size {
  plot: Plot;
  /** Without it, only the last reading and the flagged ones have a mark. */
  marksEach?: boolean;
}

/** Readings over the band between their limits. A flagged one is a square. */
export function PlotLines({ plot, width, height, marksEach }: Props): ReactNode {
  const colors = useColors();
  const { points, line, limits, band } = plot;
  const side = 2 * DOT_RADIUS + 1;
  return (
    <Svg aria-hidden width={width} height={height} style={styles.lines}>
      {band && <Rect {...band} width={width} fill={colors.success} opacity={BAND_OPACITY} />}
      {limits.map(({ value, y }) => (
        <Line key={value} x2={width} y1={y} y2={y} stroke={colors.faintText} strokeDasharray="4" />
      ))}
      <Polyline
        points={line}
        fill="none"
        stroke={colors.activeIcon}
        strokeWidth={2}
        strokeLinejoin="round"
      />
      {points.map(({ x, y, isFlagged }, index) => {
        if (isFlagged) {
          const square = { x: x - side / 2, y: y - side / 2, width: side, height: side };
          return <Rect key={index} {...square} fill={colors.warning} />;
        }
        if (!marksEach && index < points.length - 1) return null;
        return <Circle key={index} cx={x} cy={y} r={DOT_RADIUS} fill={colors.activeIcon} />;
      })}
    </Svg>
  );
}

const styles = StyleSheet.create({ lines: { position: 'absolute', pointerEvents: 'none' } });
