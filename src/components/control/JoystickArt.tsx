import type { ReactNode } from 'react';
import Svg, { Circle, Defs, Path, RadialGradient, Stop } from 'react-native-svg';

import { useColors } from '@/theme';

/** All three are drawn on a square from -50 to 50. */
const VIEW_BOX = '-50 -50 100 100';
const TICKS = 'M0 -43v7M0 43v-7M-43 0h7M43 0h-7';
const TOP_THIRD_OF_RIM = 'M-40.3 -23.3A46.5 46.5 0 0 1 40.3 -23.3';

export function Dish(): ReactNode {
  const colors = useColors();
  return (
    <Svg viewBox={VIEW_BOX} width="100%" height="100%">
      <Defs>
        <RadialGradient id="joystick-dish">
          <Stop offset={0.3} stopColor={colors.dishCentre} />
          <Stop offset={1} stopColor={colors.dishRim} />
        </RadialGradient>
      </Defs>
      <Circle r={49} fill="url(#joystick-dish)" fillOpacity={0.8} stroke={colors.border} />
      <Circle r={33} fill="none" stroke={colors.border} strokeDasharray="2 2" />
      <Path d={TICKS} stroke={colors.faintText} strokeWidth={1.5} strokeLinecap="round" />
    </Svg>
  );
}

export function PushArc(): ReactNode {
  const { activeIcon } = useColors();
  return (
    <Svg viewBox={VIEW_BOX} width="100%" height="100%">
      <Path
        d={TOP_THIRD_OF_RIM}
        fill="none"
        stroke={activeIcon}
        strokeWidth={4.5}
        strokeLinecap="round"
      />
    </Svg>
  );
}

export function Knob(): ReactNode {
  const colors = useColors();
  return (
    <Svg viewBox={VIEW_BOX} width="100%" height="100%">
      <Circle r={19.5} fill={colors.card} stroke={colors.faintText} strokeWidth={0.6} />
      <Circle r={6} fill={colors.activeIcon} />
    </Svg>
  );
}
