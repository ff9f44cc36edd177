import { router } from 'expo-router';
import Bot from 'lucide-react-native/icons/bot';
import MapPin from 'lucide-react-native/icons/map-pin';
import { type ReactNode, useState } from 'react';
import { FlatList, StyleSheet } from 'react-native';

import type { Pose2D } from '@/lib/base/geometry/pose';
import { createMapView, type MapView } from '@/lib/map/view/mapView';
import type { Bookmark } from '@/lib/model/bookmark';
import { newBookmark } from '@/lib/session/bookmarks';
import { useBookmarks } from '@/store/bookmarks';
import { useLivePose } from '@/store/livePose';
import { useHasMap } from '@/store/map';
import { usePlaceGroups } from '@/store/places';
import { useIsConnected, useIsLocalized, useSession } from '@/store/session';
import { space } from '@/theme';

import { BookmarkEditor } from './BookmarkEditor';
import { BookmarkMap } from './BookmarkMap';
import { BookmarkRow } from './BookmarkRow';
import { askPose } from './askPose';
import { takeRobotPose } from './takeRobotPose';
import { Screen } from '../shell/Screen';
import { SECTIONS } from '../shell/navigation';
import { Button } from '../ui/Button';
import { EmptyState } from '../ui/EmptyState';
import { Loaded } from '../ui/Loaded';
import { Card, Columns } from '../ui/Surfaces';
import { Text } from '../ui/Text';
import { type RevealAdded, useRevealAdded } from '../ui/useRevealAdded';

interface Editing {
  bookmark: Bookmark;
  isNew: boolean;
}

/** Why Here, or Go as well, cannot be used. */
function useHindrance(): string | null {
  const isConnected = useIsConnected();
  useLivePose();
  const isLocalized = useIsLocalized();
  if (!isConnected) return 'Not connected. Here and Go need the robot.';
  return isLocalized ? null : 'Not localized. Here needs the robot’s pose.';
}

interface ListProps {
  view: MapView;
  revealAdded: RevealAdded;
  onEdit(editing: Editing): void;
}

function BookmarkList({ view, revealAdded, onEdit }: ListProps): ReactNode {
  const session = useSession();
  const hindrance = useHindrance();
  const [group] = usePlaceGroups() ?? [];
  const hasMap = useHasMap();
  const [isPicking, setIsPicking] = useState(false);
  const edit = (bookmark: Bookmark): void => onEdit({ bookmark, isNew: false });
  const add = (pose?: Pose2D | null): void => {
    if (pose) onEdit({ bookmark: newBookmark(session, pose), isNew: true });
  };
  return (
    <Screen
      title="Bookmarks"
      actions={
        <>
          <Button
            label="Here"
            aria-label="Bookmark here, at the robot’s pose"
            icon={Bot}
            variant="primary"
            testID="bookmark-here"
            disabled={hindrance !== null}
            onPress={() => add(takeRobotPose(session))}
          />
          <Button
            label={hasMap ? 'On map' : 'Type a pose'}
            icon={MapPin}
            hidesLabel="whenNarrow"
            testID="bookmark-on-map"
            onPress={async () => (hasMap ? setIsPicking(true) : add(await askPose(session, null)))}
          />
        </>
      }
    >
      <Columns>
        <Card>
          <Loaded query={useBookmarks()}>
            {(bookmarks) =>
              bookmarks.length > 0 ? (
                <FlatList
                  {...revealAdded}
                  data={bookmarks}
                  renderItem={({ item }) => (
                    <BookmarkRow bookmark={item} onEdit={() => edit(item)} />
                  )}
                />
              ) : (
                <EmptyState
                  icon={SECTIONS.bookmarks.icon}
                  title="No bookmarks yet"
                  hint="Keep where the robot stands with Here, or choose a place with On map."
                />
              )
            }
          </Loaded>
          {group && hasMap && (
            <Button
              label={group.kind === 'stray' ? 'Move or confirm old places' : 'Move places'}
              variant={group.kind === 'stray' ? undefined : 'bare'}
              testID="places-review"
              style={styles.review}
              onPress={() => router.push('/places')}
            />
          )}
          {hindrance !== null && (
            <Text
              variant="secondary"
              tone="second"
              testID="offline-reason"
              style={styles.hindrance}
            >
              {hindrance}
            </Text>
          )}
        </Card>
        <BookmarkMap
          view={view}
          onChoose={edit}
          picking={isPicking ? { onPose: add, onEnd: () => setIsPicking(false) } : null}
        />
      </Columns>
    </Screen>
  );
}

/** The editor takes the list's place, and their maps share one view. */
export function BookmarksScreen(): ReactNode {
  const [editing, setEditing] = useState<Editing | null>(null);
  const [view] = useState(createMapView);
  const revealAdded = useRevealAdded(useBookmarks().data?.length);
  if (!editing) return <BookmarkList view={view} revealAdded={revealAdded} onEdit={setEditing} />;
  return <BookmarkEditor {...editing} view={view} onClose={() => setEditing(null)} />;
}

const styles = StyleSheet.create({
  review: { margin: space.sm },
  hindrance: { paddingHorizontal: space.md, paddingVertical: space.sm },
});
