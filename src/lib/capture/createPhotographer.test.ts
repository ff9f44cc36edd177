import { readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';

import fc from 'fast-check';
import { decode } from 'jpeg-js';
import { PNG } from 'pngjs';
import { describe, expect, it } from 'vitest';

import { aPose } from '@test/support/builders';
import { GREY_JPEG, madeAtOf } from '@test/support/cameraBridge';
import { TOPIC } from '@test/support/cameraRig';
import { settle } from '@test/support/manualClock';
import { photoRig } from '@test/support/photoRig';
import { hasSamples, sampleFramesFolder } from '@test/support/samples';

import { photoMarks } from './photoMarks';
import { deletePhotos } from './photoStore';
import { type CapturePhase, MANUAL_FILING } from './photographer';

const waypoint = { id: 'pump', number: 3, label: 'Pump 3', taughtPose: aPose(4, 0) };
const atPump = { ...MANUAL_FILING, kind: 'step', lap: 2, stepId: 'shot', waypoint } as const;

describe('settling', () => {
  it('waits until the pose has stopped changing, however slowly it creeps', async () => {
    const { clock, standAt, savedPhoto, storage } = await photoRig();
    const stop = clock.every(100, () => standAt(aPose(clock.uptimeMs() / 20_000)));
    clock.after(3050, stop);
    const phases: CapturePhase[] = [];
    const photo = await savedPhoto({ settleSec: 1, onPhase: (phase) => phases.push(phase) });
    expect(madeAtOf(await storage.files.read(photo.filePath))).toBeGreaterThan(3500);
    expect(phases).toEqual(['settling', 'waitingForFrame', 'checking', 'saving']);
  });

  it('is not held up by a localizer’s jitter', async () => {
    const { clock, standAt, savedPhoto } = await photoRig();
    clock.every(100, () => standAt(aPose(0.008 * Math.sin(clock.uptimeMs()))));
    await savedPhoto({ settleSec: 1 });
    expect(clock.uptimeMs()).toBeLessThan(1300);
  });

  it('is a plain wait with no pose, also one longer than the timeout', async () => {
    const { clock, estimate, savedPhoto } = await photoRig();
    estimate.set({ kind: 'notLocalized', reason: '', lastPose: aPose() });
    const photo = await savedPhoto({ filing: atPump, settleSec: 20, timeoutSec: 5 });
    expect(photo).toMatchObject({ pose: null, offset: null, flags: [] });
    expect(clock.uptimeMs()).toBeCloseTo(20_100, -3);
  });

  it('fails where the robot never stands still', async () => {
    const { clock, standAt, capture, photos } = await photoRig();
    clock.every(100, () => standAt(aPose(0, 0, clock.uptimeMs() / 1000)));
    expect(await capture({ settleSec: 1 })).toMatchObject({ kind: 'failed', code: 'timeout' });
    expect(await photos()).toEqual([]);
  });

  it.each([500, 2000])('is canceled %i ms in, leaving nothing', async (afterMs) => {
    const { clock, bridge, capture, storage } = await photoRig();
    bridge.isRunning = false;
    const run = new AbortController();
    clock.after(afterMs, () => run.abort());
    expect(await capture({ settleSec: 1, signal: run.signal })).toEqual({ kind: 'canceled' });
    expect([storage.files.contents.size, bridge.subscriptions.length]).toEqual([0, 0]);
  });
});

describe('the photo', () => {
  it('knows its filing, topic, size, time, pose and offset', async () => {
    const { clock, standAt, savedPhoto, photos } = await photoRig();
    standAt(aPose(4.1, 0, -0.2));
    const photo = await savedPhoto({ filing: atPump, topic: '/rear' });
    expect(photo).toMatchObject({
      ...atPump,
      topic: '/rear',
      format: 'jpeg',
      width: 16,
      height: 8,
      takenAt: clock.now(),
      pose: aPose(4.1, 0, -0.2),
      offset: { distanceM: expect.closeTo(0.1), turnRad: expect.closeTo(0.2) },
      flags: [],
    });
    expect(await photos()).toEqual([{ ...photo, thumbnailPath: expect.any(String) }]);
  });

  const samples = hasSamples
    ? readdirSync(sampleFramesFolder).filter((n) => !n.endsWith('.md'))
    : [];
  const pictures: [string, () => Buffer][] = [
    ['grey.jpg', () => GREY_JPEG],
    ['blank.png', () => PNG.sync.write(new PNG({ width: 5, height: 3 }))],
    ...samples.map((name): [string, () => Buffer] => [
      name,
      () => readFileSync(join(sampleFramesFolder, name)),
    ]),
  ];

  it.each(pictures)('is the camera’s own bytes: %s', async (name, read) => {
    const { bridge, savedPhoto, storage } = await photoRig();
    const original = read();
    bridge.pictureOf = () => original;
    const photo = await savedPhoto();
    const { width, height } = name.endsWith('png') ? PNG.sync.read(original) : decode(original);
    expect(original.equals(await storage.files.read(photo.filePath))).toBe(true);
    expect(photo).toMatchObject({ width, height, byteCount: original.length });
    expect(photo.filePath.slice(-4)).toBe(name.slice(-4));
  });

  it.each([
    [aPose(4.25, 0, 0.25), []],
    [aPose(3.2, 0), ['0.8 m off pose']],
    [aPose(4, 0, Math.PI / 2), ['90° off pose']],
  ])('M10: at %o is marked %o', async (pose, words) => {
    const { standAt, savedPhoto } = await photoRig();
    standAt(pose);
    expect(photoMarks(await savedPhoto({ filing: atPump })).map((m) => m.words)).toEqual(words);
  });

  it('is flagged where it equals the one before it on its topic', async () => {
    const { bridge, savedPhoto } = await photoRig();
    await savedPhoto();
    expect((await savedPhoto()).flags).toEqual([]);
    bridge.pictureOf = () => GREY_JPEG;
    await savedPhoto();
    expect((await savedPhoto({ topic: '/rear' })).flags).toEqual([]);
    expect((await savedPhoto()).flags).toEqual(['sameAsPrevious']);
  });

  it('M11: is marked unverified where stamps are zero', async () => {
    const { bridge, savedPhoto } = await photoRig();
    bridge.stampOf = () => 0;
    expect((await savedPhoto()).flags).toEqual(['freshnessUnverified']);
  });
});

describe('a failure', () => {
  it('names the topic where no frame comes in time', async () => {
    const { bridge, capture, clock } = await photoRig();
    bridge.isRunning = false;
    const message = `No image on ${TOPIC}`;
    expect(await capture()).toEqual({ kind: 'failed', code: 'noImage', message });
    expect(clock.uptimeMs()).toBe(10_000);
  });

  it('comes from frames that are all damaged, but not from one', async () => {
    const { bridge, capture, clock } = await photoRig();
    bridge.pictureOf = (madeAtMs) => (madeAtMs < 10_500 ? GREY_JPEG.subarray(0, 30) : GREY_JPEG);
    expect(await capture()).toMatchObject({ message: expect.stringContaining('damaged') });
    expect(await capture()).toMatchObject({ kind: 'saved' });
    expect(clock.uptimeMs()).toBeLessThan(11_000);
  });

  it('is never thrown, whatever has become of a picture’s header', async () => {
    const { photographer } = await photoRig();
    const damage = fc.array(fc.tuple(fc.integer({ min: 3, max: 200 }), fc.nat(255)));
    const property = fc.asyncProperty(damage, fc.nat(400), async (changes, length) => {
      const bytes = Buffer.from(GREY_JPEG);
      for (const [index, value] of changes) bytes[index] = value;
      const base64 = bytes.toString('base64').slice(0, length);
      const frame = { topic: TOPIC, format: 'jpeg', base64, stampMs: null } as const;
      const shot = {
        frame,
        isVerifiedFresh: true,
        isFrozen: false,
        filing: MANUAL_FILING,
        pose: null,
      };
      const result = await photographer.keep(shot);
      expect(result.kind === 'failed' ? result.code : result.kind).toMatch(/^(saved|noImage)$/);
    });
    await fc.assert(property, { seed: 1, numRuns: 300 });
  });

  it('says that the disk is full, and leaves nothing', async () => {
    const { capture, storage, photos } = await photoRig();
    storage.files.isFull = true;
    expect(await capture()).toMatchObject({
      code: 'storage',
      message: expect.stringContaining('storage is full'),
    });
    expect([await photos(), storage.files.contents.size]).toEqual([[], 0]);
  });
});

describe('a thumbnail', () => {
  it('is not waited for, and goes with a photo deleted meanwhile', async () => {
    let finish = (_: Uint8Array) => {};
    const { savedPhoto, storage } = await photoRig({
      makeThumbnail: () => new Promise((done) => (finish = done)),
    });
    const photo = await savedPhoto();
    await deletePhotos(storage, [photo.id]);
    finish(GREY_JPEG);
    await settle();
    expect(storage.files.contents.size).toBe(0);
  });

  it('that fails loses nothing, and holds up no other', async () => {
    const { savedPhoto, photos } = await photoRig({
      async makeThumbnail(path) {
        if (path.includes('id-1')) throw new Error('Out of memory');
        return GREY_JPEG;
      },
    });
    await savedPhoto();
    await savedPhoto();
    expect((await photos()).map(({ thumbnailPath }) => thumbnailPath !== null)).toEqual([
      false,
      true,
    ]);
  });
});
