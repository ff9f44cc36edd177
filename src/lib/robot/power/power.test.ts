import { describe, expect, test } from 'vitest';

import { aPose } from '@test/support/builders';
import { amclPose, sensingRig } from '@test/support/sensing';

import { createChargeScale } from './chargeScale';
import { contactOf, isLow, type PowerState, UNKNOWN_POWER } from './powerState';

const STATUS = { unknown: 0, charging: 1, discharging: 2, notCharging: 3, full: 4 };
const DOCK = { dock: 'nav2', pose: aPose(0, 0) } as const;

function powerRig() {
  const rig = sensingRig();
  const send = (percent: number | null, fields: object = {}) =>
    rig.link.emitMessage('/battery_state', {
      percentage: percent === null ? null : percent / 100,
      voltage: 12.1,
      ...fields,
    });
  return { ...rig, send, state: rig.power.state.getState };
}

describe('the charge', () => {
  test.each([
    [[0.76], 76],
    [[1.02], 100],
    [[76], 76],
    [[108], 100],
    [[3, 1.2], 1],
    [[3, 1.2, 0.9], 1],
    [[0.8, 24.3, 0.8], 80],
    [[0.8, 2, 0.8], 80],
    [[24.3, 0.8], 80],
  ])('percentages %j end at %j', (percentages, percent) => {
    const toPercent = createChargeScale();
    expect(percentages.map((each) => toPercent(each)).at(-1)).toBe(percent);
  });

  test.each([2, 100])('one wild reading of %i changes nothing', (wild) => {
    const { send, state } = powerRig();
    for (const percent of [60, 60, 60, wild, 60, 60, 60]) {
      send(percent);
      expect(state().charge).toEqual({ kind: 'known', percent: 60 });
    }
  });

  test.each([
    ['without a name', [90, 15], false],
    ['three without a name', [15, 90, 60], false],
    ['by name, one of them rarely', [15, 90, 90, 90, 90, 90, 90, 90], true],
  ])('N10: packs that take turns, %s, read as the emptiest', (_name, turns, isNamed) => {
    const { send, state } = powerRig();
    const seen = new Set();
    for (let i = 0; i < 40; i++) {
      const percent = turns[i % turns.length]!;
      send(percent, isNamed ? { location: `bay ${percent}` } : {});
      if (i > 0) seen.add(JSON.stringify(state().charge));
    }
    expect([...seen]).toEqual([JSON.stringify({ kind: 'known', percent: 15 })]);
  });

  test('N9: NaN is unknown, and a level that stops coming is lost', async () => {
    const { send, state, clock, link } = powerRig();
    send(null);
    expect(state()).toMatchObject({ charge: { kind: 'unknown' }, volts: 12.1 });
    send(27, { power_supply_status: STATUS.charging });
    await clock.advance(61_000);
    expect(state()).toMatchObject({ charge: { kind: 'lost', lastPercent: 27 }, supply: 'unknown' });
    expect(isLow(state().charge, 25)).toBe(true);
    send(80);
    send(null);
    expect(state().charge).toEqual({ kind: 'lost', lastPercent: 80 });
    expect(isLow(state().charge, 25)).toBe(false);
    link.setStatus('connecting');
    expect(state()).toEqual(UNKNOWN_POWER);
  });
});

describe('the supply', () => {
  test.each([
    ['charging', 2, 'charging'],
    ['charging', null, 'charging'],
    ['charging', -1.2, 'losing'],
    ['full', -0.05, 'full'],
    ['full', -1.2, 'draining'],
    ['discharging', null, 'draining'],
    ['notCharging', 0, 'unknown'],
    ['unknown', 0, 'unknown'],
    ['unknown', 0.9, 'charging'],
    ['unknown', -0.9, 'draining'],
  ] as const)('the status %s at %s A is %s', (status, current, supply) => {
    const { send, state } = powerRig();
    send(50, { power_supply_status: STATUS[status], current });
    expect(state().supply).toBe(supply);
  });

  test('a falling charge overrules the status, until it rises again', () => {
    const { send, state } = powerRig();
    const charging = { power_supply_status: STATUS.charging };
    for (const percent of [50, 50, 49, 49, 50, 50]) send(percent, charging);
    expect(state().supply).toBe('charging');
    for (const percent of [48, 48, 47, 47, 46, 46]) send(percent, charging);
    expect(state().supply).toBe('losing');
    for (let i = 0; i < 6; i++) send(49, charging);
    expect(state().supply).toBe('charging');
  });

  test('the fall on the way to the dock is not held against it', () => {
    const { send, state } = powerRig();
    for (let percent = 50; percent > 30; percent--) send(percent, { power_supply_status: 2 });
    for (let i = 0; i < 6; i++) send(31, { power_supply_status: STATUS.charging });
    expect(state().supply).toBe('charging');
  });

  test('a current with the wrong sign is found out, and then ignored', () => {
    const { send, state } = powerRig();
    send(50, { power_supply_status: STATUS.discharging, current: 1.5 });
    send(50, { power_supply_status: STATUS.charging, current: -2 });
    expect(state().supply).toBe('charging');
  });
});

describe('the contact', () => {
  test.each<[Partial<PowerState>, number | null, string]>([
    [{ supply: 'charging' }, 0.2, 'charging'],
    [{ supply: 'full' }, null, 'charging'],
    [{ supply: 'charging' }, 0.8, 'cable'],
    [{ supply: 'losing' }, 0, 'notCharging'],
    [{ supply: 'losing' }, 3, 'cable'],
    [{ supply: 'draining' }, 0.05, 'notCharging'],
    [{ supply: 'draining' }, 0.3, 'unknown'],
    [{ supply: 'draining' }, 0.8, 'away'],
    [{}, 0.05, 'docked'],
    [{}, null, 'unknown'],
    [{ isDocked: true }, 3, 'docked'],
    [{ isDocked: false }, 0, 'away'],
    [{ isDocked: false, supply: 'charging' }, 0, 'cable'],
    [{ isDocked: false, isDockedByUs: true }, 0, 'notCharging'],
  ])('%j at %s m from the dock is %s', (power, awayM, contact) => {
    const pose = awayM === null ? null : aPose(awayM, 0);
    expect(contactOf({ ...UNKNOWN_POWER, ...power }, pose, DOCK)).toBe(contact);
  });

  test('without a dock, power can only be a cable', () => {
    const charging = { ...UNKNOWN_POWER, supply: 'charging' } as const;
    expect(contactOf(charging, DOCK.pose, { ...DOCK, dock: 'none' })).toBe('cable');
    expect(contactOf(UNKNOWN_POWER, null, null)).toBe('away');
  });

  test('our own docking counts until the robot is moved', async () => {
    const { link, clock, power } = powerRig();
    const moveTo = async (x: number) => {
      link.emitMessage('/amcl_pose', amclPose(x, 0, 0));
      await clock.advance(200);
    };
    await moveTo(2);
    power.setDockedByUs(true);
    await moveTo(2.05);
    expect(power.contact(DOCK)).toBe('docked');
    await moveTo(2.5);
    expect(power.contact(DOCK)).toBe('away');
  });
});
