import { showToast, type Toast, useToast } from '@/store/toasts';

let offer: Toast | null = null;

export function offerUndo(text: string, undo: () => void): void {
  offer = { text, link: { label: 'Undo', onPress: undo } };
  showToast(offer);
}

/** Once the editor has closed there is nothing left to undo in. */
export function withdrawUndo(): void {
  if (useToast.getState().toast === offer) useToast.setState({ toast: null });
  offer = null;
}
