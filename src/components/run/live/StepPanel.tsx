import Check from 'lucide-react-native/icons/check';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import type { ReactNode } from 'react';

import { isStuck } from '@/lib/mission/progress/activity';
import type { RunOutline } from '@/lib/mission/view/runView';
import { useAttemptActivity } from '@/store/run';
import { radius, size, space, themedStyles, useBreakpoints, useColors } from '@/theme';

import { useOrders } from './useOrders';
import { showStuck } from '../../stuck/showStuck';
import { Button } from '../../ui/Button';
import { Icon } from '../../ui/Icon';
import { Text } from '../../ui/Text';
import { Touchable } from '../../ui/Touchable';

const SHORT_PROMPT = 40;

function Prompt({ run, prompt }: { run: RunOutline; prompt: string }): ReactNode {
  const send = useOrders(run);
  const styles = useStyles();
  const { onPrimary: color } = useColors();
  return (
    <Touchable
      testID="wait-confirm"
      style={styles.prompt}
      onPress={() => send({ type: 'confirmPrompt' })}
    >
      <Icon glyph={Check} color={color} size={size.iconLarge} />
      <Text
        variant={prompt.length > SHORT_PROMPT ? 'section' : 'title'}
        role="alert"
        style={[styles.words, { color }]}
      >
        {prompt}
      </Text>
      <Text variant="secondary" style={{ color }}>
        Tap when done
      </Text>
    </Touchable>
  );
}

/** The map or the camera, and what the active step wants of the operator. On a phone a prompt takes their place. */
export function StepPanel({ run, children }: { run: RunOutline; children: ReactNode }): ReactNode {
  const { isShort } = useBreakpoints();
  const activity = useAttemptActivity();
  const isAsking = activity?.phase === 'waitingForPerson';
  return (
    <>
      {!(isAsking && isShort) && children}
      {isAsking && <Prompt run={run} prompt={activity.prompt} />}
      {isStuck(activity) && (
        <Button
          label="Why is it stuck?"
          icon={CircleAlert}
          variant="floating"
          testID="why-stuck"
          onPress={() => showStuck()}
        />
      )}
    </>
  );
}

const useStyles = themedStyles((colors) => ({
  prompt: {
    flexGrow: 1,
    flexShrink: 1,
    minHeight: size.target,
    overflow: 'hidden',
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.xxs,
    padding: space.sm,
    borderRadius: radius.card,
    backgroundColor: colors.primary,
  },
  words: { textAlign: 'center' },
}));
