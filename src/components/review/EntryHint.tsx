import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { photoProblem } from '@/lib/capture/photoProblem';
import { instrumentWords } from '@/lib/mission/findings/findingWords';
import { changeWords, limitWords, quantityWords } from '@/lib/model/reading';
import { type Assessment, assess, type Observation } from '@/lib/readings/observations';
import { size, space } from '@/theme';

import { Icon } from '../ui/Icon';
import { Row } from '../ui/Surfaces';
import { Text } from '../ui/Text';

function usualHint({ change, scale }: Assessment): string {
  if (change === 0) return 'Same as last time';
  if (change !== null) return `${quantityWords(changeWords(change), scale.unit)} since last time`;
  if (scale.expected !== '') return `Expected: ${scale.expected}`;
  return limitWords(scale) && `Limits: ${limitWords(scale)}`;
}

function warningOf({ photo }: Observation, { alert }: Assessment): string | undefined {
  const problem = photoProblem(photo);
  const isUnsure = problem?.code === 'notRead' || problem?.code === 'possiblyOut';
  return isUnsure ? instrumentWords(problem) : alert?.words;
}

interface Props {
  observation: Observation;
  error: string | null;
}

/** What to make of the reading as it stands, so that a slip shows before it is saved. */
export function EntryHint({ observation, error }: Props): ReactNode {
  const assessment = assess(observation);
  const problem = error ?? warningOf(observation, assessment);
  const tone = error ? 'danger' : problem ? 'warning' : 'second';
  const reader = !error && assessment.reading?.reader === 'app' && 'Read by the app';
  return (
    <Row aria-live="polite" style={styles.hint}>
      {problem !== undefined && <Icon glyph={TriangleAlert} tone={tone} size={size.iconSmall} />}
      <Text
        variant="secondary"
        tone={tone}
        testID={error ? 'error-reading' : 'reading-hint'}
        style={styles.words}
      >
        {[reader, problem ?? usualHint(assessment)].filter(Boolean).join(' · ')}
      </Text>
    </Row>
  );
}

const styles = StyleSheet.create({
  hint: { minHeight: size.icon, gap: space.xs, paddingHorizontal: space.xs },
  words: { flex: 1 },
});
