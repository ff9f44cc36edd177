import type { ReactNode } from 'react';
import { useStore } from 'zustand';

import { createLive, type Live } from '@/lib/base/live';
import { systemClock } from '@/lib/base/time/clock';
import { type OnProgress, paced } from '@/lib/base/time/progress';
import { showOverlay } from '@/store/overlays';

import { Button } from '../Button';
import { ProgressBar } from '../ProgressBar';
import { Dialog } from './Dialog';

/** Quicker work shows no dialog. */
const QUIET_MS = 200;

export class CanceledError extends Error {}

function Bar({ fraction, label }: { fraction: Live<number>; label: string }): ReactNode {
  return <ProgressBar fraction={useStore(fraction)} label={label} />;
}

/** Cancel, or whatever else closes the dialog, makes the work's next report reject with `CanceledError`. */
export async function withProgress<Result>(
  title: string,
  work: (onProgress: OnProgress) => Promise<Result>,
): Promise<Result> {
  const fraction = createLive(0);
  let isClosed = false;
  let closeDialog: (() => void) | undefined;
  const cancelShowing = systemClock.after(QUIET_MS, async () => {
    await showOverlay((close) => {
      closeDialog = close;
      return (
        <Dialog
          title={title}
          actions={<Button label="Cancel" testID="dialog-cancel" onPress={close} />}
        >
          <Bar fraction={fraction} label={title} />
        </Dialog>
      );
    });
    isClosed = true;
  });
  try {
    return await work(
      paced(systemClock, async (done) => {
        if (isClosed) throw new CanceledError('It was canceled.');
        fraction.set(done);
      }),
    );
  } finally {
    cancelShowing();
    closeDialog?.();
  }
}
