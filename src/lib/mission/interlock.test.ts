import { expect, test } from 'vitest';

import { aPose, aStep, aWaypoint } from '@test/support/builders';

import { homeLegStep } from './homeLegs';
import { type Departure, interlock } from './interlock';
import type { Observation } from './observation';
import { NO_CONSENT } from '../model/consent';
import { NO_MAP } from '../model/knownMap';

const POSE = { ...aPose(), mapId: 'A' };
const HOME = {
  dock: 'nav2',
  dockId: '',
  label: 'Dock',
  pose: POSE,
  lowPercent: 25,
  chargedPercent: 80,
} as const;
const [DOCK, UNDOCK] = [homeLegStep(HOME, 'dock'), homeLegStep(HOME, 'undock')];
const onMap = (id: string) => ({
  map: { id, isOther: (other?: string | null) => !!other && other !== id },
});

const codes = (seen: Partial<Observation>, departure: Partial<Departure>) =>
  interlock(
    {
      steps: [aWaypoint('Pump', 1, { pose: POSE })],
      isByItself: false,
      consent: NO_CONSENT,
      ...departure,
    },
    {
      isConnected: true,
      isOnScreen: true,
      isNotSeenToStop: false,
      driver: null,
      estimate: null,
      isLocalizerLost: false,
      arrivalToleranceM: 1,
      map: NO_MAP,
      charge: { kind: 'unknown' },
      contact: 'unknown',
      robotWarnings: [],
      ...seen,
    },
  ).map(({ code }) => code);

test.each<[string, Partial<Observation>, Partial<Departure>, ...string[]]>([
  ['a robot that tells nothing', {}, { isByItself: true }],
  ['no link', { isConnected: false }, {}, 'linkLost'],
  ['another client’s goal', { driver: 'externalGoal' }, {}, 'otherDriver'],
  ['the operator’s own goal', { driver: 'operator' }, {}],
  ['the same, with no tap', { driver: 'operator' }, { isByItself: true }, 'notAtRest'],
  ['an unconfirmed Stop', { isNotSeenToStop: true }, { isByItself: true }, 'notAtRest'],
  ['a cable', { contact: 'cable' }, { steps: [aStep('action')] }, 'cable'],
  ['a cable, and a photo', { contact: 'cable' }, { steps: [aStep('capture')] }],
  [
    'a mission’s own undocking',
    { contact: 'cable' },
    { steps: [aStep('action', { msgType: 'nav2_msgs/action/UndockRobot' })] },
  ],
  ['N11: a lost localizer', { isLocalizerLost: true }, { steps: [DOCK] }, 'lostLocalizer'],
  ['undocking while lost', { isLocalizerLost: true, ...onMap('B') }, { steps: [UNDOCK] }],
  ['another map', onMap('B'), {}, 'otherMap'],
  ['consent on that map', onMap('B'), { consent: { codes: ['otherMap'], mapId: 'B' } }],
  ['consent on a third', onMap('C'), { consent: { codes: ['otherMap'], mapId: 'B' } }, 'otherMap'],
  [
    'N13: Home on another floor, whatever was agreed to at the start',
    onMap('B'),
    { steps: [DOCK], consent: { codes: ['otherMap', 'noWayHome'], mapId: 'B' } },
    'homeOnOtherMap',
  ],
])('%s', (_, seen, departure, ...expected) => {
  expect(codes(seen, departure)).toEqual(expected);
});
