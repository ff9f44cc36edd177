import CircleCheck from 'lucide-react-native/icons/circle-check';
import Flag from 'lucide-react-native/icons/flag';
import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { type CapturedImage, isCounting, type PhotoReview } from '@/lib/model/photo';

import { ToolButton } from '../ui/ToolButton';

export const VERDICT_LOOKS = {
  ok: { glyph: CircleCheck, tone: 'success' },
  flagged: { glyph: Flag, tone: 'danger' },
  retake: { glyph: RotateCcw, tone: 'warning' },
} as const;

const VERDICTS = [
  { value: 'ok', label: 'OK' },
  { value: 'flagged', label: 'Flag' },
  { value: 'retake', label: 'Retake' },
] as const;

interface Props {
  photo: CapturedImage;
  onChoose(verdict: NonNullable<PhotoReview['verdict']>): void;
}

/** For the caller's own row. Only a capture's photo can be retaken. */
export function VerdictButtons({ photo, onChoose }: Props): ReactNode {
  return VERDICTS.filter(({ value }) => value !== 'retake' || isCounting(photo)).map(
    ({ value, label }) => (
      <ToolButton
        key={value}
        label={label}
        icon={VERDICT_LOOKS[value].glyph}
        tone={VERDICT_LOOKS[value].tone}
        testID={`review-${value}`}
        isOn={photo.verdict === value}
        // As a switch it would take a second tap, which in Review is the next photo's.
        role="button"
        aria-checked={undefined}
        aria-label={photo.verdict === value ? `${label}, chosen` : label}
        style={styles.verdict}
        onPress={() => onChoose(value)}
      />
    ),
  );
}

const styles = StyleSheet.create({ verdict: { flex: 1 } });
