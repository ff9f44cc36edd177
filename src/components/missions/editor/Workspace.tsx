import Footprints from 'lucide-react-native/icons/footprints';
import MapPinPlus from 'lucide-react-native/icons/map-pin-plus';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { size, space, useBreakpoints } from '@/theme';

import { RouteMap } from './RouteMap';
import { useEditor, useEditorState } from './editorContext';
import { teach } from './teach';
import { usePicking } from './usePicking';
import { Button } from '../../ui/Button';
import { Card, Row } from '../../ui/Surfaces';
import { Toggle } from '../../ui/form/Toggle';
import { StepForm } from '../forms/StepForm';

function RouteTools({ onPlace }: { onPlace(): void }): ReactNode {
  const editor = useEditor();
  return (
    <Row style={styles.tools}>
      <Button
        label="Place"
        aria-label="Place waypoints on the map"
        icon={MapPinPlus}
        variant="floating"
        testID="place-waypoints"
        onPress={onPlace}
      />
      <Button
        label="Teach"
        aria-label="Save, and teach waypoints by driving"
        icon={Footprints}
        variant="floating"
        testID="teach"
        onPress={() => teach(editor)}
      />
    </Row>
  );
}

function CarryOnToggle(): ReactNode {
  const editor = useEditor();
  const isOn = useEditorState(({ draft }) => draft.carryOnAfterLinkLoss);
  return (
    <View style={styles.footer}>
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
          {isOverview && <CarryOnToggle />}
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
  map: { flex: 1 },
  form: { flex: 1.5 },
  footer: { minHeight: size.row, justifyContent: 'center', paddingHorizontal: space.md },
  tools: { position: 'absolute', left: space.xs, bottom: space.xs, gap: space.xs },
});
