import { readdirSync } from 'node:fs';

import { act, screen } from '@testing-library/react-native';
import { router } from 'expo-router';

import { find, openApp, openDemo, pass } from './support/app';

const ROUTES = readdirSync('src/app')
  .filter((file) => /^[a-z]/.test(file))
  .map((file) => `/${file.replace(/(index)?\.tsx$/, '')}`);

async function visitEveryRoute(app: Awaited<ReturnType<typeof openApp>>['getPathname']) {
  for (const route of ROUTES) {
    await act(() => router.replace(route));
    await pass(500);
    await find('menu');
    expect({ route: app(), trouble: screen.queryByTestId('trouble') }).toEqual({
      route,
      trouble: null,
    });
    expect(screen.getAllByTestId('link-badge')).toHaveLength(1);
    expect(screen.getAllByTestId('stop')).toHaveLength(1);
  }
}

test('every route renders on a fresh install', async () => {
  await visitEveryRoute((await openApp()).getPathname);
});

test('every route renders with a connected robot', async () => {
  await visitEveryRoute((await openDemo()).getPathname);
});
