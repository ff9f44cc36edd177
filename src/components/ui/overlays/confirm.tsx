import { showOverlay } from '@/store/overlays';

import { Button } from '../Button';
import { Text } from '../Text';
import { Dialog } from './Dialog';

interface Question {
  title: string;
  message: string;
  confirmLabel: string;
  isDestructive?: boolean;
}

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

/** Something that has to be read, such as why an import was refused. */
export function tell(title: string, message: string): Promise<void> {
  return showOverlay((close) => (
    <Dialog
      title={title}
      actions={
        <Button label="OK" variant="primary" testID="dialog-confirm" onPress={() => close()} />
      }
    >
      <Text tone="second">{message}</Text>
    </Dialog>
  ));
}
