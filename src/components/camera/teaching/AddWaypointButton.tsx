import MapPinPlus from 'lucide-react-native/icons/map-pin-plus';
import type { ReactNode } from 'react';

import { useCameraChoices, useCameraTopic } from '@/store/camera';
import { useIsConnected, useSession } from '@/store/session';
import { attempt } from '@/store/toasts';

import { addWaypointHere } from './addWaypointHere';
import { useEndTeachSession } from './startTeaching';
import { ToolButton } from '../../ui/ToolButton';

export function AddWaypointButton(): ReactNode {
  const session = useSession();
  const topic = useCameraTopic();
  const isReteaching = useCameraChoices(({ teachSession }) => !!teachSession?.waypoint);
  const endTeachSession = useEndTeachSession();
  return (
    <ToolButton
      label={isReteaching ? 'Re-teach' : 'Add waypoint'}
      icon={MapPinPlus}
      testID="add-waypoint-here"
      disabled={!useIsConnected()}
      onPress={() =>
        void attempt('add a waypoint', () => addWaypointHere(session, topic, endTeachSession))
      }
    />
  );
}
