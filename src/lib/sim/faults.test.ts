import { toByteArray } from 'base64-js';
import { PNG } from 'pngjs';
import { describe, expect, it } from 'vitest';

import { noiseJpeg, REAL_WEIGHTS } from '@test/support/simulator';
import { simulatorScene } from '@test/support/simulatorScene';

import type { Fault } from './faults';
import { distanceM } from '../base/geometry/pose';

const CAMERA = '/camera/image_raw/compressed';

async function heard(topics: string[], faults: Fault[]) {
  const { clock, client } = await simulatorScene({ faults, picture: noiseJpeg() });
  for (const topic of topics) client.subscribe(topic);
  await clock.advance(1050);
  return client.messages;
}

describe('a bridge', () => {
  it('that is fragile dies when the last subscriber of a topic leaves, and not before', async () => {
    const { clock, simulator, client, connect } = await simulatorScene({ bridge: 'fragile' });
    const other = await connect();
    for (const each of [client, other]) each.subscribe('/scan');
    other.socket.close();
    await clock.advance(1100);
    const bytes = client.texts.join('').length;
    expect(simulator.traffic('/scan')).toEqual({ subscribes: 2, destroyed: 0, bytes });
    expect(await client.call('/empty')).toMatchObject({ result: true });

    client.send({ op: 'unsubscribe', topic: '/scan' });
    client.send({ op: 'call_service', id: 'late', service: '/empty' });
    await clock.advance(10_000);
    expect(client.reply('late')).toBeUndefined();
    expect(simulator.traffic().destroyed).toBe(1);
  });

  it('behind a path answers there alone', async () => {
    const { clock, simulator, client } = await simulatorScene({ faults: ['ws-path'] });
    let isOpen = false;
    simulator.dial('ws://127.0.0.1:9090/ws', {
      onOpen: () => (isOpen = true),
      onText() {},
      onClose() {},
    });
    await clock.advance(10);
    expect([client.state.isClosed, isOpen]).toEqual([true, true]);
  });

  it('without action operations drops a goal', async () => {
    const { clock, simulator, client } = await simulatorScene({ faults: ['no-action-ops'] });
    client.navigate(3, 0);
    await clock.advance(5000);
    expect([client.texts, simulator.log.goals]).toEqual([[], []]);
  });

  it("sends a plan of 8 kB a metre and 55 kB of feedback a second, as Nav2's were", async () => {
    const { clock, simulator, client } = await simulatorScene(REAL_WEIGHTS);
    client.subscribe('/plan');
    client.navigate(5, -1);
    await clock.advance(900);
    expect(simulator.traffic('/plan').bytes / 5.1 / 8000).toBeCloseTo(1, 0);
    expect(simulator.traffic('/navigate_to_pose').bytes / 0.9 / 55_000).toBeCloseTo(1, 0);
  });
});

