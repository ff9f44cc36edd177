import { readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';

import { describe, expect, it } from 'vitest';

import { aStep, aWaypoint } from '@test/support/builders';
import { bytesOf, readPage } from '@test/support/exports';
import { finishedRound } from '@test/support/rounds';
import { hasSamples, sampleFramesFolder } from '@test/support/samples';
import { SUCCEEDED } from '@test/support/scriptedRobot';
import { ScriptedRun } from '@test/support/scriptedRun';

import { runPage } from './page';
import { deletePhotos } from '../capture/photoStore';
import { listRunPhotos, saveThumbnailPath } from '../db/photos';

type Finished = Awaited<ReturnType<typeof finishedRound>>;

const pageOf = async ({ storage, runId }: Finished) =>
  readPage(await bytesOf(await runPage(storage, runId)));
const endingOf = (picture: Buffer) => /[a-zA-Z]+ \d+ \d+$/.exec(picture.toString('latin1'))![0];

describe('the report page', () => {
  it('of a paused run says what is still to come, and nothing of an end', async () => {
    const scene = await ScriptedRun.started([
      aWaypoint('A', 1),
      aStep('capture'),
      aWaypoint('B', 2),
    ]);
    await scene.answer(SUCCEEDED);
    await scene.act((runner) => runner.pause());
    const page = await pageOf({ storage: scene.storage, runId: scene.run.plan.id });
    expect(page.texts('#attention tr')).toEqual([]);
    expect(page.texts('#lap-1-2')[0]).toContain('Still to come');
  });

  it('M9: puts the miss first, and shows nothing as the blocked waypoint’s photo', async () => {
    const labels = Array.from({ length: 40 }, (_, index) => `Gauge ${index + 1}`);
    const page = await pageOf(
      await finishedRound({
        labels,
        blocked: ['Gauge 17'],
        onFailure: 'skip',
        changes: ({ waypoint }) =>
          waypoint?.number === 3 ? { verdict: 'flagged', note: '9 bar' } : {},
      }),
    );
    expect(page.texts('.tally')).toEqual(['39 of 40 waypoints reached, 1 missed · 39 photos']);
    expect(page.texts('h2')).toEqual(['Needs attention', 'Waypoints', 'Taken elsewhere']);
    expect(page.texts('#attention th')).toEqual(['17 Gauge 17', '3 Gauge 3']);
    expect(page.texts('#attention tr')[0]).toContain('No route');
    expect(page.texts('#attention tr')[1]).toContain('Flagged: 9 bar');
    for (const number of labels.map((_, index) => index + 1)) {
      const card = page.document.getElementById(`lap-1-${number}`)!;
      expect(page.pictures(card).map(endingOf)).toEqual(number === 17 ? [] : [`step 1 ${number}`]);
    }
    expect(page.texts('#lap-1-3 figcaption')[0]).toMatch(/:\d\d · offset 0.08 m Flagged 9 bar$/);
    const elsewhere = page.pictures(page.document.getElementById('elsewhere')!);
    expect(elsewhere.map(endingOf).sort()).toEqual(['failure 1 17', 'notAtWaypoint 1 17']);
  });

  it('M10: lists a photo that was taken off its pose', async () => {
    const offset = { distanceM: 0.8, turnRad: 0 };
    const changes = () => ({ offset, flags: ['offPose' as const] });
    const page = await pageOf(await finishedRound({ labels: ['Pump'], changes }));
    expect(page.texts('#attention p')).toEqual(['0.8 m off pose']);
    expect(page.texts('article .tag')).toEqual(['Check', '0.8 m off pose']);
  });

  it.each([
    ['frozen', 'Camera frozen'],
    ['freshnessUnverified', 'Freshness unverified'],
    ['dark', 'Dark'],
    ['subjectCutOff', 'Subject cut off'],
    ['subjectUnconfirmed', 'Subject not confirmed'],
  ] as const)('counts a photo that is %s among the flags, by its capture', async (flag, words) => {
    const changes = () => ({ flags: [flag], stepLabel: 'Rear dial' });
    const page = await pageOf(await finishedRound({ labels: ['Pump'], changes }));
    expect(page.texts('.review')).toEqual(['1 to review, 1 flagged']);
    expect(page.texts('#attention p')).toEqual([`Rear dial: ${words}`]);
  });

  it('lists what a failed run never came to', async () => {
    const round = await finishedRound({ labels: ['A', 'B'], blocked: ['A'], onFailure: 'stop' });
    const page = await pageOf(round);
    expect(page.texts('#attention .tag')).toEqual(['Missed', 'Not done']);
  });

  it('keeps laps apart, and does not count the rest of a loop’s last lap as owed', async () => {
    const mission = { loop: true };
    const page = await pageOf(await finishedRound({ labels: ['A', 'B'], mission, legCount: 3 }));
    expect(page.texts('h2')).toEqual(['Needs attention', 'Lap 1', 'Lap 2']);
    expect(page.pictures().map(endingOf)).toEqual(['step 1 1', 'step 1 2', 'step 2 1']);
    expect(page.all('#attention tr')).toEqual([]);
  });

  it('says where a photo was deleted, and where its file is missing', async () => {
    const round = await finishedRound({ labels: ['A', 'B', 'C'] });
    const [deleted, lost] = await listRunPhotos(round.storage.db, round.runId);
    await deletePhotos(round.storage, [deleted!.id]);
    await round.storage.files.remove(lost!.filePath);
    const page = await pageOf(round);
    expect(page.texts('#attention p')).toEqual(['Its photo has been deleted']);
    expect(page.texts('.absent')).toEqual(['No photo', 'This photo’s file is missing']);
    expect(page.pictures().map(endingOf)).toEqual(['step 1 3']);
  });

  it('Name row: keeps users’ text as text, runs no script and fetches nothing', async () => {
    const labels = ['Pompe n°3 / 泵', '<b>x</b>', '=1+1', '../x', '" onload="x', "&amp; '"];
    const note = '</p><script>alert(1)</script><img src=//example.org>';
    const name = '</title><script>x</script>';
    const round = await finishedRound({ labels, mission: { name }, changes: () => ({ note }) });
    const page = await pageOf(round);
    expect(page.texts('h1')).toEqual([name]);
    expect(page.texts('h3 bdi')).toEqual(labels);
    expect(page.all('img').map((image) => image.getAttribute('alt'))).toEqual(labels);
    expect(page.texts('.note')).toEqual(labels.map(() => note));
    expect(page.all('script, b, link, [onload], [src]:not([src^="data:"])')).toEqual([]);
    expect(page.all('[href]:not([href^="#"])')).toEqual([]);
    expect((await runPage(round.storage, round.runId)).name).not.toMatch(/[<>/]/);
  });

  it('holds thumbnails, and says so, where the originals would be too much to open', async () => {
    const round = await finishedRound({ labels: ['A'], changes: () => ({ byteCount: 2 ** 28 }) });
    const [photo] = await listRunPhotos(round.storage.db, round.runId);
    await round.storage.files.write('small.jpg', Buffer.from('small'));
    await saveThumbnailPath(round.storage.db, photo!.id, 'small.jpg');
    const page = await pageOf(round);
    expect(page.pictures().map(String)).toEqual(['small']);
    expect(page.document.body.textContent).toContain('ZIP has the originals');
  });

  it('refuses a run that has been deleted', async () => {
    const { storage } = await finishedRound({ labels: ['A'] });
    await expect(runPage(storage, 'gone')).rejects.toThrow('This run has been deleted');
  });

  it.skipIf(!hasSamples)('holds real frames byte for byte', async () => {
    const names = readdirSync(sampleFramesFolder).filter((name) => /\.(jpg|png)$/.test(name));
    const frames = names.map((name) => readFileSync(join(sampleFramesFolder, name)));
    const page = await pageOf(
      await finishedRound({
        labels: names,
        picture: (filing) => frames[filing.waypoint!.number - 1]!,
      }),
    );
    expect(page.pictures().map((picture, index) => picture.equals(frames[index]!))).toEqual(
      frames.map(() => true),
    );
  });
});
