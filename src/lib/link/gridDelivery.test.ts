import fc from 'fast-check';
import { expect, test } from 'vitest';

import { aGrid, gridFrameText, packAsPng, pngFrameText } from '@test/support/grids';
import { ManualClock } from '@test/support/manualClock';

import type { ChannelHandlers } from './delivery';
import { EchoTopic } from './echo';
import { deliverGrid } from './gridDelivery';
import { Paces } from './paces';

const ECHO = '/robot_nav_control/echo';
const BEAT = JSON.stringify({ op: 'publish', topic: ECHO, msg: { data: 'install 1' } });
const filledWith = (value: number) => gridFrameText(aGrid(300, 300, () => value));

/** With `msPerStep`, each step of reading takes that long, as it does on a phone. */
function deliveryRig(msPerStep = 0) {
  const clock = new ManualClock();
  let workMs = 0;
  let socket!: ChannelHandlers;
  const sent: Record<string, unknown>[] = [];
  const firstCells: number[] = [];
  const faults: string[] = [];
  const end = deliverGrid(
    { topic: '/map', type: 'nav_msgs/msg/OccupancyGrid', delivery: 'grid' },
    {
      clock: { ...clock, uptimeMs: () => (workMs += msPerStep) },
      paces: new Paces(clock),
      beats: new EchoTopic('install', clock),
      openChannel(handlers) {
        socket = handlers;
        return { send: (frame) => sent.push(frame) > 0, redial() {}, close() {} };
      },
      emitMessage: (message) => firstCells.push((message as { data: Int8Array }).data[0]!),
      emitFault: (words) => faults.push(words),
    },
  );
  socket.onOpen();
  const requests = () =>
    sent
      .filter(({ op, topic }) => op === 'subscribe' && topic !== ECHO)
      .map(({ compression }) => compression);
  return { clock, socket, firstCells, faults, end, requests, sent };
}

test('timers run while a map is read, and only the newest waiting one is read next', async () => {
  const { clock, socket, firstCells } = deliveryRig(10);
  let mapsAtTimer = -1;
  clock.after(0, () => (mapsAtTimer = firstCells.length));
  for (const value of [1, 2, 3, 4]) socket.onText(pngFrameText(filledWith(value)));
  socket.onText(pngFrameText(BEAT));
  await clock.advance(1);
  expect([mapsAtTimer, firstCells]).toEqual([0, [1, 4]]);
});

test('ending it in the middle of a map leaves no timer and delivers nothing', async () => {
  const { clock, socket, firstCells, end } = deliveryRig(10);
  socket.onText(filledWith(1));
  end();
  await clock.advance(1);
  expect([firstCells, clock.pendingTimers]).toEqual([[], 0]);
});

test('another topic on its socket is no fault, and does not displace a waiting map', async () => {
  const { clock, socket, firstCells, faults } = deliveryRig(10);
  const longFrameOn = (topic: string) =>
    `{"op": "publish", "topic": "${topic}", "msg": {"data": "${'A'.repeat(5000)}"}}`;
  for (const text of [filledWith(1), filledWith(2), longFrameOn('/camera')]) socket.onText(text);
  await clock.advance(1);
  expect([firstCells, faults]).toEqual([[1, 2], []]);
  socket.onText(longFrameOn('\\/map'));
  await clock.advance(1);
  expect(faults).toEqual(['The map message holds no list of cells.']);
});

test.each(['/map', 'map'])(
  'a late map on %s stays subscribed where the slash makes no difference',
  async (topic) => {
    const { clock, socket, sent } = deliveryRig();
    const mapOps = () => sent.filter((frame) => /^\/?map$/.test(String(frame.topic)));
    while (mapOps().at(-1)?.topic !== 'map') await clock.advance(500);
    socket.onText(JSON.stringify({ ...JSON.parse(gridFrameText(aGrid(3, 3))), topic }));
    await clock.advance(30_000);
    expect(mapOps().at(-1)).toMatchObject({ op: 'subscribe', topic });
  },
);

test('a refused map is named once, is not asked for again, and a good one still comes', async () => {
  const { clock, socket, faults, firstCells, requests } = deliveryRig();
  await clock.advanceUntil(() => requests().length);
  socket.onText(gridFrameText({ ...aGrid(3, 3), width: 4 }));
  await clock.advance(30_000);
  socket.onText(filledWith(7));
  expect([faults, requests(), firstCells]).toEqual([
    ['The map says it is 4 × 3 cells, but holds 9.'],
    ['png'],
    [7],
  ]);
});

test('a PNG that cannot be read is asked for again as JSON', async () => {
  const { clock, socket, faults, requests } = deliveryRig();
  clock.every(250, () => socket.onText(pngFrameText(BEAT)));
  socket.onText(JSON.stringify({ op: 'png', data: 'AAAA'.repeat(500) }));
  await clock.advance(3500);
  expect([faults, requests()]).toEqual([['The map message arrived damaged.'], ['png', 'none']]);
});

test('mutated PNGs and random text never crash it or keep the next map from coming', async () => {
  const png = Buffer.from(
    packAsPng(gridFrameText(aGrid(60, 60, (x, y) => (x * y) % 101))),
    'base64',
  );
  const anyBrokenPng = fc
    .array(fc.tuple(fc.oneof(fc.nat(60), fc.nat(png.length - 1)), fc.nat(255)), { minLength: 1 })
    .map((changes) => {
      const bytes = Buffer.from(png);
      for (const [at, byte] of changes) bytes[at] = byte;
      return JSON.stringify({ op: 'png', data: bytes.toString('base64') });
    });
  const { clock, socket, firstCells } = deliveryRig();
  for (const text of fc.sample(fc.oneof(anyBrokenPng, fc.json(), fc.string()), {
    seed: 9,
    numRuns: 900,
  })) {
    socket.onText(text);
    await clock.advance(0);
  }
  socket.onText(filledWith(42));
  expect(firstCells.at(-1)).toBe(42);
});
