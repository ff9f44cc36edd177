import Check from 'lucide-react-native/icons/check';
import type { ReactNode } from 'react';

import { radius, size, space, themedStyles } from '@/theme';

import { Icon } from '../ui/Icon';
import { Row } from '../ui/Surfaces';
import { Text } from '../ui/Text';
import { Touchable } from '../ui/Touchable';
import { Field } from '../ui/form/FormLayout';

const DAYS = ['Mon', 'Tue', 'Wed', 'Thu', 'Fri', 'Sat', 'Sun'];

interface Props {
  value: readonly number[];
  error?: string;
  onChange(weekdays: number[]): void;
}

export function WeekdaysField({ value, error, onChange }: Props): ReactNode {
  const styles = useStyles();
  return (
    <Field name="weekdays" label="On these days" error={error}>
      <Row style={styles.days}>
        {DAYS.map((name, index) => {
          const day = (index + 1) % DAYS.length;
          const isOn = value.includes(day);
          return (
            <Touchable
              key={name}
              role="switch"
              aria-checked={isOn}
              testID={`field-weekdays-${day}`}
              onPress={() =>
                onChange(isOn ? value.filter((other) => other !== day) : [...value, day])
              }
              style={[styles.day, isOn && styles.on]}
            >
              {isOn && <Icon glyph={Check} tone="primary" size={size.iconSmall} />}
              <Text variant={isOn ? 'strong' : 'body'} tone={isOn ? 'plain' : 'second'}>
                {name}
              </Text>
            </Touchable>
          );
        })}
      </Row>
    </Field>
  );
}

const useStyles = themedStyles((colors) => ({
  days: { flexWrap: 'wrap', gap: space.xs },
  day: {
    flexGrow: 1,
    flexBasis: size.target + space.lg,
    minHeight: size.target,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.xs,
    borderRadius: radius.chip,
    borderWidth: size.border,
    borderColor: colors.border,
  },
  on: { backgroundColor: colors.selectedFill, borderColor: colors.activeIcon },
}));
