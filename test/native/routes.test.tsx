import { readdirSync } from 'node:fs';

import { act, screen } from '@testing-library/react-native';
import { router } from 'expo-router';

import { find, openApp, openDemo, pass } from './support/app';

const ROUTES = readdirSync('src/app')
  .filter((file) => /^[a-z]/.test(file))
  .map((file) => `/${file.replace(/(index)?\.tsx$/, '')}`);

/** Gives the routes that ask for a robot to be chosen. */
async function visitEveryRoute(getPathname: () => string) {
  const asking: string[] = [];
  for (const route of ROUTES) {
    await act(() => router.replace(route));
    await pass(500);
    await find('menu');
    expect({ route: getPathname(), trouble: screen.queryByTestId('trouble') }).toEqual({
      route,
      trouble: null,
    });
    expect(screen.getAllByTestId('link-badge')).toHaveLength(1);
    expect(screen.getAllByTestId('stop')).toHaveLength(1);
    if (screen.queryByText('No robot chosen')) asking.push(route);
  }
  return asking;
}

test('every route renders on a fresh install', async () => {
  const asking = await visitEveryRoute((await openApp()).getPathname);
  expect(ROUTES.filter((route) => !asking.includes(route))).toEqual(['/', '/profile']);
});

test('every route renders with a connected robot', async () => {
  expect(await visitEveryRoute((await openDemo()).getPathname)).toEqual([]);
});
