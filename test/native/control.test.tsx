import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { Platform, StyleSheet } from 'react-native';
import { createGestureController } from 'react-native-gesture-handler/jest-utils';

import { openRobot } from '@/components/profiles/openRobot';
import { AppShell } from '@/components/shell/AppShell';
import * as safetyNotice from '@/components/shell/SafetyNotice';
import { systemClock } from '@/lib/base/time/clock';
import { saveProfile } from '@/lib/db/profiles';
import type { Simulator } from '@/lib/sim/simulator';
import * as driveKeys from '@/platform/driveKeys';
import { sessions } from '@/store/session';
import { storage } from '@/store/stored';
import { aPose, aProfile } from '@test/support/builders';
import { testSimulator } from '@test/support/simulator';

import { expectText, find, openApp, pass, press, type, until } from './support/app';
import { hideKeyboard, pressBack, setAppState, showKeyboard } from './support/device';
import { routeSocketsTo } from './support/sockets';

const STICK = { absoluteX: 120, absoluteY: 300 };
const PUSHED = { ...STICK, absoluteY: 240 };

const endApp = jest.fn();
jest.spyOn(ErrorUtils, 'getGlobalHandler').mockReturnValue(endApp);
const setGlobalHandler = jest.spyOn(ErrorUtils, 'setGlobalHandler').mockReturnValue();

let robot: Simulator;

async function openControl() {
  const app = await openApp();
  robot = testSimulator(systemClock);
  routeSocketsTo(robot.dial);
  const profile = aProfile({ host: '127.0.0.1' });
  await act(() => saveProfile(storage().db, profile));
  await act(() => Promise.all([openRobot(profile), jest.advanceTimersByTimeAsync(1000)]));
  await expectText('link-badge', 'Connected');
  await pass(2000);
  await until(() => screen.getAllByTestId('map-tile', { includeHiddenElements: true }));
  return app;
}

// The next test's clock starts afresh, without this one's timers.
afterEach(() =>
  act(() => Promise.all([sessions().switchTo(null), jest.advanceTimersByTimeAsync(3000)])),
);

/** Both events come before the UI thread has had a turn, as they do when JavaScript is busy. */
async function touchStick(movedTo: typeof STICK) {
  await find('joystick');
  const finger = createGestureController('joystick');
  await act(() => {
    finger.begin(STICK);
    finger.activate(movedTo);
  });
  await pass(1000);
  return finger;
}

async function expectStill() {
  await pass(100);
  expect(robot.velocity()).toMatchObject({ linear: 0, angular: 0 });
}

test('the map is drawn, with the robot and its laser', async () => {
  await openControl();
  for (const part of ['map-tile', 'map-robot', 'map-laser']) {
    await until(() => screen.getAllByTestId(part, { includeHiddenElements: true }));
  }
});

test('a thumb that only rests on the stick moves nothing', async () => {
  await openControl();
  const finger = await touchStick({ ...STICK, absoluteX: 121 });
  await expectStill();
  await act(() => finger.end());
});

test.each(['end', 'cancel'] as const)('the stick drives until its touch’s %s', async (ending) => {
  await openControl();
  const finger = await touchStick(PUSHED);
  expect(robot.velocity()).toMatchObject({ linear: 0.2, angular: 0 });
  await act(() => finger[ending]());
  await expectStill();
});

test('Stop acts as a second finger comes down, with the stick still held', async () => {
  await openControl();
  const finger = await touchStick(PUSHED);
  expect(robot.velocity().linear).toBe(0.2);
  await act(() => createGestureController('stop').begin());
  await act(() => finger.update(PUSHED));
  await expectStill();
});

test('leaving the screen stops the robot, and returning does not start it', async () => {
  await openControl();
  const finger = await touchStick(PUSHED);
  expect(robot.velocity().linear).toBe(0.2);
  await setAppState(Platform.OS === 'ios' ? 'inactive' : 'background');
  await expectStill();
  await setAppState('active');
  await act(() => finger.update(PUSHED));
  await expectStill();
});

test('a second thumb works Slow while the first one drives', async () => {
  await openControl();
  await touchStick(PUSHED);
  const thumb = createGestureController('drive-slow');
  await act(() => {
    thumb.begin();
    thumb.activate({ absoluteX: 200, absoluteY: 350 });
    thumb.end();
  });
  await pass(1000);
  expect(robot.velocity().linear).toBeCloseTo(0.08);
  await press('drive-slow');
});

test('an uncaught error stops the robot, says so, and leaves the app running', async () => {
  await openControl();
  await touchStick(PUSHED);
  expect(robot.velocity().linear).toBe(0.2);
  const [onUncaught] = setGlobalHandler.mock.lastCall!;
  await act(() => onUncaught(new Error('Out of cheese'), true));
  await expectStill();
  expect(await find('fault-notice')).toHaveTextContent(/pressed Stop. Out of cheese/);
  expect(endApp).not.toHaveBeenCalledWith(expect.anything(), true);
  await press('fault-dismiss');
});

