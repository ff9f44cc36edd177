import BookmarkGlyph from 'lucide-react-native/icons/bookmark';
import Keyboard from 'lucide-react-native/icons/keyboard';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import type { Pose2D } from '@/lib/base/geometry/pose';
import { formatPose } from '@/lib/base/text';
import { placeWaypoint, type WaypointDraft } from '@/lib/mission/editing/stepDraft';
import type { Bookmark } from '@/lib/model/bookmark';
import { useBookmarks } from '@/store/bookmarks';
import { useOffMap } from '@/store/places';
import { useSession } from '@/store/session';
import { space } from '@/theme';

import { PlaceButtons } from '../../bookmarks/PlaceButtons';
import { askPose } from '../../bookmarks/askPose';
import { BOOKMARK_GLYPHS } from '../../bookmarks/bookmarkIcons';
import { Button } from '../../ui/Button';
import { Row } from '../../ui/Surfaces';
import { Field } from '../../ui/form/FormLayout';
import { MenuButton } from '../../ui/overlays/Menu';
import { useEditor } from '../editor/editorContext';

interface Props {
  waypoint: WaypointDraft;
  error: string | undefined;
  onPickOnMap(): void;
}

function placeWords({ pose }: WaypointDraft, bookmark: Bookmark | undefined): string {
  if (!pose) return 'Place';
  return bookmark ? `Place: bookmark ${bookmark.label}` : `Place: ${formatPose(pose)}`;
}

/** Until the waypoint has a place, each bookmark is one tap away. After that they fold into a menu. */
export function WaypointPlace({ waypoint, error, onPickOnMap }: Props): ReactNode {
  const editor = useEditor();
  const session = useSession();
  const { profile } = session;
  const bookmarks = useBookmarks().data ?? [];
  const offMap = useOffMap();
  const { pose, bookmarkId } = waypoint;
  const elsewhere = pose && offMap(pose);
  const advice =
    pose?.frame === profile.mapFrame
      ? 'Place it again, or move old places under Bookmarks.'
      : 'Place it again.';
  const place = (at: Bookmark | Pose2D): void =>
    editor.replace(placeWaypoint(waypoint, at, bookmarks));
  const typePose = async (): Promise<void> => {
    const typed = await askPose(session, pose);
    if (typed) place(typed);
  };
  const options = bookmarks.map((bookmark) => ({
    label: bookmark.label,
    icon: BOOKMARK_GLYPHS[bookmark.icon],
    testID: 'bookmark-option',
    isSelected: bookmark.id === bookmarkId,
    onPress: () => place(bookmark),
  }));

  return (
    <Field
      name="pose"
      label={placeWords(
        waypoint,
        bookmarks.find(({ id }) => id === bookmarkId),
      )}
      error={error ?? (elsewhere ? `It is ${elsewhere}. ${advice}` : undefined)}
    >
      <Row style={styles.wrapping}>
        <PlaceButtons onPickOnMap={onPickOnMap} onPose={place} style={styles.source} />
        <Button
          label="Type"
          aria-label="Type the pose"
          icon={Keyboard}
          hidesLabel="whenNarrow"
          testID="type-pose"
          style={styles.source}
          onPress={typePose}
        />
        {pose && options.length > 0 && (
          <MenuButton
            label="Bookmark"
            icon={BookmarkGlyph}
            hidesLabel="whenNarrow"
            testID="pick-bookmark"
            style={styles.source}
            items={options}
          />
        )}
      </Row>
      {!pose && options.length > 0 && (
        <Row style={styles.wrapping}>
          {options.map(({ isSelected, ...option }, index) => (
            <Button key={index} variant="floating" style={styles.option} {...option} />
          ))}
        </Row>
      )}
    </Field>
  );
}

const styles = StyleSheet.create({
  wrapping: { flexWrap: 'wrap', gap: space.xs },
  source: { flexGrow: 1 },
  option: { maxWidth: '100%' },
});
