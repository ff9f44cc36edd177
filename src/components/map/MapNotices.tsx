import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';

import { toDegrees } from '@/lib/base/text';
import type { GridInfo } from '@/lib/map/grid';
import { inNamespace } from '@/lib/model/profile';
import { useHealth } from '@/store/health';
import { useShownMap } from '@/store/map';
import { usePreferences } from '@/store/preferences';
import { useIsConnected, useRobotValue, useSession } from '@/store/session';

import { CheckButton } from '../connection/FaultNotices';
import { Button } from '../ui/Button';
import { Notice } from '../ui/Notice';

export function OriginYawNotice({ grid }: { grid: GridInfo }): ReactNode {
  const degrees = toDegrees(grid.origin.theta);
  const isDismissed = usePreferences(({ dismissedYawDegrees }) => dismissedYawDegrees === degrees);
  if (degrees === 0 || isDismissed) return null;
  return (
    <Notice testID="map-yaw" text={`The map's origin yaw of ${degrees}° is ignored, as in Nav2`}>
      <Button
        label="Dismiss"
        icon={X}
        hidesLabel="always"
        variant="bare"
        testID="map-yaw-dismiss"
        onPress={() => usePreferences.setState({ dismissedYawDegrees: degrees })}
      />
    </Notice>
  );
}

/** What is missing, wrong or old about the map shown. A `CanvasScreen` puts it among its notices. */
export function MapNotices({ isBrief = false }: { isBrief?: boolean }): ReactNode {
  const { grid, isLive, isLoading } = useShownMap();
  const { profile } = useSession();
  const { mapFrame } = profile;
  const fault = useRobotValue((robot) => robot.map.fault);
  const isConnected = useIsConnected();
  const isOverdue = useHealth(({ isSettling }) => !isSettling) && isConnected;
  const noMapWords = `No map received on ${inNamespace(profile, profile.mapTopic)}`;
  if (isLoading && !grid) return null;
  if (!grid) {
    const waitingWords = isConnected ? 'Waiting for the map' : 'The map comes once connected';
    return (
      <>
        <Notice testID="map-empty" text={isOverdue ? noMapWords : waitingWords}>
          {isOverdue && !isBrief && <CheckButton />}
        </Notice>
        {fault !== null && <Notice testID="map-fault" tone="warning" text={fault} />}
      </>
    );
  }
  const isWaiting = isOverdue && !isBrief && fault === null;
  return (
    <>
      {!isLive && (
        <Notice
          testID="map-stored"
          text={isWaiting ? `Last map seen. ${noMapWords} yet` : 'Last map seen'}
        />
      )}
      {fault !== null && (
        <Notice testID="map-fault" tone="warning" text={`Map not updated. ${fault}`} />
      )}
      {isLive && grid.origin.frame !== mapFrame && (
        <Notice
          testID="map-frame"
          tone="warning"
          text={`The map's frame is ${grid.origin.frame}, but this profile's is ${mapFrame}`}
        />
      )}
      {!isBrief && <OriginYawNotice grid={grid} />}
    </>
  );
}
