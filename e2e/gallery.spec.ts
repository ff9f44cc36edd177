import { readFileSync } from 'node:fs';

import { distanceM } from '@/lib/base/geometry/pose';
import { readFrameNote } from '@/lib/sim/picture/frameNote';
import { aMission, aPose, aStep } from '@test/support/builders';
import { readArchive, readPage } from '@test/support/exports';
import { ROOM } from '@test/support/simulator';

import { loadedPicture } from './support/camera';
import { boxOf, centreOf } from './support/fingers';
import type { Operator } from './support/operator';
import { expectRun, plantMission, startRun } from './support/runs';
import { storedFiles } from './support/storedData';
import { BRIDGES, expect, test } from './support/test';

const PUMP = { label: 'Pompe n°3 / 泵', pose: aPose(1, 0) };
const VALVE = { label: '<b>x</b>', pose: aPose(1, -2) };
const TANK = { label: '=1+1', pose: aPose(2.5, 0) };

/** Ends on the last run's summary. */
async function runRounds(
  app: Operator,
  port: number,
  stops: (typeof PUMP)[],
  runCount: number,
  ending = 'Succeeded',
) {
  await app.connect(port);
  const steps = stops.flatMap((stop) => [
    aStep('waypoint', { ...stop, onFailure: 'skipWithSteps' }),
    aStep('capture', { settleSec: 0.3 }),
  ]);
  await plantMission(app, aMission(steps));
  for (let run = 0; run < runCount; run++) {
    await app.open('missions');
    await startRun(app);
    await expectRun(app, ending, 60_000);
  }
}

async function download(app: Operator, testId: string) {
  const [file] = await Promise.all([
    app.page.waitForEvent('download'),
    app.tap(app.get(testId).filter({ visible: true })),
  ]);
  return { name: file.suggestedFilename(), bytes: readFileSync(await file.path()) };
}

const widthOf = async (app: Operator, testId: string) =>
  Math.round((await boxOf(app.get(testId))).width);

