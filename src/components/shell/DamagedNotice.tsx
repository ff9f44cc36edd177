import type { ReactNode } from 'react';

import { countOf } from '@/lib/base/text';
import { acknowledgeDamage, useNewlyDamaged } from '@/store/damage';

import { Button } from '../ui/Button';
import { Notice } from '../ui/Notice';

export function DamagedNotice(): ReactNode {
  const kinds = useNewlyDamaged().map(({ kind }) => kind);
  if (kinds.length === 0) return null;
  const counts = [...new Set(kinds)].map((kind) =>
    countOf(kinds.filter((other) => other === kind).length, kind),
  );
  return (
    <Notice
      tone="warning"
      testID="damaged-notice"
      text={`Damaged, and left untouched: ${counts.join(', ')}. The rest can be used.`}
    >
      <Button label="OK" variant="bare" testID="damaged-ok" onPress={acknowledgeDamage} />
    </Notice>
  );
}
