import ArrowRight from 'lucide-react-native/icons/arrow-right';
import Check from 'lucide-react-native/icons/check';
import Delete from 'lucide-react-native/icons/delete';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { type Key, KEY_ROWS } from '@/lib/readings/keys';
import { radius, size, space, themedStyles, useColors } from '@/theme';
import { gallerySize } from '@/theme/gallery';

import { Icon } from '../ui/Icon';
import { Text } from '../ui/Text';
import { Touchable } from '../ui/Touchable';

const SPOKEN: Partial<Record<Key, string>> = { sign: 'Minus', point: 'Point', erase: 'Erase' };
const FACES: Partial<Record<Key, string>> = { sign: '−', point: '.' };

interface Props {
  onKey(key: Key): void;
  onErased(): void;
  enterLabel: string;
  isLast: boolean;
  onEnter(): void;
}

/** The phone's own would hide the photo, and on an iPhone has no minus. */
export function Keypad({ onKey, onErased, enterLabel, isLast, onEnter }: Props): ReactNode {
  const styles = useStyles();
  const { onPrimary } = useColors();
  const key = (name: Key): ReactNode => (
    <Touchable
      key={name}
      canRepeat
      testID={`key-${name}`}
      aria-label={SPOKEN[name]}
      onPress={() => onKey(name)}
      {...(name === 'erase' && { onLongPress: onErased })}
      style={styles.key}
    >
      {name === 'erase' ? (
        <Icon glyph={Delete} size={size.iconLarge} />
      ) : (
        <Text variant="title">{FACES[name] ?? name}</Text>
      )}
    </Touchable>
  );
  return (
    <View style={styles.pad}>
      <View style={styles.digits}>
        {KEY_ROWS.map((row) => (
          <View key={row[0]} style={styles.row}>
            {row.map(key)}
          </View>
        ))}
      </View>
      <View style={styles.side}>
        {key('erase')}
        <Touchable testID="review-save" onPress={onEnter} style={[styles.key, styles.enter]}>
          <Icon glyph={isLast ? Check : ArrowRight} color={onPrimary} size={size.iconLarge} />
          <Text variant="strong" numberOfLines={1} adjustsFontSizeToFit style={styles.enterWord}>
            {enterLabel}
          </Text>
        </Touchable>
      </View>
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  pad: { flexBasis: gallerySize.keypadHeight, flexShrink: 1, flexDirection: 'row', gap: space.xs },
  digits: { flex: 3, gap: space.xs },
  side: { flex: 1.15, gap: space.xs },
  row: { flex: 1, flexDirection: 'row', gap: space.xs },
  key: {
    flexGrow: 1,
    flexBasis: 0,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.button,
    backgroundColor: colors.button,
  },
  // As high as three keys and the gaps between them.
  enter: {
    flexGrow: 3,
    flexBasis: 2 * space.xs,
    gap: space.xs,
    backgroundColor: colors.primary,
  },
  enterWord: { color: colors.onPrimary },
}));
