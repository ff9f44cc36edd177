import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactNode } from 'react';

import { size, themedStyles } from '@/theme';

import { Button } from '../../ui/Button';
import { Row } from '../../ui/Surfaces';
import { Text } from '../../ui/Text';

interface Props {
  lap: number;
  lapCount: number;
  onPick(lap: number): void;
}

export function LapPicker({ lap, lapCount, onPick }: Props): ReactNode {
  const look = { hidesLabel: 'always', variant: 'bare' } as const;
  return (
    <Row style={useStyles().picker}>
      <Button
        {...look}
        label="Earlier lap"
        icon={ChevronLeft}
        disabled={lap === 1}
        onPress={() => onPick(lap - 1)}
      />
      <Text variant="strong" isTabular>{`Lap ${lap} of ${lapCount}`}</Text>
      <Button
        {...look}
        label="Later lap"
        icon={ChevronRight}
        disabled={lap === lapCount}
        onPress={() => onPick(lap + 1)}
      />
    </Row>
  );
}

const useStyles = themedStyles((colors) => ({
  picker: {
    justifyContent: 'space-between',
    borderBottomWidth: size.border,
    borderBottomColor: colors.divider,
  },
}));
