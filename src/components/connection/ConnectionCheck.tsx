import type { ReactNode } from 'react';

import { bridgeUrl } from '@/lib/model/address';
import { useIsConnected, useSession } from '@/store/session';

import { Button } from '../ui/Button';
import { ListRow } from '../ui/ListRow';

export function ConnectionCheck(): ReactNode {
  const { profile, robot } = useSession();
  const isConnected = useIsConnected();
  return (
    <ListRow title={profile.name} detail={bridgeUrl(profile)}>
      {!isConnected && (
        <Button label="Retry" testID="link-retry" onPress={() => robot.connection.retry()} />
      )}
    </ListRow>
  );
}
