import { memo, type ReactNode } from 'react';
import { View, type ViewStyle } from 'react-native';

import type { Point } from '@/lib/base/geometry/pose';
import { layOutPins } from '@/lib/map/view/drawing';
import { radius, size, space, themedStyles } from '@/theme';
import { MAP_INK, MAP_TONES, mapSize, type MapTone } from '@/theme/map';

import { DotLayer } from './Sheet';
import { type Glyph, Icon } from '../../ui/Icon';
import { Text } from '../../ui/Text';
import { useOverlayViewport } from '../canvas/Stage';

export interface Pin {
  id: string;
  /** With a `theta`, the pin points that way. */
  at: Point & { theta?: number };
  /** An icon, or else a number. */
  icon?: Glyph;
  number?: number;
  label?: string;
  /** Neutral unless given, so that the robot stands out. */
  tone?: MapTone;
  /** Drawn larger, on top, and always with its label. */
  isHighlighted?: boolean;
}

const ROOM = { pin: mapSize.pin, labelWidth: mapSize.pinLabel * 0.7 };
const toneOf = ({ tone = 'second' }: Pick<Pin, 'tone'>): MapTone => tone;
const TONES = Object.keys(MAP_TONES) as MapTone[];

/** A drop's square corner starts out at the bottom right. */
const turnedTo = (theta: number): ViewStyle => ({
  transform: [{ rotate: `${-theta - Math.PI / 4}rad` }],
});

const Marker = memo(function Marker(props: Omit<Pin, 'id' | 'at'> & { theta?: number }): ReactNode {
  const { icon, number, label, tone, isHighlighted, theta } = props;
  const styles = useStyles();
  const backgroundColor = MAP_TONES[toneOf({ tone })];
  return (
    <>
      <View testID="map-pin" style={[styles.body, isHighlighted && styles.highlighted]}>
        <View
          style={[
            styles.disc,
            { backgroundColor },
            theta !== undefined && [styles.drop, turnedTo(theta)],
          ]}
        />
        {icon ? (
          <View>
            <Icon glyph={icon} color={MAP_INK.light} size={size.iconSmall} />
          </View>
        ) : (
          <Text variant="label" allowFontScaling={false} style={styles.number}>
            {number}
          </Text>
        )}
      </View>
      {label !== undefined && label !== '' && (
        <Text variant="label" numberOfLines={1} style={styles.label}>
          {label}
        </Text>
      )}
    </>
  );
});

/** Bookmarks and waypoints. Where they crowd, the later ones shrink to dots until zoomed in on. */
export function PinLayer({ pins }: { pins: readonly Pin[] }): ReactNode {
  const styles = useStyles();
  const { full, crowded } = layOutPins(useOverlayViewport(), pins, ROOM);
  return (
    <>
      {TONES.map((tone) => (
        <DotLayer
          key={tone}
          points={crowded.filter((pin) => toneOf(pin) === tone).map(({ at }) => at)}
          color={MAP_TONES[tone]}
          size={mapSize.dot}
        />
      ))}
      {full.map(({ pin: { id, at: place, label, ...look }, at, hasLabelRoom }) => (
        <View
          key={id}
          style={[styles.pin, { transform: [{ translateX: at.x }, { translateY: at.y }] }]}
        >
          <Marker {...look} theta={place.theta} label={hasLabelRoom ? label : undefined} />
        </View>
      ))}
    </>
  );
}

const useStyles = themedStyles((colors) => ({
  pin: {
    position: 'absolute',
    left: -mapSize.pinLabel / 2,
    top: -mapSize.pin / 2,
    width: mapSize.pinLabel,
    alignItems: 'center',
    gap: space.xs,
  },
  body: { width: mapSize.pin, height: mapSize.pin, alignItems: 'center', justifyContent: 'center' },
  highlighted: { transform: [{ scale: 1.25 }] },
  disc: {
    position: 'absolute',
    inset: 0,
    borderRadius: mapSize.pin / 2,
    borderWidth: mapSize.outline,
    borderColor: MAP_INK.light,
  },
  drop: { borderBottomRightRadius: 0 },
  number: { color: MAP_INK.light },
  label: {
    overflow: 'hidden',
    paddingHorizontal: space.xs,
    borderRadius: radius.chip / 2,
    backgroundColor: colors.floating,
  },
}));
