import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactNode } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import type { z } from 'zod';

import type { Bookmark } from '@/lib/model/bookmark';
import { type HomeRole, homeRoleSchema } from '@/lib/model/home';
import { setHome } from '@/lib/session/home';
import { showOverlay } from '@/store/overlays';
import { type Session, useSession } from '@/store/session';
import { attempt } from '@/store/toasts';

import { Button } from '../ui/Button';
import { Text } from '../ui/Text';
import { ChoiceField } from '../ui/form/ChoiceField';
import { TextField } from '../ui/form/TextField';
import { Dialog } from '../ui/overlays/Dialog';

const DOCKS = [
  { value: 'none', label: 'No dock' },
  { value: 'nav2', label: 'Nav2 dock' },
  { value: 'turtlebot4', label: 'TurtleBot 4' },
];

/** Null takes Home away, and nothing leaves it as it is. */
type Close = (role?: HomeRole | null) => void;

function HomeDialog({ bookmark, close }: { bookmark: Bookmark; close: Close }): ReactNode {
  const { lowBatteryPercent, chargedPercent } = useSession().profile;
  const defaultValues: z.input<typeof homeRoleSchema> = bookmark.home ?? {
    dock: 'none',
    dockId: '',
  };
  const { control, handleSubmit } = useForm({
    resolver: zodResolver(homeRoleSchema),
    defaultValues,
  });
  const dock = useWatch({ control, name: 'dock' });
  const save = handleSubmit((role) => close(role));
  const then =
    dock === 'none'
      ? 'then wait for Resume.'
      : `then go on at ${chargedPercent}%. The bookmark must be where the robot stands when docked.`;
  return (
    <Dialog
      title={bookmark.home ? `${bookmark.label} is Home` : `Make ${bookmark.label} Home`}
      isWide
      actions={
        <>
          {bookmark.home && (
            <Button label="No Home" testID="home-remove" onPress={() => close(null)} />
          )}
          <Button label="Cancel" testID="dialog-cancel" onPress={() => close()} />
          <Button label="Save" variant="primary" testID="save" onPress={save} />
        </>
      }
    >
      <Text tone="second">{`Runs end here. Below ${lowBatteryPercent}% they come here to charge, ${then}`}</Text>
      <ChoiceField control={control} name="dock" label="Charging dock here" choices={DOCKS} />
      {dock === 'nav2' && (
        <TextField
          control={control}
          name="dockId"
          label="Dock ID"
          kind="code"
          placeholder="Empty: dock at this bookmark"
          onSubmitEditing={save}
        />
      )}
    </Dialog>
  );
}

export async function askHome(session: Session, bookmark: Bookmark): Promise<void> {
  const role = await showOverlay<HomeRole | null>((close) => (
    <HomeDialog bookmark={bookmark} close={close} />
  ));
  if (role !== undefined) await attempt('change Home', () => setHome(session, bookmark, role));
}
