import { type ReactNode, useState } from 'react';

import { countOf, formatBytes } from '@/lib/base/text';
import { usageWords } from '@/lib/session/gallery';
import { type OldRuns, useOldRuns, useStorageUse } from '@/store/gallery';
import { showOverlay } from '@/store/overlays';
import { useSession } from '@/store/session';

import { askToDeleteRuns } from './photoActions';
import { Button } from '../ui/Button';
import { Segments } from '../ui/Segments';
import { Text } from '../ui/Text';
import { Field } from '../ui/form/FormLayout';
import { Dialog } from '../ui/overlays/Dialog';

const AGES = [
  { value: '7', label: '7 days' },
  { value: '30', label: '30 days' },
  { value: '90', label: '90 days' },
  { value: '365', label: '1 year' },
] as const;
const AGE_FIELD = { name: 'ageDays', label: 'Delete runs older than' };

function oldRunWords(old: OldRuns): string {
  if (old.runIds.length === 0) return 'No finished run is that old.';
  return `${countOf(old.runIds.length, 'run')} with ${usageWords(old)}. Manual captures and reference photos stay.`;
}

function StorageDialog({ close }: { close(): void }): ReactNode {
  const session = useSession();
  const [ageDays, setAgeDays] = useState<(typeof AGES)[number]['value']>('30');
  const used = useStorageUse();
  const freeBytes = used.data?.freeBytes ?? null;
  const free = freeBytes === null ? '' : ` ${formatBytes(freeBytes)} is free on this device.`;
  const usedWords = used.data && `${session.profile.name} has ${usageWords(used.data)}.${free}`;
  const old = useOldRuns(Number(ageDays));
  const runs = old.data?.runIds.length ? old.data : null;
  const actions = (
    <>
      <Button label="Close" testID="dialog-cancel" onPress={close} />
      <Button
        label={runs ? `Delete ${countOf(runs.runIds.length, 'run')}…` : 'Delete runs…'}
        variant="danger"
        testID="delete-old-runs"
        disabled={!runs}
        onPress={() => runs && askToDeleteRuns(runs.runIds)}
      />
    </>
  );
  return (
    <Dialog title="Storage" actions={actions} isWide>
      <Text testID="storage-used">{usedWords ?? used.error?.message ?? 'Counting…'}</Text>
      <Field {...AGE_FIELD}>
        <Segments segments={AGES} selected={ageDays} onSelect={setAgeDays} field={AGE_FIELD} />
      </Field>
      <Text variant="secondary" tone="second" testID="old-runs">
        {old.data ? oldRunWords(old.data) : (old.error?.message ?? 'Counting…')}
      </Text>
    </Dialog>
  );
}

export function showStorageDialog(): Promise<void> {
  return showOverlay((close) => <StorageDialog close={close} />);
}
