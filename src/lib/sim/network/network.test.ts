import { decode } from 'cbor2';
import { expect, it } from 'vitest';

import { aGrid } from '@test/support/grids';
import { ROOM } from '@test/support/simulator';
import { simulatorScene } from '@test/support/simulatorScene';

const CAMERA = '/camera/image_raw/compressed';
/** 125 KB in base64, which is one megabit. */
const MEGABIT_JPEG = new Uint8Array(93_400).fill(0xff, 0, 1);
const picture = () => MEGABIT_JPEG;

it('takes its latency each way', async () => {
  const { clock, client } = await simulatorScene({ latencyMs: 25 });
  expect(clock.uptimeMs()).toBe(50);
  await client.call('/trigger_ok');
  expect(clock.uptimeMs()).toBe(100);
});

it('queues a reply behind pictures on their socket, and not on another', async () => {
  const options = { bandwidthMbit: 5, picture, rates: { cameraHz: 10 } };
  const { clock, client, connect } = await simulatorScene(options);
  const other = await connect();
  client.subscribe(CAMERA);
  await clock.advance(10_000);
  expect(client.texts.length).toBe(49);

  const askedMs = clock.uptimeMs();
  await other.call('/trigger_ok');
  expect(clock.uptimeMs() - askedMs).toBeLessThan(10);
  await client.call('/trigger_ok');
  expect((clock.uptimeMs() - askedMs) / 1000).toBeCloseTo(10, 0);
});

it('shares its bandwidth between sockets', async () => {
  const { clock, client, connect } = await simulatorScene({ bandwidthMbit: 4, picture });
  const other = await connect();
  for (const each of [client, other]) each.subscribe(CAMERA);
  await clock.advance(10_400);
  expect([client.texts.length, other.texts.length]).toEqual([20, 20]);
});

it('holds both directions in a stall, closes nothing, and delivers afterwards', async () => {
  const { clock, simulator, client } = await simulatorScene();
  client.subscribe('/scan');
  await clock.advance(100);
  simulator.stall();
  client.drive(0.2);
  await clock.advance(5000);
  expect([simulator.log.velocities, client.texts, client.state.isClosed]).toEqual([[], [], false]);
  simulator.resume();
  await clock.advance(10);
  expect([simulator.log.velocities.length, client.texts.length]).toEqual([1, 10]);
});

it("L14: delivers a stalled socket's motion after a newer socket's zero", async () => {
  const { clock, simulator, client, connect } = await simulatorScene();
  simulator.stallOpenSockets();
  client.drive(0.2);
  client.socket.close();
  (await connect()).drive(0);
  await clock.advance(100);
  expect(simulator.socketCount()).toBe(2);
  simulator.resume();
  await clock.advance(100);
  expect(simulator.log.velocities.map(({ linear }) => linear)).toEqual([0, 0.2]);
  expect(simulator.socketCount()).toBe(1);
});

it('loses what a dropped socket held, and publishes no zero', async () => {
  const { clock, simulator, client } = await simulatorScene();
  client.drive(0.2);
  await clock.advance(100);
  client.drive(0);
  simulator.dropSockets();
  await clock.advance(100);
  expect([client.state.isClosed, simulator.velocity().linear]).toEqual([true, 0.2]);
  expect([simulator.socketCount(), clock.pendingTimers]).toEqual([0, 0]);
});

it('drops new frames, replies too, once 1,000 are waiting', async () => {
  const { clock, simulator, client } = await simulatorScene();
  client.subscribe('/tf');
  client.send({ op: 'call_service', id: 'slow', service: '/slow_12s', timeout: 30 });
  simulator.settings.rates.tfHz = 100;
  await clock.advance(3);
  simulator.stall();
  await clock.advance(20_000);
  simulator.resume();
  await clock.advance(3);
  expect([client.texts.length, client.reply('slow')]).toEqual([1000, undefined]);
});

it('calls no handler of a dial that was closed at once', async () => {
  const { clock, simulator } = await simulatorScene();
  const fail = () => expect.unreachable();
  simulator.dial('', { onOpen: fail, onText: fail, onClose: fail }).close();
  await clock.advance(100);
  expect(simulator.socketCount()).toBe(1);
});

it('sends CBOR as binary frames, under the same cap', async () => {
  const world = { ...ROOM, grid: aGrid(500, 250) };
  const { clock, simulator } = await simulatorScene({ bandwidthMbit: 1, latencyMs: 0, world });
  const frames: (string | Uint8Array)[] = [];
  const socket = simulator.dial('', {
    onOpen: () => socket.send('{"op":"subscribe","topic":"/map","compression":"cbor"}'),
    onText: (text) => frames.push(text),
    onBytes: (bytes) => frames.push(bytes),
    onClose: () => undefined,
  });
  await clock.advance(990);
  expect(frames).toEqual([]);
  await clock.advance(20);
  expect(frames.map((frame) => decode(frame))).toMatchObject([{ msg: { data: world.grid.cells } }]);
});
