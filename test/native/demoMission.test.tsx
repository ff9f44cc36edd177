import { screen } from '@testing-library/react-native';
import { notificationAsync } from 'expo-haptics';
import { strFromU8, unzipSync } from 'fflate';

import { readFrameNote } from '@/lib/sim/picture/frameNote';

import { expectText, find, open, openDemo, press, shareBy, until } from './support/app';

test('the demo mission runs to its photos, its report and its archive', async () => {
  await openDemo();
  await open('missions');
  await press('mission-run');
  await press('run-start');
  await expectText('run-state', 'Succeeded', 90_000);

  expect(screen.getByText('3 of 3 waypoints reached')).toBeOnTheScreen();
  expect(screen.getAllByTestId('step-state-succeeded')).toHaveLength(6);
  expect(notificationAsync).toHaveBeenCalledTimes(1);
  await find('summary-image');
  // The boiler is out of its limits, so it is taken twice.
  await until(() => expect(screen.getAllByTestId('summary-image')).toHaveLength(4));

  const report = strFromU8((await shareBy('export-report')).bytes);
  expect(report.match(/<img [^>]*src="data:image\/png;base64,/g)).toHaveLength(4);

  const archive = Object.entries(unzipSync((await shareBy('export-archive')).bytes));
  const photos = archive.filter(([name]) => name.endsWith('.png'));
  expect(photos.map(([name, bytes]) => [name, readFrameNote(bytes)!.pose.x])).toEqual([
    [expect.stringContaining('Pump'), expect.closeTo(8, 0)],
    [expect.stringContaining('Compressor'), expect.closeTo(17.45, 0)],
    [expect.stringContaining('Boiler'), expect.closeTo(12, 0)],
    [expect.stringContaining('Boiler'), expect.closeTo(12, 0)],
  ]);
});
