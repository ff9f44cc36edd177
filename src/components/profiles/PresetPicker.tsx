import ChevronDown from 'lucide-react-native/icons/chevron-down';
import { type ReactNode } from 'react';

import { ROBOT_PRESETS, type RobotPreset } from '@/lib/model/presets';

import type { TabProps } from './profileForm';
import { Field } from '../ui/form/FormLayout';
import { MenuButton } from '../ui/overlays/Menu';

export function PresetPicker({ form, preset: chosen, onPreset }: TabProps): ReactNode {
  function choose(preset: RobotPreset): void {
    onPreset(preset);
    for (const name of Object.keys(preset.settings) as (keyof RobotPreset['settings'])[]) {
      form.setValue(name, preset.settings[name], { shouldDirty: true, shouldValidate: true });
    }
  }

  return (
    <Field name="preset" label="Preset" hint={chosen?.note ?? 'Optional. Sets topics and limits.'}>
      <MenuButton
        label={chosen?.name ?? 'Choose a robot model'}
        icon={ChevronDown}
        testID="pick-preset"
        items={ROBOT_PRESETS.map((preset) => ({
          label: preset.name,
          isSelected: preset === chosen,
          testID: `preset-${preset.id}`,
          onPress: () => choose(preset),
        }))}
      />
    </Field>
  );
}
