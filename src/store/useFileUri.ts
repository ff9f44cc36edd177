import { useEffect, useState } from 'react';

import { logError } from '@/lib/base/diagnostics';
import { openFileUri } from '@/platform/files';

/** A stored file as an image source. Null while it opens, and where it cannot be opened. */
export function useFileUri(path: string | null, onFailure?: (path: string) => void): string | null {
  const [opened, setOpened] = useState<{ path: string; uri: string } | null>(null);
  useEffect(() => {
    if (path === null) return;
    let isCurrent = true;
    const opening = openFileUri(path).catch((error: unknown) => {
      logError('storage', 'open a file', error);
      onFailure?.(path);
    });
    void opening.then((file) => isCurrent && file && setOpened({ path, uri: file.uri }));
    return () => {
      isCurrent = false;
      void opening.then((file) => file?.release());
    };
  }, [path, onFailure]);
  return opened?.path === path ? opened.uri : null;
}
