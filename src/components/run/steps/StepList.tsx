import { type ReactNode, useEffect, useRef } from 'react';
import { FlatList, useWindowDimensions } from 'react-native';

import { systemClock } from '@/lib/base/time/clock';
import type { StepInLap } from '@/lib/mission/history/visits';
import { type StepTimes, usualMs } from '@/lib/mission/progress/stepTimes';
import type { CapturedImage } from '@/lib/model/photo';
import type { LapResults, RunPlan } from '@/lib/model/run';
import { useLapPhotos } from '@/store/runRecords';
import { MAX_FONT_SCALE, size, space, TEXT_STYLES } from '@/theme';

import { StepRow } from './StepRow';
import { type StepRowModel, stepRows } from './stepRows';

interface Props {
  plan: RunPlan;
  lap: number;
  results: LapResults;
  earlierTimes: StepTimes;
  /** The step to keep in view. */
  focusIndex: number;
  onOpen(index: number): void;
}

/** A mission of ordinary size is drawn whole, and a longer one as it scrolls. */
const DRAWN_WHOLE_UP_TO = 120;
const FIRST_SCREENFUL = 20;
/** The list does not move under someone who is reading it. */
const LEFT_ALONE_MS = 8000;

export function StepList({
  plan,
  lap,
  results,
  earlierTimes,
  focusIndex,
  onOpen,
}: Props): ReactNode {
  const scale = Math.min(useWindowDimensions().fontScale, MAX_FONT_SCALE);
  const rows = stepRows(plan, results, {
    least: size.target,
    title: (TEXT_STYLES.strong.lineHeight ?? 0) * scale,
    detailLine: (TEXT_STYLES.secondary.lineHeight ?? 0) * scale,
    padding: space.sm,
    bar: space.lg,
  });
  const photos = useLapPhotos(plan.id, lap);
  const photoById = new Map(photos.data?.map((photo) => [photo.id, photo]));
  const failureViews = new Map(
    photos.data?.filter(({ kind }) => kind === 'failure').map((photo) => [photo.stepId, photo]),
  );
  const photoOf = ({ step, result }: StepInLap): CapturedImage | undefined =>
    photoById.get(result.photoId ?? '') ??
    (['failed', 'skipped'].includes(result.state) ? failureViews.get(step.id) : undefined);

  const list = useRef<FlatList<StepRowModel>>(null);
  const touchedAtMs = useRef(-Infinity);
  const focusRow = rows.findIndex(({ index }) => index >= focusIndex);
  const offset = (focusRow < 0 ? rows.at(-1) : rows[Math.max(0, focusRow - 1)])?.top ?? 0;
  const showFocus = (): void => {
    if (systemClock.uptimeMs() - touchedAtMs.current < LEFT_ALONE_MS) return;
    list.current?.scrollToOffset({ offset, animated: rows.length <= DRAWN_WHOLE_UP_TO });
  };
  useEffect(showFocus, [offset, rows.length]);

  return (
    <FlatList
      ref={list}
      aria-label="Steps"
      data={rows}
      keyExtractor={({ step }) => step.id}
      getItemLayout={(_, index) => ({
        index,
        offset: rows[index]?.top ?? 0,
        length: rows[index]?.height ?? 0,
      })}
      initialNumToRender={rows.length <= DRAWN_WHOLE_UP_TO ? DRAWN_WHOLE_UP_TO : FIRST_SCREENFUL}
      windowSize={7}
      onLayout={showFocus}
      onTouchMove={() => (touchedAtMs.current = systemClock.uptimeMs())}
      renderItem={({ item: { top: _top, ...row } }) => (
        <StepRow
          {...row}
          usualMs={usualMs(earlierTimes, row.step, null)}
          photo={photoOf(row)}
          onOpen={onOpen}
        />
      )}
    />
  );
}
