import { useCallback, useState } from 'react';

import { currentSession } from './session';
import { useFileUri } from './useFileUri';

type Trouble = { path: string; stage: 'fetching' | 'fetched' | 'missing' };

/** A photo's file as an image source. One that is not here is asked of the robot's runner, once. */
export function usePhotoUri(
  id: string,
  path: string,
): { uri: string | null; isMissing: boolean; onError(): void } {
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
  const uri = useFileUri(stage === null || wasFetched ? path : null, onError);
  return { uri, isMissing: stage === 'missing', onError };
}
