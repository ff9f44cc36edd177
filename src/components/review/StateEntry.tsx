import ArrowRight from 'lucide-react-native/icons/arrow-right';
import Check from 'lucide-react-native/icons/check';
import type { ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import { assess } from '@/lib/readings/observations';
import { space } from '@/theme';

import { EntryHint } from './EntryHint';
import type { Reviewing } from './useReviewing';
import { Button } from '../ui/Button';

interface Props {
  reviewing: Reviewing;
  states: readonly string[];
}

/** For a lamp or a lever. One tap saves the state and goes on. */
export function StateEntry({ reviewing, states }: Props): ReactNode {
  const { shown, isLast, goOn } = reviewing;
  const current = assess(shown).reading?.value;
  return (
    <View style={styles.entry}>
      <EntryHint observation={shown} error={null} />
      <ScrollView contentContainerStyle={styles.states}>
        {states.map((state) => (
          <Button
            key={state}
            label={state}
            icon={state === current ? Check : undefined}
            variant={state === current ? 'primary' : 'secondary'}
            testID="review-state"
            onPress={() => goOn({ reading: state })}
            style={styles.state}
          />
        ))}
      </ScrollView>
      <Button
        label={isLast ? 'Done' : 'Skip'}
        icon={isLast ? undefined : ArrowRight}
        variant="floating"
        testID="review-save"
        onPress={() => goOn()}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  entry: { flex: 1, gap: space.xs, padding: space.sm },
  states: { flexGrow: 1, gap: space.xs },
  state: { flexGrow: 1 },
});
