import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { space, type Tone } from '@/theme';

import { type Glyph, Icon } from './Icon';
import { Island } from './Surfaces';
import { Text } from './Text';

interface Props {
  icon: Glyph;
  tone?: Tone;
  title: string;
  detail?: string;
  /** Buttons. */
  children?: ReactNode;
  testID?: string;
}

/** A state or a question that floats over the map, with its buttons. */
export function Chip({ icon, tone, title, detail, children, testID }: Props): ReactNode {
  return (
    <Island style={styles.chip}>
      <Icon glyph={icon} tone={tone} />
      <Text variant="strong" tone={tone} testID={testID} aria-live="polite">
        {title}
      </Text>
      {Boolean(detail) && (
        <Text variant="secondary" tone="second" numberOfLines={2} isTabular style={styles.detail}>
          {detail}
        </Text>
      )}
      {children}
    </Island>
  );
}

const styles = StyleSheet.create({
  chip: { maxWidth: '100%', gap: space.sm, paddingLeft: space.md },
  detail: { flexShrink: 1 },
});
