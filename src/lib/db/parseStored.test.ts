import { expect, test } from 'vitest';

import { aBookmark, aMission, aProfile, aStep } from '@test/support/builders';
import { saveMission, testStorage } from '@test/support/storage';

import { listBookmarks, saveBookmark } from './bookmarks';
import { listMaps } from './maps';
import { findMission, listMissions } from './missions';
import { damagedRecords } from './parseStored';
import { listProfiles, saveProfile } from './profiles';
import { readLog } from '../base/diagnostics';
import { removeStrayMapFiles } from '../session/savedMaps';

const ids = (records: { id: string }[]) => records.map(({ id }) => id);

test('a damaged record is reported once, stays as it is, and takes no other with it', async () => {
  const storage = await testStorage();
  const { db, sqlite, files } = storage;
  for (const id of ['bad', 'good']) {
    await saveProfile(db, aProfile({ id, name: id }));
    await saveBookmark(db, aBookmark({ id, label: id }));
    await saveMission(db, aMission([aStep('wait')], { id }));
    await files.write(`profiles/profile/maps/${id}.grid`, new Uint8Array(1));
    sqlite.run(`INSERT INTO maps VALUES ('${id}', 'profile', '${id}', 1, 1, 0.05,
      '{"x":0,"y":0,"theta":0,"frame":""}', 'profiles/profile/maps/${id}.grid', 0)`);
  }
  sqlite.run(`UPDATE profiles SET settings = '{"name":' WHERE id = 'bad';
    UPDATE bookmarks SET pose = 'null' WHERE id = 'bad';
    UPDATE missions SET steps = '[{"type":"dance"}]' WHERE id = 'bad';
    UPDATE maps SET origin = '{"x":"far"}' WHERE id = 'bad'`);

  expect(ids(await listProfiles(db))).toEqual(['profile', 'good']);
  for (const list of [listBookmarks, listMissions, listMaps]) {
    expect(ids(await list(db, 'profile'))).toEqual(['good']);
  }
  await expect(findMission(db, 'bad')).rejects.toThrow('damaged');
  await removeStrayMapFiles(storage, 'profile');

  expect(await files.list('profiles/profile/maps')).toHaveLength(2);
  expect(damagedRecords.getState().map(({ kind }) => kind)).toEqual([
    'robot',
    'bookmark',
    'mission',
    'map',
  ]);
  expect(readLog().at(-1)?.text).toContain('Could not read the map bad');
});
