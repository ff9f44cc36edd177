import { useIsFocused } from 'expo-router';
import KeyboardOff from 'lucide-react-native/icons/keyboard-off';
import type { ReactNode } from 'react';
import { Keyboard, View } from 'react-native';

import { size, space, themedStyles } from '@/theme';

import { Banners } from './Banners';
import { ActionsUnderBar, TitleBar, type TitleBarProps } from './TitleBar';
import { Button } from '../ui/Button';
import { useRoom } from '../ui/useRoom';

interface Props extends TitleBarProps {
  /** Keeps the content, and so its scroll position, while another screen covers this one. */
  staysMounted?: boolean;
  /** Usually a `Card`, or `Columns` of them. */
  children: ReactNode;
}

/**
 * A bar over cards. A covered screen draws nothing, so it costs nothing. Over a phone's keyboard
 * the bar gives its height to the cards, which move aside for Stop.
 */
export function Screen({ staysMounted, children, ...bar }: Props): ReactNode {
  const styles = useStyles();
  const isFocused = useIsFocused();
  const { insets, isCramped } = useRoom();
  return (
    <View style={styles.page}>
      <View style={[styles.room, insets]}>
        {isFocused && !isCramped && <TitleBar {...bar} />}
        <View style={[styles.body, isCramped && styles.besideStop]}>
          {isFocused && <Banners />}
          {isFocused && !isCramped && <ActionsUnderBar actions={bar.actions} />}
          {(isFocused || staysMounted) && children}
        </View>
        {isFocused && isCramped && (
          <Button
            label="Hide"
            aria-label="Hide the keyboard"
            icon={KeyboardOff}
            testID="hide-keyboard"
            onPress={() => Keyboard.dismiss()}
            style={styles.underStop}
          />
        )}
      </View>
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  page: { flex: 1, backgroundColor: colors.page },
  room: { position: 'absolute' },
  body: { flex: 1, gap: space.sm, padding: space.sm, paddingTop: 0 },
  besideStop: { paddingTop: space.sm, paddingRight: size.stopStrip },
  underStop: { position: 'absolute', right: space.sm, bottom: space.sm, width: size.stopWidth },
}));
