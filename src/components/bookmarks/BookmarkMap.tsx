import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import type { MapView } from '@/lib/map/view/mapView';
import type { Bookmark } from '@/lib/model/bookmark';
import { useBookmarksOnMap } from '@/store/bookmarks';
import { useOffMap } from '@/store/places';

import { type Picking, PlacesMap } from './PlacesMap';
import { bookmarkPins } from './bookmarkIcons';
import type { Pin } from '../map/layers/PinLayer';
import { Card } from '../ui/Surfaces';

interface Props {
  view: MapView;
  /** Drawn as its form has it now, in place of the stored one. */
  edited?: Bookmark;
  picking: Pick<Picking, 'onPose' | 'onEnd'> | null;
  onChoose?(bookmark: Bookmark): void;
}

export function BookmarkMap({ view, edited, picking, onChoose }: Props): ReactNode {
  const offMap = useOffMap();
  const others = useBookmarksOnMap().filter(({ id }) => id !== edited?.id);
  const pins = bookmarkPins(edited && !offMap(edited.pose) ? [edited, ...others] : others).map(
    (pin): Pin => (pin.id === edited?.id ? { ...pin, tone: 'primary', isHighlighted: true } : pin),
  );
  return (
    <Card style={styles.card}>
      <PlacesMap
        view={view}
        pins={pins}
        picking={picking && { ...picking, subject: 'the bookmark', endLabel: 'Cancel' }}
        onPin={(id) => onChoose?.(others.find((bookmark) => bookmark.id === id)!)}
      />
    </Card>
  );
}

const styles = StyleSheet.create({ card: { flex: 0.85 } });
