import Check from 'lucide-react-native/icons/check';
import type { ReactNode } from 'react';

import { Button, type ButtonProps } from '../Button';

/** An editor's main action, for its bar. */
export function SaveButton(props: Pick<ButtonProps, 'disabled' | 'onPress'>): ReactNode {
  return <Button label="Save" icon={Check} variant="primary" testID="save" {...props} />;
}
