import type { ReactNode } from 'react';

import type { Checked, Question } from '@/lib/session/checked';
import { showOverlay } from '@/store/overlays';
import { attempt, showToast } from '@/store/toasts';

import { Button, type ButtonProps } from '../Button';
import { Text } from '../Text';
import { Dialog } from './Dialog';

/** A button that ends a dialog with this value. */
type Answer<Value> = Omit<ButtonProps, 'onPress'> & { value: Value };

export const CANCEL = { label: 'Cancel', testID: 'dialog-cancel', value: undefined };

/** The main answer, less its words and its value. */
export const MAIN = { variant: 'primary', testID: 'dialog-confirm' } as const;

interface Choice<Value> {
  title: string;
  message?: string;
  /** Under the message. */
  more?: ReactNode;
  answers: readonly Answer<Value>[];
  /** It is by default, for more than two answers. */
  isWide?: boolean;
}

/** Resolves with the answer's value, or undefined where the dialog was dismissed. */
export function choose<const Value>(choice: Choice<Value>): Promise<Value | undefined> {
  const { title, message, more, answers, isWide = answers.length > 2 } = choice;
  return showOverlay<Value>((close) => (
    <Dialog
      title={title}
      isWide={isWide}
      actions={answers.map(({ value, ...button }) => (
        <Button key={button.label} {...button} onPress={() => close(value)} />
      ))}
    >
      {message !== undefined && <Text tone="second">{message}</Text>}
      {more}
    </Dialog>
  ));
}

export async function confirm(question: Question): Promise<boolean> {
  const { title, message, confirmLabel: label, isDestructive } = question;
  const variant = isDestructive ? 'danger' : 'primary';
  const answers = [CANCEL, { ...MAIN, label, variant, value: true }] as const;
  return (await choose({ title, message, answers })) === true;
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
  return choose({ title, message, more, answers: [{ ...MAIN, label: 'OK', value: undefined }] });
}
