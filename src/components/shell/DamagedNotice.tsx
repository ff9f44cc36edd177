import type { ReactNode } from 'react';

import { canDeleteDamaged, checkDeleteDamaged, damageWords } from '@/lib/session/damaged';
import { acknowledgeDamage, useNewlyDamaged } from '@/store/damage';
import { storage } from '@/store/stored';

import { Button } from '../ui/Button';
import { Notice } from '../ui/Notice';
import { carryOut } from '../ui/overlays/confirm';

export function DamagedNotice(): ReactNode {
  const records = useNewlyDamaged();
  if (records.length === 0) return null;
  const remove = async (): Promise<void> => {
    if (await carryOut('delete it', checkDeleteDamaged(storage(), records))) acknowledgeDamage();
  };
  return (
    <Notice
      tone="warning"
      testID="damaged-notice"
      text={`Damaged, and left untouched: ${damageWords(records)}. The rest can be used.`}
    >
      {records.some(canDeleteDamaged) && (
        <Button label="Delete" variant="bare" testID="damaged-delete" onPress={remove} />
      )}
      <Button label="OK" variant="bare" testID="damaged-ok" onPress={acknowledgeDamage} />
    </Notice>
  );
}
