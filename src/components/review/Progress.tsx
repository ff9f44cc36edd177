import Circle from 'lucide-react-native/icons/circle';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { type ReactNode, useEffect, useRef } from 'react';
import { FlatList, StyleSheet, View } from 'react-native';

import { isReviewed } from '@/lib/model/photo';
import { numberedTitle } from '@/lib/model/photoTitle';
import { assess, isFlagged, type Observation, unsureLabel } from '@/lib/readings/observations';
import { radius, size, space, useColors } from '@/theme';

import { Icon } from '../ui/Icon';
import { ListRow } from '../ui/ListRow';
import { Text } from '../ui/Text';

const LOOKS = {
  flagged: { glyph: TriangleAlert, tone: 'warning', fill: 'warning' },
  reviewed: { glyph: CircleCheck, tone: 'success', fill: 'success' },
  waiting: { glyph: Circle, tone: 'faint', fill: 'button' },
} as const;

/** With more, the gaps would leave nothing of the strip. */
const MOST_WITH_GAPS = 60;
const ROW_HEIGHT = size.row + size.border;
const ROWS_ABOVE = 2;

function lookOf(observation: Observation): (typeof LOOKS)[keyof typeof LOOKS] {
  if (isFlagged(observation)) return LOOKS.flagged;
  return isReviewed(observation.photo) ? LOOKS.reviewed : LOOKS.waiting;
}

interface Props {
  observations: readonly Observation[];
  index: number;
}

/** A mark for each photo. The bar has the same in figures. */
export function ProgressStrip({ observations, index }: Props): ReactNode {
  const colors = useColors();
  return (
    <View aria-hidden style={[styles.strip, observations.length <= MOST_WITH_GAPS && styles.gaps]}>
      {observations.map((observation, at) => {
        const backgroundColor = colors[at === index ? 'activeIcon' : lookOf(observation).fill];
        return <View key={observation.photo.id} style={[styles.mark, { backgroundColor }]} />;
      })}
    </View>
  );
}

/** Where there is room: each photo with its reading. */
export function ProgressList(props: Props & { onPick(index: number): void }): ReactNode {
  const { observations, index, onPick } = props;
  const list = useRef<FlatList<Observation>>(null);
  const offset = Math.max(0, index - ROWS_ABOVE) * ROW_HEIGHT;
  useEffect(() => list.current?.scrollToOffset({ offset }), [offset]);
  return (
    <FlatList
      ref={list}
      data={observations}
      keyboardShouldPersistTaps="handled"
      keyExtractor={({ photo }) => photo.id}
      getItemLayout={(_, at) => ({ index: at, length: ROW_HEIGHT, offset: at * ROW_HEIGHT })}
      style={styles.list}
      renderItem={({ item, index: at }) => (
        <ListRow
          title={numberedTitle(item.photo)}
          leading={<Icon glyph={lookOf(item).glyph} tone={lookOf(item).tone} />}
          isSelected={at === index}
          testID="review-row"
          onPress={() => onPick(at)}
        >
          <Text variant="strong" isTabular style={styles.reading}>
            {assess(item).words || unsureLabel(item)}
          </Text>
        </ListRow>
      )}
    />
  );
}

const styles = StyleSheet.create({
  strip: { height: space.xs, flexDirection: 'row' },
  gaps: { gap: space.xxs },
  mark: { flex: 1, borderRadius: radius.full },
  list: { flex: 1 },
  reading: { paddingRight: space.sm },
});
