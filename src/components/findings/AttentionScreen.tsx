import Check from 'lucide-react-native/icons/check';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import { type ReactNode, useState } from 'react';
import { FlatList } from 'react-native';

import { countOf, formatDateTime } from '@/lib/base/text';
import {
  dealWith,
  type OpenFinding,
  readNeedsAttention,
} from '@/lib/mission/findings/needsAttention';
import type { Finding } from '@/lib/model/finding';
import { useNeedsAttention } from '@/store/findings';
import { type Session, useSession } from '@/store/session';
import { attempt, showToast } from '@/store/toasts';

import { FindingRow } from './FindingRow';
import { reviewPhoto } from '../review/openReview';
import { openRun } from '../run/openRun';
import { Screen } from '../shell/Screen';
import { Button } from '../ui/Button';
import { EmptyState } from '../ui/EmptyState';
import { Loaded, Spinner } from '../ui/Loaded';
import { Card } from '../ui/Surfaces';

const FIRST_PAGE = 40;

function tickOff({ storage }: Session, read: () => Promise<Finding[]>): Promise<boolean> {
  return attempt('mark it as dealt with', async () => {
    const findings = await read();
    const undo = await dealWith(storage, findings);
    showToast({
      text: `${countOf(findings.length, 'finding')} dealt with`,
      link: { label: 'Undo', onPress: () => attempt('undo that', undo) },
    });
  });
}

function AttentionRow({ finding, missionName }: OpenFinding): ReactNode {
  const session = useSession();
  const { runId, place, at } = finding;
  const lap = place && place.lap > 1 && `lap ${place.lap}`;
  return (
    <FindingRow
      finding={finding}
      origin={[formatDateTime(at), missionName, lap].filter(Boolean).join(' · ')}
      testID="attention-row"
      onPress={() => (place?.photoId ? reviewPhoto(place.photoId) : openRun(runId))}
    >
      <Button
        label="Dealt with"
        icon={Check}
        testID="attention-done"
        onPress={() => tickOff(session, async () => [finding])}
      />
    </FindingRow>
  );
}

/** Every finding that nobody has dealt with, across runs and missions. */
export function AttentionScreen(): ReactNode {
  const session = useSession();
  const [limit, setLimit] = useState(FIRST_PAGE);
  const query = useNeedsAttention(limit);
  const { listed = [], count = 0, isComplete = false } = query.data ?? {};
  const readAll = async (): Promise<Finding[]> => {
    const all = await readNeedsAttention(session.storage, session.profile.id, count);
    return all.listed.map(({ finding }) => finding);
  };
  const allDone = count > 1 && (
    <Button
      label="All dealt with"
      variant="floating"
      testID="attention-all-done"
      disabled={!isComplete}
      onPress={() => tickOff(session, readAll)}
    />
  );
  const nothing = isComplete ? (
    <EmptyState
      icon={CircleCheck}
      title="Nothing needs attention"
      hint="Whatever a run misses, or finds out of limits, stays here until you have dealt with it."
    />
  ) : (
    <Spinner />
  );
  return (
    <Screen title="Needs attention" parent="missions" actions={allDone} staysMounted>
      <Card>
        <Loaded query={query}>
          {() =>
            count === 0 ? (
              nothing
            ) : (
              <FlatList
                data={listed}
                initialNumToRender={FIRST_PAGE}
                keyExtractor={({ finding }) => finding.id}
                onEndReached={() => listed.length >= limit && setLimit(2 * limit)}
                renderItem={({ item }) => <AttentionRow {...item} />}
              />
            )
          }
        </Loaded>
      </Card>
    </Screen>
  );
}
