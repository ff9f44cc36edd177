import { type ComponentProps, type ReactNode, useState } from 'react';

import { DrivePad } from './DrivePad';
import { GoalChip } from './GoalChip';
import { CanvasScreen } from '../shell/CanvasScreen';
import { IsStickTouched } from '../ui/Touchable';

interface Props extends Omit<ComponentProps<typeof CanvasScreen>, 'footer'> {
  /** Notices that need no answer, along the bottom. */
  notes?: ReactNode;
}

/** A canvas with the stick. Wherever the robot can be driven, its goal shows and can be canceled. */
export function DriveScreen({ notices, notes, ...screen }: Props): ReactNode {
  const [isStickTouched, setIsStickTouched] = useState(false);
  return (
    <IsStickTouched value={isStickTouched}>
      <CanvasScreen
        {...screen}
        notices={
          <>
            <GoalChip />
            {notices}
          </>
        }
        footer={<DrivePad onStickTouch={setIsStickTouched}>{notes}</DrivePad>}
      />
    </IsStickTouched>
  );
}
