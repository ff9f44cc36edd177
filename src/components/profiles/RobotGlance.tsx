import type { ReactNode } from 'react';
import { useStore } from 'zustand';

import type { RobotProfile } from '@/lib/model/profile';
import type { Glance } from '@/lib/session/glance';
import { useGlance } from '@/store/glance';
import { useIsRunnerMissed, useRunnerStanding } from '@/store/runner';
import { useRobotValue, useSession } from '@/store/session';
import type { Tone } from '@/theme';

import { Text } from '../ui/Text';

const LOOKS = {
  asking: { words: 'Asking…', tone: 'faint' },
  answers: { words: 'Answers', tone: 'success' },
  noAnswer: { words: 'No answer', tone: 'second' },
  runnerSilent: { words: 'Its runner is silent', tone: 'warning' },
} as const;

function lookOf(glance: Glance): { words: string; tone: Tone } {
  if (glance.kind !== 'runner') return LOOKS[glance.kind];
  const charge = glance.chargePercent === null ? '' : `${Math.round(glance.chargePercent)}% · `;
  return { words: charge + (glance.doing || 'At rest'), tone: 'plain' };
}

function GlanceLine({ glance }: { glance: Glance }): ReactNode {
  const { words, tone } = lookOf(glance);
  return (
    <Text variant="secondary" tone={tone} numberOfLines={2} testID="robot-glance">
      {words}
    </Text>
  );
}

export function OtherRobotGlance({ profile }: { profile: RobotProfile }): ReactNode {
  return <GlanceLine glance={useGlance(profile)} />;
}

function useGlanceInUse(): Glance {
  const status = useRobotValue((robot) => robot.connection.status);
  const state = useStore(useSession().runnerLink.state);
  const isHeard = useRunnerStanding().kind === 'joined';
  const isMissed = useIsRunnerMissed();
  if (status !== 'connected') return { kind: status === 'connecting' ? 'asking' : 'noAnswer' };
  if (isHeard && state) return { ...state, kind: 'runner' };
  return { kind: isMissed ? 'runnerSilent' : 'answers' };
}

export function InUseGlance(): ReactNode {
  return <GlanceLine glance={useGlanceInUse()} />;
}
