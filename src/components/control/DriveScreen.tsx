import { type ComponentProps, type ReactNode, useState } from 'react';

import { DrivePad } from './DrivePad';
import { CanvasScreen } from '../shell/CanvasScreen';
import { IsStickTouched } from '../ui/Touchable';

interface Props extends Omit<ComponentProps<typeof CanvasScreen>, 'footer'> {
  /** Notices that need no answer, along the bottom. */
  notes?: ReactNode;
  isOverMap?: boolean;
}

/** A canvas with the stick. */
export function DriveScreen({ notes, isOverMap = true, ...screen }: Props): ReactNode {
  const [isStickTouched, setIsStickTouched] = useState(false);
  return (
    <IsStickTouched value={isStickTouched}>
      <CanvasScreen
        {...screen}
        footer={
          <DrivePad isOverMap={isOverMap} onStickTouch={setIsStickTouched}>
            {notes}
          </DrivePad>
        }
      />
    </IsStickTouched>
  );
}
