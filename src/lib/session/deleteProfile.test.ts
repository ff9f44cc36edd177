import { expect, test, vi } from 'vitest';

import { aBookmark, aMission, aProfile, aStep } from '@test/support/builders';
import { testStorage, saveMission } from '@test/support/storage';

import { deleteProfile, removeOrphanedProfileFiles } from './deleteProfile';
import { saveBookmark } from '../db/bookmarks';
import { saveProfile } from '../db/profiles';

async function twoRobots() {
  const storage = await testStorage();
  await saveProfile(storage.db, aProfile({ id: 'profile-2', name: 'Survivor' }));
  await saveBookmark(storage.db, aBookmark({ label: 'Secret dock' }));
  await saveMission(storage.db, aMission([aStep('wait')], { name: 'Secret round' }));
  await storage.files.write('profiles/profile/photos/a.jpg', new Uint8Array(1));
  await storage.files.write('profiles/profile-2/photos/b.jpg', new Uint8Array(1));
  return storage;
}

test('nothing of a deleted robot is left in the database file or on disk', async () => {
  const storage = await twoRobots();
  await deleteProfile(storage, 'profile');
  const file = Buffer.from(storage.sqlite.export());
  expect(file.includes('Survivor')).toBe(true);
  expect(file.includes('Secret')).toBe(false);
  expect([...storage.files.contents.keys()]).toEqual(['profiles/profile-2/photos/b.jpg']);
});

test('a deletion that was cut short is finished at the next start', async () => {
  const storage = await twoRobots();
  vi.spyOn(storage.files, 'removeFolder').mockRejectedValueOnce(new Error('killed'));
  await expect(deleteProfile(storage, 'profile')).rejects.toThrow('killed');
  await removeOrphanedProfileFiles(storage);
  expect([...storage.files.contents.keys()]).toEqual(['profiles/profile-2/photos/b.jpg']);
});
