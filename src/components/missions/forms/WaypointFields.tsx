import Footprints from 'lucide-react-native/icons/footprints';
import type { ReactNode } from 'react';
import { get, useFormContext, useFormState } from 'react-hook-form';
import { StyleSheet } from 'react-native';

import { openStep } from '@/lib/mission/editing/editor';
import type { StepDraft } from '@/lib/mission/editing/stepDraft';
import { size } from '@/theme';

import { ShownOnFault } from './StepField';
import { WaypointPlace } from './WaypointPlace';
import { FailureFields, LabelField } from './commonFields';
import { ReferencePhoto } from '../../photos/ReferencePhoto';
import { Button } from '../../ui/Button';
import { Row } from '../../ui/Surfaces';
import { ToggleField } from '../../ui/form/Toggle';
import { teach } from '../editor/editorActions';
import { useEditor, useEditorState } from '../editor/editorContext';

export function WaypointFields({ onPickOnMap }: { onPickOnMap(): void }): ReactNode {
  const { control } = useFormContext<StepDraft>();
  const editor = useEditor();
  const waypoint = useEditorState(openStep);
  const { errors } = useFormState({ control });
  if (waypoint?.type !== 'waypoint') return null;
  return (
    <>
      <ShownOnFault name="pose">
        <WaypointPlace
          waypoint={waypoint}
          error={get(errors, 'pose.message')}
          onPickOnMap={onPickOnMap}
        />
      </ShownOnFault>
      <LabelField />
      <ToggleField
        control={control}
        name="facesSubject"
        label="Aim before photos"
        hint="The robot corrects its heading by up to 20° before a photo here."
      />
      {waypoint.pose && (
        <Row>
          <ReferencePhoto waypoint={waypoint} style={styles.photo} />
          <Button
            label="Set again by driving"
            icon={Footprints}
            testID="reteach"
            style={styles.teach}
            onPress={() => teach(editor, waypoint.id)}
          />
        </Row>
      )}
      <FailureFields />
    </>
  );
}

const styles = StyleSheet.create({ photo: { width: size.joystick }, teach: { flex: 1 } });
