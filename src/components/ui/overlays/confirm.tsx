import type { ReactNode } from 'react';

import type { Checked, Question } from '@/lib/session/checked';
import { showOverlay } from '@/store/overlays';
import { attempt, showToast } from '@/store/toasts';

import { Button } from '../Button';
import { Text } from '../Text';
import { Dialog } from './Dialog';

export async function confirm(question: Question): Promise<boolean> {
  const answer = await showOverlay<boolean>((close) => (
    <Dialog
      title={question.title}
      actions={
        <>
          <Button label="Cancel" testID="dialog-cancel" onPress={() => close(false)} />
          <Button
            label={question.confirmLabel}
            variant={question.isDestructive ? 'danger' : 'primary'}
            testID="dialog-confirm"
            onPress={() => close(true)}
          />
        </>
      }
    >
      <Text tone="second">{question.message}</Text>
    </Dialog>
  ));
  return answer === true;
}

/** Says why a request is refused, or asks its questions in turn. Gives what goes ahead, if all agree. */
export async function ask<Result>(
  checked: Checked<Result>,
): Promise<(() => Promise<Result>) | null> {
  if (checked.kind === 'refused') {
    showToast({ text: checked.message, tone: 'warning' });
    return null;
  }
  for (const question of checked.questions) if (!(await confirm(question))) return null;
  return checked.proceed;
}

/** Asks, goes ahead, and says so where it fails: `carryOut('save', checkSave(…))`. True once done. */
export async function carryOut(
  what: string,
  checking: Checked<unknown> | Promise<Checked<unknown>>,
): Promise<boolean> {
  let isDone = false;
  await attempt(what, async () => {
    const proceed = await ask(await checking);
    await proceed?.();
    isDone = proceed !== null;
  });
  return isDone;
}

/** Something that has to be read, such as why an import was refused. */
export function tell(title: string, message: string, more?: ReactNode): Promise<void> {
  return showOverlay((close) => (
    <Dialog
      title={title}
      actions={
        <Button label="OK" variant="primary" testID="dialog-confirm" onPress={() => close()} />
      }
    >
      <Text tone="second">{message}</Text>
      {more}
    </Dialog>
  ));
}
