import { screen } from '@testing-library/react-native';
import { Directory, Paths } from 'expo-file-system';
import { PNG } from 'pngjs';

import { imaging } from '@/platform/imaging';

import { find, open, openDemo, press, type, until } from './support/app';

test('a frame’s pixels are read through the cache, and nothing stays there', async () => {
  const png = new PNG({ width: 2, height: 1 });
  png.data = Buffer.of(255, 255, 255, 255, 255, 0, 0, 255);
  const cached = () => new Directory(Paths.cache).list().length;
  const before = cached();
  const bytes = new Uint8Array(PNG.sync.write(png));
  const { values } = await imaging.readGrey({ format: 'png', bytes }, 320);
  expect([[...values], cached()]).toEqual([[255, 77], before]);
});

test('a crop is cut by the phone’s image tools, in colour', async () => {
  const png = new PNG({ width: 3, height: 1 });
  png.data = Buffer.of(255, 255, 255, 255, 255, 0, 0, 255, 0, 0, 255, 255);
  const source = { format: 'png', bytes: new Uint8Array(PNG.sync.write(png)) } as const;
  const { data } = await imaging.readCrop(source, { x: 1, y: 0, width: 2, height: 1 }, 2);
  expect([...data]).toEqual([255, 0, 0, 0, 0, 0, 255, 0]);
});

test('teaching offers the subject, which can be left unmarked, and then the next name', async () => {
  await openDemo();
  await open('camera');
  await find('camera-frame');
  await press('add-waypoint-here');
  await press('teach-mission');
  await type('name', 'PI-103');
  await press('save');
  await press('mark-subject');
  await find('subject-canvas');
  expect(screen.getByTestId('subject-save')).toBeDisabled();
  await press('dialog-cancel');
  await press('add-waypoint-here');
  await until(() => expect(screen.getByTestId('field-name')).toHaveDisplayValue('PI-104'));
});
