import Check from 'lucide-react-native/icons/check';
import type { ReactNode } from 'react';
import { type FieldValues, useController } from 'react-hook-form';

import { radius, size, space, themedStyles } from '@/theme';

import { Icon } from '../ui/Icon';
import { Row } from '../ui/Surfaces';
import { Text } from '../ui/Text';
import { Touchable } from '../ui/Touchable';
import { Field } from '../ui/form/FormLayout';
import type { FieldBinding } from '../ui/form/TextField';

const DAYS = ['Mon', 'Tue', 'Wed', 'Thu', 'Fri', 'Sat', 'Sun'];

export function WeekdaysField<Values extends FieldValues, Output>({
  control,
  name,
  label,
}: FieldBinding<Values, Output>): ReactNode {
  const { field, fieldState } = useController({ control, name });
  const value: number[] = field.value;
  const styles = useStyles();
  return (
    <Field name={name} label={label} error={fieldState.error?.message}>
      <Row style={styles.days}>
        {DAYS.map((dayName, index) => {
          const day = (index + 1) % DAYS.length;
          const isOn = value.includes(day);
          return (
            <Touchable
              key={dayName}
              role="switch"
              aria-checked={isOn}
              testID={`field-weekdays-${day}`}
              onPress={() =>
                field.onChange(isOn ? value.filter((other) => other !== day) : [...value, day])
              }
              style={[styles.day, isOn && styles.on]}
            >
              {isOn && <Icon glyph={Check} tone="primary" size={size.iconSmall} />}
              <Text variant={isOn ? 'strong' : 'body'} tone={isOn ? 'plain' : 'second'}>
                {dayName}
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
