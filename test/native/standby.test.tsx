import { fireEvent, screen } from '@testing-library/react-native';
import { setAudioModeAsync } from 'expo-audio';
import { BatteryState, useBatteryState } from 'expo-battery';
import { setBrightnessAsync } from 'expo-brightness';

import { formatTimeOfDay } from '@/lib/base/text';
import { alertOperator } from '@/platform/alerts';

import { expectText, find, open, openDemo, pass, press, type, until } from './support/app';

const brightness = () => jest.mocked(setBrightnessAsync).mock.calls.at(-1)?.[0];

test('standby dims, says that the phone is off its charger, lights up for the countdown, and covers no run', async () => {
  jest.mocked(useBatteryState).mockReturnValue(BatteryState.UNPLUGGED);
  await openDemo();
  await open('missions');
  await press('row-menu');
  await press('action-schedule');
  await type('startTime', formatTimeOfDay(Date.now() + 100_000));
  await fireEvent.press(await find('save'));
  await expectText('off-charger', /off its charger/);
  await until(() => expect(brightness()).toBe(0.02), 35_000);
  await find('countdown', 110_000);
  await pass(100);
  expect(brightness()).toBe(0.8);

  await find('run-banner', 20_000);
  await press('run-banner');
  await press('run-pause');
  const now = performance.now.bind(performance);
  const later = jest.spyOn(performance, 'now').mockImplementation(() => now() + 4 * 60_000);
  await pass(11_000);
  expect(screen.queryByTestId('last-result')).toBeNull();
  await find('run-resume');
  later.mockRestore();
});

test('an alert sounds on a silenced phone', async () => {
  await alertOperator('trouble');
  expect(setAudioModeAsync).toHaveBeenLastCalledWith(
    expect.objectContaining({ playsInSilentMode: true }),
  );
});
