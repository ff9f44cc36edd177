import type { ReactNode } from 'react';
import { useWatch } from 'react-hook-form';

import { parseTypedHost } from '@/lib/model/address';
import { STOCK_NAV2_SETTINGS } from '@/lib/model/profile';
import { namespacesIn } from '@/lib/robot/discovery/offers';

import { PresetPicker } from './PresetPicker';
import type { TabProps } from './profileForm';
import { useCatalog } from './useCatalog';
import { FieldRow } from '../ui/form/FormLayout';
import { TextField } from '../ui/form/TextField';
import { ToggleField } from '../ui/form/Toggle';

export function ConnectionTab(props: TabProps): ReactNode {
  const { form, profileId, isDemo } = props;
  const { control } = form;
  const typed = parseTypedHost(useWatch({ control, name: 'host' }));
  const namespaces = namespacesIn(useCatalog(profileId), STOCK_NAV2_SETTINGS).filter(Boolean);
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
          editable={!isDemo}
          hint={isDemo ? 'The demo runs on this device.' : 'On the robot, hostname -I prints it.'}
        />
      </FieldRow>
      <FieldRow>
        <TextField
          control={control}
          name="port"
          label="Port"
          kind="whole"
          hint={typed?.port === undefined ? undefined : `The host’s ${typed.port} is used instead.`}
        />
        <TextField
          control={control}
          name="namespace"
          label="Namespace"
          kind="code"
          placeholder="none"
          suggestions={namespaces}
        />
      </FieldRow>
      <FieldRow>
        <PresetPicker {...props} />
        <ToggleField
          control={control}
          name="secure"
          label="Secure (wss)"
          hint={
            typed?.secure === undefined
              ? 'Only for a bridge with a certificate.'
              : `The host’s address turns this ${typed.secure ? 'on' : 'off'}.`
          }
        />
      </FieldRow>
      <FieldRow>
        <TextField
          control={control}
          name="path"
          label="Path"
          kind="code"
          placeholder="none"
          hint={
            typed?.path === undefined
              ? 'Only for a bridge behind a proxy, such as /ws.'
              : `The host’s ${typed.path} is used instead.`
          }
        />
      </FieldRow>
    </>
  );
}
