import type { ReactNode } from 'react';
import { View } from 'react-native';

import type { StepType } from '@/lib/model/mission';
import { radius, size, space, themedStyles } from '@/theme';

import { Icon } from '../../ui/Icon';
import { Text } from '../../ui/Text';
import { STEP_GLYPHS } from '../stepIcons';

interface Props {
  type: StepType;
  /** 0 before the first waypoint. */
  waypointNumber: number;
  endsGroup: boolean;
}

/** A waypoint's number, or a step's icon on the line that hangs from its waypoint. */
export function StepMark({ type, waypointNumber, endsGroup }: Props): ReactNode {
  const styles = useStyles();
  if (type === 'waypoint') {
    return (
      <View style={styles.gutter}>
        <View style={styles.half} />
        <View style={styles.number}>
          <Text variant="label" isTabular maxFontSizeMultiplier={1} style={styles.digits}>
            {waypointNumber}
          </Text>
        </View>
        <View style={[styles.half, !endsGroup && styles.line]} />
      </View>
    );
  }
  const icon = <Icon glyph={STEP_GLYPHS[type]} tone="second" />;
  if (waypointNumber === 0) return <View style={styles.gutter}>{icon}</View>;
  return (
    <>
      <View style={styles.gutter}>
        <View style={[styles.half, styles.line]} />
        <View style={[styles.half, !endsGroup && styles.line]} />
        <View style={[styles.branch, styles.line]} />
      </View>
      {icon}
    </>
  );
}

const useStyles = themedStyles((colors) => ({
  gutter: { width: size.chip, height: '100%', alignItems: 'center', justifyContent: 'center' },
  half: { flex: 1, width: space.xxs },
  line: { backgroundColor: colors.border },
  branch: { position: 'absolute', right: 0, width: (size.chip - space.xxs) / 2, height: space.xxs },
  number: {
    minWidth: size.iconLarge,
    height: size.iconLarge,
    paddingHorizontal: space.xxs,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.full,
    backgroundColor: colors.primary,
  },
  digits: { color: colors.onPrimary },
}));
