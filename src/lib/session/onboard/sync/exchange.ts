/* What the runner and a phone do alike: give and take a page of records, or a file. */
import { fromByteArray, toByteArray } from 'base64-js';
import type { z } from 'zod';

import { NO_ADDRESS, type OwnAddress, withAddress } from './ownAddress';
import { removeDiscardedPhotoFiles } from '../../../capture/photoStore';
import type { Storage } from '../../../db/storage';
import { type MergedPage, mergeChanges } from '../../../merge/mergeChanges';
import { changeParser } from '../../../merge/parseChanges';
import { type ChangePage, readChanges, type Share } from '../../../merge/readChanges';
import { type FileKey, readRecordFile, storeRecordFile } from '../../../merge/recordFiles';
import { type fileSchema, PAGE_CHARACTERS } from '../../../onboard/bulkCalls';

type SentFile = z.output<typeof fileSchema>;

export async function givePage(
  { db }: Storage,
  profileId: string,
  share: Share,
  since: number,
): Promise<ChangePage> {
  const options = { share, unfinishedAs: 'underWay' } as const;
  return withAddress(await readChanges(db, profileId, since, PAGE_CHARACTERS, options), NO_ADDRESS);
}

export async function takePage(
  storage: Storage,
  profileId: string,
  address: OwnAddress,
  json: unknown,
): Promise<MergedPage & Pick<ChangePage, 'until' | 'isLast'>> {
  const page = withAddress((await changeParser(storage.db, profileId))(json), address);
  const merged = await mergeChanges(storage.db, profileId, page);
  await removeDiscardedPhotoFiles(storage);
  return { ...merged, until: page.until, isLast: page.isLast };
}

/** Null where this device lacks it. */
export async function giveFile(
  storage: Storage,
  profileId: string,
  key: FileKey,
): Promise<SentFile | null> {
  const bytes = await readRecordFile(storage, profileId, key);
  if (!bytes) return null;
  const thumbnail =
    key.kind === 'photo' &&
    (await readRecordFile(storage, profileId, { ...key, kind: 'thumbnail' }));
  return { bytes: fromByteArray(bytes), thumbnail: thumbnail ? fromByteArray(thumbnail) : null };
}

/** False where no record wants it. */
export async function takeFile(
  storage: Storage,
  profileId: string,
  key: FileKey,
  { bytes, thumbnail }: SentFile,
): Promise<boolean> {
  const isStored = await storeRecordFile(storage, profileId, key, toByteArray(bytes));
  if (isStored && thumbnail && key.kind === 'photo')
    await storeRecordFile(
      storage,
      profileId,
      { ...key, kind: 'thumbnail' },
      toByteArray(thumbnail),
    );
  return isStored;
}
