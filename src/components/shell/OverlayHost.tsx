import { usePathname } from 'expo-router';
import { type ReactNode, useEffect } from 'react';
import { BackHandler, Platform, StyleSheet, View } from 'react-native';

import { dismissOverlay, useOverlay } from '@/store/overlays';
import { useOptionalSession } from '@/store/session';

/** Draws the open dialog or menu over the screens, and hides them from screen readers meanwhile. */
export function OverlayHost({ children }: { children: ReactNode }): ReactNode {
  const overlay = useOverlay((state) => state.overlay);
  const pathname = usePathname();
  const profileId = useOptionalSession()?.profile.id;
  const isOpen = overlay !== null;

  useEffect(() => dismissOverlay, [pathname, profileId]);
  useEffect(() => {
    if (!isOpen || Platform.OS !== 'android') return;
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
      dismissOverlay();
      return true;
    });
    return () => subscription.remove();
  }, [isOpen]);

  return (
    <>
      <View
        // Else it is flattened away between overlays, and every screen is natively remounted.
        collapsable={false}
        style={[styles.screens, isOpen && styles.covered]}
        accessibilityElementsHidden={isOpen}
        importantForAccessibility={isOpen ? 'no-hide-descendants' : 'auto'}
      >
        {children}
      </View>
      {overlay && (
        <View
          key={overlay.key}
          style={StyleSheet.absoluteFill}
          onAccessibilityEscape={dismissOverlay}
        >
          {overlay.content}
        </View>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  screens: { flex: 1 },
  // On Android a gesture passes through a clear view, such as the one that closes a menu.
  covered: { pointerEvents: 'none' },
});
