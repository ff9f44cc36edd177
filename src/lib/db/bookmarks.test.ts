import { expect, test } from 'vitest';

import { aBookmark, aMission, aPose, aProfile, aStep } from '@test/support/builders';
import { testStorage, saveMission } from '@test/support/storage';

import { deleteBookmark, listBookmarks, saveBookmark } from './bookmarks';
import { findMission } from './missions';
import { saveProfile } from './profiles';

const dock = aBookmark();
const atDock = (label: string) =>
  aStep('waypoint', { label, bookmarkId: dock.id, pose: dock.pose });

async function withMissions() {
  const { db } = await testStorage();
  const fixed = aStep('waypoint', { label: 'Dock', pose: dock.pose });
  await saveBookmark(db, dock);
  await saveMission(db, aMission([atDock('Dock'), atDock('Home'), fixed]));
  await saveMission(db, aMission([aStep('wait')], { id: 'other' }));
  return { db, steps: async () => (await findMission(db, 'mission'))?.steps };
}

test('each robot lists its own bookmarks, oldest first and as they were typed', async () => {
  const { db } = await testStorage();
  await saveProfile(db, aProfile({ id: 'second' }));
  const odd = aBookmark({ id: 'odd', label: "Pompe n°3 / 泵 '); --", createdAt: 5 });
  for (const bookmark of [odd, dock, aBookmark({ id: 'theirs', profileId: 'second' })]) {
    await saveBookmark(db, bookmark);
  }
  expect(await listBookmarks(db, 'profile')).toEqual([dock, odd]);
});

test('its waypoints move with a bookmark, and take its new label unless they have their own', async () => {
  const { db, steps } = await withMissions();
  const pose = aPose(4, 4, 1);
  await saveBookmark(db, { ...dock, label: 'Charger', pose });
  expect(await steps()).toMatchObject([
    { label: 'Charger', pose },
    { label: 'Home', pose },
    { label: 'Dock', pose: dock.pose },
  ]);
});

test('a deleted bookmark leaves its waypoints as fixed poses', async () => {
  const { db, steps } = await withMissions();
  await deleteBookmark(db, dock);
  expect(await listBookmarks(db, 'profile')).toEqual([]);
  expect(await steps()).toMatchObject(
    ['Dock', 'Home', 'Dock'].map((label) => ({ label, bookmarkId: null, pose: dock.pose })),
  );
});
