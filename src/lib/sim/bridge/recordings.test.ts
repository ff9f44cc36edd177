import { PNG } from 'pngjs';
import { describe, expect, it } from 'vitest';

import { readRecording, receivedIn, replay, shapeOf } from '@test/support/recordings';
import { simulatorScene } from '@test/support/simulatorScene';

import type { SimulatorOptions } from '../simulator';
import { type BridgeKind, BRIDGES } from './kinds';

type Frames = ReturnType<typeof receivedIn>;

/** Each answer by its id: a refusal word for word, and anything else by its outcome and shape. */
const answersIn = (frames: Frames, leftOut: string[]) =>
  Object.fromEntries(
    frames
      .filter((frame) => 'result' in frame && !leftOut.some((id) => `${frame.id}`.startsWith(id)))
      .map(({ id, values, ...rest }) => [
        id,
        {
          ...rest,
          values: typeof values === 'string' ? values : shapeOf(values),
          outcome: [values.success, values.error_code, values.return_code],
        },
      ]),
  );

// The Humble releases were recorded with Jazzy's message definitions.
const asRecorded = (bridge: BridgeKind) => ({ ...BRIDGES[bridge], distro: 'jazzy' as const });

describe('answers as the real bridge did', () => {
  // Left out: requests for what the simulator lacks, and those made after a server was killed.
  it.each<[BridgeKind, string, string[], Partial<SimulatorOptions>?]>([
    ['jazzy', '05a', ['nested', 'bad-name', 'list-args']],
    ['jazzy', '05b', ['server-dies']],
    ['jazzy', '06a', ['bad-type']],
    ['jazzy', '06b', []],
    ['jazzy', '06c', ['server-dies'], { faults: ['no-nav2'] }],
    ['jazzy', '06d', []],
    ['jazzy', '06f', ['get-result', 'send-goal-service']],
    ['jazzy', '06h', []],
    ['jazzy', '07a', []],
    ['jazzy', '07d', ['list'], { rosapi: false }],
    ['humble', '05b', ['server-dies', 'afterwards']],
    ['humble', '06d', []],
    ['humble', '06g', []],
    ['humble', '06h', []],
    ['jazzy-old', '06b', []],
    ['jazzy-old', '06c', ['server-dies'], { faults: ['no-nav2'] }],
    ['humble-old', '06b', []],
  ])('%s %s', async (bridge, number, leftOut, options) => {
    const { ours, theirs } = await replay(readRecording(bridge, number), {
      bridge: asRecorded(bridge),
      ...options,
    });
    expect(Object.keys(answersIn(theirs, leftOut))).not.toEqual([]);
    expect(answersIn(ours, leftOut)).toEqual(answersIn(theirs, leftOut));
  });
});

describe('describes types', () => {
  const describedIn = (frames: ReturnType<typeof receivedIn>) =>
    frames
      .flatMap(({ values }) => values?.typedefs ?? [])
      .map(({ constnames: _, constvalues: __, ...typedef }) => typedef);

  it('as the real rosapi did', async () => {
    const { ours, theirs } = await replay(readRecording('jazzy', '07a'), {});
    expect(describedIn(theirs).length).toBeGreaterThan(10);
    expect(describedIn(ours)).toEqual(describedIn(theirs));
  });

  it.each([
    ['jazzy', 'std_srvs/srv/Nope', true],
    ['jazzy-old', 'std_srvs/srv/SetBool', true],
    ['jazzy-old', 'std_srvs/srv/Nope', false],
    ['humble-old', 'std_srvs/srv/SetBool', false],
  ] as const)('on %s, and after %s rosapi lives: %s', async (bridge, type, isAlive) => {
    const { clock, client, connect } = await simulatorScene({ bridge });
    const other = await connect();
    client.send({ op: 'call_service', service: '/rosapi/service_request_details', args: { type } });
    other.send({ op: 'call_service', id: 'after', service: '/rosapi/topics' });
    await clock.advance(1000);
    expect(other.reply('after') !== undefined).toBe(isAlive);
  });
});

describe('publishes what the real bridge did', () => {
  async function subscribed(topic: string, more = {}, options: Partial<SimulatorOptions> = {}) {
    const { clock, client } = await simulatorScene(options);
    client.subscribe(topic, more);
    client.navigate(3, 0);
    await clock.advance(1000);
    return client;
  }
  const recorded = ['01c', '02a', '06f'].flatMap((number) =>
    receivedIn(readRecording('jazzy', number)),
  );

  it.each([
    '/map',
    '/scan',
    '/amcl_pose',
    '/camera/image_raw/compressed',
    '/tf',
    '/tf_static',
    '/plan',
    '/navigate_to_pose/_action/status',
    '/navigate_to_pose/_action/feedback',
  ])('%s has the same fields', async (topic) => {
    const { msg } = recorded.find((frame) => frame.topic === topic);
    expect(shapeOf((await subscribed(topic)).messages(topic)[0])).toEqual(shapeOf(msg));
  });

  it('packs the whole frame into a png, padded with newlines', async () => {
    const unpack = ({ data }: { data: string }) => {
      const { width, height, colorType, data: rgba } = PNG.sync.read(Buffer.from(data, 'base64'));
      const text = String(Buffer.from(rgba.filter((_, index) => index % 4 < 3)));
      const length = text.trimEnd().length;
      expect([colorType, width]).toEqual([2, Math.floor(Math.sqrt(length / 3))]);
      expect(height).toBe(Math.ceil(length / 3 / width));
      expect(text).toMatch(/^\{"op":"publish","topic":"\\\/map","msg":.*\}\n*$/);
      return JSON.parse(text);
    };
    unpack(recorded.find((frame) => frame.op === 'png'));
    const packed = (await subscribed('/map', { compression: 'png' })).frames()[0];
    expect(Object.keys(packed)).toEqual(['op', 'data']);
    expect(unpack(packed)).toEqual((await subscribed('/map')).frames()[0]);
  });

  it('cuts a long frame into fragments', async () => {
    const { socket: _, ...theirs } = receivedIn(readRecording('jazzy', '02c'))[0];
    const client = await subscribed('/map', {}, { maxMessageBytes: 5000 });
    const pieces = client.frames().filter((frame) => frame.op === 'fragment');
    expect(pieces[0]).toEqual({ ...theirs, data: expect.any(String), total: pieces.length });
    expect(pieces.length).toBeGreaterThan(2);
    const whole = JSON.parse(pieces.map((piece) => piece.data).join(''));
    expect(whole).toEqual((await subscribed('/map')).frames()[0]);
  });
});

describe('passes to the robot what the real bridge did', () => {
  it('L4: TwistStamped and the empty message, but no Twist', async () => {
    const lines = readRecording('jazzy', '04b').filter((line) => !`${line.frame}`.includes('secs'));
    const { simulator } = await replay(lines, { faults: ['stamped-velocity'] });
    expect(simulator.log.velocities.map(({ linear }) => linear)).toEqual([0, 0.1, 0.2, 0.3, 0.4]);
  });

  it("L2: Humble's held velocities, in a burst when the goal ends", async () => {
    const { log } = (await replay(readRecording('humble', '06g'), { bridge: 'humble' })).simulator;
    const { atMs } = log.goalEnds[0]!;
    expect(log.velocities).toEqual(
      [0.5, 0.4, 0].map((linear) => ({ topic: '/cmd_vel', linear, angular: 0, atMs })),
    );
  });
});
