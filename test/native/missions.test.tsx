import { fireEvent, screen } from '@testing-library/react-native';

import { find, open, openDemo, press, type, until } from './support/app';

const expectRows = (...texts: RegExp[]) =>
  until(() => {
    const rows = screen.getAllByTestId('step-row');
    expect(rows).toHaveLength(texts.length);
    texts.forEach((text, index) => expect(rows[index]).toHaveTextContent(text));
  });

test('a mission is built, reordered as by a screen reader, mended and saved', async () => {
  await openDemo();
  await open('missions');
  await press('new-mission');
  await type('name', 'Lift round');
  for (const kind of ['service', 'waypoint']) {
    await press('add-step');
    await press(`add-step-${kind}`);
  }
  await press('bookmark-option');
  await fireEvent(await find('step-handle'), 'accessibilityAction', {
    nativeEvent: { actionName: 'moveDown' },
  });
  await expectRows(/Dock/, /Not finished/);

  await press('save');
  expect(await find('error-target')).toHaveTextContent('Enter a name');
  await type('target', 'lift/raise');
  await type('msgType', 'std_srvs/Trigger');
  await expectRows(/Dock/, /\/lift\/raise/);
  await press('save');
  await until(() =>
    expect(screen.getAllByTestId('mission-row').at(-1)).toHaveTextContent(/Lift round.*2 steps/),
  );
});
