import { router } from 'expo-router';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { findingWords } from '@/lib/mission/findings/findingWords';
import { useNeedsAttention } from '@/store/findings';
import { useRunList } from '@/store/runRecords';
import { radius, size, space, themedStyles } from '@/theme';

import { Icon } from '../ui/Icon';
import { Text } from '../ui/Text';
import { Touchable } from '../ui/Touchable';

/** Enough to see a drifting gauge, a covered one and a blocked waypoint at once. */
const LOOKED_AT = 30;
const MOST_NAMED = 3;

/** How much needs a person and the latest of it. A tap opens the whole list. */
export function AttentionButton(): ReactNode {
  const styles = useStyles();
  const { data } = useNeedsAttention(LOOKED_AT);
  const hasRun = !!useRunList().query.data?.length;
  if (!data || !hasRun) return null;
  const { listed, count, isComplete } = data;
  const latestOfEach = new Map<string, string>();
  for (const { finding, missionName } of listed) {
    const kind = [missionName, finding.place?.index, finding.code].join('/');
    if (!latestOfEach.has(kind)) latestOfEach.set(kind, findingWords(finding));
  }
  const allWell = isComplete ? 'Nothing needs attention' : 'Looking through past runs…';
  return (
    <Touchable
      testID="attention"
      onPress={() => router.push('/attention')}
      style={[styles.banner, count > 0 && styles.warning]}
    >
      <Icon
        glyph={count > 0 ? TriangleAlert : CircleCheck}
        tone={count > 0 ? 'warning' : 'faint'}
      />
      <Text variant="strong" tone={count > 0 ? 'warning' : 'second'}>
        {count > 0 ? `Needs attention: ${count}${isComplete ? '' : '+'}` : allWell}
      </Text>
      <View style={styles.latest}>
        {[...latestOfEach].slice(0, MOST_NAMED).map(([kind, words]) => (
          <Text key={kind} variant="secondary" numberOfLines={1}>
            {words}
          </Text>
        ))}
      </View>
      <Icon glyph={ChevronRight} tone="second" />
    </Touchable>
  );
}

const useStyles = themedStyles((colors) => ({
  banner: {
    alignSelf: 'stretch',
    minHeight: size.target,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    paddingHorizontal: space.md,
    paddingVertical: space.xs,
    borderRadius: radius.card,
    borderWidth: size.border,
    borderColor: colors.border,
    backgroundColor: colors.card,
  },
  warning: { borderColor: colors.warning },
  latest: { flex: 1 },
}));
