import Info from 'lucide-react-native/icons/info';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { radius, size, space, themedStyles } from '@/theme';

import { Icon } from './Icon';
import { Text } from './Text';

interface Props {
  text: string;
  tone?: 'second' | 'warning' | 'danger';
  /** Buttons. Without any, touches pass through to the map. */
  children?: ReactNode;
  testID?: string;
}

/** One line that stays while it is true. */
export function Notice({ text, tone = 'second', children, testID }: Props): ReactNode {
  const styles = useStyles();
  const isAlert = tone !== 'second';
  return (
    <View style={[styles.notice, styles[tone], !children && styles.untouchable]}>
      <Icon glyph={isAlert ? TriangleAlert : Info} tone={tone} size={size.iconSmall} />
      <Text
        variant={isAlert ? 'strong' : 'secondary'}
        tone={tone}
        role={isAlert ? 'alert' : undefined}
        style={styles.text}
        testID={testID}
      >
        {text}
      </Text>
      {children}
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  notice: {
    maxWidth: '100%',
    minHeight: size.chip,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    paddingHorizontal: space.md,
    paddingVertical: space.xs,
    borderRadius: radius.chip,
    borderWidth: size.border,
    backgroundColor: colors.floating,
  },
  untouchable: { pointerEvents: 'none' },
  text: { flexShrink: 1, flexGrow: 1 },
  second: { borderColor: colors.border },
  warning: { borderColor: colors.warning },
  danger: { borderColor: colors.danger },
}));
