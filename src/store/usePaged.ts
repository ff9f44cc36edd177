import type { UseQueryResult } from '@tanstack/react-query';
import { useState } from 'react';

import type { Database, RecordKind } from '@/lib/db/database';

import { useStored } from './stored';

const FIRST_PAGE = 60;

export interface Paged<Item> {
  query: UseQueryResult<Item[]>;
  showMore(): void;
}

/** `useStored` for a long list. `showMore` doubles what is read, so all the reads sum to twice the list. */
export function usePaged<Item>(
  kinds: readonly RecordKind[],
  key: readonly unknown[],
  read: (db: Database, limit: number) => Promise<Item[]>,
): Paged<Item> {
  const [limit, setLimit] = useState(FIRST_PAGE);
  const query = useStored(kinds, [...key, limit], (db) => read(db, limit), { keepsLast: true });
  const isFull = !query.isPlaceholderData && (query.data?.length ?? 0) >= limit;
  return { query, showMore: () => isFull && setLimit(limit * 2) };
}
