import { expect, it } from 'vitest';

import { aPhoto } from '@test/support/photos';
import { SQL, testStorage } from '@test/support/storage';

import { MIGRATIONS } from './migrations/migrations';
import { openDatabase } from './openDatabase';
import { damagedRecords } from './parseStored';
import { putPhoto, selectPhotos } from './photos';
import { sqlJsDriver } from './sqlJsDriver';

it('reads back every field, and leaves out a damaged record alone', async () => {
  const { db } = await testStorage();
  const photo = aPhoto({
    stepLabel: 'Rear dial',
    flags: ['frozen', 'blurred'],
    subjectBox: { left: 0.1, top: 0.2, right: 0.3, bottom: 0.4 },
    isSearched: true,
    verdict: 'retake',
    reading: -18.5,
  });
  await db.write([], async (sql) => {
    for (const each of [photo, aPhoto({ id: 'damaged' })]) await putPhoto(sql, each);
    await sql.run(`UPDATE photos SET place = '{' WHERE id = 'damaged'`);
  });
  expect(await selectPhotos(db, '', [])).toEqual([photo]);
  expect(damagedRecords.getState()).toEqual([{ kind: 'photo', id: 'damaged' }]);
});

it('gives the first release’s photos their capture, and keeps a note a note', async () => {
  const steps = JSON.stringify([
    { id: 'pump', type: 'waypoint', label: 'Pump' },
    { id: 'side', type: 'capture', label: 'Side', target: '/side' },
    { id: 'front', type: 'capture', label: 'Front dial', target: '' },
    { id: 'rear', type: 'capture', label: 'Rear dial', target: '/rear' },
    { id: 'dock', type: 'waypoint', label: 'Dock' },
  ]);
  const taughtPose = { x: 0, y: 0, theta: 0, frame: 'map' };
  const place = JSON.stringify({ pose: null, offset: null, taughtPose });
  const row = (id: string, run: string, kind: string, step: string, at: string, topic: string) =>
    `INSERT INTO photos VALUES ('${id}', 'p', 'm', ${run}, '${kind}', NULL, ${step}, '${at}', 1,
       'Pump', 'f', NULL, 'jpeg', 1, 1, 1, '${topic}', '${place}', '[]', NULL, '4.2', 0);`;
  const file = new SQL.Database();
  file.exec(`${MIGRATIONS[0]!.join('')}
    PRAGMA user_version = 1;
    INSERT INTO profiles VALUES ('p', '{}', 0, NULL);
    INSERT INTO missions VALUES ('m', 'p', 'Round', 0, 0, 0, 5, '${steps}'),
      ('damaged', 'p', 'Other', 0, 0, 0, 5, '[{');
    INSERT INTO runs VALUES ('r', 'p', 'm', 'Round', 'whole', 'succeeded', 0, 0, 1, 0, 0, 0, 0, 0);
    INSERT INTO run_plans VALUES ('r', '{"mission":{"steps":${steps}}}');
    ${row('a', `'r'`, 'step', `'rear'`, 'pump', '/robot1/rear')}
    ${row('b', `'r'`, 'failure', `'pump'`, 'pump', '/camera')}
    ${row('c', 'NULL', 'reference', 'NULL', 'pump', '/robot1/rear')}
    ${row('d', 'NULL', 'reference', 'NULL', 'pump', '/camera')}
    ${row('e', 'NULL', 'reference', 'NULL', 'dock', '/camera')}`);
  const photos = await selectPhotos(await openDatabase(sqlJsDriver(file)), 'ORDER BY id', []);
  expect(photos.map(({ stepId, stepLabel }) => [stepId, stepLabel])).toEqual([
    ['rear', 'Rear dial'],
    ['pump', ''],
    ['rear', 'Rear dial'],
    ['front', 'Front dial'],
    [null, ''],
  ]);
  expect(photos[0]).toMatchObject({ note: '4.2', reading: null, subjectBox: null });
});
