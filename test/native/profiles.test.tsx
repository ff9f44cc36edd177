import { readFileSync } from 'node:fs';

import { act, fireEvent, screen } from '@testing-library/react-native';
import { getDocumentAsync } from 'expo-document-picker';
import { File, Paths } from 'expo-file-system';
import { strFromU8, unzipSync } from 'fflate';

import { showToast } from '@/store/toasts';

import { find, open, openApp, openDemo, press, shareBy, type, until } from './support/app';
import { routeSocketsTo } from './support/sockets';

beforeEach(() =>
  routeSocketsTo((_url, { onClose }) => {
    const refusal = setTimeout(onClose, 0);
    return { send() {}, close: () => clearTimeout(refusal) };
  }),
);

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
  await until(() => expect(screen.getByTestId('robot-glance')).toHaveTextContent('No answer'));
});

test('a picked backup is imported, and its export reaches the share sheet', async () => {
  const picked = new File(Paths.cache, 'picked.json');
  picked.create();
  const backup = readFileSync('test/fixtures/backup-v1.robot.json', 'utf8');
  await picked.write(backup.replace('n°3 / 泵', '[#3] 50% 泵'));
  const assets = [{ uri: picked.uri, name: picked.name, lastModified: 0 }];
  jest.mocked(getDocumentAsync).mockResolvedValue({ canceled: false, assets });

  await openApp();
  await press('import-profile');
  await fireEvent.press(await until(() => screen.getByLabelText('Actions for Pompe [#3] 50% 泵')));
  const { uri: sharedUri } = await shareBy('action-export');
  // Android's URI parser takes nothing but these.
  expect(sharedUri).toMatch(/^file:[\w/.%-]+$/);
  expect(decodeURIComponent(sharedUri)).toContain('/cache/outbox/Pompe [#3] 50% 泵');
  const records = Object.values(unzipSync(await new File(sharedUri).bytes()));
  expect(records.map((bytes) => strFromU8(bytes)).join()).toContain('Night round');
});

test("the demo's backup reaches the share sheet, and is read back in parts", async () => {
  await openDemo();
  await open('profiles');
  const row = () => screen.queryByLabelText(/^Actions for Demo/);
  const openMenu = () => fireEvent.press(row()!);
  await openMenu();
  const { uri, mimeType } = await shareBy('action-backup');
  expect(mimeType).toBe('application/zip');

  await openMenu();
  await press('action-delete');
  await press('dialog-confirm');
  await until(() => expect(row()).toBeNull());
  const assets = [{ uri, name: 'backup.zip', lastModified: 0 }];
  jest.mocked(getDocumentAsync).mockResolvedValue({ canceled: false, assets });
  await press('import-profile');
  await until(() => screen.getByText(/^Added .+ runs and \d+ photos$/));
  await until(() => expect(row()).not.toBeNull());
});

test('a toast that comes while a menu is open keeps to the bar, where no menu is', async () => {
  await openApp();
  await press('menu');
  await act(() => showToast({ text: 'Could not save', tone: 'danger' }));
  const toastPlace = () => screen.getByTestId('toast').parent!.parent;
  expect(toastPlace()).toHaveStyle({ top: 0, height: 52 });
  await fireEvent.press(screen.getByLabelText('Close'));
  expect(toastPlace()).not.toHaveStyle({ height: 52 });
});

test('the badge opens the connection check, and all is fine on the demo', async () => {
  await openDemo();
  await press('link-badge');
  await until(() => expect(screen.getAllByTestId('check-state-fine')).toHaveLength(8));
});
