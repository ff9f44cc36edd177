import Check from 'lucide-react-native/icons/check';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import type { ReactNode } from 'react';

import { isStuck } from '@/lib/mission/progress/activity';
import { useAttemptActivity } from '@/store/run';
import { radius, size, space, themedStyles, useColors } from '@/theme';

import { showStuck } from '../../stuck/showStuck';
import { Button } from '../../ui/Button';
import { Icon } from '../../ui/Icon';
import { Text } from '../../ui/Text';
import { Touchable } from '../../ui/Touchable';

/** What the active step wants of the operator, if anything. */
export function StepPanel(): ReactNode {
  const styles = useStyles();
  const { onPrimary: color } = useColors();
  const activity = useAttemptActivity();
  if (isStuck(activity)) {
    return (
      <Button
        label="Why is it stuck?"
        icon={CircleAlert}
        variant="floating"
        testID="why-stuck"
        onPress={() => showStuck()}
      />
    );
  }
  if (activity?.phase !== 'waitingForPerson') return null;
  return (
    <Touchable testID="wait-confirm" style={styles.prompt} onPress={activity.confirm}>
      <Icon glyph={Check} color={color} size={size.iconLarge} />
      <Text variant="section" role="alert" numberOfLines={4} style={[styles.words, { color }]}>
        {activity.prompt}
      </Text>
      <Text variant="secondary" style={{ color }}>
        Tap when done
      </Text>
    </Touchable>
  );
}

const useStyles = themedStyles((colors) => ({
  prompt: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.xxs,
    padding: space.sm,
    borderRadius: radius.card,
    backgroundColor: colors.primary,
  },
  words: { textAlign: 'center' },
}));
