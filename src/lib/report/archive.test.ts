import fc from 'fast-check';
import { describe, expect, it } from 'vitest';

import { aPose } from '@test/support/builders';
import { bytesOf, hasPython, readArchive } from '@test/support/exports';
import { aPhoto } from '@test/support/photos';
import { finishedRound, pictureFor } from '@test/support/rounds';
import { testStorage } from '@test/support/storage';

import { photosFile, runArchive } from './archive';
import { runPage } from './page';
import { photoFileName } from './photoWords';
import { listRunPhotos } from '../db/photos';
import { NO_SCALE } from '../model/scale';

async function archiveOf({ storage, runId }: Awaited<ReturnType<typeof finishedRound>>) {
  return readArchive(await bytesOf(await runArchive(storage, runId)));
}
const withoutTime = (name: string) => name.replace(/ \d{4}-\d\d-\d\d \d\d\.\d\d\.\d\d/, '');
const aWaypoint = (label: string) => ({ id: label, number: 1, label, taughtPose: aPose() });

describe.skipIf(!hasPython)('an archive, as Python reads it', () => {
  it('holds the originals by waypoint, and a row for the missed one too', async () => {
    const round = await finishedRound({ labels: ['Pump', 'Valve', 'Tank'], blocked: ['Valve'] });
    const { names, contents, rows } = await archiveOf(round);
    expect(names.map(withoutTime)).toEqual([
      '01 Pump.jpg',
      'Taken elsewhere/02 Valve FAILED.jpg',
      '03 Tank.jpg',
      'photos.csv',
    ]);
    const photos = await listRunPhotos(round.storage.db, round.runId);
    expect(names.slice(0, 3).map((name) => contents.get(name))).toEqual(photos.map(pictureFor));
    expect(rows).toMatchObject([
      { Waypoint: 'Pump', Result: 'Reached', Photo: names[0], 'X (m)': '-1.5' },
      { Waypoint: 'Valve', Result: 'Missed', Photo: '', 'Taken elsewhere': names[1] },
      { Waypoint: 'Tank', Result: 'Reached', Photo: names[2], 'Offset (m)': '0.08' },
    ]);
    expect(rows[1]!.Problem).toContain('No route');
  });

  it('names the waypoints of a run that took no photo', async () => {
    const { names, rows } = await archiveOf(
      await finishedRound({ labels: ['A', 'B'], legCount: 0 }),
    );
    expect(names).toEqual(['photos.csv']);
    expect(rows.map((row) => [row.Waypoint, row.Result])).toEqual([
      ['A', 'Not done'],
      ['B', 'Not done'],
    ]);
  });

  it('Name row: text stays text in the CSV and in file names, and numbers stay numbers', async () => {
    const labels = ['Pompe n°3 / 泵', '<b>x</b>', '=1+1', '../x', 'a,"b"'];
    const notes = ['-3.5', '-0,5', '-2+3', '@SUM(A1)', ' =1\n+2'];
    const { names, rows } = await archiveOf(
      await finishedRound({
        labels,
        changes: ({ waypoint }) => ({ note: notes[waypoint!.number - 1] }),
      }),
    );
    expect(rows.map((row) => row.Waypoint)).toEqual(labels.with(2, "'=1+1"));
    expect(rows.map((row) => row.Note)).toEqual([
      '-3.5',
      '-0,5',
      "'-2+3",
      "'@SUM(A1)",
      "' =1\n'+2",
    ]);
    expect(names.map(withoutTime)).toEqual([
      '01 Pompe n°3 _ 泵.jpg',
      '02 _b_x_b_.jpg',
      '03 =1+1.jpg',
      '04 _x.jpg',
      '05 a,_b_.jpg',
      'photos.csv',
    ]);
    expect(rows.map((row) => row.Photo)).toEqual(names.slice(0, -1));
  });

  it('writes -18 °C as it is, and a capture’s label and reading', async () => {
    const notes = ['-18 °C', '-5% at 3.2 l/min', "-1 a|' /C calc'!A0", '-1e3+SUM(A1)'];
    const { names, rows } = await archiveOf(
      await finishedRound({
        labels: ['A', 'B', 'C', 'D'],
        changes: ({ waypoint }) => ({
          ...{ stepLabel: 'Rear dial', reading: -18, readingScale: { ...NO_SCALE, unit: '°C' } },
          note: notes[waypoint!.number - 1],
        }),
      }),
    );
    expect(rows.map((row) => row.Note)).toEqual(notes.map((n, at) => (at < 2 ? n : `'${n}`)));
    expect(rows[0]).toMatchObject({ Capture: 'Rear dial', Reading: '-18', Unit: '°C' });
    expect(withoutTime(names[0]!)).toBe('01 A · Rear dial.jpg');
  });

  it('gives each lap a folder, and says where a file is missing', async () => {
    const round = await finishedRound({ labels: ['A'], mission: { loop: true }, legCount: 3 });
    const photos = await listRunPhotos(round.storage.db, round.runId);
    await round.storage.files.remove(photos[1]!.filePath);
    const { names, rows } = await archiveOf(round);
    expect(names.map(withoutTime)).toEqual(['Lap 1/01 A.jpg', 'Lap 3/01 A.jpg', 'photos.csv']);
    expect(rows[1]).toMatchObject({ Lap: '2', Photo: '', Marks: 'File missing' });
  });

  it('tells apart names that a file system would take for one', async () => {
    const storage = await testStorage();
    const photos = ['Pé', 'PÉ', 'Pe\u0301'].map((id) => aPhoto({ id, waypoint: aWaypoint(id) }));
    for (const { id, filePath } of photos) await storage.files.write(filePath, Buffer.from(id));
    const { names } = readArchive(await bytesOf(await photosFile(storage, photos)));
    expect(names.map(withoutTime)).toEqual([
      '01 Pé.jpg',
      '01 PÉ (2).jpg',
      '01 Pe\u0301 (3).jpg',
      'photos.csv',
    ]);
  });
});

