import { format } from 'node:util';

import { Dimensions } from 'react-native';

import { DISPLAY } from './display';
import { loadSqlite } from './expoSqlite';

// It has to load before renderRouter fakes the timers.
beforeAll(loadSqlite);

const display = { ...DISPLAY.frame, scale: 3, fontScale: 1 };
Dimensions.set({ window: display, screen: display });

// On a phone each of these is a box over the screen.
const complaints: string[] = [];
for (const level of ['error', 'warn'] as const) {
  console[level] = (...words) => void complaints.push(format(...words));
}
afterEach(() => expect([...new Set(complaints.splice(0))]).toEqual([]));
