import { createStore, type StoreApi } from 'zustand/vanilla';

/** A changing value that its reader cannot set. Screens read one with zustand's `useStore`. */
export type Live<T> = Pick<StoreApi<T>, 'getState' | 'getInitialState' | 'subscribe'>;

export interface LiveSource<T> extends Live<T> {
  /** Replaces the whole value. Listeners run at once, unless it is the same value. */
  set(value: T): void;
}

export function createLive<T>(initial: T): LiveSource<T> {
  const { getState, getInitialState, subscribe, setState } = createStore<T>(() => initial);
  return { getState, getInitialState, subscribe, set: (value) => setState(() => value, true) };
}
