import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { assess, type Observation, unsureLabel } from '@/lib/readings/observations';
import { size, space } from '@/theme';

import { VERDICT_LOOKS } from './VerdictButtons';
import { Icon } from '../ui/Icon';
import { Row } from '../ui/Surfaces';
import { Text } from '../ui/Text';

/** A photo's verdict, reading and note, for under its thumbnail. */
export function ReviewLine({ observation }: { observation: Observation }): ReactNode {
  const { verdict, note } = observation.photo;
  const { words: reading, alert } = assess(observation);
  const unsure = unsureLabel(observation);
  const [words, isWarning] = [reading || (unsure ?? ''), !!(alert ?? unsure)];
  return (
    <Row style={styles.line}>
      {verdict && <Icon {...VERDICT_LOOKS[verdict]} size={size.iconSmall} />}
      {isWarning && <Icon glyph={TriangleAlert} tone="warning" size={size.iconSmall} />}
      <Text variant="secondary" numberOfLines={1} style={styles.words}>
        {words !== '' && (
          <Text variant="strong" tone={isWarning ? 'warning' : 'plain'}>{`${words} `}</Text>
        )}
        {note}
      </Text>
    </Row>
  );
}

const styles = StyleSheet.create({
  line: { flexGrow: 1, flexShrink: 1, gap: space.xs },
  words: { flexShrink: 1 },
});
