import type { ReactNode } from 'react';
import { ScrollView, View } from 'react-native';

import { radius, size, space, themedStyles } from '@/theme';

import { type Glyph, Icon } from './Icon';
import { Text } from './Text';

interface Props {
  icon: Glyph;
  title: string;
  hint?: string;
  /** Buttons for what to do next. */
  children?: ReactNode;
}

export function EmptyState({ icon, title, hint, children }: Props): ReactNode {
  const styles = useStyles();
  return (
    <ScrollView contentContainerStyle={styles.page}>
      <View style={styles.box}>
        <Icon glyph={icon} tone="faint" size={size.chip} />
        <Text variant="section" role="heading" style={styles.text}>
          {title}
        </Text>
        {hint !== undefined && (
          <Text variant="secondary" tone="second" style={styles.text}>
            {hint}
          </Text>
        )}
        {children && <View style={styles.actions}>{children}</View>}
      </View>
    </ScrollView>
  );
}

const useStyles = themedStyles((colors) => ({
  page: { flexGrow: 1, padding: space.md },
  box: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.sm,
    padding: space.lg,
    borderRadius: radius.button,
    borderWidth: size.border,
    borderStyle: 'dashed',
    borderColor: colors.border,
  },
  text: { textAlign: 'center', maxWidth: size.dialog },
  actions: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'center',
    gap: space.sm,
    marginTop: space.xs,
  },
}));
