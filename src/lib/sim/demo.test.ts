import { PNG } from 'pngjs';
import { expect, it } from 'vitest';

import { bridgeClient } from '@test/support/bridgeClient';
import { ManualClock } from '@test/support/manualClock';

import { createDemoRobot, demoContent } from './demo';
import { distanceM } from '../base/geometry/pose';
import { missionContentSchema } from '../model/mission';
import { profileSettingsSchema } from '../model/profile';
import { readFrameNote } from './picture/frameNote';

let idCount = 0;
const { profile, bookmarks, mission } = demoContent(() => `id-${++idCount}`, 0);

it('has a profile and a mission that the forms accept', () => {
  expect(profileSettingsSchema.safeParse(profile).error).toBeUndefined();
  expect(missionContentSchema.safeParse(mission).error).toBeUndefined();
});

it('drives its round in under 45 s, and sees another picture at each waypoint', async () => {
  const clock = new ManualClock();
  const client = await bridgeClient(clock, createDemoRobot(clock));
  const colours = new Set<string>();
  for (const { pose } of mission.steps.filter((step) => step.type === 'waypoint')) {
    expect((await client.awaitReply(client.navigate(pose.x, pose.y, pose.theta))).status).toBe(4);
    client.subscribe(profile.imageTopic);
    await clock.advance(1500);
    client.send({ op: 'unsubscribe', topic: profile.imageTopic });
    const bytes = Buffer.from(client.messages(profile.imageTopic).at(-1).data, 'base64');
    expect(distanceM(readFrameNote(bytes)!.pose, pose)).toBeLessThan(0.25);
    const { data, width, height } = PNG.sync.read(bytes);
    const belowGauge = 4 * (width * (height - 2) + width / 2);
    colours.add([...data.subarray(belowGauge, belowGauge + 3)].map((level) => level >> 5).join());
  }
  expect(colours.size).toBe(3);
  expect(clock.uptimeMs()).toBeLessThan(45_000);
});

it('reaches every bookmark', async () => {
  const clock = new ManualClock();
  const client = await bridgeClient(clock, createDemoRobot(clock));
  for (const { pose } of [...bookmarks].reverse()) {
    expect((await client.awaitReply(client.navigate(pose.x, pose.y))).status).toBe(4);
  }
});
