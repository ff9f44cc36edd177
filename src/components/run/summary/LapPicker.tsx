import Check from 'lucide-react-native/icons/check';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import List from 'lucide-react-native/icons/list';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactNode } from 'react';

import type { Finding } from '@/lib/model/finding';
import { size, themedStyles } from '@/theme';

import { IconButton } from '../../ui/Button';
import { Row } from '../../ui/Surfaces';
import { MenuButton } from '../../ui/overlays/Menu';

interface Props {
  lap: number;
  lapCount: number;
  findings: readonly Finding[];
  onPick(lap: number): void;
}

export function LapPicker({ lap, lapCount, findings, onPick }: Props): ReactNode {
  const lapsInDoubt = new Set(findings.map(({ place }) => place?.lap));
  const items = Array.from({ length: lapCount }, (_, index) => ({
    label: `Lap ${index + 1}`,
    icon: lapsInDoubt.has(index + 1) ? TriangleAlert : Check,
    testID: `lap-${index + 1}`,
    isSelected: index + 1 === lap,
    onPress: () => onPick(index + 1),
  }));
  return (
    <Row style={useStyles().picker}>
      <IconButton
        canRepeat
        label="Earlier lap"
        icon={ChevronLeft}
        disabled={lap === 1}
        onPress={() => onPick(lap - 1)}
      />
      <MenuButton
        label={`Lap ${lap} of ${lapCount}`}
        icon={List}
        variant="bare"
        testID="lap-picker"
        items={items}
      />
      <IconButton
        canRepeat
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
