import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import type { z } from 'zod';

import type { Pose2D } from '@/lib/base/geometry/pose';
import { figuresOf } from '@/lib/base/text';
import { figuresSchema, withFigures } from '@/lib/model/bookmarkForm';
import { onShownMap } from '@/lib/session/poses';
import { showOverlay } from '@/store/overlays';
import type { Session } from '@/store/session';

import { Button } from '../ui/Button';
import { FieldRow } from '../ui/form/FormLayout';
import { TextField } from '../ui/form/TextField';
import { Dialog } from '../ui/overlays/Dialog';

interface Props {
  pose: Pose2D | null;
  frame: string;
  close(pose?: Pose2D): void;
}

function PoseDialog({ pose, frame, close }: Props): ReactNode {
  const defaultValues: z.input<typeof figuresSchema> = pose
    ? figuresOf(pose)
    : { x: '', y: '', heading: 0 };
  const { control, handleSubmit } = useForm({
    resolver: zodResolver(figuresSchema),
    defaultValues,
  });
  const place = handleSubmit((figures) =>
    close(withFigures({ x: 0, y: 0, theta: 0, ...pose, frame }, figures)),
  );
  const look = {
    control,
    kind: 'signed',
    selectTextOnFocus: true,
    onSubmitEditing: place,
  } as const;
  return (
    <Dialog
      title={`Pose in the frame “${frame}”`}
      isWide
      actions={
        <>
          <Button label="Cancel" testID="dialog-cancel" onPress={() => close()} />
          <Button label="Place" variant="primary" testID="dialog-confirm" onPress={place} />
        </>
      }
    >
      <FieldRow>
        <TextField {...look} name="x" label="x (m)" autoFocus />
        <TextField {...look} name="y" label="y (m)" />
        <TextField {...look} name="heading" label="Heading (°)" />
      </FieldRow>
    </Dialog>
  );
}

/** A pose that is only adjusted stays on the map that it was made on. */
export async function askPose(session: Session, pose: Pose2D | null): Promise<Pose2D | undefined> {
  const { mapFrame } = session.profile;
  const typed = await showOverlay<Pose2D>((close) => (
    <PoseDialog pose={pose} frame={mapFrame} close={close} />
  ));
  return typed && pose?.frame !== mapFrame ? onShownMap(session, typed) : typed;
}
