import { router } from 'expo-router';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { groupBy } from '@/lib/base/groupBy';
import type { NeedsAttention, OpenFinding } from '@/lib/mission/findings/needsAttention';
import type { Finding } from '@/lib/model/finding';
import { useNeedsAttention } from '@/store/findings';
import { useRunList } from '@/store/runRecords';
import { radius, size, space, themedStyles } from '@/theme';

import { FindingLine } from './FindingLine';
import { Icon } from '../ui/Icon';
import { Text } from '../ui/Text';
import { Touchable } from '../ui/Touchable';

/** Enough that a gauge which is out every hour does not hide a miss from the night before. */
const LOOKED_AT = 100;
const MOST_NAMED = 3;

/** A gauge that is out night after night is named once. */
function latestOfEachKind(listed: readonly OpenFinding[]): Finding[] {
  const kinds = groupBy(listed, ({ finding, missionName }) =>
    [missionName, finding.place?.index, finding.code].join('/'),
  );
  return [...kinds.values()].flatMap(([latest]) => latest?.finding ?? []);
}

function titleOf(attention: NeedsAttention | undefined): string {
  if (!attention) return 'What needs attention could not be read';
  const { count, isComplete } = attention;
  if (count > 0) return `Needs attention: ${count}${isComplete ? '' : '+'}`;
  return isComplete ? 'Nothing needs attention' : 'Looking through past runs…';
}

interface Props {
  /** For a screen that lists other robots too. There it shows only while something is open. */
  robotName?: string;
}

/** How much needs a person and the latest of it. A tap opens the whole list. */
export function AttentionButton({ robotName }: Props): ReactNode {
  const styles = useStyles();
  const query = useNeedsAttention(LOOKED_AT);
  const hasRun = !!useRunList().query.data?.length;
  if (query.isPending || !hasRun) return null;
  const attention = query.isError ? undefined : query.data;
  const isAllWell = attention?.count === 0;
  if (isAllWell && robotName !== undefined) return null;
  const tone = isAllWell ? 'second' : 'warning';
  const named = latestOfEachKind(attention?.listed ?? []).slice(0, MOST_NAMED);
  return (
    <Touchable
      testID="attention"
      onPress={() => router.push('/attention')}
      style={[styles.banner, !isAllWell && styles.warning]}
    >
      <Icon glyph={isAllWell ? CircleCheck : TriangleAlert} tone={tone} />
      <View style={robotName !== undefined && styles.titled}>
        <Text variant="strong" tone={tone}>
          {titleOf(attention)}
        </Text>
        {robotName !== undefined && (
          <Text variant="secondary" tone="second" numberOfLines={1}>
            {robotName}
          </Text>
        )}
      </View>
      <View style={styles.latest}>
        {named.map((finding) => (
          <FindingLine key={finding.id} finding={finding} variant="secondary" />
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
  titled: { maxWidth: '28%' },
  latest: { flex: 1 },
}));
