import type { ReactNode } from 'react';
import { View } from 'react-native';

import {
  activeStepOf,
  rowFinding,
  rowWords,
  type StepRow as Row,
} from '@/lib/mission/history/stepRows';
import { STEP_STATE_WORDS } from '@/lib/mission/history/stepWords';
import type { StepInLap } from '@/lib/mission/history/visits';
import type { CapturedImage } from '@/lib/model/photo';
import { stepTitle } from '@/lib/model/stepTitle';
import { size, space, themedStyles } from '@/theme';

import { ActiveStepBar, ActiveStepWords } from './ActiveStep';
import { PhotoThumbnail } from '../../photos/PhotoThumbnail';
import { StepFace } from '../../steps/StepFace';
import { StepMark } from '../../steps/StepMark';
import { lookOf } from '../../steps/stepLooks';
import { Text } from '../../ui/Text';
import { Touchable } from '../../ui/Touchable';

interface Props {
  row: Row;
  height: number;
  detailLines: number;
  usualMs: number | null;
  /** A capture's photo, or what the camera saw where a waypoint was missed. */
  photoOf(entry: StepInLap): CapturedImage | undefined;
  showsPhotos: boolean;
  onOpen(entry: StepInLap): void;
}

export function StepRow(props: Props): ReactNode {
  const { row, height, detailLines, usualMs, photoOf, showsPhotos, onOpen } = props;
  const styles = useStyles();
  const { lead, waypointNumber, isNested, folded } = row;
  const active = activeStepOf(row);
  const words = rowWords(row, usualMs, photoOf);
  const finding = rowFinding(row);
  const { tone } = lookOf(lead.result, finding);
  const pictureOf = showsPhotos ? photoOf : undefined;
  const photo = pictureOf?.(lead);
  return (
    <View style={[{ height }, !isNested && styles.ruled, active && styles.active]}>
      <View style={styles.row}>
        <Touchable testID="run-step" style={styles.lead} onPress={() => onOpen(lead)}>
          <StepFace
            type={lead.step.type}
            number={waypointNumber}
            result={lead.result}
            finding={finding}
            title={stepTitle(lead.step)}
            isNested={isNested}
          >
            {active && (
              <ActiveStepWords
                {...active}
                isNamed={active !== lead}
                usualMs={active === lead ? usualMs : null}
              />
            )}
            {!active && words !== '' && (
              <Text
                variant="secondary"
                tone={tone === 'success' ? 'second' : tone}
                numberOfLines={detailLines}
              >
                {words}
              </Text>
            )}
          </StepFace>
          {photo && (
            <PhotoThumbnail photo={photo} isCompact style={styles.photo} testID="step-image" />
          )}
        </Touchable>
        {folded.map((entry) => (
          <Touchable
            key={entry.step.id}
            testID="run-step"
            aria-label={`${stepTitle(entry.step)}: ${STEP_STATE_WORDS[entry.result.state]}`}
            style={styles.mark}
            onPress={() => onOpen(entry)}
          >
            <StepMark
              type={entry.step.type}
              result={entry.result}
              finding={entry.finding}
              photo={pictureOf?.(entry)}
            />
          </Touchable>
        ))}
      </View>
      {active && <ActiveStepBar />}
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  row: { flex: 1, flexDirection: 'row', paddingRight: space.xs },
  // Above the row, so that the first has none and each keeps its whole height for a thumb.
  ruled: { boxShadow: `0 -${size.border}px 0 ${colors.divider}` },
  active: { backgroundColor: colors.selectedFill },
  lead: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    paddingLeft: space.md,
    paddingRight: space.xs,
  },
  photo: { height: size.chip },
  mark: {
    minWidth: size.target,
    paddingHorizontal: space.xs,
    alignItems: 'center',
    justifyContent: 'center',
  },
}));
