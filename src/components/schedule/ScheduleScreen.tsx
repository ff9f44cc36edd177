import { zodResolver } from '@hookform/resolvers/zod';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import type { z } from 'zod';

import { COUNTDOWN_MS } from '@/lib/mission/runner/countdown';
import { NEW_SCHEDULE, scheduleSchema, startWords } from '@/lib/model/schedule';
import { useMission } from '@/store/missions';
import { useHasJoinedRunner } from '@/store/runner';
import { useScheduleOf } from '@/store/schedules';
import { useSession } from '@/store/session';
import { attempt } from '@/store/toasts';
import { useNow } from '@/store/useNow';

import { WeekdaysField } from './WeekdaysField';
import { Screen } from '../shell/Screen';
import { goBack } from '../shell/navigation';
import { Button } from '../ui/Button';
import { Card } from '../ui/Surfaces';
import { Text } from '../ui/Text';
import { ChoiceField } from '../ui/form/ChoiceField';
import { FieldRow } from '../ui/form/FormLayout';
import { FormScroll } from '../ui/form/FormScroll';
import { SaveButton } from '../ui/form/SaveButton';
import { TextField } from '../ui/form/TextField';
import { useUnsavedGuard } from '../ui/form/useUnsavedGuard';
import { carryOut } from '../ui/overlays/confirm';

const UNITS = [
  { value: 'minutes', label: 'min' },
  { value: 'hours', label: 'hours' },
];

function FirstStart({ typed }: { typed: unknown }): ReactNode {
  const now = useNow(1000);
  const { scheduler } = useSession();
  const isOnRobot = useHasJoinedRunner();
  const { data: schedule } = scheduleSchema.safeParse(typed);
  const [firstAt] = schedule ? scheduler.startsOf({ schedule, timetable: null }) : [];
  return (
    <Text tone="second">
      {firstAt !== undefined && (
        <Text variant="strong">{`First start: ${startWords(firstAt, now)}. `}</Text>
      )}
      The robot sets off by itself, after a {COUNTDOWN_MS / 1000} s countdown.{' '}
      {isOnRobot ? 'The app may be closed.' : 'The app must stay open.'} Stop switches the schedule
      off.
    </Text>
  );
}

export function ScheduleScreen({ missionId }: { missionId: string }): ReactNode {
  const session = useSession();
  const mission = useMission(missionId).data;
  const entry = useScheduleOf(missionId);
  const isOnRobot = useHasJoinedRunner();
  const values: z.input<typeof scheduleSchema> = entry?.schedule ?? NEW_SCHEDULE;
  const { control, handleSubmit, formState } = useForm({
    resolver: zodResolver(scheduleSchema),
    values,
  });
  const typed = useWatch({ control });
  const leave = useUnsavedGuard(formState.isDirty);
  const save = handleSubmit(async (schedule) => {
    if (await carryOut('set the schedule', session.runs.checkArm(missionId, schedule)))
      leave(() => (isOnRobot ? goBack('missions') : router.replace('/standby')));
  });
  const switchOff = (): void => {
    void attempt('switch the schedule off', () => session.runs.disarm(missionId));
    leave(() => goBack('missions'));
  };
  const time = { control, kind: 'signed', selectTextOnFocus: true } as const;
  return (
    <Screen
      title={`Schedule ${mission?.name ?? ''}`}
      parent="missions"
      actions={
        <>
          {typeof entry?.nextAt === 'number' && (
            <Button label="Switch off" testID="schedule-off" onPress={switchOff} />
          )}
          <SaveButton disabled={!mission || formState.isSubmitting} onPress={save} />
        </>
      }
    >
      <Card>
        <FormScroll>
          <FieldRow>
            <TextField {...time} name="startTime" label="Start at" placeholder="HH:MM" />
            <TextField
              control={control}
              name="every"
              label="Repeat every"
              kind="whole"
              placeholder="No repeat"
            />
            {Boolean(typed.every) && (
              <ChoiceField control={control} name="everyUnit" label="Unit" choices={UNITS} />
            )}
            {Boolean(typed.every || typed.endTime) && (
              <TextField {...time} name="endTime" label="Until" placeholder="No end" />
            )}
          </FieldRow>
          <WeekdaysField control={control} name="weekdays" label="On these days" />
          <FirstStart typed={typed} />
        </FormScroll>
      </Card>
    </Screen>
  );
}
