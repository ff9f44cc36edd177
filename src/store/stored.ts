import {
  keepPreviousData,
  QueryClient,
  useQuery,
  type UseQueryResult,
} from '@tanstack/react-query';

import { systemClock } from '@/lib/base/time/clock';
import type { Database, RecordKind } from '@/lib/db/database';
import { openDatabase } from '@/lib/db/openDatabase';
import type { Storage } from '@/lib/db/storage';
import { files } from '@/platform/files';
import { newId } from '@/platform/ids';
import { openSqlDriver, withScratch } from '@/platform/sqlite';

/** Nothing is cached past its screen, so an editor never starts from an old copy. */
export const queryClient = new QueryClient({
  defaultOptions: {
    queries: { networkMode: 'always', retry: false, staleTime: Infinity, gcTime: 0 },
  },
});

let opened: Storage | null = null;

/** Screens render only after this has resolved. */
export async function openStorage(): Promise<Storage> {
  const db = await openDatabase(await openSqlDriver());
  db.onChange((changes) => {
    void queryClient.invalidateQueries({
      predicate: ({ queryKey: [kinds] }) =>
        changes.some((kind) => (kinds as RecordKind[]).includes(kind)),
    });
  });
  opened = { db, files, clock: systemClock, newId, withScratch };
  return opened;
}

export function storage(): Storage {
  if (!opened) throw new Error('Storage is not open yet');
  return opened;
}

/**
 * Reads records, and again whenever one of those kinds changes. `key` names the query and holds
 * all that it depends on. With `keepsLast`, the last key's data stays while the next is read.
 */
export function useStored<Data>(
  kinds: readonly RecordKind[],
  key: readonly unknown[],
  read: (db: Database) => Promise<Data>,
  { keepsLast = false } = {},
): UseQueryResult<Data> {
  return useQuery({
    queryKey: [kinds, ...key],
    queryFn: () => read(storage().db),
    placeholderData: keepsLast ? keepPreviousData : undefined,
  });
}
