import { create } from 'zustand';

import { errorWords } from '@/lib/text/format';

export interface Toast {
  text: string;
  tone?: 'success' | 'warning' | 'danger';
  link?: { label: string; onPress(): void };
}

export const useToast = create<{ toast: Toast | null }>(() => ({ toast: null }));

export function showToast(toast: Toast): void {
  useToast.setState({ toast });
}

/** Runs what the user asked for, and says so where it fails: `attempt('save', …)`. Never rejects. */
export async function attempt(what: string, work: () => Promise<unknown>): Promise<boolean> {
  try {
    await work();
    return true;
  } catch (error) {
    showToast({ text: `Could not ${what}. ${errorWords(error)}`, tone: 'danger' });
    return false;
  }
}
