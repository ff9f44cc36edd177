import type { ReactNode } from 'react';
import { KeyboardAvoidingView, ScrollView, StyleSheet, View } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';

import { radius, size, space, themedStyles } from '@/theme';

import { Text } from '../Text';

interface Props {
  title: string;
  children?: ReactNode;
  /** Buttons, the main one last. One of them closes the dialog: a tap outside it does not. */
  actions: ReactNode;
  isWide?: boolean;
}

/** Show it with `showOverlay`. It is a plain view, since a native modal would cover Stop. */
export function Dialog({ title, children, actions, isWide }: Props): ReactNode {
  const styles = useStyles();
  return (
    <KeyboardAvoidingView behavior="padding" style={[StyleSheet.absoluteFill, styles.backdrop]}>
      <SafeAreaView style={styles.area}>
        <View role="dialog" aria-label={title} style={[styles.dialog, isWide && styles.wide]}>
          <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.body}>
            <Text variant="section" role="heading">
              {title}
            </Text>
            {children}
          </ScrollView>
          <View style={styles.actions}>{actions}</View>
        </View>
      </SafeAreaView>
    </KeyboardAvoidingView>
  );
}

const useStyles = themedStyles((colors) => ({
  backdrop: { backgroundColor: colors.backdrop },
  area: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    paddingVertical: space.sm,
    paddingHorizontal: size.stopWidth + space.lg,
  },
  dialog: {
    width: '100%',
    maxWidth: size.dialog,
    flexShrink: 1,
    backgroundColor: colors.card,
    borderColor: colors.border,
    borderWidth: size.border,
    borderRadius: radius.card,
  },
  wide: { maxWidth: size.wideDialog },
  body: { padding: space.lg, paddingBottom: space.xs, gap: space.sm },
  actions: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'flex-end',
    gap: space.sm,
    padding: space.md,
  },
}));
