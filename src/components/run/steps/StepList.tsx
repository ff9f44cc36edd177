import { type ReactNode, useEffect, useRef } from 'react';
import { FlatList, useWindowDimensions } from 'react-native';

import { clamp } from '@/lib/base/geometry/pose';
import { systemClock } from '@/lib/base/time/clock';
import { lapFindings } from '@/lib/mission/findings/findingsOf';
import type { HomeStep } from '@/lib/mission/history/homeSteps';
import {
  activeStepOf,
  photoFinder,
  rowFinding,
  rowWords,
  type StepRow as Row,
  stepRows,
  withHomeRows,
} from '@/lib/mission/history/stepRows';
import type { StepInLap } from '@/lib/mission/history/visits';
import type { UsualTimes } from '@/lib/mission/progress/stepTimes';
import type { LapResults, RunPlan } from '@/lib/model/run';
import { useLapPhotos } from '@/store/runRecords';
import { MAX_FONT_SCALE, size, space, TEXT_STYLES, useBreakpoints } from '@/theme';

import { StepRow } from './StepRow';
import { useSize } from '../../ui/useSize';

interface Props {
  plan: RunPlan;
  lap: number;
  results: LapResults;
  homeSteps: readonly HomeStep[];
  usualTimes: UsualTimes;
  /** The step to keep in view. */
  focusIndex: number;
  /** The summary has a pane of photos beside the steps. */
  isSummary?: boolean;
  onOpen(entry: StepInLap): void;
}

/** A mission of ordinary size is drawn whole, and a longer one as it scrolls. */
const DRAWN_WHOLE_UP_TO = 60;
const FIRST_SCREENFUL = 20;
/** The list does not move under someone who is reading it. */
const LEFT_ALONE_MS = 8000;

const MOST_MARKS = { narrow: 2, phone: 3, tablet: 5 };
const MOST_DETAIL_LINES = 3;
/** A generous mean for the secondary text, at its usual size. */
const CHARACTER_WIDTH = 7;

/** Known beforehand, so that a list of 2,000 can jump to any row without measuring. */
interface PlacedRow {
  row: Row;
  top: number;
  height: number;
  detailLines: number;
}

function layOut(rows: readonly Row[], width: number, scale: number): PlacedRow[] {
  const { strong, secondary } = TEXT_STYLES;
  let bottom = 0;
  return rows.map((row) => {
    const isActive = activeStepOf(row) !== undefined;
    // The lead has its own mark and may have a photo.
    const wordsWidth = width - (row.folded.length + 3) * size.target;
    const neededLines = Math.ceil(
      (rowWords(row, null).length * CHARACTER_WIDTH * scale) / wordsWidth,
    );
    const hasReason = !isActive && (row.lead.result.state !== 'succeeded' || rowFinding(row));
    const detailLines = hasReason ? clamp(neededLines, 1, MOST_DETAIL_LINES) : 1;
    const wordsHeight =
      ((strong.lineHeight ?? 0) + detailLines * (secondary.lineHeight ?? 0)) * scale;
    const height =
      Math.max(size.target, wordsHeight + space.xs + space.xxs) + (isActive ? space.md : 0);
    bottom += height;
    return { row, top: bottom - height, height, detailLines };
  });
}

export function StepList({
  plan,
  lap,
  results,
  homeSteps,
  usualTimes,
  focusIndex,
  isSummary = false,
  onOpen,
}: Props): ReactNode {
  const scale = Math.min(useWindowDimensions().fontScale, MAX_FONT_SCALE);
  const [{ width }, onLayout] = useSize();
  const { isNarrow, isShort } = useBreakpoints();
  const mostMarks = isNarrow ? MOST_MARKS.narrow : isShort ? MOST_MARKS.phone : MOST_MARKS.tablet;
  const { data: photos = [], isSuccess } = useLapPhotos(plan.id, lap);
  const findings = lapFindings({
    plan,
    lap,
    results,
    photos,
    hasAllPhotos: isSummary && isSuccess,
  });
  const rows = layOut(
    withHomeRows(stepRows(plan, results, mostMarks, findings), homeSteps),
    width || size.dialog,
    scale,
  );
  const photoOf = photoFinder(photos);

  const list = useRef<FlatList<PlacedRow>>(null);
  const touchedAtMs = useRef(-Infinity);
  const activeRow = rows.findIndex(({ row }) => activeStepOf(row));
  const focusRow =
    activeRow >= 0
      ? activeRow
      : rows.findIndex(({ row }) => (row.folded.at(-1) ?? row.lead).index >= focusIndex);
  const offset = (focusRow < 0 ? rows.at(-1) : rows[Math.max(0, focusRow - 1)])?.top ?? 0;
  const showFocus = (): void => {
    if (systemClock.uptimeMs() - touchedAtMs.current < LEFT_ALONE_MS) return;
    list.current?.scrollToOffset({ offset, animated: rows.length <= DRAWN_WHOLE_UP_TO });
  };
  useEffect(showFocus, [offset, rows.length, width]);

  return (
    <FlatList
      ref={list}
      aria-label="Steps"
      data={rows}
      keyExtractor={({ row }) => row.lead.step.id}
      getItemLayout={(_, index) => ({
        index,
        offset: rows[index]?.top ?? 0,
        length: rows[index]?.height ?? 0,
      })}
      initialNumToRender={rows.length <= DRAWN_WHOLE_UP_TO ? DRAWN_WHOLE_UP_TO : FIRST_SCREENFUL}
      windowSize={7}
      onLayout={onLayout}
      onTouchMove={() => (touchedAtMs.current = systemClock.uptimeMs())}
      renderItem={({ item: { row, height, detailLines } }) => (
        <StepRow
          row={row}
          height={height}
          detailLines={detailLines}
          usualMs={usualTimes[row.lead.step.id] ?? null}
          photoOf={photoOf}
          showsPhotos={!isSummary}
          onOpen={onOpen}
        />
      )}
    />
  );
}
