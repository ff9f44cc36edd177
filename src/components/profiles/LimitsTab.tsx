import type { ReactNode } from 'react';

import type { TabProps } from './profileForm';
import { ChoiceField } from '../ui/form/ChoiceField';
import { FieldRow } from '../ui/form/FormLayout';
import { TextField } from '../ui/form/TextField';
import { ToggleField } from '../ui/form/Toggle';

const VELOCITY_TYPES = [
  { value: 'auto', label: 'Detect' },
  { value: 'twist', label: 'Twist' },
  { value: 'twistStamped', label: 'TwistStamped' },
];

const VELOCITY_ROUTES = [
  { value: 'auto', label: 'Through Nav2' },
  { value: 'direct', label: 'Direct' },
];

export function LimitsTab({ form: { control } }: TabProps): ReactNode {
  return (
    <>
      <FieldRow>
        <TextField
          control={control}
          name="maxLinear"
          label="Top speed (m/s)"
          kind="decimal"
          hint="At full stick. Goals go at Nav2’s own speed."
        />
        <TextField
          control={control}
          name="maxAngular"
          label="Top turn rate (rad/s)"
          kind="decimal"
        />
      </FieldRow>
      <FieldRow>
        <TextField
          control={control}
          name="footprintRadius"
          label="Footprint radius (m)"
          kind="decimal"
        />
        <TextField
          control={control}
          name="arrivalToleranceM"
          label="Arrival tolerance (m)"
          kind="decimal"
          hint="Further from a goal than this, it has not arrived."
        />
      </FieldRow>
      <FieldRow>
        <TextField
          control={control}
          name="lowBatteryPercent"
          label="Low battery (%)"
          kind="whole"
          hint="Below this, a run goes to its Home, if there is one."
        />
        <TextField
          control={control}
          name="chargedPercent"
          label="Charged (%)"
          kind="whole"
          hint="At this level it leaves the dock again."
        />
      </FieldRow>
      <FieldRow>
        <ChoiceField
          control={control}
          name="velocityRoute"
          label="The stick drives"
          choices={VELOCITY_ROUTES}
          hint="Nav2, while active, adds a timeout and its collision monitor."
        />
        <ChoiceField
          control={control}
          name="velocityType"
          label="Velocity message"
          choices={VELOCITY_TYPES}
          hint="Without rosapi, Detect sends Twist."
        />
      </FieldRow>
      <ToggleField
        control={control}
        name="isHolonomic"
        label="Holonomic"
        hint="It can drive sideways, on omni or mecanum wheels or on legs. The stick gets Strafe."
      />
    </>
  );
}
