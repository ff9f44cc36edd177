import { useCallback, useEffect, useState } from 'react';

import { isJoined } from '@/lib/session/onboard/runnerLink';

import { currentSession, useOptionalSession } from './session';
import { useFileUri } from './useFileUri';

type Trouble = { path: string; stage: 'fetching' | 'fetched' | 'missing' };

/** A photo's file as an image source. One that is not here is asked of the robot's runner. */
export function usePhotoUri(
  id: string,
  path: string,
): { uri: string | null; isMissing: boolean; mayBeOnRobot: boolean; onError(): void } {
  const [trouble, setTrouble] = useState<Trouble | null>(null);
  const stage = trouble?.path === path ? trouble.stage : null;
  const wasFetched = stage === 'fetched';
  const onError = useCallback(() => {
    const sync = currentSession()?.sync;
    if (!sync || wasFetched) return setTrouble({ path, stage: 'missing' });
    setTrouble({ path, stage: 'fetching' });
    void sync
      .fetchPhoto(id)
      .then((isHere) => setTrouble({ path, stage: isHere ? 'fetched' : 'missing' }));
  }, [id, path, wasFetched]);
  const session = useOptionalSession();
  const mayBeOnRobot =
    stage === 'missing' && !!session && isJoined(session.runnerLink.standing.getState());
  // It can still come: when the runner is heard again, or with the recent photos.
  useEffect(() => {
    if (!session || !mayBeOnRobot) return;
    const tryAgain = (): void => setTrouble(null);
    const subscriptions = [
      session.runnerLink.standing.subscribe(tryAgain),
      session.storage.db.onChange((kinds) => void (kinds.includes('photos') && tryAgain())),
    ];
    return () => subscriptions.forEach((stop) => stop());
  }, [session, mayBeOnRobot]);
  const uri = useFileUri(stage === null || wasFetched ? path : null, onError);
  return { uri, isMissing: stage === 'missing', mayBeOnRobot, onError };
}
