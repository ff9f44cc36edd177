import { zodResolver } from '@hookform/resolvers/zod';
import { type ReactNode, useEffect, useState } from 'react';
import { type FieldErrors, useForm, useFormState } from 'react-hook-form';

import type { RobotPreset } from '@/lib/model/presets';
import {
  type ProfileSettings,
  profileSettingsSchema,
  type RobotProfile,
  STOCK_NAV2_SETTINGS,
} from '@/lib/model/profile';
import { checkSaveProfile } from '@/lib/session/profiles';
import { useProfileToEdit } from '@/store/profiles';
import { sessions } from '@/store/session';
import { storage } from '@/store/stored';

import { ConnectionTab } from './ConnectionTab';
import { LimitsTab } from './LimitsTab';
import { TOPIC_FIELDS, TopicsTab } from './TopicsTab';
import type { ProfileValues } from './profileForm';
import { Screen } from '../shell/Screen';
import { goBack } from '../shell/navigation';
import { Loaded } from '../ui/Loaded';
import { Segments } from '../ui/Segments';
import { Card } from '../ui/Surfaces';
import { FormScroll } from '../ui/form/FormScroll';
import { SaveButton } from '../ui/form/SaveButton';
import { useUnsavedGuard } from '../ui/form/useUnsavedGuard';
import { carryOut } from '../ui/overlays/confirm';
import { useRoom } from '../ui/useRoom';

const PROFILE_TABS = [
  {
    value: 'connection',
    label: 'Connection',
    Fields: ConnectionTab,
    names: ['name', 'host', 'port', 'namespace', 'path'],
  },
  { value: 'topics', label: 'Topics', Fields: TopicsTab, names: TOPIC_FIELDS },
  {
    value: 'limits',
    label: 'Limits',
    Fields: LimitsTab,
    names: [
      'maxLinear',
      'maxAngular',
      'footprintRadius',
      'arrivalToleranceM',
      'lowBatteryPercent',
      'chargedPercent',
    ],
  },
] as const;

type Tab = (typeof PROFILE_TABS)[number];

type FieldName = Tab['names'][number];

function faultyField(tab: Tab, errors: FieldErrors<ProfileValues>): FieldName | undefined {
  return tab.names.find((name) => errors[name] !== undefined);
}

function ProfileForm({ stored }: { stored: RobotProfile | null }): ReactNode {
  const [id] = useState(() => stored?.id ?? storage().newId());
  const [shown, setShown] = useState<{ tab: Tab; focus?: FieldName }>({ tab: PROFILE_TABS[0] });
  const [preset, setPreset] = useState<RobotPreset | null>(null);
  const form = useForm<ProfileValues, unknown, ProfileSettings>({
    resolver: zodResolver(profileSettingsSchema),
    shouldFocusError: false,
    defaultValues: stored ?? STOCK_NAV2_SETTINGS,
    // The connection check can save a fix meanwhile, which every untouched field then follows.
    values: stored ?? undefined,
    resetOptions: { keepDirtyValues: true, keepDirty: true, keepErrors: true },
  });
  const { errors, isDirty, isSubmitting } = useFormState({ control: form.control });
  const leave = useUnsavedGuard(isDirty);
  const { isCramped } = useRoom();

  const save = form.handleSubmit(
    async (settings) => {
      // Saving reconnects the robot in use, which is not worth doing for nothing.
      if (stored && !isDirty) return leave(() => goBack('profiles'));
      const profile = { id, isDemo: false, lastUsedAt: null, ...stored, ...settings };
      if (await carryOut('save', checkSaveProfile(sessions(), profile)))
        leave(() => goBack('profiles'));
    },
    (faults) => {
      const tab = PROFILE_TABS.find((candidate) => faultyField(candidate, faults));
      if (tab) setShown({ tab, focus: faultyField(tab, faults) });
    },
  );

  // A field on another tab can take the focus, and so scroll into view, only once it is drawn.
  useEffect(() => {
    if (shown.focus) form.setFocus(shown.focus);
  }, [form, shown]);

  const { Fields, value: tabName } = shown.tab;
  return (
    <Screen
      title={stored ? 'Edit robot' : 'Add robot'}
      parent="profiles"
      actions={<SaveButton disabled={isSubmitting} onPress={save} />}
    >
      {!isCramped && (
        <Segments
          segments={PROFILE_TABS.map((tab) => ({ ...tab, hasError: !!faultyField(tab, errors) }))}
          selected={tabName}
          onSelect={(name) =>
            setShown({ tab: PROFILE_TABS.find(({ value }) => value === name) ?? shown.tab })
          }
        />
      )}
      <Card>
        <FormScroll key={tabName}>
          <Fields
            form={form}
            profileId={id}
            isDemo={stored?.isDemo ?? false}
            preset={preset}
            onPreset={setPreset}
          />
        </FormScroll>
      </Card>
    </Screen>
  );
}

export function ProfileEditor({ id }: { id: string | undefined }): ReactNode {
  const query = useProfileToEdit(id);
  return <Loaded query={query}>{(stored) => <ProfileForm stored={stored} />}</Loaded>;
}
