import { Fragment, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { lineWords, type RunLine } from '@/lib/mission/progress/runLine';
import type { TextVariant } from '@/theme';

import { Text } from '../ui/Text';

interface Props {
  line: RunLine;
  variant: TextVariant;
  /** For the distance and the finish time. */
  figuresVariant?: TextVariant;
  testID?: string;
}

/** Any larger, and the figures alone would fill a phone's width. */
const FITTING = { maxFontSizeMultiplier: 1.2 };

/** Where the line is too long, the name gives way and the figures stay. */
export function LineText({ line, variant, figuresVariant = variant, testID }: Props): ReactNode {
  const parts = (['name', 'distance', 'finish'] as const).filter((part) => line[part] !== '');
  return (
    <View accessible role="group" aria-label={lineWords(line)} testID={testID} style={styles.line}>
      <Text {...FITTING} variant={variant} numberOfLines={1} style={styles.whole}>
        {line.position}
      </Text>
      {parts.map((part) => (
        <Fragment key={part}>
          <Text {...FITTING} variant={figuresVariant} tone="faint" style={styles.whole}>
            {' · '}
          </Text>
          <Text
            {...FITTING}
            variant={part === 'name' ? variant : figuresVariant}
            tone={part === 'name' ? 'plain' : 'second'}
            isTabular={part !== 'name'}
            numberOfLines={1}
            style={part === 'name' ? styles.name : styles.whole}
          >
            {line[part]}
          </Text>
        </Fragment>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  line: {
    flexShrink: 1,
    flexGrow: 1,
    flexDirection: 'row',
    alignItems: 'baseline',
    overflow: 'hidden',
  },
  whole: { flexShrink: 0 },
  name: { flexShrink: 1 },
});
