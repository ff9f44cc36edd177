import { router } from 'expo-router';
import Columns2 from 'lucide-react-native/icons/columns-2';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import type { Viewing } from '@/store/viewing';

import { MenuButton, type MenuItem } from '../../ui/overlays/Menu';

export type Comparison = keyof Viewing['others'] | null;

const WORDS = {
  previous: { short: 'vs previous', offered: 'With the previous run', lacking: 'No earlier photo' },
  reference: { short: 'vs reference', offered: 'With the reference', lacking: 'No reference' },
};

interface Props {
  stepId: string;
  others: Viewing['others'];
  chosen: Comparison;
  onChoose(comparison: Comparison): void;
}

export function CompareButton({ stepId, others, chosen, onChoose }: Props): ReactNode {
  const choices = (['previous', 'reference'] as const).map((choice): MenuItem => ({
    label: others[choice] ? WORDS[choice].offered : WORDS[choice].lacking,
    testID: `compare-${choice}`,
    disabled: !others[choice],
    isSelected: choice === chosen,
    onPress: () => onChoose(choice),
  }));
  const alone = { label: 'By itself', testID: 'compare-off', onPress: () => onChoose(null) };
  const history = {
    label: 'Its trend and all its photos',
    testID: 'compare-all',
    onPress: () => router.push({ pathname: '/gallery', params: { stepId } }),
  };
  return (
    <MenuButton
      label={chosen ? WORDS[chosen][others[chosen] ? 'short' : 'lacking'] : 'Compare'}
      icon={Columns2}
      variant="bare"
      testID="photo-compare"
      items={[...choices, ...(chosen ? [alone] : []), history]}
      style={styles.button}
    />
  );
}

const styles = StyleSheet.create({ button: { flexShrink: 1 } });
