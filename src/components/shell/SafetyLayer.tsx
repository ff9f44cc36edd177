import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { useSafetyBox } from '@/store/overlays';
import { useOptionalSession } from '@/store/session';
import { useUncaught } from '@/store/uncaught';
import { size, space, useBreakpoints } from '@/theme';

import { SafetyNotice } from './SafetyNotice';
import { Contained } from './Trouble';
import { CountdownNotice } from '../schedule/CountdownNotice';
import { IconButton } from '../ui/Button';
import { Notice } from '../ui/Notice';
import { useRoom } from '../ui/useRoom';

const MAX_CHARACTERS = 120;

function UncaughtNotice(): ReactNode {
  const { text } = useUncaught();
  if (text === null) return null;
  return (
    <Notice testID="fault-notice" tone="danger" text={text.slice(0, MAX_CHARACTERS)}>
      <IconButton
        label="Dismiss"
        icon={X}
        testID="fault-dismiss"
        onPress={() => useUncaught.setState({ text: null })}
      />
    </Notice>
  );
}

/** Drawn once, over every screen, dialog and error, which leave room for what it measures. */
export function SafetyLayer(): ReactNode {
  const session = useOptionalSession();
  const { insets, isCramped } = useRoom();
  const room = useWindowDimensions().width - insets.left - insets.right - size.stopStrip - space.sm;
  const top = isCramped ? space.sm : size.bar;
  // A screen's chips stay beside them, so that a notice does not move a goal's Cancel.
  const besideChips = Math.min(size.dialog, room - size.leastChips - space.sm);
  const maxWidth = useBreakpoints().isStacked ? room : besideChips;
  return (
    <View
      style={[
        styles.layer,
        { top: insets.top + top, right: insets.right + size.stopStrip, maxWidth },
      ]}
      onLayout={({ nativeEvent: { layout } }) => {
        const { width, height } = layout;
        const box = { height, bottom: top + height, reach: size.stopStrip + width };
        useSafetyBox.setState({ box: height > 0 ? box : null });
      }}
    >
      {session && (
        <Contained>
          <SafetyNotice />
        </Contained>
      )}
      {session && (
        <Contained>
          <CountdownNotice />
        </Contained>
      )}
      <UncaughtNotice />
    </View>
  );
}

const styles = StyleSheet.create({
  layer: { position: 'absolute', gap: space.xs, pointerEvents: 'box-none' },
});
