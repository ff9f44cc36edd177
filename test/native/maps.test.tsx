import { act, fireEvent, screen } from '@testing-library/react-native';
import { router } from 'expo-router';

import { find, openDemo, pass, press, type, until } from './support/app';

/** The drawing is hidden from screen readers. */
const findDrawn = (testId: string) =>
  until(() => screen.getAllByTestId(testId, { includeHiddenElements: true }));

test('the demo map is drawn with its layers, saved, and opened', async () => {
  await openDemo();
  await act(() => router.navigate('/mapping'));
  await find('save-map');
  await findDrawn('map-tile');
  await findDrawn('map-robot');
  await findDrawn('map-laser');
  for (let count = 0; count < 3; count++) await press('zoom-in');
  await findDrawn('map-close-up');

  await press('save-map');
  await type('name', 'Lab');
  await press('save');
  await until(() => expect(screen.queryByTestId('save')).toBeNull());
  await press('saved-maps');
  await fireEvent.press(await until(() => screen.getByText('Lab')));
  await pass(500);
  await find('map-facts');
  await findDrawn('map-tile');
});
