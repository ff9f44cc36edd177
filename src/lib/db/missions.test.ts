import { expect, test } from 'vitest';

import { aMission, aStep } from '@test/support/builders';
import { recordRun } from '@test/support/photos';
import { testStorage, saveMission } from '@test/support/storage';

import { deleteMission, findMission, listMissionSummaries } from './missions';

test('a mission is read back whole, and keeps its place in the list when saved again', async () => {
  const { db } = await testStorage();
  await saveMission(db, aMission([aStep('wait')]));
  await saveMission(db, aMission([aStep('wait')], { id: 'later', name: 'Later' }));
  const edited = aMission([aStep('waypoint'), aStep('publish')], {
    loop: true,
    carryOnAfterLinkLoss: true,
    updatedAt: 9,
  });
  await saveMission(db, edited);
  expect(await findMission(db, edited.id)).toEqual(edited);
  expect(await listMissionSummaries(db, 'profile')).toEqual([
    { id: 'mission', name: 'Patrol', loop: true, stepCount: 2, waypointCount: 1 },
    { id: 'later', name: 'Later', loop: false, stepCount: 1, waypointCount: 0 },
  ]);
});

test('deleting a mission keeps its runs', async () => {
  const { db } = await testStorage();
  await saveMission(db, aMission([aStep('wait')]));
  await recordRun(db, 'run');
  await db.write(['runs'], (sql) => sql.run("UPDATE runs SET mission_id = 'mission'"));
  await deleteMission(db, 'mission');
  expect(await findMission(db, 'mission')).toBeNull();
  expect(await db.all('SELECT id, mission_id FROM runs')).toEqual([
    { id: 'run', mission_id: 'mission' },
  ]);
});
