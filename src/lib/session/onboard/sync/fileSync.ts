/* Photos and maps follow their records: up where the runner needs them, and down where they are recent. */
import { z } from 'zod';

import { giveFile, takeFile } from './exchange';
import type { Storage } from '../../../db/storage';
import {
  type FileKey,
  listMissingFiles,
  listMissingTaughtPhotos,
} from '../../../merge/recordFiles';
import { readNeedsAttention } from '../../../mission/findings/needsAttention';
import { fileKeySchema, fileSchema, MOST_IDS } from '../../../onboard/bulkCalls';
import type { RunnerLink } from '../runnerLink';

/** Older ones come when they are opened. */
const RECENT_PHOTOS = 1000;
const FIRST_FINDINGS = 100;

export interface FileSync {
  /** Sends the references, taught states and maps that the runner lacks. */
  sendWanted(): Promise<void>;
  /** In the order in which to fetch them: the photos of findings first. */
  listMissing(): Promise<FileKey[]>;
  /** False where the runner lacks it too. */
  fetch(key: FileKey): Promise<boolean>;
  /** Tells the runner which photos are now stored here, since it prunes no others. */
  confirm(): Promise<void>;
}

export function createFileSync(storage: Storage, link: RunnerLink, profileId: string): FileSync {
  const { call } = link.bulk;
  const unconfirmed = new Set<string>();
  /** Pruned there, or taken by another phone. Each is asked for again only when it is opened. */
  const absent = new Set<string>();

  return {
    async sendWanted() {
      for (const key of await call('wantedFiles', undefined, z.array(fileKeySchema))) {
        const file = await giveFile(storage, profileId, key);
        if (file) await call('putFile', { key, file }, z.boolean());
      }
    },
    async listMissing() {
      // Another phone sends these a moment after their records.
      if (absent.size > 0)
        for (const id of await listMissingTaughtPhotos(storage, profileId)) absent.delete(id);
      const photos = await listMissingFiles(storage, profileId, 'photo', RECENT_PHOTOS);
      const maps = await listMissingFiles(storage, profileId, 'map', MOST_IDS);
      const open =
        photos.length > 1
          ? (await readNeedsAttention(storage, profileId, FIRST_FINDINGS)).listed
          : [];
      const urgent = new Set(open.map(({ finding }) => finding.place?.photoId));
      const ordered = [
        ...photos.filter((id) => urgent.has(id)),
        ...photos.filter((id) => !urgent.has(id)),
      ];
      const keys = [
        ...ordered.map((id): FileKey => ({ kind: 'photo', id })),
        ...maps.map((id): FileKey => ({ kind: 'map', id })),
      ];
      return keys.filter(({ id }) => !absent.has(id));
    },
    async fetch(key) {
      const file = await call('getFile', key, fileSchema.nullable());
      const isStored = file !== null && (await takeFile(storage, profileId, key, file));
      if (!isStored) absent.add(key.id);
      else if (key.kind === 'photo') unconfirmed.add(key.id);
      return isStored;
    },
    async confirm() {
      const ids = [...unconfirmed].slice(0, MOST_IDS);
      if (ids.length === 0) return;
      await call('copied', ids, z.null());
      for (const id of ids) unconfirmed.delete(id);
    },
  };
}
