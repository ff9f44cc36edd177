import Share from 'lucide-react-native/icons/share';
import type { ReactNode } from 'react';

import { type LogEntry, readLog } from '@/lib/base/diagnostics';
import type { HealthReport } from '@/lib/robot/health/health';
import { fileOfLog } from '@/lib/session/connection';
import { showOverlay } from '@/store/overlays';
import type { Session } from '@/store/session';
import { attempt } from '@/store/toasts';

import { share } from '../shell/systemSheets';
import { Button } from '../ui/Button';
import { Text } from '../ui/Text';
import { Dialog } from '../ui/overlays/Dialog';

/** Drawing more would hold up Stop. The shared file has them all. */
const ENTRIES_SHOWN = 200;

const WHEN = new Intl.DateTimeFormat(undefined, {
  month: 'short',
  day: 'numeric',
  hour: '2-digit',
  minute: '2-digit',
  second: '2-digit',
  hour12: false,
});

function LogLines({ entries }: { entries: readonly LogEntry[] }): ReactNode {
  return (
    <Text variant="mono" selectable testID="log">
      {entries.map(({ at, area, text }) => `${WHEN.format(at)}  ${area}  ${text}`).join('\n')}
    </Text>
  );
}

export function showLog(session: Session, report: HealthReport): Promise<void> {
  const entries = readLog().slice(-ENTRIES_SHOWN).reverse();
  return showOverlay((close) => (
    <Dialog
      title="Log, newest first"
      isWide
      actions={
        <>
          <Button
            label="Share"
            icon={Share}
            testID="check-share-log"
            onPress={() => attempt('share the log', () => share(fileOfLog(session, report)))}
          />
          <Button label="Close" variant="primary" testID="dialog-confirm" onPress={close} />
        </>
      }
    >
      <LogLines entries={entries} />
    </Dialog>
  ));
}
