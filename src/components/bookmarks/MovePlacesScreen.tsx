import Layers from 'lucide-react-native/icons/layers';
import MapPin from 'lucide-react-native/icons/map-pin';
import MapPinCheck from 'lucide-react-native/icons/map-pin-check';
import { type ReactNode, useState } from 'react';
import { StyleSheet } from 'react-native';

import { nearestTo, type Point, type Pose2D, type Shift, shifted } from '@/lib/base/geometry/pose';
import { countOf } from '@/lib/base/text';
import type { Grid } from '@/lib/map/grid';
import { type LandmarkMatch, matchLandmarks, withLandmark } from '@/lib/map/landmarks';
import type { Place, PlaceGroup } from '@/lib/model/place';
import { checkBringPlaces, type CheckUndo } from '@/lib/session/movePlaces';
import { useShownMap } from '@/store/map';
import { useKnownGrid, usePlaceGroups } from '@/store/places';
import { useSession } from '@/store/session';
import { useBusy } from '@/store/useBusy';
import { space } from '@/theme';

import { MapCanvas } from '../map/MapCanvas';
import { type Pin, PinLayer } from '../map/layers/PinLayer';
import { Screen } from '../shell/Screen';
import { goBack } from '../shell/navigation';
import { Button } from '../ui/Button';
import { EmptyState } from '../ui/EmptyState';
import { Loaded } from '../ui/Loaded';
import { Card, Columns } from '../ui/Surfaces';
import { Text } from '../ui/Text';
import { MenuButton } from '../ui/overlays/Menu';
import { ask, carryOut } from '../ui/overlays/confirm';

const TITLE = 'Move places';

interface SideProps {
  title: string;
  grid: Grid | null;
  places: readonly Place[];
  /** A tap near one of these takes it as the landmark. */
  snapsTo?: readonly Pose2D[];
  landmarks: readonly Point[];
  onLandmarks(landmarks: Point[]): void;
}

function Side({ title, grid, places, snapsTo = [], landmarks, onLandmarks }: SideProps): ReactNode {
  const mark = (tapped: Point, reachM: number): void => {
    const pin = nearestTo(tapped, snapsTo, (pose) => pose, reachM / 2);
    onLandmarks(withLandmark(landmarks, pin ?? tapped));
  };
  const pins = [
    ...places.map(({ label, pose }, index): Pin => ({
      id: `place-${index}`,
      at: pose,
      icon: MapPin,
      label,
    })),
    ...landmarks.map((at, index): Pin => ({
      id: `landmark-${index}`,
      at,
      number: index + 1,
      tone: 'primary',
      isHighlighted: true,
    })),
  ];
  return (
    <Card>
      <Text variant="strong" numberOfLines={1} style={styles.words}>
        {title}
      </Text>
      <MapCanvas grid={grid} fitPoints={grid ? undefined : snapsTo} onPress={mark}>
        <PinLayer pins={pins} />
      </MapCanvas>
    </Card>
  );
}

const GROUP_WORDS: Record<PlaceGroup['kind'], string> = {
  stray: 'from another map',
  confirmed: 'confirmed earlier',
  own: 'made on this map',
};

const groupWords = ({ kind, places }: PlaceGroup): string =>
  `${countOf(places.length, 'place')} ${GROUP_WORDS[kind]}`;

function titleFor(group: PlaceGroup, hasOldGrid: boolean): string {
  if (group.kind === 'own') return groupWords(group);
  return hasOldGrid ? 'Old map' : 'Old places (their map is not saved)';
}

function adviceFor(match: LandmarkMatch | null, hasOldGrid: boolean): string {
  if (match?.kind === 'refused') return match.message;
  if (match) return 'Check the pins on this map. Tap again to correct a landmark.';
  const landmarks = hasOldGrid ? 'two corners far apart' : 'two pins far apart';
  return `Tap ${landmarks} on the left, then the same two spots on the right.`;
}

interface MatcherProps {
  group: PlaceGroup;
  /** The choice among groups, where there is more than one. */
  chooser: ReactNode;
  onBrought(words: string, checkUndo: CheckUndo): void;
}

