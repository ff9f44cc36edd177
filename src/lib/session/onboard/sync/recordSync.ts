/* A phone's side of keeping its records and the runner's the same. */
import { z } from 'zod';

import { type Cursors, cursorsKey, skipEcho } from './cursors';
import { givePage, takePage } from './exchange';
import type { OwnAddress } from './ownAddress';
import type { Storage } from '../../../db/storage';
import type { MergeTally } from '../../../merge/mergeChanges';
import type { Share } from '../../../merge/readChanges';
import type { RecordChange } from '../../../merge/versions';
import { numberedSchema } from '../../../onboard/bulkCalls';
import type { KeyValues } from '../../device';
import type { RunnerLink } from '../runnerLink';

interface Parts {
  storage: Storage;
  keyValues: KeyValues;
  link: RunnerLink;
  profileId: string;
  address: OwnAddress;
}

/** Each moves one page, and tells whether more are left. A drop costs no more than that page. */
export interface RecordSync {
  cursors(): Cursors;
  push(share: Share): Promise<{ hasMore: boolean; mayWantFiles: boolean }>;
  pull(share: Share): Promise<{ hasMore: boolean; tally: MergeTally | null }>;
}

const emptyPageSchema = z.object({ changes: z.tuple([]), until: z.number(), isLast: z.boolean() });

/** The runner reads instruments by their references, and by the states that a person confirmed. */
const mayWantFile = ({ table, versions }: RecordChange): boolean =>
  table === 'maps' || versions.some(({ row }) => row?.kind === 'reference' || row?.reading_state);

export function createRecordSync(parts: Parts, stored: Cursors): RecordSync {
  const { storage, keyValues, link, profileId, address } = parts;
  let cursors = stored;

  async function keep(changes: Partial<Cursors>): Promise<void> {
    const next = { ...cursors, ...changes };
    if (JSON.stringify(next) === JSON.stringify(cursors)) return;
    cursors = next;
    await keyValues.setItem(cursorsKey(profileId), JSON.stringify(next));
  }

  return {
    cursors: () => cursors,
    async push(share) {
      const page = await givePage(storage, profileId, share, cursors.pushed[share]);
      const numbers =
        page.changes.length > 0 && (await link.bulk.call('push', page, numberedSchema));
      const pulled = numbers ? skipEcho(cursors.pulled, numbers) : cursors.pulled;
      await keep({ pulled, pushed: { ...cursors.pushed, [share]: page.until } });
      return { hasMore: !page.isLast, mayWantFiles: page.changes.some(mayWantFile) };
    },
    async pull(share) {
      const since = cursors.pulled[share];
      if (since > 0 && since >= link.state.getState()!.changeNumber)
        return { hasMore: false, tally: null };
      const json = await link.bulk.call('pull', { share, since }, z.unknown());
      const empty = emptyPageSchema.safeParse(json).data;
      const page = empty ?? (await takePage(storage, profileId, address, json));
      const pushed = 'numbers' in page ? skipEcho(cursors.pushed, page.numbers) : cursors.pushed;
      await keep({ pushed, pulled: { ...cursors.pulled, [share]: page.until } });
      return { hasMore: !page.isLast, tally: 'tally' in page ? page.tally : null };
    },
  };
}
