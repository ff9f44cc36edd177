import CircleCheck from 'lucide-react-native/icons/circle-check';
import CircleDashed from 'lucide-react-native/icons/circle-dashed';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import type { HealthLine } from '@/lib/robot/health/health';
import { radius, size, space, themedStyles } from '@/theme';

import { FixButtons } from './FixButtons';
import { RemedyButton } from './RemedyButton';
import { Tag } from '../ui/Tag';
import { Text } from '../ui/Text';

const STATES = {
  fine: { label: 'Fine', icon: CircleCheck, tone: 'success' },
  unknown: { label: 'Unknown', icon: CircleDashed, tone: 'second' },
  fault: { label: 'Fault', icon: TriangleAlert, tone: 'danger' },
} as const;

export function CheckLine({ line }: { line: HealthLine }): ReactNode {
  const styles = useStyles();
  const { item, title, state, finding, advice, command, fixes = [], remedy } = line;
  return (
    <View testID={`check-${item}`} style={styles.line}>
      <Text variant="strong" style={styles.title}>
        {title}
      </Text>
      <View style={styles.words}>
        <Text variant="secondary" tone={state === 'fault' ? 'plain' : 'second'}>
          {finding}
        </Text>
        {advice !== undefined && (
          <Text variant="secondary" tone="second">
            {advice}
          </Text>
        )}
        {command !== undefined && (
          <Text variant="mono" selectable style={styles.command}>
            {command}
          </Text>
        )}
        <FixButtons fixes={fixes} testID="check-fix" />
        {remedy && <RemedyButton remedy={remedy} variant="primary" style={styles.remedy} />}
      </View>
      <Tag {...STATES[state]} testID={`check-state-${state}`} />
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  line: {
    flexDirection: 'row',
    alignItems: 'flex-start',
    gap: space.sm,
    paddingHorizontal: space.sm,
    paddingVertical: space.xs,
    borderTopWidth: size.border,
    borderTopColor: colors.divider,
  },
  title: { minWidth: size.checkTitle, paddingTop: space.xxs },
  words: { flex: 1, gap: space.xs, paddingVertical: space.xxs },
  remedy: { alignSelf: 'flex-start' },
  command: {
    paddingHorizontal: space.sm,
    paddingVertical: space.xs,
    borderRadius: radius.chip,
    backgroundColor: colors.well,
  },
}));
