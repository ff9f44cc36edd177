import { act, fireEvent, screen } from '@testing-library/react-native';
import { router } from 'expo-router';
import { StyleSheet } from 'react-native';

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

/** As Android reckons it: `scale` shrinks three axes. */
function determinantOf(transform: Record<string, number>[]) {
  const factors = transform.map(
    ({ scale = 1, scaleX = 1, scaleY = 1 }) => scale ** 3 * scaleX * scaleY,
  );
  return factors.reduce((product, factor) => product * factor);
}

test('at the closest zoom Android still draws every layer, and the robot is a small drawing', async () => {
  await openDemo();
  await press('recenter');
  for (let count = 0; count < 12; count++) await press('zoom-in');
  await findDrawn('map-close-up');
  const transforms = (await find('map'))
    .queryAll(() => true)
    .map((view) => StyleSheet.flatten(view.props.style)?.transform)
    .filter((transform) => Array.isArray(transform));
  expect(transforms.length).toBeGreaterThan(3);
  expect(Math.min(...transforms.map(determinantOf))).toBeGreaterThan(1e-5);
  const [robot] = await findDrawn('map-robot');
  const drawings = robot!.queryAll((view) => view.type.startsWith('RNSVGSvgView'));
  expect(drawings.map(({ props }) => props.bbWidth)).toEqual([46]);
});
