import CircleAlert from 'lucide-react-native/icons/circle-alert';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { radius, size, space, themedStyles } from '@/theme';

import { Icon } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

export interface Segment<Value extends string> {
  value: Value;
  label: string;
  hasError?: boolean;
}

interface Props<Value extends string> {
  segments: readonly Segment<Value>[];
  selected: Value;
  onSelect(value: NoInfer<Value>): void;
  /** Set for a form's choice, whose testIDs are `field-<name>-<value>`. Tabs get `tab-<value>`. */
  field?: { name: string; label: string };
}

/** Tabs, or one choice among a few. */
export function Segments<Value extends string>(props: Props<Value>): ReactNode {
  const { segments, selected, onSelect, field } = props;
  const styles = useStyles();
  return (
    <View
      role={field ? 'radiogroup' : 'tablist'}
      aria-label={field?.label}
      style={[styles.group, field && styles.choices]}
    >
      {segments.map(({ value, label, hasError }) => {
        const isSelected = value === selected;
        return (
          <Touchable
            key={value}
            testID={field ? `field-${field.name}-${value}` : `tab-${value}`}
            {...(field
              ? { role: 'radio', 'aria-checked': isSelected }
              : { role: 'tab', 'aria-selected': isSelected })}
            onPress={() => onSelect(value)}
            style={[styles.segment, field && styles.choice, isSelected && styles.selected]}
          >
            <Text variant={isSelected ? 'strong' : 'body'} tone={isSelected ? 'plain' : 'second'}>
              {label}
            </Text>
            {hasError && <Icon glyph={CircleAlert} tone="danger" size={size.iconSmall} />}
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  group: { flexDirection: 'row', gap: space.xs },
  choices: { flexWrap: 'wrap' },
  segment: {
    minHeight: size.target,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.xs,
    paddingHorizontal: space.lg,
    borderRadius: radius.full,
    borderWidth: size.border,
    borderColor: colors.border,
    backgroundColor: colors.floating,
  },
  choice: { flexGrow: 1, paddingHorizontal: space.md, borderRadius: radius.chip },
  selected: { backgroundColor: colors.selectedFill, borderColor: colors.activeIcon },
}));
