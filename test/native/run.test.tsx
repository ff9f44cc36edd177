import { fireEvent, screen } from '@testing-library/react-native';

import { expectText, find, open, openDemo, pass, press, until } from './support/app';

test('a run is paused, followed from Control, skipped on, aborted and summed up', async () => {
  await openDemo();
  await open('missions');
  await press('mission-run');
  await press('run-start');
  await expectText('run-line', /Waypoint 1 of 3 · Pump · .* to go · ends about/);

  // The second half of a double tap lands on Resume.
  const at = { nativeEvent: { pageX: 550, pageY: 350 } };
  await fireEvent.press(await find('run-pause'), at);
  await fireEvent.press(screen.getByTestId('run-resume'), at);
  await pass(400);
  await expectText('run-pause-reason', /Paused by you/);
  await open('control');
  await press('run-banner');
  await press('run-skip');
  await expectText('run-state', 'Paused');
  await until(() => expect(screen.getByTestId('run-resume')).toBeEnabled());
  await press('run-resume');
  await expectText('run-line', /Waypoint 2 of 3/);

  await press('run-abort');
  await expectText('run-tally', '0 of 3 waypoints reached, 1 missed, 2 not done');
  await press('tab-timeline');
  await find('timeline-entry');
  await expectText('run-missed-again', /Redo/);
});
