import Footprints from 'lucide-react-native/icons/footprints';
import type { ReactNode } from 'react';
import { get, useFormState } from 'react-hook-form';
import { StyleSheet } from 'react-native';

import { openStep } from '@/lib/mission/editing/editor';
import { size } from '@/theme';

import { FieldGroup, type StepFieldsProps } from './FieldGroup';
import { WaypointPlace } from './WaypointPlace';
import { FailureFields, LabelField } from './commonFields';
import { ReferencePhoto } from '../../photos/ReferencePhoto';
import { Button } from '../../ui/Button';
import { Row } from '../../ui/Surfaces';
import { ToggleField } from '../../ui/form/Toggle';
import { teach } from '../editor/editorActions';
import { useEditor, useEditorState } from '../editor/editorContext';

interface Props extends StepFieldsProps {
  onPickOnMap(): void;
}

export function WaypointFields({ control, onPickOnMap }: Props): ReactNode {
  const editor = useEditor();
  const waypoint = useEditorState(openStep);
  const { errors } = useFormState({ control });
  if (waypoint?.type !== 'waypoint') return null;
  return (
    <>
      <FieldGroup control={control} names={['pose']}>
        <WaypointPlace
          waypoint={waypoint}
          error={get(errors, 'pose.message')}
          onPickOnMap={onPickOnMap}
        />
      </FieldGroup>
      <LabelField control={control} />
      <FailureFields control={control} />
      <ToggleField
        control={control}
        name="facesSubject"
        label="Face the subject"
        hint="Before a photo here, the robot turns up to 20° to this heading."
      />
      {waypoint.pose && (
        <Row>
          <ReferencePhoto waypoint={waypoint} style={styles.photo} />
          <Button
            label="Save and re-teach"
            icon={Footprints}
            testID="reteach"
            style={styles.teach}
            onPress={() => teach(editor, waypoint.id)}
          />
        </Row>
      )}
    </>
  );
}

const styles = StyleSheet.create({ photo: { width: size.joystick }, teach: { flex: 1 } });
