import { reconcilePhotos } from '@/lib/capture/reconcile';
import { findProfile } from '@/lib/db/profiles';
import { removeOrphanedProfileFiles } from '@/lib/session/deleteProfile';
import { watchForeground, watchNetwork } from '@/platform/lifecycle';
import { forgetSharedFiles } from '@/platform/sharing';

import { usePreferences } from './preferences';
import { sessionStore, switchSession } from './session';
import { openStorage } from './stored';
import { attempt } from './toasts';
import { tidyWhileAtRest } from './upkeep';

/** Opens the stored data, tidies what a kill left behind, and reconnects to the last robot. */
export async function startUp(): Promise<void> {
  const [storage] = await Promise.all([openStorage(), usePreferences.persist.rehydrate()]);
  await attempt('check the stored files', async () => {
    forgetSharedFiles();
    await removeOrphanedProfileFiles(storage);
    await reconcilePhotos(storage);
  });
  const { lastProfileId } = usePreferences.getState();
  await switchSession(lastProfileId === null ? null : await findProfile(storage.db, lastProfileId));

  tidyWhileAtRest(storage);
  watchNetwork(() => sessionStore.getState().session?.robot.connection.retry());
  watchForeground((isInForeground) =>
    sessionStore.getState().session?.robot.setInForeground(isInForeground),
  );
}