describe('photos on their way out', () => {
  it('sends a single photo as itself', async () => {
    const storage = await testStorage();
    const photo = aPhoto({ format: 'png' });
    await storage.files.write(photo.filePath, Buffer.from('picture'));
    const file = await photosFile(storage, [photo]);
    expect([withoutTime(file.name), file.mimeType]).toEqual(['Manual capture.png', 'image/png']);
    expect(String(await bytesOf(file))).toBe('picture');
  });

  it('makes any label one short, plain file name', () => {
    const labels = fc.string({ unit: 'binary', maxLength: 120 });
    fc.assert(
      fc.property(fc.oneof(labels, fc.string(), fc.constant('😀'.repeat(60))), (label) => {
        const name = photoFileName(
          aPhoto({ kind: 'notAtWaypoint', waypoint: aWaypoint(label) }),
          99,
        );
        expect(name).toMatch(/^01 [^\p{Cc}\\/:*?"<>|]+\.jpg$/u);
        expect(Buffer.byteLength(name)).toBeLessThanOrEqual(255);
      }),
      { seed: 5, numRuns: 300 },
    );
  });

  it('refuses more than a ZIP holds before it reads a file', async () => {
    const storage = await testStorage();
    const many = (count: number, byteCount: number) => Array(count).fill(aPhoto({ byteCount }));
    await expect(photosFile(storage, many(65_000, 1000))).resolves.toBeDefined();
    await expect(photosFile(storage, many(65_001, 1000))).rejects.toThrow('65,000 photos');
    await expect(photosFile(storage, many(499, 8 * 2 ** 20))).resolves.toBeDefined();
    await expect(photosFile(storage, many(500, 8 * 2 ** 20))).rejects.toThrow('3.9 GB at most');
  });

  it.each([
    ['page', runPage, 4 / 3],
    ['archive', runArchive, 1],
  ])('buffers one photo at most while writing the %s', async (_, make, growth) => {
    const picture = Buffer.alloc(600_000, 7);
    const labels = Array.from({ length: 40 }, (__, index) => `Gauge ${index}`);
    const { storage, runId } = await finishedRound({ labels, picture: () => picture });
    const tally = { read: 0, written: 0, peakBuffered: 0, largestPiece: 0 };
    const read = storage.files.read.bind(storage.files);
    storage.files.read = (path) => {
      tally.read += picture.length;
      tally.peakBuffered = Math.max(tally.peakBuffered, tally.read - tally.written / growth);
      return read(path);
    };
    await (
      await make(storage, runId)
    ).writeTo(async ({ length }) => {
      // A slow disk: a piece counts as written only once it has been waited for.
      await new Promise(setImmediate);
      tally.written += length;
      tally.largestPiece = Math.max(tally.largestPiece, length);
    });
    expect(tally.read).toBe(40 * picture.length);
    expect(tally.peakBuffered).toBeLessThan(picture.length + 64 * 1024);
    expect(tally.largestPiece).toBeLessThanOrEqual(320 * 1024);
  });
});
