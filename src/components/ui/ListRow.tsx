import type { ReactNode } from 'react';
import { View } from 'react-native';

import { splitEnding } from '@/lib/model/freeName';
import { size, space, themedStyles } from '@/theme';

import { Text } from './Text';
import { Touchable } from './Touchable';

interface Props {
  title: string;
  detail?: string;
  /** A line under the detail. */
  status?: ReactNode;
  /** An icon or a dot. */
  leading?: ReactNode;
  /** Tags and buttons, at the right. */
  children?: ReactNode;
  /** Buttons on a line of their own. */
  below?: ReactNode;
  isSelected?: boolean;
  onPress?(): void;
  testID?: string;
}

const CHARACTERS_THAT_ALWAYS_FIT = 12;

/** A long name is cut before its "copy 2", which is all that tells it from its twin. */
function Title({ name }: { name: string }): ReactNode {
  const styles = useStyles();
  const [start, ending] = name.length > CHARACTERS_THAT_ALWAYS_FIT ? splitEnding(name) : [name, ''];
  return (
    <View style={styles.title}>
      <Text variant="strong" numberOfLines={1} style={styles.start}>
        {start}
      </Text>
      {ending !== '' && (
        <Text variant="strong" style={styles.ending}>
          {ending}
        </Text>
      )}
    </View>
  );
}

export function ListRow(props: Props): ReactNode {
  const { title, detail, status, leading, children, below, isSelected, onPress, testID } = props;
  const styles = useStyles();
  const Main = onPress ? Touchable : View;
  return (
    <View
      testID={testID}
      style={[styles.row, Boolean(below) && styles.wrapped, isSelected && styles.selected]}
    >
      <Main style={styles.main} {...(onPress && { onPress })}>
        {leading}
        <View style={styles.words}>
          <Title name={title} />
          {detail !== undefined && (
            <Text variant="mono" tone="second" numberOfLines={1}>
              {detail}
            </Text>
          )}
          {status}
        </View>
      </Main>
      {children}
      {below && <View style={styles.below}>{below}</View>}
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.xs,
    paddingRight: space.xs,
    borderBottomWidth: size.border,
    borderBottomColor: colors.divider,
  },
  wrapped: { flexWrap: 'wrap' },
  below: {
    width: '100%',
    flexDirection: 'row',
    justifyContent: 'flex-end',
    gap: space.sm,
    paddingBottom: space.sm,
  },
  selected: { backgroundColor: colors.selectedFill },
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
  title: { flexDirection: 'row' },
  start: { flexShrink: 1 },
  ending: { flexShrink: 0 },
}));
