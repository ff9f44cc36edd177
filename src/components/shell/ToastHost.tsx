import { usePathname } from 'expo-router';
import { type ReactNode, useEffect } from 'react';
import { AccessibilityInfo, View } from 'react-native';

import { systemClock } from '@/lib/base/time/clock';
import { useCameraChoices } from '@/store/camera';
import { useOverlay } from '@/store/overlays';
import { dropOldGoodNews, useToast } from '@/store/toasts';
import {
  radius,
  SchemeContext,
  size,
  space,
  themedStyles,
  useBreakpoints,
  useColors,
} from '@/theme';

import { Text } from '../ui/Text';
import { Touchable } from '../ui/Touchable';
import { useRoom } from '../ui/useRoom';

const SHOWN_MS = 3200;
const LONG_SHOWN_MS = 8000;

/** Touches pass through a toast, but for its link. It moves into the bar for a dialog, and off what is being taught. */
export function ToastHost(): ReactNode {
  const styles = useStyles();
  const colors = useColors();
  const { insets } = useRoom();
  const { isStacked } = useBreakpoints();
  const hasOverlay = useOverlay(({ overlay }) => overlay !== null);
  const isTeaching = useCameraChoices(({ teachSession }) => teachSession !== null);
  const toast = useToast((state) => state.toast);
  useEffect(() => {
    if (!toast) return;
    AccessibilityInfo.announceForAccessibility(toast.text);
    const shownMs = toast.tone === 'danger' || toast.link ? LONG_SHOWN_MS : SHOWN_MS;
    return systemClock.after(shownMs, () => useToast.setState({ toast: null }));
  }, [toast]);
  const pathname = usePathname();
  useEffect(() => dropOldGoodNews(), [pathname]);
  if (!toast) return null;
  const isInBar = hasOverlay || (isTeaching && pathname === '/camera');
  const { text, tone = 'success', link } = toast;
  const clearOfStick = isStacked ? styles.overStick : styles.besideStick;
  return (
    <View style={[styles.place, insets, isInBar ? styles.inBar : clearOfStick]}>
      <SchemeContext value="dark">
        <View style={[styles.toast, { borderColor: colors[tone] }]}>
          <Text
            variant="strong"
            tone={tone}
            role="status"
            testID="toast"
            numberOfLines={isInBar ? 2 : undefined}
            style={[styles.text, isInBar && styles.tight]}
          >
            {text}
          </Text>
          {link && (
            <Touchable role="link" testID="toast-link" onPress={link.onPress} style={styles.link}>
              <Text variant="strong" tone="primary">
                {link.label}
              </Text>
            </Touchable>
          )}
        </View>
      </SchemeContext>
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  place: {
    position: 'absolute',
    justifyContent: 'flex-end',
    alignItems: 'center',
    pointerEvents: 'box-none',
  },
  besideStick: { paddingHorizontal: size.joystick + space.lg, paddingBottom: size.bar + space.xs },
  overStick: { paddingHorizontal: space.sm, paddingBottom: size.tabletJoystick + space.lg },
  inBar: {
    height: size.bar - space.xs,
    justifyContent: 'center',
    paddingLeft: space.sm,
    paddingRight: size.stopStrip,
  },
  toast: {
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    borderRadius: radius.button,
    borderWidth: size.border,
    backgroundColor: colors.toast,
    pointerEvents: 'box-none',
  },
  text: {
    flexShrink: 1,
    paddingHorizontal: space.lg,
    paddingVertical: space.sm,
    pointerEvents: 'none',
  },
  tight: { paddingVertical: space.xs },
  link: { minHeight: size.target, justifyContent: 'center', paddingRight: space.lg },
}));
