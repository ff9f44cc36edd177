import { create } from 'zustand';

import { logError } from '@/lib/base/diagnostics';
import { errorWords } from '@/lib/base/text';
import { systemClock } from '@/lib/base/time/clock';

export interface Toast {
  text: string;
  tone?: 'success' | 'warning' | 'danger';
  link?: { label: string; onPress(): void };
}

export const useToast = create<{ toast: Toast | null }>(() => ({ toast: null }));

const JUST_SHOWN_MS = 300;
let shownAtMs = 0;

export function showToast(toast: Toast): void {
  shownAtMs = systemClock.uptimeMs();
  useToast.setState({ toast });
}

/** Good news stays with its screen, unless it came with the move to the next one. */
export function dropOldGoodNews(): void {
  const isGoodNews = (useToast.getState().toast?.tone ?? 'success') === 'success';
  if (isGoodNews && systemClock.uptimeMs() - shownAtMs > JUST_SHOWN_MS)
    useToast.setState({ toast: null });
}

/** Runs what the user asked for, and says so where it fails: `attempt('save', …)`. Never rejects. */
export async function attempt(what: string, work: () => Promise<unknown>): Promise<boolean> {
  try {
    await work();
    return true;
  } catch (error) {
    logError('app', what, error);
    showToast({ text: `Could not ${what}. ${errorWords(error)}`, tone: 'danger' });
    return false;
  }
}
