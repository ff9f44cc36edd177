import Footprints from 'lucide-react-native/icons/footprints';
import Import from 'lucide-react-native/icons/import';
import MapPinPlus from 'lucide-react-native/icons/map-pin-plus';
import Route from 'lucide-react-native/icons/route';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useBookmarks } from '@/store/bookmarks';
import { useHasMap } from '@/store/map';
import { useSession } from '@/store/session';
import { useBusy } from '@/store/useBusy';
import { size, space, useBreakpoints } from '@/theme';

import { RouteMap } from './RouteMap';
import { checkEditedRoute, importWaypoints, teach } from './editorActions';
import { useEditor, useEditorState } from './editorContext';
import { usePicking } from './usePicking';
import { Card } from '../../ui/Surfaces';
import { ToolButton } from '../../ui/ToolButton';
import { Toggle } from '../../ui/form/Toggle';
import { StepForm } from '../forms/StepForm';

function RouteTools({ onPlace }: { onPlace(): void }): ReactNode {
  const editor = useEditor();
  const session = useSession();
  const hasMap = useHasMap();
  const [busyWith, perform] = useBusy();
  const hasWaypoint = useEditorState(({ draft }) =>
    draft.steps.some((step) => step.type === 'waypoint' && step.pose),
  );
  return (
    <View style={styles.tools}>
      <ToolButton
        label="Place"
        aria-label="Place waypoints on the map"
        icon={MapPinPlus}
        testID="place-waypoints"
        disabled={!hasMap}
        onPress={onPlace}
      />
      <ToolButton
        label="Drive to add"
        aria-label="Drive to add waypoints. Saves the mission first"
        icon={Footprints}
        testID="teach"
        onPress={() => teach(editor)}
      />
      <ToolButton
        label="Import"
        aria-label="Import waypoints from a YAML or CSV file"
        icon={Import}
        testID="import-waypoints"
        onPress={() => importWaypoints(session, editor)}
      />
      <ToolButton
        label="Check"
        aria-label="Check the route with the robot’s planner"
        icon={Route}
        testID="check-route"
        disabled={!hasWaypoint || busyWith !== null}
        onPress={() => perform('check the route', () => checkEditedRoute(session, editor))}
      />
    </View>
  );
}

function CarryOnToggle(): ReactNode {
  const editor = useEditor();
  const isOn = useEditorState(({ draft }) => draft.carryOnAfterLinkLoss);
  return (
    <View style={styles.carryOn}>
      <Toggle
        label="Carry on after link loss"
        hint={
          isOn ? 'The run resumes when the link is back.' : 'The run waits for you to resume it.'
        }
        testID="field-carryOnAfterLinkLoss"
        isOn={isOn}
        onChange={(carryOnAfterLinkLoss) => editor.change({ carryOnAfterLinkLoss })}
      />
    </View>
  );
}

/** Only for a robot that has a Home. */
function HomeToggle(): ReactNode {
  const editor = useEditor();
  const isOn = useEditorState(({ draft }) => draft.usesHome);
  if (!useBookmarks().data?.some(({ home }) => home)) return null;
  return (
    <Toggle
      label="Use Home"
      testID="field-usesHome"
      isOn={isOn}
      onChange={(usesHome) => editor.change({ usesHome })}
    />
  );
}

/** Beside the list: the route, or the open step's form. A tablet has room for both. */
export function Workspace(): ReactNode {
  const { isShort } = useBreakpoints();
  const openId = useEditorState((state) => state.openId);
  const revision = useEditorState((state) => state.revision);
  const { picking, startPicking } = usePicking();
  const isOverview = openId === null && !picking;
  const showsForm = openId !== null && !(isShort && picking);
  return (
    <View style={styles.column}>
      {!(isShort && showsForm) && (
        <Card>
          <View style={styles.map}>
            <RouteMap picking={picking} />
            {isOverview && <RouteTools onPlace={startPicking} />}
          </View>
          {isOverview && (
            <View style={styles.footer}>
              <CarryOnToggle />
              <HomeToggle />
            </View>
          )}
        </Card>
      )}
      {showsForm && (
        <Card style={styles.form}>
          <StepForm key={`${openId} ${revision}`} onPickOnMap={startPicking} />
        </Card>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  column: { flex: 1, gap: space.sm },
  map: { flex: 1, flexDirection: 'row' },
  form: { flex: 1.5 },
  footer: {
    minHeight: size.row,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    paddingHorizontal: space.md,
  },
  carryOn: { flex: 1 },
  tools: { width: size.toolWidth, gap: space.xs, padding: space.xs },
});
