import MapPin from 'lucide-react-native/icons/map-pin';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { type ReactElement, type ReactNode, useEffect, useRef, useState } from 'react';
import { FlatList, StyleSheet, View } from 'react-native';

import { type Album, albumKey } from '@/lib/model/album';
import { type AlbumListing, useAlbums } from '@/store/gallery';
import { space, useBreakpoints } from '@/theme';
import { gallerySize } from '@/theme/gallery';

import { PhotoThumbnail } from '../photos/PhotoThumbnail';
import { EmptyState } from '../ui/EmptyState';
import { Icon } from '../ui/Icon';
import { ListRow } from '../ui/ListRow';
import { Loaded } from '../ui/Loaded';
import { Segments } from '../ui/Segments';

const TABS = [
  { value: 'runs', label: 'Runs' },
  { value: 'waypoints', label: 'Waypoints' },
] as const;
type Tab = (typeof TABS)[number]['value'];

const tabOf = ({ kind }: Album): Tab => (kind === 'capture' ? 'waypoints' : 'runs');

interface Props {
  selected: Album;
  onSelect(album: Album): void;
}

function Rows({ tab, selected, onSelect }: Props & { tab: Tab }): ReactNode {
  const { query, showMore } = useAlbums(tab);
  const selectedKey = albumKey(selected);
  const coverStyle = useBreakpoints().isNarrow ? styles.narrowCover : styles.cover;
  const first = (query.data?.find(({ album }) => 'id' in album) ?? query.data?.[0])?.album;
  const isListed = query.data?.some(({ album }) => albumKey(album) === selectedKey) ?? false;
  const wasListed = useRef(false);
  useEffect(() => {
    // The photos follow the list: to a tab that was chosen, and off an album that was emptied.
    if (first && !isListed && (wasListed.current || tabOf(selected) !== tab)) onSelect(first);
    wasListed.current = isListed;
  }, [first, isListed, onSelect, selected, tab]);

  const row = ({ album, title, detail, cover, alert }: AlbumListing): ReactElement => (
    <ListRow
      title={title}
      detail={detail}
      testID="album-row"
      leading={cover && <PhotoThumbnail photo={cover} isCompact style={coverStyle} />}
      isSelected={albumKey(album) === selectedKey}
      onPress={() => onSelect(album)}
    >
      {alert && (
        <View accessible role="img" aria-label={alert.words} testID="album-alert">
          <Icon glyph={TriangleAlert} tone="warning" />
        </View>
      )}
    </ListRow>
  );
  return (
    <Loaded query={query}>
      {(listings) =>
        listings.length === 0 ? (
          <EmptyState
            icon={MapPin}
            title="No waypoint photos"
            hint="Run a mission that has a capture step after a waypoint."
          />
        ) : (
          <FlatList
            data={listings}
            keyExtractor={({ album }) => albumKey(album)}
            renderItem={({ item }) => row(item)}
            onEndReached={showMore}
            windowSize={5}
          />
        )
      }
    </Loaded>
  );
}

export function AlbumList(props: Props): ReactNode {
  const [tab, setTab] = useState(tabOf(props.selected));
  return (
    <>
      <View style={styles.tabs}>
        <Segments segments={TABS} selected={tab} onSelect={setTab} />
      </View>
      <Rows key={tab} tab={tab} {...props} />
    </>
  );
}

const styles = StyleSheet.create({
  tabs: { padding: space.sm },
  cover: { width: gallerySize.cover },
  narrowCover: { width: gallerySize.narrowCover },
});