describe('a robot that differs', () => {
  it.each([
    [
      'shared-tf',
      [
        'map>robot1/odom',
        'map>robot2/odom',
        'robot1/odom>robot1/base_footprint',
        'robot2/odom>robot2/base_footprint',
      ],
    ],
    ['lio-frames', ['camera_init>body', 'map>camera_init']],
  ] as const)('has its own frames under %s, and no AMCL', async (fault, expected) => {
    const messages = await heard(['/tf', '/amcl_pose', '/robot1/amcl_pose'], [fault]);
    const edges = messages('/tf').map(
      ({ transforms: [edge] }) => `${edge.header.frame_id}>${edge.child_frame_id}`,
    );
    expect([...new Set(edges)].sort()).toEqual(expected);
    expect([...messages('/amcl_pose'), ...messages('/robot1/amcl_pose')]).toEqual([]);
  });

  it('sends TF 300 ms behind odometry', async () => {
    const messages = await heard(['/tf', '/odom'], ['late-tf']);
    const ms = ({ sec, nanosec }: { sec: number; nanosec: number }) => sec * 1000 + nanosec / 1e6;
    expect(
      ms(messages('/odom')[0].header.stamp) - ms(messages('/tf')[0].transforms[0].header.stamp),
    ).toBe(300);
  });

  it('jitters map to odom by 4 cm', async () => {
    const messages = await heard(['/tf'], ['jittery-localizer']);
    const edges = messages('/tf').map(({ transforms }) => transforms[0]);
    const [one, next] = edges.filter((edge) => edge.child_frame_id === 'odom');
    expect(distanceM(one.transform.translation, next.transform.translation)).toBeCloseTo(0.04);
  });

  it('reports its speed in odometry, which is zero while the wheels are held', async () => {
    const { clock, simulator, client } = await simulatorScene();
    client.subscribe('/odom');
    const speedAfterDriving = async () => {
      client.drive(0.3);
      await clock.advance(500);
      return client.messages('/odom').at(-1).twist.twist.linear.x;
    };
    expect(await speedAfterDriving()).toBe(0.3);
    simulator.setFault('wheels-held');
    expect(await speedAfterDriving()).toBe(0);
  });

  it('reports success from 3 m away', async () => {
    const { simulator, client } = await simulatorScene({ faults: ['false-arrival'] });
    expect((await client.awaitReply(client.navigate(5, 0))).status).toBe(4);
    expect(simulator.pose().x).toBeCloseTo(2, 0);
  });

  it('drains its battery, fills it on a charger, and can report nonsense', async () => {
    const { clock, simulator, client } = await simulatorScene({
      drainPerHour: 36,
      chargePerHour: 72,
    });
    client.subscribe('/battery_state');
    const after = async (ms: number) => {
      await clock.advance(ms);
      const { percentage, power_supply_status } = client.messages('/battery_state').at(-1);
      return [Number(percentage.toFixed(2)), power_supply_status];
    };
    expect(await after(10_000)).toEqual([0.77, 2]);
    simulator.setBattery({ isCharging: true });
    expect(await after(5000)).toEqual([0.87, 1]);
    expect(await after(10_000)).toEqual([1, 4]);
    simulator.setFault('wild-battery');
    expect(await after(1000)).toEqual([24.3, 4]);
  });
});

describe('a bad camera', () => {
  const frameUnder = async (...faults: Fault[]) =>
    Buffer.from(toByteArray((await heard([CAMERA], faults))(CAMERA)[0].data));

  it('sees next to nothing in the dark', async () => {
    const { data } = PNG.sync.read(await frameUnder('dark-frames'));
    expect(Math.max(...data.filter((_, index) => index % 4 < 3))).toBeLessThan(15);
  });

  it('cuts frames for 3 s after an arrival, and pads them from then on', async () => {
    const { clock, client } = await simulatorScene({
      faults: ['cut-on-arrival'],
      picture: noiseJpeg(),
    });
    client.subscribe(CAMERA);
    const endingAfter = async (ms: number) => {
      await clock.advance(ms);
      return Buffer.from(client.messages(CAMERA).at(-1).data, 'base64')
        .toString('hex')
        .split('ffd9')[1];
    };
    expect(await endingAfter(500)).toBe('');
    await client.awaitReply(client.navigate(1, 0));
    expect(await endingAfter(2900)).toBeUndefined();
    expect(await endingAfter(500)).toMatch(/^0+$/);
  });

  it('cuts, pads, or leaves out the Huffman tables', async () => {
    const whole = await frameUnder();
    expect(await frameUnder('cut-frames')).toEqual(whole.subarray(0, whole.length >> 1));
    expect(await frameUnder('padded-frames')).toEqual(Buffer.concat([whole, Buffer.alloc(4096)]));
    const bare = await frameUnder('no-huffman-tables');
    expect([whole.length - bare.length, bare.includes('ffc4', 0, 'hex')]).toEqual([420, false]);
  });
});
