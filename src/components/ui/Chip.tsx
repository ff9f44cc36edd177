import type { ReactNode } from 'react';
import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';

import { space, type Tone } from '@/theme';

import { type Glyph, Icon } from './Icon';
import { Island } from './Surfaces';
import { Text } from './Text';

interface Props {
  icon: Glyph;
  tone?: Tone;
  title: string;
  detail?: string;
  /** A button before the words, which does not move as they change. */
  pinned?: ReactNode;
  /** Buttons after them. */
  children?: ReactNode;
  style?: StyleProp<ViewStyle>;
  testID?: string;
}

/** A state or a question that floats over the map, with its buttons. */
export function Chip({
  icon,
  tone,
  title,
  detail,
  pinned,
  children,
  style,
  testID,
}: Props): ReactNode {
  return (
    <Island style={[styles.chip, Boolean(pinned) && styles.withPinned, style]}>
      {pinned && <View style={styles.pinned}>{pinned}</View>}
      <Icon glyph={icon} tone={tone} />
      <View style={styles.words}>
        <Text variant="strong" tone={tone} testID={testID} aria-live="polite" style={styles.text}>
          {title}
        </Text>
        {Boolean(detail) && (
          <Text variant="secondary" tone="second" numberOfLines={2} isTabular style={styles.text}>
            {detail}
          </Text>
        )}
      </View>
      {children}
    </Island>
  );
}

const styles = StyleSheet.create({
  chip: { maxWidth: '100%', gap: space.sm, paddingLeft: space.md },
  withPinned: { paddingLeft: 0, paddingRight: space.sm },
  pinned: { alignSelf: 'flex-start' },
  words: {
    flexShrink: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: space.sm,
  },
  text: { flexShrink: 1, minWidth: 0 },
});
