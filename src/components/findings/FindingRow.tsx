import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { placeWords, problemWords } from '@/lib/mission/findings/findingWords';
import type { Finding } from '@/lib/model/finding';
import { size, space, themedStyles } from '@/theme';

import { Icon } from '../ui/Icon';
import { Text } from '../ui/Text';
import { Touchable } from '../ui/Touchable';

interface Props {
  finding: Finding;
  /** Which run or lap it is from. */
  origin: string;
  testID: string;
  onPress?(): void;
  /** Buttons, at the right. */
  children?: ReactNode;
}

export function FindingRow({ finding, origin, testID, onPress, children }: Props): ReactNode {
  const styles = useStyles();
  const Main = onPress ? Touchable : View;
  const where = [placeWords(finding), origin].filter(Boolean).join(' · ');
  const isGrave = ['outOfLimits', 'unexpectedState', 'notHome'].includes(finding.code);
  return (
    <View testID={testID} style={styles.row}>
      <Main style={styles.main} {...(onPress && { onPress })}>
        <Icon glyph={TriangleAlert} tone={isGrave ? 'danger' : 'warning'} />
        <View style={styles.words}>
          <Text variant="strong" numberOfLines={3}>
            {problemWords(finding)}
          </Text>
          {where !== '' && (
            <Text variant="secondary" tone="second" numberOfLines={2}>
              {where}
            </Text>
          )}
        </View>
      </Main>
      {children}
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingRight: space.xs,
    borderBottomWidth: size.border,
    borderBottomColor: colors.divider,
  },
  main: {
    flex: 1,
    minHeight: size.row,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    paddingHorizontal: space.md,
    paddingVertical: space.xs,
  },
  words: { flex: 1 },
}));