test.each([
  ['Stop', driveKeys, 'watchStopKey'],
  ['the safety notices', safetyNotice, 'SafetyNotice'],
] as const)(
  'an error while drawing %s stops the robot, and leaves a Stop',
  async (_, part, name) => {
    const { unmount } = await openControl();
    const { motion } = sessions().current.getState()!.robot;
    const drive = () =>
      act(() => void motion.navigate({ owner: 'operator', pose: aPose(5), label: '' }));
    await drive();
    await pass(1000);
    expect(robot.velocity().linear).toBeGreaterThan(0);
    const quiet = jest.spyOn(console, 'error').mockReturnValue();
    const broken = jest
      .spyOn(part as Record<string, () => unknown>, name)
      .mockImplementation(() => {
        throw new Error('Out of ink');
      });
    await unmount();
    // `openApp` would start a new clock, without the simulator's timers.
    await render(<AppShell>{null}</AppShell>);
    await pass(1000);
    await expectStill();
    expect(await find('fault-notice')).toHaveTextContent(/pressed Stop. Out of ink/);
    await drive();
    await pass(1000);
    await press('stop');
    await pass(1000);
    await expectStill();
    await press('fault-dismiss');
    broken.mockRestore();
    quiet.mockRestore();
  },
);

test('of a double tap, only the first acts', async () => {
  await openControl();
  const button = await find('bookmark-here');
  const at = { nativeEvent: { pageX: 700, pageY: 140 } };
  await fireEvent.press(button, at);
  await fireEvent.press(screen.getByTestId('dialog-cancel'), at);
  expect(screen.getByTestId('field-label')).toBeOnTheScreen();
  await pass(400);
  await fireEvent.press(screen.getByTestId('dialog-cancel'), at);
  expect(screen.queryByTestId('field-label')).toBeNull();
  await pass(400);
});

test('an aborted goal says why, and is sent again once the costmaps are cleared', async () => {
  await openControl();
  const { motion } = sessions().current.getState()!.robot;
  robot.settings.recoveryRetries = 2;
  const takeAway = robot.block(aPose(4, -1));
  await act(() => void motion.navigate({ owner: 'operator', pose: aPose(4, -1), label: 'Pump' }));
  await find('why-stuck', 90_000);
  await press('why-stuck');
  expect(await find('clear-costmaps')).toHaveTextContent('Clear costmaps');
  await expectText('stuck-reason', /No route/, 90_000);
  expect(await find('clear-costmaps')).toHaveTextContent('Clear costmaps and retry');
  expect(screen.getAllByTestId('map-goal', { includeHiddenElements: true })).toHaveLength(1);
  expect(await find('robot-warnings')).toHaveTextContent(/planner_server: .*failed to plan/);
  takeAway();
  await pass(400);
  expect(robot.log.goals).toHaveLength(1);
  await press('clear-costmaps');
  await until(() => expect(robot.log.goals).toHaveLength(2));
  expect(robot.log.calls.filter(({ service }) => /clear_entirely/.test(service))).toHaveLength(2);
  expect(robot.log.goals[1]?.pose).toMatchObject({ x: 4, y: -1 });
});

async function oweStop() {
  await openControl();
  robot.sendGoal(aPose(5, 0));
  robot.refuseDials();
  robot.dropSockets();
  await pass(500);
  await press('stop');
}

test('a Stop that is owed outlasts saving the profile', async () => {
  await oweStop();
  await act(() =>
    Promise.all([
      sessions().switchTo(aProfile({ host: '127.0.0.1', maxLinear: 0.1 })),
      jest.advanceTimersByTimeAsync(1000),
    ]),
  );
  expect(await find('stop-notice')).toHaveTextContent(/has not been sent/);
  robot.refuseDials(false);
  await pass(4000);
  expect([robot.liveGoals(), robot.log.goalEnds.at(-1)?.status]).toEqual([[], 5]);
});

test('switching robots with a Stop owed asks first', async () => {
  await oweStop();
  await act(() => void openRobot(aProfile({ id: 'another' })));
  await until(() => expect(screen.getByText(/gives up trying/)).toBeOnTheScreen());
  await press('dialog-cancel');
  expect(await find('stop-notice')).toHaveTextContent(/has not been sent/);
});

test('Stop and the stick are clear of the notch, the home bar and the Back gesture', async () => {
  await openControl();
  const placeOf = async (testId: string, edge: 'left' | 'right' | 'bottom') => {
    let distance = 0;
    for (let view = await find(testId); view.parent; view = view.parent) {
      const style = StyleSheet.flatten(view.props.style);
      distance += Number(style?.[edge] ?? 0) + Number((edge === 'left' && style?.marginLeft) || 0);
    }
    return distance;
  };
  expect(await placeOf('stop', 'right')).toBe(47 + 8);
  expect(await placeOf('joystick', 'left')).toBe(47 + (Platform.OS === 'android' ? 40 : 8));
  expect(await placeOf('joystick', 'bottom')).toBe(21 + 8);
});

test('over the keyboard a form takes the bar’s place, and Stop stays', async () => {
  await openApp('/profile');
  await type('name', 'Half typed');
  await showKeyboard(180);
  expect(screen.queryByTestId('menu')).toBeNull();
  expect(screen.getByTestId('stop')).toBeOnTheScreen();
  expect(screen.getByTestId('hide-keyboard')).toBeOnTheScreen();
  await hideKeyboard();
  expect(screen.getByTestId('menu')).toBeOnTheScreen();
  expect(screen.getByTestId('field-name')).toHaveDisplayValue('Half typed');
});

if (Platform.OS === 'android') {
  test('the back button closes a dialog, and leaves the screen under it open', async () => {
    const app = await openControl();
    await press('bookmark-here');
    await find('field-label');
    await pressBack();
    await pass(100);
    expect(screen.queryByTestId('field-label')).toBeNull();
    expect(app.getPathname()).toBe('/control');
  });
}
