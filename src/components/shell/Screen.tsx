import { useIsFocused } from 'expo-router';
import type { ReactNode } from 'react';
import { KeyboardAvoidingView, View } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';

import { space, themedStyles } from '@/theme';

import { Banners } from './Banners';
import { TopBar, type TopBarProps } from './TopBar';

interface Props extends TopBarProps {
  /** Keeps the content, and so its scroll position, while another screen covers this one. */
  staysMounted?: boolean;
  /** Usually a `Card`, or `Columns` of them. */
  children: ReactNode;
}

/** A bar over cards. A covered screen draws nothing, so it costs nothing. */
export function Screen({ staysMounted, children, ...bar }: Props): ReactNode {
  const styles = useStyles();
  const isFocused = useIsFocused();
  return (
    <KeyboardAvoidingView behavior="padding" style={styles.page}>
      <SafeAreaView style={styles.page}>
        {isFocused && <TopBar {...bar} />}
        <View style={styles.body}>
          {isFocused && <Banners />}
          {(isFocused || staysMounted) && children}
        </View>
      </SafeAreaView>
    </KeyboardAvoidingView>
  );
}

const useStyles = themedStyles((colors) => ({
  page: { flex: 1, backgroundColor: colors.page },
  body: { flex: 1, gap: space.sm, padding: space.sm, paddingTop: 0 },
}));
