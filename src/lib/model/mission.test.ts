import { expect, test } from 'vitest';

import { aMission, aStep } from '@test/support/builders';

import { LIMITS } from './limits';
import { missionContentSchema, stepSchema } from './mission';
import { payloadField, roundingFault } from './payload';

const payloadFault = (typed: string) => payloadField.safeParse(typed).error?.issues[0]?.message;
const parseWait = (typed: object) => stepSchema.safeParse({ ...aStep('wait'), ...typed });

test.each(['std_srvs/Trigger', 'std_srvs/srv/Trigger', ' std_srvs/Trigger '])(
  'Type: %j',
  (msgType) => {
    expect(stepSchema.parse(aStep('service', { msgType }))).toMatchObject({
      msgType: 'std_srvs/srv/Trigger',
    });
  },
);

test.each(['', 'Trigger', 'std_msgs/msg/String'])('Type: %j is no service type', (msgType) => {
  const [issue] = stepSchema.safeParse(aStep('service', { msgType })).error?.issues ?? [];
  expect(issue).toMatchObject({
    path: ['msgType'],
    message: 'Enter a type such as std_srvs/srv/Trigger',
  });
});

test.each(['0,5', '.5', '0.50 '])('Wait: %j is 0.5', (durationSec) => {
  expect(parseWait({ durationSec }).data).toMatchObject({ durationSec: 0.5 });
});

test.each([
  ['durationSec', ['0.09', '0.1', '3600', '3600.1']],
  ['timeoutSec', ['0.99', '1', '3600', '3601']],
])('%s is taken up to its limits and no further', (field, values) => {
  expect(values.map((value) => parseWait({ [field]: value }).success)).toEqual([
    false,
    true,
    true,
    false,
  ]);
});

test.each(['', ' \n'])('Payload: %j is {}', (typed) => {
  expect(payloadField.parse(typed)).toBe('{}');
});

test.each([
  ['{“data”: true}', 'not curly ones'],
  ['{data: true}', 'quotes around each name: write {"data": …}'],
  ["{'data': true}", 'not single ones'],
  ['{"data": True}', 'lower case'],
  ['{"data": 1,}', 'no comma'],
  ['{"data":"a, b: c"', 'A closing } is missing'],
  ['{"data":"it’s: True,]}', 'A closing quote'],
  ['{"data": [1, 2}', 'A closing ] is missing'],
  ['[1, 2]', 'not a list'],
  ['7', 'not a single value'],
  ['{"data": null}', 'data is null'],
  ['{"data": 1e999}', 'too large'],
  ['{"header": {"stamp": {"sec": 1.5}}}', 'header.stamp.sec must be a whole number'],
  ['{"poses": [{"stamp": {"sec": 1799213924000}}]}', 'poses.0.stamp.sec must be a whole number'],
])('Payload: %s names its cause', (typed, words) => {
  expect(payloadFault(typed)).toContain(words);
});

test('Payload: curly quotes inside a string are text', () => {
  expect(payloadFault('{"data": "say “hi”"}')).toBeUndefined();
});

test('a whole number that would be sent rounded is told from one that would not', () => {
  expect(roundingFault('{"data": [1, -1736156832123456789]}')).toContain('-1736156832123456789');
  const exact = ['9007199254740992', '"1736156832123456789"', '0.1736156832123456789', '1e22'];
  expect(roundingFault(`{"data": [${exact}]}`)).toBeNull();
});

test('a payload may be 64 KB, counted in bytes', () => {
  const full = 'x'.repeat(LIMITS.payloadBytes - '{"a":""}'.length);
  expect(payloadFault(`{"a":"${full}"}`)).toBeUndefined();
  expect(payloadFault(`{"a":"${full}x"}`)).toBe('A payload can be 64 KB at most');
  expect(payloadFault(`{"a":"${full.slice(1)}é"}`)).toBe('A payload can be 64 KB at most');
});

test('a payload may be 32 levels deep', () => {
  const nested = (levels: number) => `${'{"a":'.repeat(levels)}1${'}'.repeat(levels)}`;
  expect(payloadFault(nested(32))).toBeUndefined();
  expect(payloadFault(nested(33))).toContain('32 levels');
  expect(payloadFault(nested(10_000))).toContain('32 levels');
});

test('a mission has from 1 to 2,000 steps', () => {
  const faultWith = (count: number) =>
    missionContentSchema.safeParse(aMission(new Array(count).fill(aStep('wait')))).error?.issues[0]
      ?.message;
  expect([0, 1, 2000, 2001].map(faultWith)).toEqual([
    'Add at least one step',
    undefined,
    undefined,
    'A mission can have 2,000 steps at most',
  ]);
});