for (const bridge of BRIDGES) {
  test.describe(`on the ${bridge} bridge`, () => {
    test.slow();
    const robot = { bridge, world: ROOM, speedMps: 2, recoveryRetries: 0 };

    test('M9: the report and the archive hold each photo under its own name', async ({
      app,
      startRobot,
    }) => {
      const { port, simulator } = await startRobot(robot);
      simulator.block(VALVE.pose, 1);
      await runRounds(app, port, [PUMP, VALVE, TANK], 1, 'Succeeded, 1 skipped');
      const isTakenAt = (picture: Buffer, { pose }: typeof PUMP) =>
        distanceM(readFrameNote(picture)!.pose, pose) < 0.3 &&
        simulator.log.frames.some(({ bytes }) => picture.equals(bytes));

      const report = await download(app, 'export-report');
      expect(report.name).toMatch(/^Patrol .*\.html$/);
      const page = readPage(report.bytes);
      expect(page.texts('.tally')[0]).toContain('2 of 3 waypoints reached, 1 missed');
      // A minimal bridge cannot prove a frame fresh, and any doubt is a flag.
      const doubtful = bridge === 'minimal' ? [`1 ${PUMP.label}`, `3 ${TANK.label}`] : [];
      expect(page.texts('#attention th')).toEqual([`2 ${VALVE.label}`, ...doubtful]);
      const [ofPump, ofValve, ofTank] = page.all('article[id]').map((card) => page.pictures(card));
      expect([isTakenAt(ofPump![0]!, PUMP), isTakenAt(ofTank![0]!, TANK)]).toEqual([true, true]);
      expect(ofValve).toEqual([]);

      const { rows, contents } = readArchive((await download(app, 'export-archive')).bytes);
      expect(rows).toMatchObject([
        { Waypoint: PUMP.label, Result: 'Reached' },
        { Waypoint: VALVE.label, Result: 'Missed', Photo: '' },
        { Waypoint: `'${TANK.label}`, Result: 'Reached' },
      ]);
      expect(isTakenAt(contents.get(rows[2]!.Photo!)!, TANK)).toBe(true);
    });

    test('photos are reviewed, compared across runs, shared and deleted @long', async ({
      app,
      page,
      startRobot,
    }) => {
      await runRounds(app, (await startRobot(robot)).port, [PUMP, TANK], 2);
      await app.open('gallery');
      const tiles = app.get('gallery-photo');
      const albums = app.get('album-row');

      await test.step('a note outlives a swipe, leaving and a reload', async () => {
        await expect(albums).toHaveCount(2);
        await app.tap(albums.last());
        await app.tap(tiles.first());
        await loadedPicture(app.get('photo-picture'));
        const review = async (note: string, verdict: string) => {
          await app.tap('photo-review');
          await app.tap('review-note');
          await app.get('field-note').pressSequentially(note);
          await app.tap('dialog-confirm');
          await app.tap(verdict);
          await expect(app.get('photo-note')).toHaveText(note);
        };
        await review('4.2 bar', 'review-ok');
        const { x, y } = await centreOf(app.get('photo-stage'));
        await app.fingers.drag({ x: x + 100, y }, { x: x - 100, y });
        await expect(app.get('photo-position')).toHaveText('2 of 2');
        await expect(app.get('photo-next')).toBeDisabled();
        await expect(app.get('photo-note')).toHaveCount(0);
        await app.tap('tab-place');
        await expect(app.get('photo-place')).toBeInViewport({ ratio: 1 });
        await expect(app.get('photo-place').getByTestId('map-pin')).toBeAttached();
        await app.tap('tab-review');
        await review('Leaking', 'review-flagged');
        await app.tap('back');
        await expect(tiles).toHaveText([/4\.2 bar/, /Leaking/]);
        await app.reloadOn('/gallery');
        await app.tap(albums.last());
        await expect(tiles.first()).toHaveAccessibleName(/^OK, .*4\.2 bar/);
        await expect(tiles.last()).toHaveAccessibleName(/Flagged.*Leaking/);
      });

      await test.step('one waypoint, side by side with the run before', async () => {
        await app.tap('tab-waypoints');
        await expect(app.get('album-title')).toHaveText(PUMP.label);
        await expect(tiles).toHaveCount(2);
        await app.tap(tiles.first());
        await app.tap('photo-compare');
        await expect(app.get('compare-reference')).toBeDisabled();
        await app.tap('compare-previous');
        await expect(app.get('photo-other-note')).toHaveText('4.2 bar');
        await loadedPicture(app.get('photo-other'));
      });

      await test.step('both zoom together, and a drag then moves the picture', async () => {
        const fitted = await widthOf(app, 'photo-picture');
        const { x, y } = await centreOf(app.get('photo-picture'));
        await app.fingers.down({ x: x - 20, y });
        await app.fingers.down({ x: x + 20, y }, 1);
        await app.fingers.moveTo({ x: x + 130, y }, 1, 12);
        await app.fingers.up(1);
        await app.fingers.up();
        await expect.poll(() => widthOf(app, 'photo-other')).toBeGreaterThan(fitted * 1.5);
        await app.fingers.drag({ x: x + 80, y }, { x: x - 80, y });
        await expect(app.get('photo-position')).toHaveText('1 of 2');
        await page.mouse.dblclick(x, y);
        await expect.poll(() => widthOf(app, 'photo-picture')).toBe(fitted);
        await app.tap('photo-zoom-in');
        await expect.poll(() => widthOf(app, 'photo-picture')).toBeCloseTo(fitted * 2, -1);
        expect((await download(app, 'photos-share')).name).toMatch(/^01 Pompe n°3 _ 泵 /);
        await app.tap('back');
      });

      await test.step('a selection is shared, and deleted only once confirmed', async () => {
        await app.tap('gallery-select');
        await app.tap('select-all');
        await expect(app.get('selection-count')).toHaveText('2 selected');
        const { rows } = readArchive((await download(app, 'photos-share')).bytes);
        expect(rows.map((row) => row.Note)).toEqual(['4.2 bar', '']);
        await app.tap('photos-delete');
        await app.tap('dialog-cancel');
        expect(await storedFiles(page, 'photos')).toHaveLength(4);
        await app.tap('photos-delete');
        await app.tap('dialog-confirm');
        await expect(app.get('album-title')).toHaveText(TANK.label);
        await expect.poll(async () => (await storedFiles(page, 'photos')).length).toBe(2);
      });

      await test.step('old runs are counted, then deleted with their files', async () => {
        await page.clock.setFixedTime(Date.now() + 10 * 24 * 3_600_000);
        await app.tap('gallery-storage');
        await expect(app.get('storage-used')).toContainText('2 photos');
        await expect(app.get('delete-old-runs')).toBeDisabled();
        await app.tap('field-ageDays-7');
        await expect(app.get('old-runs')).toContainText(/2 runs with 2 photos .*1 flagged/);
        await app.tap('delete-old-runs');
        await app.tap('dialog-confirm');
        await expect(page.getByText('No photos yet')).toBeVisible();
        await expect.poll(() => storedFiles(page, 'photos')).toEqual([]);
        await expect.poll(() => storedFiles(page, 'thumbnails')).toEqual([]);
      });
    });
  });
}

test('deleting in the viewer moves on, and the last deletion leaves it', async ({
  app,
  page,
  startRobot,
}) => {
  await app.connect((await startRobot()).port);
  await app.open('camera');
  for (const count of [1, 2]) {
    await app.tap('capture');
    await expect.poll(async () => (await storedFiles(page, 'photos')).length).toBe(count);
  }
  await app.open('gallery');
  await expect(app.get('album-title')).toHaveText('Manual captures');
  await app.tap(app.get('gallery-photo').first());
  for (const position of ['1 of 2', '1 of 1']) {
    await expect(app.get('photo-position')).toHaveText(position);
    await app.tap('photos-delete');
    await app.tap('dialog-confirm');
  }
  await expect(page.getByText('No photos yet')).toBeVisible();
});
