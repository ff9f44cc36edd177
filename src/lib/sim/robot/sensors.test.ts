import jpeg from 'jpeg-js';
import { PNG } from 'pngjs';
import { describe, expect, it } from 'vitest';

import { aPose } from '@test/support/builders';
import { readFrameNote } from '@test/support/simulator';
import { simulatorScene } from '@test/support/simulatorScene';

import type { Fault } from '../faults';
import type { SimulatorOptions } from '../simulator';

const CAMERA = '/camera/image_raw/compressed';

type Vector = Record<'x' | 'y' | 'z', number>;
type Transform = { translation: Vector; rotation: Vector & { w: number } };

function applied({ translation, rotation: q }: Transform, point: Vector): Vector {
  const cross = (a: Vector, b: Vector) => ({
    x: a.y * b.z - a.z * b.y,
    y: a.z * b.x - a.x * b.z,
    z: a.x * b.y - a.y * b.x,
  });
  const first = cross(q, point);
  const second = cross(q, first);
  const along = (axis: keyof Vector) =>
    translation[axis] + point[axis] + 2 * (q.w * first[axis] + second[axis]);
  return { x: along('x'), y: along('y'), z: along('z') };
}

describe('the laser and TF', () => {
  it.each<Fault[]>([
    [],
    ['laser-turned'],
    ['laser-upside-down'],
    ['laser-turned', 'laser-upside-down'],
  ])('L8: put every point on a wall, with %s %s', async (...faults) => {
    const { clock, simulator, client } = await simulatorScene({ faults });
    simulator.teleport(aPose(-1, 1, 0.7));
    for (const topic of ['/tf', '/tf_static', '/scan']) client.subscribe(topic);
    await clock.advance(600);
    const edges = [...client.messages('/tf'), ...client.messages('/tf_static')].flatMap(
      (message) => message.transforms,
    );
    const [scan] = client.messages('/scan');
    expect(scan.ranges).toHaveLength(36);
    scan.ranges.forEach((range: number, beam: number) => {
      const angle = scan.angle_min + beam * scan.angle_increment;
      let point = { x: range * Math.cos(angle), y: range * Math.sin(angle), z: 0 };
      for (let frame = scan.header.frame_id; frame !== 'map';) {
        const edge = edges.find(({ child_frame_id }) => child_frame_id === frame);
        [point, frame] = [applied(edge.transform, point), edge.header.frame_id];
      }
      const fromPillar = Math.max(Math.abs(point.x - 2.5), Math.abs(point.y - 2)) - 0.5;
      const fromWalls = Math.max(Math.abs(point.x - 1) - 5, Math.abs(point.y - 0.5) - 3.5);
      expect(Math.min(Math.abs(fromPillar), Math.abs(fromWalls))).toBeLessThan(0.03);
    });
  });
});

describe('localization', () => {
  const initialPose = (frame_id: string, w = 1) => ({
    op: 'publish',
    topic: '/initialpose',
    msg: {
      header: { frame_id },
      pose: { pose: { position: { x: 1, y: -2 }, orientation: { w } } },
    },
  });

  it('has no pose until a valid initial pose arrives', async () => {
    const { clock, simulator, client } = await simulatorScene({ faults: ['unlocalized'] });
    client.subscribe('/amcl_pose');
    client.send(initialPose('odom'));
    client.send(initialPose('map', 2));
    await clock.advance(1000);
    expect(client.texts).toEqual([]);
    client.send(initialPose('map'));
    await clock.advance(1000);
    expect(client.messages('/amcl_pose')).toMatchObject([
      { pose: { pose: { position: { y: -2 } } } },
    ]);
    expect(simulator.log.initialPoses).toMatchObject([{ pose: aPose(1, -2) }]);
  });

  it('L12: sends a bare NaN in every second pose', async () => {
    const { clock, client } = await simulatorScene({ faults: ['nan-covariance'] });
    client.subscribe('/amcl_pose');
    client.drive(0.5);
    await clock.advance(1500);
    expect(client.texts.map((text) => text.includes('[NaN,'))).toEqual([true, false, true]);
  });

  it('grows the map under SLAM, and moves its origin', async () => {
    const { clock, simulator, client } = await simulatorScene({ mode: 'slam' });
    simulator.teleport(aPose(5, -2, Math.PI));
    await clock.advance(2000);
    await client.call('/slam_toolbox/reset');
    client.subscribe('/map');
    client.drive(0.5);
    await clock.advance(16_000);
    const [first, ...later] = client.messages('/map');
    const last = later.at(-1);
    expect(later).toHaveLength(3);
    expect(last.info.width).toBeGreaterThan(first.info.width);
    expect(last.info.origin.position.x).toBeLessThan(first.info.origin.position.x);
    expect(last.data).toHaveLength(last.info.width * last.info.height);
  });
});

describe('the camera', () => {
  async function watch(options: Partial<SimulatorOptions> = {}) {
    const { clock, simulator, client } = await simulatorScene(options);
    client.drive(0.5);
    await clock.advance(4000);
    client.drive(0);
    client.subscribe(CAMERA);
    await clock.advance(700);
    const messages = client.messages(CAMERA);
    const frames = messages.map(({ data }) => Buffer.from(data, 'base64'));
    return { simulator, messages, frames, notes: frames.map((frame) => readFrameNote(frame)!) };
  }

  it('sends valid pictures that differ, and say when and where they were made', async () => {
    const { simulator, frames, notes } = await watch();
    expect(notes.map(({ madeAtMs }) => madeAtMs)).toEqual([4200, 4400, 4600]);
    expect(notes[0]!.pose).toEqual(simulator.pose());
    expect(new Set(frames.map((frame) => PNG.sync.read(frame).data.join())).size).toBe(3);
    expect(simulator.log.frames.map(({ bytes }) => Buffer.from(bytes))).toEqual(frames);
  });

  it("keeps a JPEG's pixels under its note", async () => {
    const original = jpeg.encode({ width: 8, height: 8, data: Buffer.alloc(256, 90) }).data;
    const { messages, frames, notes } = await watch({ picture: () => original });
    expect(messages[0].format).toContain('jpeg');
    expect(notes[0]!.madeAtMs).toBe(4200);
    expect(jpeg.decode(frames[0]!).data).toEqual(jpeg.decode(original).data);
  });

  it('M8, M11: shows the way there when it lags, stamped by a clock that began at 21 s', async () => {
    const { messages, notes } = await watch({ faults: ['laggy-camera', 'sim-time'] });
    expect(notes[0]).toMatchObject({ madeAtMs: 1200, pose: { x: expect.closeTo(0.6) } });
    expect(messages[0].header.stamp).toEqual({ sec: 22, nanosec: 200_000_000 });
  });

  it('M12: gives a new subscriber one old frame once it has stopped', async () => {
    const { notes } = await watch({ faults: ['stopped-camera'] });
    expect(notes).toMatchObject([{ madeAtMs: -3000, pose: { x: 0 } }]);
  });

  it('repeats one picture under new stamps once it has frozen', async () => {
    const { messages } = await watch({ faults: ['frozen-camera'] });
    expect(new Set(messages.map(({ data }) => data)).size).toBe(1);
    expect(new Set(messages.map(({ header }) => header.stamp.nanosec)).size).toBe(3);
  });
});
