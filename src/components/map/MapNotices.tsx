import type { ReactNode } from 'react';

import { toDegrees } from '@/lib/base/text';
import type { GridInfo } from '@/lib/map/grid';
import { inNamespace } from '@/lib/model/profile';
import { useShownMap } from '@/store/map';
import { useIsConnected, useRobotValue, useSession } from '@/store/session';

import { Notice } from '../ui/Notice';

export function useNoMapWords(): string {
  const { profile } = useSession();
  return `No map received on ${inNamespace(profile, profile.mapTopic)}`;
}

export function OriginYawNotice({ grid }: { grid: GridInfo }): ReactNode {
  const degrees = toDegrees(grid.origin.theta);
  if (degrees === 0) return null;
  return (
    <Notice testID="map-yaw" text={`The map's origin yaw of ${degrees}° is ignored, as in Nav2`} />
  );
}

/** What is wrong or old about the map shown. A `CanvasScreen` puts it among its notices. */
export function MapNotices({ isBrief = false }: { isBrief?: boolean }): ReactNode {
  const { grid, isLive } = useShownMap();
  const { mapFrame } = useSession().profile;
  const fault = useRobotValue((robot) => robot.map.fault);
  const isConnected = useIsConnected();
  const noMapWords = useNoMapWords();
  if (!grid) return null;
  const isWaiting = isConnected && !isBrief && fault === null;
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
