import { memo, type ReactNode } from 'react';
import { View } from 'react-native';

import { formatDuration } from '@/lib/base/text';
import { resultWords, STEP_STATE_WORDS, usualWords } from '@/lib/mission/history/stepWords';
import type { CapturedImage } from '@/lib/model/photo';
import { stepTitle } from '@/lib/model/stepTitle';
import { size, space, themedStyles } from '@/theme';

import { ActiveStepDetail, ActiveStepTime } from './ActiveStep';
import { lookOf } from './stepLooks';
import type { StepRowModel } from './stepRows';
import { PhotoThumbnail } from '../../photos/PhotoThumbnail';
import { Icon } from '../../ui/Icon';
import { Text } from '../../ui/Text';
import { Touchable } from '../../ui/Touchable';

interface Props extends Omit<StepRowModel, 'top'> {
  usualMs: number | null;
  photo: CapturedImage | undefined;
  onOpen(index: number): void;
}

export const StepRow = memo(function StepRow(props: Props): ReactNode {
  const { index, step, result, waypointNumber, isNested, detailLines, height } = props;
  const { usualMs, photo, onOpen } = props;
  const styles = useStyles();
  const { state, durationMs } = result;
  const look = lookOf(result);
  const isActive = state === 'active';
  return (
    <Touchable
      testID="run-step"
      onPress={() => onOpen(index)}
      style={[
        styles.row,
        { height },
        isNested ? styles.nested : index > 0 && styles.ruled,
        isActive && styles.active,
      ]}
    >
      <Icon {...look} />
      <View style={styles.words}>
        <Text
          variant={isNested ? 'body' : 'strong'}
          tone={state === 'pending' ? 'faint' : 'plain'}
          numberOfLines={1}
        >
          {waypointNumber === null ? stepTitle(step) : `${waypointNumber}. ${stepTitle(step)}`}
        </Text>
        {isActive && <ActiveStepDetail step={step} result={result} />}
        {!isActive && detailLines > 0 && (
          <Text
            variant="secondary"
            tone={look.tone === 'success' ? 'second' : look.tone}
            numberOfLines={detailLines}
          >
            {resultWords(step, result)}
          </Text>
        )}
      </View>
      {photo && <PhotoThumbnail photo={photo} isCompact style={styles.photo} testID="step-image" />}
      <View style={styles.figures}>
        <Text variant="label" tone={look.tone} testID={`step-state-${state}`}>
          {STEP_STATE_WORDS[state]}
        </Text>
        {(isActive || durationMs > 0) && (
          <Text variant="secondary" tone="second" isTabular numberOfLines={1}>
            {isActive ? <ActiveStepTime result={result} /> : formatDuration(durationMs)}
            {usualWords(usualMs)}
          </Text>
        )}
      </View>
    </Touchable>
  );
});

const useStyles = themedStyles((colors) => ({
  row: { flexDirection: 'row', alignItems: 'center', gap: space.sm, paddingHorizontal: space.md },
  ruled: { borderTopWidth: size.border, borderTopColor: colors.divider },
  nested: { paddingLeft: space.md + size.icon + space.sm },
  active: { backgroundColor: colors.selectedFill },
  words: { flex: 1 },
  photo: { height: size.chip },
  figures: { alignItems: 'flex-end', gap: space.xxs },
}));
