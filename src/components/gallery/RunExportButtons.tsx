import FileArchive from 'lucide-react-native/icons/file-archive';
import FileText from 'lucide-react-native/icons/file-text';
import Hourglass from 'lucide-react-native/icons/hourglass';
import type { ReactNode } from 'react';

import { runArchive } from '@/lib/report/archive';
import { runPage } from '@/lib/report/page';
import { storage } from '@/store/stored';
import { useBusy } from '@/store/useBusy';

import { share } from '../shell/systemSheets';
import { Button, type ButtonProps } from '../ui/Button';

const EXPORTS = [
  { label: 'Report', name: 'report', icon: FileText, testID: 'export-report', make: runPage },
  {
    label: 'Photos ZIP',
    name: 'ZIP of the photos',
    icon: FileArchive,
    testID: 'export-archive',
    make: runArchive,
  },
];

interface Props extends Pick<ButtonProps, 'variant' | 'hidesLabel' | 'style'> {
  runId: string;
}

/** Two buttons, for the caller's own row. */
export function RunExportButtons({ runId, ...look }: Props): ReactNode {
  const [busyWith, perform] = useBusy();
  return EXPORTS.map(({ label, name, icon, testID, make }) => {
    const what = `make the ${name}`;
    return (
      <Button
        key={label}
        {...look}
        label={busyWith === what ? 'Preparing…' : label}
        icon={busyWith === what ? Hourglass : icon}
        testID={testID}
        disabled={busyWith !== null}
        onPress={() => perform(what, async () => share(await make(storage(), runId)))}
      />
    );
  });
}
