/* What the phone does to the app: layout, the keyboard, the back button and leaving the screen. */
import { act, screen } from '@testing-library/react-native';
import { AppState, type AppStateStatus, DeviceEventEmitter, Platform } from 'react-native';

import { DISPLAY } from './display';

const laidOut = new WeakSet<object>();

/** Nothing is measured here, so each new view that asks is given the whole display. */
export async function layOut() {
  const asking = screen.root!.queryAll((view) => view.props.onLayout && !laidOut.has(view));
  if (asking.length === 0) return;
  await act(() => {
    for (const view of asking) {
      laidOut.add(view);
      view.props.onLayout({ nativeEvent: { layout: DISPLAY.frame }, persist() {} });
    }
  });
}

export const setAppState = (state: AppStateStatus) =>
  act(() => {
    for (const [event, listener] of jest.mocked(AppState.addEventListener).mock.calls) {
      if (event === 'change') listener(state);
    }
  });

export const pressBack = () => act(() => DeviceEventEmitter.emit('hardwareBackPress'));

const KEYBOARD_EVENT = Platform.OS === 'ios' ? 'keyboardWill' : 'keyboardDid';

export const showKeyboard = (screenY: number) =>
  act(() => DeviceEventEmitter.emit(`${KEYBOARD_EVENT}Show`, { endCoordinates: { screenY } }));

export const hideKeyboard = () => act(() => DeviceEventEmitter.emit(`${KEYBOARD_EVENT}Hide`, {}));
