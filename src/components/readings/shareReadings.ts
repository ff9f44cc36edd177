import { missionTable } from '@/lib/report/missionTable';
import { storage } from '@/store/stored';
import { attempt } from '@/store/toasts';

import { share } from '../shell/systemSheets';
import { CanceledError, withProgress } from '../ui/overlays/withProgress';

export function shareReadings(missionId: string): Promise<boolean> {
  return attempt('export the readings', async () => {
    const file = await missionTable(storage(), missionId);
    await share({
      ...file,
      writeTo: (append) =>
        withProgress('Gathering the readings', (onProgress) => file.writeTo(append, onProgress)),
    }).catch((error: unknown) => {
      if (!(error instanceof CanceledError)) throw error;
    });
  });
}
