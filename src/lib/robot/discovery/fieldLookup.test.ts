import { readFileSync } from 'node:fs';

import { expect, test } from 'vitest';

import { sensingRig } from '@test/support/sensing';

import { blankPayload, payloadMismatch } from '../../model/messageFields';

const RECORDED = readFileSync('test/fixtures/rosbridge/jazzy/07a-rosapi.jsonl', 'utf8')
  .trim()
  .split('\n')
  .map((line) => JSON.parse(line))
  .filter(({ dir }) => dir === 'send' || dir === 'recv')
  .map(({ frame }) => JSON.parse(frame));

const DETAILS = ['message', 'service_request', 'action_goal'].map((of) => `/rosapi/${of}_details`);
const TWIST = 'geometry_msgs/msg/TwistStamped';
const SET_BOOL = 'std_srvs/srv/SetBool';
const TRIGGER = 'std_srvs/srv/Trigger';
const NAVIGATE = 'nav2_msgs/action/NavigateToPose';

/** It answers as the recorded rosapi did. */
async function aRobot(services = ['/rosapi/interfaces', ...DETAILS]) {
  const asked: unknown[] = [];
  const { clock, discovery } = sensingRig({}, ({ scripts }) => {
    scripts
      .set('/rosapi/topics', () => ({ topics: [], types: [] }))
      .set('/rosapi/services', () => ({ services }))
      .set('/rosapi/action_servers', () => ({ action_servers: [] }))
      .set('/rosapi/interfaces', () => ({ interfaces: [TWIST, SET_BOOL, TRIGGER, NAVIGATE] }));
    for (const service of DETAILS) {
      scripts.set(service, ({ type }) => {
        asked.push(type);
        const { id } = RECORDED.find(
          (call) => call.service === service && call.args?.type === type,
        );
        return RECORDED.find((reply) => reply.id === id && reply.values).values;
      });
    }
  });
  await clock.advance(0);
  return { discovery, asked };
}

test('a blank payload has each field at its default, and fits its type', async () => {
  const { discovery } = await aRobot();
  const blank = async (type: string) => {
    const fields = (await discovery.messageFields(type))!;
    expect(payloadMismatch(blankPayload(fields), fields)).toBeNull();
    return blankPayload(fields);
  };
  expect([await blank(SET_BOOL), await blank(TRIGGER)]).toEqual([{ data: false }, {}]);
  expect(await blank(NAVIGATE)).toEqual({
    behavior_tree: '',
    pose: {
      header: { frame_id: '' },
      pose: { position: { x: 0, y: 0, z: 0 }, orientation: { x: 0, y: 0, z: 0, w: 1 } },
    },
  });
});

test.each([
  [SET_BOOL, { dta: true }, 'There is no field dta. Use data'],
  [SET_BOOL, { data: 'true' }, 'data must be true or false'],
  [TRIGGER, { data: true }, 'There is no field data. It has no fields'],
  [TWIST, { twist: { linear: { x: '1' } } }, 'twist.linear.x must be a number'],
  [TWIST, { twist: 1 }, 'twist must be an object in { }'],
  [TWIST, { header: { stamp: 'now' }, twist: { linear: { x: 1 } } }, null],
])('%s with %j: %s', async (type, payload, fault) => {
  const { discovery } = await aRobot();
  expect(payloadMismatch(payload, (await discovery.messageFields(type))!)).toBe(fault);
});

test('a type is asked about once, and never one that the robot may lack', async () => {
  const { discovery, asked } = await aRobot();
  for (const type of [SET_BOOL, 'std_srvs/srv/Nope', SET_BOOL]) await discovery.messageFields(type);
  expect(asked).toEqual([SET_BOOL]);

  const old = await aRobot(DETAILS);
  expect([await old.discovery.messageFields(SET_BOOL), old.asked]).toEqual([null, []]);
});
