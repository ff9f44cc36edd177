import type { Notice } from './warnings';
import { firstFew, formatBytes } from '../../base/text';

type Words = [title: string, hint: string];
type NoticeOf<Code> = Notice & { code: Code };

const WILL_FAIL = 'The steps that need it will fail.';
const batteryAt = (percent: number): string => `The robot’s battery is at ${percent}%`;
const willNotLast = (percent: number, usedPercent: number, then: string): Words => [
  'The charge will not last',
  `Earlier runs took up to ${usedPercent}%, and it has ${percent}%. ${then}`,
];
const noRoute = (names: readonly string[], then: string): Words => [
  `No route to ${firstFew(names)}`,
  `Nav2 finds no way there now. Unless that clears, the run ${then}.`,
];

const WORDS: { [Code in Notice['code']]: (notice: NoticeOf<Code>) => Words } = {
  linkLost: () => ['The robot was not connected', 'Connect to the robot first.'],
  leftScreen: () => ['The app was not on the screen', 'Keep it open.'],
  lostLocalizer: () => [
    'The robot is lost',
    'Its localizer is unsure by more than 2 m. Set the initial pose in Mapping.',
  ],
  otherDriver: () => ['Someone else is driving', 'The run would take the robot away from them.'],
  notAtRest: () => ['The robot is not at rest', 'Someone else may be driving.'],
  cable: () => [
    'The robot is charging, and not on the dock of its Home',
    'It may be on a cable. Take that off first.',
  ],
  otherMap: ({ names }) => [
    `Made on another map: ${firstFew(names)}`,
    'They may now point at other places. Move or confirm them under Bookmarks.',
  ],
  homeOnOtherMap: () => ['Home was made on another map', 'It may now point at another place.'],
  noWayHome: ({ names }) => [
    `Home was made on another map: ${firstFew(names)}`,
    'The run will not drive there by itself. Move or confirm it under Bookmarks.',
  ],
  notLocalized: () => [
    'Not localized',
    'The robot has not said where it is. If it does not know, set its initial pose in Mapping.',
  ],
  navigatorInactive: () => [
    'Nav2 is not active',
    'It will reject every goal. Set the initial pose, or restart Nav2.',
  ],
  inWall: ({ names }) => [
    `In a wall: ${firstFew(names)}`,
    'Nav2 will fail there, or stop up to a metre away.',
  ],
  unmapped: ({ names }) => [
    `Not on mapped floor: ${firstFew(names)}`,
    'The map shows nothing there. It may be inside a rack or a machine.',
  ],
  offMap: ({ names }) => [`Off the map: ${firstFew(names)}`, 'Nav2 cannot plan a route there.'],
  noRoute: ({ names }) => noRoute(names, 'will end there'),
  routeMayClear: ({ names }) => noRoute(names, 'will try, and go on'),
  noService: ({ names }) => [`The robot has no service ${firstFew(names)}`, WILL_FAIL],
  noAction: ({ names }) => [`The robot has no action ${firstFew(names)}`, WILL_FAIL],
  noCamera: ({ names }) => [`The robot has no camera on ${firstFew(names)}`, WILL_FAIL],
  noDock: ({ names }) => [
    `The robot has no action ${firstFew(names)}`,
    'It cannot dock or undock. Change Home in Bookmarks.',
  ],
  wrongCamera: ({ name, fault }) => [`No photo can be taken from ${name}`, fault],
  badStep: ({ name, fault }) => [`${name} will not work`, fault],
  lowStorage: ({ freeBytes }) => [
    `Only ${formatBytes(freeBytes)} is free on this device`,
    'Photos and the run’s record may not fit. Delete old runs in the Gallery.',
  ],
  lowBattery({ percent, usedPercent, hasHome }) {
    if (usedPercent === null) return [batteryAt(percent), 'It may not last the run.'];
    const then = hasHome ? 'The run will wait at home for a charge.' : 'Charge it first.';
    return willNotLast(percent, usedPercent, then);
  },
  chargesFirst: ({ percent }) => [batteryAt(percent), 'The run charges at home first.'],
  chargesOnTheWay: ({ percent, usedPercent }) =>
    willNotLast(percent, usedPercent, 'The run charges on the way.'),
  batteryUnknown: () => [
    'The battery rule cannot work',
    'The robot gives no percentage, so the run cannot tell when to go home and charge.',
  ],
  undocksFirst: () => ['The robot leaves its dock first', 'It stays off the dock after the test.'],
  leftOut: ({ names }) => [`Left out: ${firstFew(names)}`, 'No longer in the mission.'],
  firstRun: () => [
    'This device runs the mission',
    'Keep the app open and in Wi-Fi range. If it leaves the screen or loses the link, the robot finishes its leg and the run pauses.',
  ],
};

export function noticeWords(notice: Notice): { title: string; hint: string } {
  const [title, hint] = (WORDS[notice.code] as (one: Notice) => Words)(notice);
  return { title, hint };
}

export function refusalWords(notices: readonly Notice[]): string {
  return notices
    .map(noticeWords)
    .map(({ title, hint }) => `${title}. ${hint}`)
    .join(' ');
}