function Matcher({ group, chooser, onBrought }: MatcherProps): ReactNode {
  const session = useSession();
  const { grid } = useShownMap();
  const oldGrid = useKnownGrid(group.madeOn);
  const [before, setBefore] = useState<Point[]>([]);
  const [now, setNow] = useState<Point[]>([]);
  const [busyWith, perform] = useBusy();
  const { places, kind } = group;
  const match =
    before[0] && before[1] && now[0] && now[1]
      ? matchLandmarks([before[0], before[1]], [now[0], now[1]])
      : null;
  const shift = match?.kind === 'matched' ? match.shift : null;
  const bring = (by: Shift | null): Promise<boolean> =>
    perform('move the places', async () => {
      const proceed = await ask(checkBringPlaces(session, group, by));
      const words = `${countOf(places.length, 'place')} ${by ? 'moved' : 'confirmed'}`;
      if (proceed) onBrought(words, await proceed());
    });
  const isMarking = before.length + now.length > 0;
  const startOver = (): void => {
    setBefore([]);
    setNow([]);
  };
  return (
    <Screen
      title={TITLE}
      parent="bookmarks"
      actions={
        <>
          {isMarking ? <Button label="Clear" testID="places-clear" onPress={startOver} /> : chooser}
          {!isMarking && kind === 'stray' && (
            <Button
              label="They fit"
              testID="places-confirm"
              disabled={busyWith !== null}
              onPress={() => bring(null)}
            />
          )}
          <Button
            label="Move"
            variant="primary"
            testID="places-move"
            disabled={!shift || busyWith !== null}
            onPress={() => bring(shift)}
          />
        </>
      }
    >
      <Loaded query={oldGrid}>
        {(old) => (
          <>
            <Columns>
              <Side
                title={titleFor(group, old !== null)}
                grid={kind === 'own' ? grid : old}
                places={places}
                snapsTo={places.map(({ pose }) => pose)}
                landmarks={before}
                onLandmarks={setBefore}
              />
              <Side
                title={shift ? 'This map, after the move' : 'This map'}
                grid={grid}
                places={
                  shift
                    ? places.map((place) => ({ ...place, pose: shifted(place.pose, shift) }))
                    : places
                }
                landmarks={now}
                onLandmarks={setNow}
              />
            </Columns>
            <Text
              variant="secondary"
              tone={match?.kind === 'refused' ? 'warning' : 'second'}
              role="status"
              numberOfLines={1}
              testID="places-advice"
              style={styles.words}
            >
              {adviceFor(match, old !== null)}
            </Text>
          </>
        )}
      </Loaded>
    </Screen>
  );
}

/** It takes the places of one map at a time. */
export function MovePlacesScreen(): ReactNode {
  const groups = usePlaceGroups();
  const [chosenKey, setChosenKey] = useState<string | null>(null);
  const group = groups?.find(({ key }) => key === chosenKey) ?? groups?.[0];
  const [brought, setBrought] = useState<{ words: string; checkUndo: CheckUndo } | null>(null);
  if (!groups)
    return (
      <Screen title={TITLE} parent="bookmarks">
        {null}
      </Screen>
    );
  if (group && !brought) {
    const items = groups.map((one) => ({
      label: groupWords(one),
      icon: MapPin,
      testID: 'places-group',
      isSelected: one === group,
      onPress: () => setChosenKey(one.key),
    }));
    return (
      <Matcher
        key={group.key}
        group={group}
        chooser={
          groups.length > 1 && (
            <MenuButton
              label="Which places"
              icon={Layers}
              hidesLabel="whenNarrow"
              testID="places-choose"
              items={items}
            />
          )
        }
        onBrought={(words, checkUndo) => setBrought({ words, checkUndo })}
      />
    );
  }
  const undo = async (): Promise<void> => {
    if (brought && (await carryOut('undo', brought.checkUndo()))) setBrought(null);
  };
  return (
    <Screen
      title={TITLE}
      parent="bookmarks"
      actions={
        <>
          {brought && <Button label="Undo" testID="undo" onPress={undo} />}
          <Button
            label="Done"
            variant="primary"
            testID="places-done"
            onPress={() => goBack('bookmarks')}
          />
        </>
      }
    >
      <Card>
        <EmptyState
          icon={MapPinCheck}
          title={brought?.words ?? 'Nothing to move'}
          hint={brought ? 'Undo is here until you leave.' : 'There is no bookmark or waypoint yet.'}
        />
      </Card>
    </Screen>
  );
}

const styles = StyleSheet.create({
  words: { paddingHorizontal: space.md, paddingVertical: space.xs },
});
