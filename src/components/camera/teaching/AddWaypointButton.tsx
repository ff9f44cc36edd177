import MapPinPlus from 'lucide-react-native/icons/map-pin-plus';
import type { ReactNode } from 'react';

import { useCameraChoices, useCameraTopic } from '@/store/camera';
import { useIsConnected, useSession } from '@/store/session';

import { addWaypointHere } from './addWaypointHere';
import { useEndTeachSession } from './startTeaching';
import { Button } from '../../ui/Button';
import { ToolButton } from '../../ui/ToolButton';

/** `isTool` is for the tool strip. Otherwise it hangs under the small camera view. */
export function AddWaypointButton({ isTool = false }: { isTool?: boolean }): ReactNode {
  const session = useSession();
  const topic = useCameraTopic();
  const isReteaching = useCameraChoices(({ teachSession }) => !!teachSession?.waypoint);
  const endTeachSession = useEndTeachSession();
  const shared = {
    label: isReteaching ? 'Re-teach' : 'Add waypoint',
    icon: MapPinPlus,
    testID: 'add-waypoint-here',
    disabled: !useIsConnected(),
    onPress: () => void addWaypointHere(session, topic, endTeachSession),
  };
  return isTool ? <ToolButton {...shared} /> : <Button {...shared} variant="floating" />;
}
