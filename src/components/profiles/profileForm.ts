import type { UseFormReturn } from 'react-hook-form';
import type { z } from 'zod';

import type { RobotPreset } from '@/lib/model/presets';
import type { ProfileSettings, profileSettingsSchema } from '@/lib/model/profile';

export type ProfileValues = z.input<typeof profileSettingsSchema>;

export interface TabProps {
  form: UseFormReturn<ProfileValues, unknown, ProfileSettings>;
  profileId: string;
  isDemo: boolean;
  preset: RobotPreset | null;
  onPreset(preset: RobotPreset): void;
}
