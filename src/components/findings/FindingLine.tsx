import type { ComponentProps, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { placeWords, problemWords } from '@/lib/mission/findings/findingWords';
import type { Finding } from '@/lib/model/finding';

import { Text } from '../ui/Text';

interface Props extends Pick<ComponentProps<typeof Text>, 'variant'> {
  finding: Finding;
}

/** On one line, where a long name gives way to what is wrong. */
export function FindingLine({ finding, variant }: Props): ReactNode {
  const place = placeWords(finding);
  return (
    <View style={styles.line}>
      {place !== '' && (
        <Text variant={variant} numberOfLines={1} style={styles.place}>
          {place}
        </Text>
      )}
      <Text variant={variant} numberOfLines={1} style={styles.problem}>
        {`${place && ': '}${problemWords(finding)}`}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  line: { flexDirection: 'row' },
  place: { flexShrink: 0, maxWidth: '40%' },
  problem: { flex: 1 },
});
