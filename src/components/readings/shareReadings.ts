import { missionTable } from '@/lib/report/missionTable';
import { storage } from '@/store/stored';
import { attempt } from '@/store/toasts';

import { share } from '../shell/systemSheets';

export function shareReadings(missionId: string): Promise<boolean> {
  return attempt('export the readings', async () =>
    share(await missionTable(storage(), missionId)),
  );
}
