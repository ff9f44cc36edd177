import type { ReactNode } from 'react';
import { View } from 'react-native';

import { size, space, themedStyles } from '@/theme';

import { Text } from './Text';
import { Touchable } from './Touchable';

interface Props {
  title: string;
  detail?: string;
  /** An icon or a dot. */
  leading?: ReactNode;
  /** Tags and buttons, at the right. */
  children?: ReactNode;
  isSelected?: boolean;
  onPress?(): void;
  testID?: string;
}

export function ListRow(props: Props): ReactNode {
  const { title, detail, leading, children, isSelected, onPress, testID } = props;
  const styles = useStyles();
  const Main = onPress ? Touchable : View;
  return (
    <View testID={testID} style={[styles.row, isSelected && styles.selected]}>
      <Main style={styles.main} {...(onPress && { onPress })}>
        {leading}
        <View style={styles.words}>
          <Text variant="strong" numberOfLines={1}>
            {title}
          </Text>
          {detail !== undefined && (
            <Text variant="mono" tone="second" numberOfLines={1}>
              {detail}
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
    gap: space.xs,
    paddingRight: space.xs,
    borderBottomWidth: size.border,
    borderBottomColor: colors.divider,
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
}));
