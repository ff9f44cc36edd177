import { keepLog } from '@/lib/session/keepLog';
import { openSessions } from '@/lib/session/sessions';
import { dial } from '@/platform/dial';
import { imaging } from '@/platform/imaging';
import { keyValues } from '@/platform/keyValues';
import { watchForeground, watchNetwork } from '@/platform/lifecycle';
import { forgetSharedFiles } from '@/platform/sharing';
import { watchUncaught } from '@/platform/uncaught';

import { usePreferences } from './preferences';
import { bindSessions, currentSession } from './session';
import { openStorage } from './stored';
import { attempt } from './toasts';
import { reportUncaught } from './uncaught';

/** Gives `lib/session` this device, and the screens its sessions. */
export async function startUp(): Promise<void> {
  watchUncaught(reportUncaught);
  const [storage] = await Promise.all([
    openStorage(),
    usePreferences.persist.rehydrate(),
    keepLog(keyValues),
  ]);
  await attempt('remove the shared files', async () => forgetSharedFiles());
  const { lastProfileId } = usePreferences.getState();
  const device = { storage, keyValues, dial, imaging };
  const sessions = await openSessions(device, lastProfileId);
  const remember = (): void =>
    void usePreferences.setState({ lastProfileId: currentSession()?.profile.id ?? null });
  bindSessions(sessions);
  // At a first start this also stores the new install id.
  remember();
  sessions.current.subscribe(remember);

  watchNetwork(() => currentSession()?.robot.connection.retry());
  watchForeground((isInForeground) => currentSession()?.robot.setInForeground(isInForeground));
}
