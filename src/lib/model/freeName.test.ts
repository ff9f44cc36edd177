import { expect, test } from 'vitest';

import { aBookmark, aProfile } from '@test/support/builders';
import { testStorage } from '@test/support/storage';

import { splitEnding } from './freeName';
import { saveBookmark } from '../db/bookmarks';
import { listMaps, renameMap } from '../db/maps';
import { saveProfile } from '../db/profiles';
import { saveMap } from '../session/savedMaps';

test('a robot, a bookmark or a map is numbered where its name is another’s, and only then', async () => {
  const storage = await testStorage();
  const { db, clock } = storage;
  expect((await saveProfile(db, aProfile())).name).toBe('Lab bot');
  expect((await saveProfile(db, aProfile({ id: 'b', name: 'LAB bot' }))).name).toBe('LAB bot 2');

  const labels = [];
  for (const id of 'abca') labels.push((await saveBookmark(db, aBookmark({ id }))).label);
  expect(labels).toEqual(['Dock', 'Dock 2', 'Dock 3', 'Dock']);

  const origin = aBookmark().pose;
  const grid = { width: 1, height: 1, resolution: 1, origin, cells: new Int8Array(1) };
  for (const name of ['Lab', 'Lab', 'Hall']) {
    const saving = saveMap(storage, 'profile', name, grid);
    await clock.advance(100);
    await saving;
  }
  await renameMap(db, 'id-3', 'Lab');
  expect((await listMaps(db, 'profile')).map(({ name }) => name)).toEqual([
    'Lab 3',
    'Lab 2',
    'Lab',
  ]);
});

test.each([
  ['Night round', ''],
  ['Night round', ' copy'],
  ['Round 1', ' copy 12'],
  ['Night round', ' 2'],
])('%j is told from its ending %j', (start, ending) => {
  expect(splitEnding(start + ending)).toEqual([start, ending]);
});
