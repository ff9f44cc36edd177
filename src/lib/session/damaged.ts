import { type Checked, ready } from './checked';
import { deleteProfile } from './deleteProfile';
import { countOf } from '../base/text';
import { deleteDamagedBookmark } from '../db/bookmarks';
import { deleteMapRecord, findMap } from '../db/maps';
import type { DamagedRecord } from '../db/parseStored';
import { findProfile } from '../db/profiles';
import type { Storage } from '../db/storage';

/**
 * The kinds that no list shows once they are damaged. Each is read again, since an import may have
 * mended it. A map's file goes when its robot next opens.
 */
const DELETERS: Partial<Record<string, (storage: Storage, id: string) => Promise<void>>> = {
  robot: async (storage, id) => {
    if (!(await findProfile(storage.db, id))) await deleteProfile(storage, id);
  },
  bookmark: ({ db }, id) => deleteDamagedBookmark(db, id),
  map: async ({ db }, id) => {
    if (!(await findMap(db, id))) await deleteMapRecord(db, id);
  },
};

export function canDeleteDamaged({ kind }: DamagedRecord): boolean {
  return kind in DELETERS;
}

/** "1 robot, 2 maps". */
export function damageWords(records: readonly DamagedRecord[]): string {
  const kinds = records.map(({ kind }) => kind);
  return [...new Set(kinds)]
    .map((kind) => countOf(kinds.filter((other) => other === kind).length, kind))
    .join(', ');
}

export function checkDeleteDamaged(storage: Storage, damaged: readonly DamagedRecord[]): Checked {
  const records = damaged.filter(canDeleteDamaged);
  const loss = records.some(({ kind }) => kind === 'robot')
    ? 'A robot takes its maps, bookmarks, missions, runs and photos with it. '
    : '';
  const question = {
    title: `Delete what is damaged: ${damageWords(records)}?`,
    message: `${loss}This cannot be undone. To mend it instead, import a backup.`,
    confirmLabel: 'Delete',
    isDestructive: true,
  };
  return ready([question], async () => {
    for (const { kind, id } of records) await DELETERS[kind]?.(storage, id);
  });
}
