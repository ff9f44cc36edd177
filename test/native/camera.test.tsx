import { act, fireEvent, screen } from '@testing-library/react-native';

import { expectText, find, open, openDemo, pass, press, type, until } from './support/app';

const shownSource = () => JSON.stringify(screen.getByTestId('camera-frame').props.source);

test('the camera shows frames, captures, teaches a waypoint and shrinks onto Control', async () => {
  await openDemo();
  await open('camera');
  await find('camera-frame');
  const first = shownSource();
  expect(first).toMatch(/"data:image\/(png|jpeg);base64,/);
  await pass(500);
  expect(shownSource()).toBe(first);
  await fireEvent(screen.getByTestId('camera-frame'), 'error', { nativeEvent: { error: '' } });
  expect(shownSource()).not.toBe(first);

  await press('capture');
  await expectText('toast', 'Photo saved');

  await press('add-waypoint-here');
  await press('teach-new-mission');
  await type('name', 'Night round');
  await press('save');
  await type('name', 'Pump 3');
  const { onSubmitEditing } = screen.getByTestId('field-name').props;
  await act(() => void [onSubmitEditing(), onSubmitEditing()]);
  await expectText('toast', 'Waypoint 1 added: Pump 3');

  await press('tool-pip');
  await find('camera-pip');
  await until(() => screen.getByText('Night round · 1 waypoint'));

  await open('missions');
  await fireEvent.press(await until(() => screen.getAllByTestId('row-menu')[1]!));
  await press('action-delete');
  await press('dialog-confirm');
  await open('camera');
  await find('add-waypoint-here');
  expect(screen.queryByTestId('teachSession')).toBeNull();
});
