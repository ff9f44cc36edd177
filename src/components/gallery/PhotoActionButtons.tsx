import Hourglass from 'lucide-react-native/icons/hourglass';
import type { ReactNode } from 'react';

import { countOf } from '@/lib/base/text';
import { useSession } from '@/store/session';
import { useBusy } from '@/store/useBusy';

import { PHOTO_ACTIONS } from './photoActions';
import { Button, type ButtonProps } from '../ui/Button';

interface Props extends Pick<ButtonProps, 'variant' | 'hidesLabel'> {
  ids: readonly string[];
  onDeleted(): void;
}

export function PhotoActionButtons({ ids, onDeleted, variant, hidesLabel }: Props): ReactNode {
  const session = useSession();
  const [busyWith, perform] = useBusy();
  return PHOTO_ACTIONS.map((action) => {
    const what = `${action.label.toLowerCase()} ${countOf(ids.length, 'photo')}`;
    const act = async (): Promise<void> => {
      if ((await action.perform(session, ids)) && action.name === 'delete') onDeleted();
    };
    return (
      <Button
        key={action.name}
        label={action.label}
        icon={busyWith === what ? Hourglass : action.icon}
        variant={variant ?? (action.name === 'delete' ? 'danger' : 'secondary')}
        hidesLabel={hidesLabel}
        testID={`photos-${action.name}`}
        disabled={ids.length === 0 || busyWith !== null}
        onPress={() => void perform(what, act)}
      />
    );
  });
}
