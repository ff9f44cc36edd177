import type { ReactNode } from 'react';
import { View } from 'react-native';

import { STEP_STATE_WORDS } from '@/lib/mission/history/stepWords';
import type { Finding } from '@/lib/model/finding';
import type { StepType } from '@/lib/model/mission';
import type { CapturedImage } from '@/lib/model/photo';
import type { StepResult } from '@/lib/model/run';
import { radius, size, space, themedStyles, TONE_ROLES, useColors } from '@/theme';
import { MAP_TONES } from '@/theme/map';

import { STEP_GLYPHS } from './stepIcons';
import { lookOf } from './stepLooks';
import { PhotoThumbnail } from '../photos/PhotoThumbnail';
import { Icon } from '../ui/Icon';
import { Text } from '../ui/Text';

export interface StepMarkProps {
  type: StepType;
  /** A waypoint's, in place of its icon. */
  number?: number | null;
  /** In place of the icon. */
  photo?: CapturedImage | null;
  /** Left out in the editor. */
  result?: StepResult;
  finding?: Finding;
  isFaulty?: boolean;
}

function Shape({ type, number, result, finding, isFaulty }: StepMarkProps): ReactNode {
  const styles = useStyles();
  const colors = useColors();
  const plainTone = number ? 'primary' : 'second';
  const tone = isFaulty ? 'danger' : result ? lookOf(result, finding).tone : plainTone;
  const isFilled = result?.state === 'active' || (Boolean(number) && result?.state !== 'pending');
  const fill = isFilled && tone in MAP_TONES ? MAP_TONES[tone as keyof typeof MAP_TONES] : null;
  const ink = fill ? colors.onPrimary : colors[TONE_ROLES[tone]];
  return (
    <View
      style={[
        styles.shape,
        number ? styles.disc : null,
        fill && { backgroundColor: fill, borderColor: fill },
      ]}
    >
      {number ? (
        <Text variant="label" isTabular maxFontSizeMultiplier={1} style={{ color: ink }}>
          {number}
        </Text>
      ) : (
        <Icon glyph={STEP_GLYPHS[type]} color={ink} size={size.iconSmall} />
      )}
    </View>
  );
}

/** A step at its smallest: what it is, and by a sign on its corner how it ended. */
export function StepMark(props: StepMarkProps): ReactNode {
  const { photo, result, finding } = props;
  const styles = useStyles();
  const hasEnded = result && result.state !== 'pending' && result.state !== 'active';
  return (
    <View
      {...(result && {
        role: 'img',
        'aria-label': STEP_STATE_WORDS[result.state],
        testID: `step-state-${result.state}`,
      })}
    >
      {photo ? (
        <PhotoThumbnail photo={photo} isCompact style={styles.photo} testID="step-image" />
      ) : (
        <Shape {...props} />
      )}
      {hasEnded && (
        <View style={styles.sign}>
          <Icon {...lookOf(result, finding)} size={size.stepSign} />
        </View>
      )}
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  shape: {
    minWidth: size.stepMark,
    height: size.stepMark,
    paddingHorizontal: space.xxs,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.chip,
    borderWidth: size.border,
    borderColor: colors.border,
  },
  disc: { borderRadius: radius.full },
  photo: { height: size.chip, padding: space.xxs },
  sign: {
    position: 'absolute',
    right: -space.xs,
    bottom: -space.xs,
    borderRadius: radius.full,
    backgroundColor: colors.card,
  },
}));
