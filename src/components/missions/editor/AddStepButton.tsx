import BatteryCharging from 'lucide-react-native/icons/battery-charging';
import Eraser from 'lucide-react-native/icons/eraser';
import Plus from 'lucide-react-native/icons/plus';
import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import Unplug from 'lucide-react-native/icons/unplug';
import { type ReactNode, useRef } from 'react';
import { StyleSheet, View, type ViewInstance } from 'react-native';

import { newStep, type StepDraft } from '@/lib/mission/editing/stepDraft';
import { type Template, templateSteps } from '@/lib/mission/editing/templates';
import type { StepType } from '@/lib/model/mission';
import { STEP_TYPE_NAMES } from '@/lib/model/stepTitle';
import { showOverlay } from '@/store/overlays';
import { storage } from '@/store/stored';
import { size, space } from '@/theme';

import { addSteps } from './editorActions';
import { useEditor } from './editorContext';
import { STEP_GLYPHS } from '../../steps/stepIcons';
import { Button } from '../../ui/Button';
import type { Glyph } from '../../ui/Icon';
import { Text } from '../../ui/Text';
import { ToolButton } from '../../ui/ToolButton';
import { Popover } from '../../ui/overlays/Popover';

const TYPES: StepType[] = ['waypoint', 'capture', 'wait', 'service', 'publish', 'action'];

const TEMPLATES: { template: Template; label: string; icon: Glyph }[] = [
  { template: 'dock', label: 'Dock', icon: BatteryCharging },
  { template: 'undock', label: 'Undock', icon: Unplug },
  { template: 'spin', label: 'Spin', icon: RotateCcw },
  { template: 'clearCostmaps', label: 'Clear costmaps', icon: Eraser },
];

function StepChoices({ choose }: { choose(steps: StepDraft[]): void }): ReactNode {
  const { newId } = storage();
  return (
    <View style={styles.choices}>
      {TYPES.map((type) => (
        <ToolButton
          key={type}
          label={STEP_TYPE_NAMES[type]}
          icon={STEP_GLYPHS[type]}
          tone="primary"
          testID={`add-step-${type}`}
          style={styles.type}
          onPress={() => choose([newStep(type, newId())])}
        />
      ))}
      <Text variant="label" tone="second" style={styles.heading}>
        Ready-made for Nav2
      </Text>
      {TEMPLATES.map(({ template, label, icon }) => (
        <ToolButton
          key={template}
          label={label}
          icon={icon}
          testID={`template-${template}`}
          style={styles.template}
          onPress={() => choose(templateSteps(template, newId))}
        />
      ))}
    </View>
  );
}

export function AddStepButton(): ReactNode {
  const editor = useEditor();
  const anchor = useRef<ViewInstance>(null);
  const ask = async (): Promise<void> => {
    const steps = await showOverlay<StepDraft[]>((close) => (
      <Popover anchor={anchor} width={size.dialog}>
        <StepChoices choose={close} />
      </Popover>
    ));
    if (steps && addSteps(editor, steps)) editor.open(steps.at(-1)?.id ?? null);
  };
  return (
    <Button
      ref={anchor}
      label="Add step"
      icon={Plus}
      testID="add-step"
      onPress={() => void ask()}
    />
  );
}

const styles = StyleSheet.create({
  choices: { flexDirection: 'row', flexWrap: 'wrap', gap: space.xs, padding: space.xs },
  type: { flexBasis: '30%', flexGrow: 1, paddingVertical: space.sm },
  heading: { width: '100%', padding: space.xs, paddingTop: space.sm },
  template: { flexGrow: 1, paddingVertical: space.sm },
});
