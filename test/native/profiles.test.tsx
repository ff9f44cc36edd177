import { screen } from '@testing-library/react-native';

import { find, openApp, press, type } from './support/app';

test('a robot is added through the form, once its port is in range', async () => {
  await openApp();
  await press('add-profile');
  await type('name', 'Lab bot');
  await type('host', '127.0.0.1');
  await type('port', '70000');
  await press('save');
  expect(await find('error-port')).toHaveTextContent(/1 to 65535/);

  await type('port', '9090');
  await press('save');
  expect(await find('profile-row')).toHaveTextContent(/Lab bot/);
  expect(screen.queryByTestId('save')).toBeNull();
});
