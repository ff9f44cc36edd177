import type { ReactNode } from 'react';
import type { Control } from 'react-hook-form';
import type { z } from 'zod';

import type { ProfileSettings, profileSettingsSchema } from '@/lib/model/profile';

import { ChoiceField } from '../ui/form/ChoiceField';
import { FieldRow } from '../ui/form/FormLayout';
import { TextField } from '../ui/form/TextField';
import { ToggleField } from '../ui/form/Toggle';

export type ProfileValues = z.input<typeof profileSettingsSchema>;

interface TabProps {
  control: Control<ProfileValues, unknown, ProfileSettings>;
}

function ConnectionTab({ control }: TabProps): ReactNode {
  return (
    <>
      <FieldRow>
        <TextField control={control} name="name" label="Name" placeholder="Lab bot" />
        <TextField
          control={control}
          name="host"
          label="Host"
          kind="code"
          placeholder="192.168.1.20"
        />
      </FieldRow>
      <FieldRow>
        <TextField control={control} name="port" label="Port" kind="whole" />
        <TextField
          control={control}
          name="namespace"
          label="Namespace"
          kind="code"
          placeholder="none"
        />
      </FieldRow>
      <ToggleField control={control} name="secure" label="Secure (wss)" />
    </>
  );
}

const TOPIC_ROWS = [
  [
    ['cmdVelTopic', 'Velocity command'],
    ['navActionName', 'Goal action'],
  ],
  [
    ['mapTopic', 'Map'],
    ['poseTopic', 'Pose'],
  ],
  [
    ['pathTopic', 'Path'],
    ['scanTopic', 'Laser scan'],
  ],
  [
    ['imageTopic', 'Image (compressed)'],
    ['batteryTopic', 'Battery'],
  ],
  [
    ['initialPoseTopic', 'Initial pose'],
    ['mapFrame', 'Map frame'],
  ],
] as const;

function TopicsTab({ control }: TabProps): ReactNode {
  return TOPIC_ROWS.map((fields, row) => (
    <FieldRow key={row}>
      {fields.map(([name, label]) => (
        <TextField key={name} control={control} name={name} label={label} kind="code" />
      ))}
    </FieldRow>
  ));
}

const VELOCITY_TYPES = [
  { value: 'auto', label: 'Detect' },
  { value: 'twist', label: 'Twist' },
  { value: 'twistStamped', label: 'TwistStamped' },
];

function LimitsTab({ control }: TabProps): ReactNode {
  return (
    <>
      <FieldRow>
        <TextField control={control} name="maxLinear" label="Top speed (m/s)" kind="decimal" />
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
        <ChoiceField
          control={control}
          name="velocityType"
          label="Velocity message"
          choices={VELOCITY_TYPES}
        />
      </FieldRow>
    </>
  );
}

export const PROFILE_TABS = [
  {
    value: 'connection',
    label: 'Connection',
    Fields: ConnectionTab,
    names: ['name', 'host', 'port', 'namespace'],
  },
  {
    value: 'topics',
    label: 'Topics',
    Fields: TopicsTab,
    names: TOPIC_ROWS.flat().map(([name]) => name),
  },
  {
    value: 'limits',
    label: 'Limits',
    Fields: LimitsTab,
    names: ['maxLinear', 'maxAngular', 'footprintRadius'],
  },
] as const;
