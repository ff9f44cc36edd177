import type { ReactNode } from 'react';
import { View } from 'react-native';

import { radius, size, space, themedStyles, type Tone } from '@/theme';

import { type Glyph, Icon } from './Icon';
import { Text } from './Text';

interface Props {
  label: string;
  tone?: Tone;
  icon?: Glyph;
  testID?: string;
}

/** A state or a mark, in a word or two. */
export function Tag({ label, tone = 'second', icon, testID }: Props): ReactNode {
  return (
    <View style={useStyles().tag}>
      {icon && <Icon glyph={icon} tone={tone} size={size.iconSmall} />}
      <Text variant="label" tone={tone} numberOfLines={1} testID={testID}>
        {label}
      </Text>
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  tag: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.xs,
    paddingHorizontal: space.sm,
    paddingVertical: space.xs,
    borderRadius: radius.chip,
    backgroundColor: colors.well,
  },
}));
