import { act, fireEvent, screen } from '@testing-library/react-native';
import { File } from 'expo-file-system';
import { renderRouter } from 'expo-router/testing-library';
import { shareAsync } from 'expo-sharing';

import { layOut } from './device';

/** Lets this much time pass on the fake clock. */
export async function pass(durationMs: number) {
  await act(() => jest.advanceTimersByTimeAsync(durationMs));
  await layOut();
}

/** Passes time until the check stops throwing, and returns what it returns. */
export async function until<T>(check: () => T, limitMs = 10_000): Promise<T> {
  for (let passedMs = 0; ; passedMs += 250) {
    try {
      return check();
    } catch (error) {
      if (passedMs >= limitMs) throw error;
    }
    await pass(250);
  }
}

export const find = (testId: string, limitMs?: number) =>
  until(() => screen.getAllByTestId(testId)[0]!, limitMs);

export async function press(testId: string) {
  await fireEvent.press(await find(testId));
  await pass(100);
}

export async function type(field: string, text: string) {
  await fireEvent.changeText(await find(`field-${field}`), text);
}

export async function open(section: string) {
  await press('menu');
  await press(`menu-${section}`);
}

export const expectText = (testId: string, text: string | RegExp, limitMs?: number) =>
  until(() => expect(screen.getByTestId(testId)).toHaveTextContent(text), limitMs);

/** Presses the button, and reads back the file that reached the share sheet. */
export async function shareBy(testId: string) {
  jest.mocked(shareAsync).mockClear();
  await press(testId);
  await until(() => expect(shareAsync).toHaveBeenCalledTimes(1));
  const [uri, options] = jest.mocked(shareAsync).mock.calls[0]!;
  return { uri, mimeType: options?.mimeType, bytes: await new File(uri).bytes() };
}

/** The whole app. Its data lasts for the test file. */
export async function openApp(initialUrl = '/') {
  const app = await renderRouter('src/app', { initialUrl });
  await find('stop');
  return app;
}

/** The app on Control, connected to the demo robot. */
export async function openDemo() {
  const app = await openApp();
  await press('try-demo');
  await find('joystick');
  await expectText('link-badge', 'Connected');
  return app;
}
