import type { ReactNode } from 'react';
import { useWatch } from 'react-hook-form';

import { optionalRosNameField } from '@/lib/model/fields';
import { offersFor } from '@/lib/robot/discovery/offers';
import { useOptionalSession } from '@/store/session';

import type { TabProps } from './profileForm';
import { useCatalog } from './useCatalog';
import { Text } from '../ui/Text';
import { FieldRow } from '../ui/form/FormLayout';
import { TextField } from '../ui/form/TextField';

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

export const TOPIC_FIELDS = [...TOPIC_ROWS.flat().map(([name]) => name), 'baseFrame'] as const;

export function TopicsTab({ form: { control }, profileId }: TabProps): ReactNode {
  const catalog = useCatalog(profileId);
  const session = useOptionalSession();
  const robot = session?.profile.id === profileId ? session.robot : null;
  const typedNamespace = useWatch({ control, name: 'namespace' });
  const namespace = optionalRosNameField.safeParse(typedNamespace).data ?? '';
  const notes = [
    namespace && `These names are under ${namespace}. Start one with // to put it outside.`,
    !catalog.topics && 'While this robot is connected and runs rosapi, its own names are offered.',
  ].filter(Boolean);
  return (
    <>
      {notes.length > 0 && (
        <Text variant="secondary" tone="faint">
          {notes.join(' ')}
        </Text>
      )}
      {TOPIC_ROWS.map((fields, row) => (
        <FieldRow key={row}>
          {fields.map(([name, label]) => (
            <TextField
              key={name}
              control={control}
              name={name}
              label={label}
              kind="code"
              suggestions={name === 'mapFrame' ? [] : offersFor(name, catalog, namespace)}
            />
          ))}
        </FieldRow>
      ))}
      <FieldRow>
        <TextField
          control={control}
          name="baseFrame"
          label="Base frame"
          kind="code"
          placeholder="base_footprint or base_link"
          suggestions={robot?.localization.baseFrameOffers()}
        />
      </FieldRow>
    </>
  );
}
