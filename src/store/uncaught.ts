import { create } from 'zustand';

import { stopAfterUncaught } from '@/lib/session/uncaught';

import { currentSession } from './session';

/** What to say about the last uncaught error, until it is dismissed. */
export const useUncaught = create<{ text: string | null }>(() => ({ text: null }));

export function reportUncaught(error: unknown): void {
  useUncaught.setState({ text: stopAfterUncaught(currentSession(), error) });
}
