import { router } from 'expo-router';
import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';

import { countOf, toDegrees } from '@/lib/base/text';
import type { GridInfo } from '@/lib/map/grid';
import { inNamespace } from '@/lib/model/profile';
import { useHealth } from '@/store/health';
import { useShownMap } from '@/store/map';
import { useStrayCount } from '@/store/places';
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

function StrayPlacesNotice({ isBrief }: { isBrief: boolean }): ReactNode {
  const count = useStrayCount();
  if (count === 0) return null;
  return (
    <Notice
      testID="places-stray"
      tone="warning"
      text={`${countOf(count, 'place')} from another map`}
    >
      {!isBrief && (
        <Button
          label="Move"
          variant="bare"
          testID="places-review"
          onPress={() => router.push('/places')}
        />
      )}
    </Notice>
  );
}

/** Null until the robot has had time to send its map. */
function useNoMapWords(): string | null {
  const { profile } = useSession();
  const isConnected = useIsConnected();
  const isSettling = useHealth((report) => report.isSettling);
  return isConnected && !isSettling
    ? `No map received on ${inNamespace(profile, profile.mapTopic)}`
    : null;
}

/** Along the top, since the robot is drawn in the middle while there is no map. */
export function NoMapNotice({ isBrief = false }: { isBrief?: boolean }): ReactNode {
  const { grid, isLoading } = useShownMap();
  const fault = useRobotValue((robot) => robot.map.fault);
  const waitingWords = useIsConnected() ? 'Waiting for the map' : 'The map comes once connected';
  const noMapWords = useNoMapWords();
  if (grid || isLoading) return null;
  return (
    <>
      <Notice testID="map-empty" text={noMapWords ?? waitingWords}>
        {noMapWords !== null && !isBrief && <CheckButton />}
      </Notice>
      {fault !== null && <Notice testID="map-fault" tone="warning" text={fault} />}
    </>
  );
}

/** What is wrong or old about the map shown. */
export function MapNotices({ isBrief = false }: { isBrief?: boolean }): ReactNode {
  const { grid, isLive } = useShownMap();
  const { mapFrame } = useSession().profile;
  const fault = useRobotValue((robot) => robot.map.fault);
  const noMapWords = useNoMapWords();
  if (!grid) return null;
  const isWaiting = noMapWords !== null && !isBrief && fault === null;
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
          text={`The map's frame is ${grid.origin.frame}, but this robot is set to ${mapFrame}`}
        />
      )}
      <StrayPlacesNotice isBrief={isBrief} />
      {!isBrief && <OriginYawNotice grid={grid} />}
    </>
  );
}
