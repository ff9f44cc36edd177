/* Each capture's subject: marking it, and looking for it in new photos and in earlier ones. */
import { findCaptureOf, offerDialDraft, saveLimits } from './captureLimits';
import type { Imaging, PhotoSource } from './imaging';
import { createInstruments, type ReadingRules } from './instruments';
import { isOffPose } from './photoMarks';
import { photoPath } from './photoPaths';
import { storePhoto } from './photoStore';
import type { DialDraft } from './reader/dialDraft';
import { type Trial, tryDial } from './reader/instrument';
import {
  assess,
  ASSESSED_FLAGS,
  type Assessment,
  type Reference,
  studyReference,
} from './subject/assess';
import { findSubject } from './subject/findSubject';
import { SEARCH_WIDTH_PX } from './subject/grey';
import type { WholeFrame } from './wholeFrame';
import { logError } from '../base/diagnostics';
import { offsetBetween } from '../base/geometry/pose';
import { newestOnly, runSliced } from '../base/time/slices';
import { sleep } from '../base/time/waiting';
import {
  listMarkedCaptureIds,
  listUnsearchedPhotos,
  saveSearches,
  saveSubject,
} from '../db/photoSubjects';
import { findCaptureReference } from '../db/photos';
import type { Storage } from '../db/storage';
import type { Dial } from '../model/dial';
import { type Box, type CapturedImage, NO_REVIEW, type PhotoFiling } from '../model/photo';
import type { Limits } from '../model/scale';

/** Screens read their photos again after each write. */
const SEARCHES_PER_WRITE = 8;

/** With what the app read in a step's photo, or the dial that a new reference takes over. */
export type Examination = Assessment & Pick<CapturedImage, 'answer' | 'dial'>;

const NOT_ASSESSED: Assessment = { flags: [], subjectBox: null, isSearched: false };

/** How well a marked box can be told from the rest of its own reference. */
export type Distinctness = 'distinct' | 'hasLookAlike' | 'indistinct';

export interface Subjects {
  /** It never rejects: a frame that cannot be looked at gets no flag, and is searched later. */
  assess(frame: WholeFrame, filing: PhotoFiling, rules?: ReadingRules): Promise<Examination>;
  /** A photo that is not a reference becomes its capture's, as a copy. The limits go to the step. */
  mark(
    photo: CapturedImage,
    box: Box,
    taught?: { dial: Dial; limits: Limits },
  ): Promise<Distinctness>;
  offerDial(photo: CapturedImage): Promise<DialDraft | null>;
  tryDial(photo: CapturedImage, box: Box, dial: Parameters<typeof tryDial>[2]): Promise<Trial>;
  unmark(reference: CapturedImage): Promise<void>;
  catchUp(): void;
  close(): void;
}

function showsSameView(one: CapturedImage, other: CapturedImage): boolean {
  const offset =
    one.waypoint &&
    other.waypoint &&
    offsetBetween(one.waypoint.taughtPose, other.waypoint.taughtPose);
  return one.topic === other.topic && !(offset && isOffPose(offset));
}

async function copyAsReference(storage: Storage, photo: CapturedImage): Promise<CapturedImage> {
  const key = { id: storage.newId(), profileId: photo.profileId };
  const reference: CapturedImage = {
    ...photo,
    ...key,
    ...NO_REVIEW,
    ...NOT_ASSESSED,
    answer: undefined,
    kind: 'reference',
    runId: null,
    lap: null,
    filePath: photoPath(key, photo.format),
    thumbnailPath: null,
    flags: photo.flags.filter((flag) => !ASSESSED_FLAGS.includes(flag)),
  };
  await storePhoto(storage, reference, await storage.files.read(photo.filePath));
  return reference;
}

export function createSubjects(storage: Storage, profileId: string, imaging: Imaging): Subjects {
  const { db, clock } = storage;
  let isClosed = false;
  let lastStudy: { key: string; reference: Reference } | null = null;

  async function study({ id, filePath, subjectBox }: CapturedImage): Promise<Reference> {
    const key = JSON.stringify([id, subjectBox]);
    if (lastStudy?.key === key) return lastStudy.reference;
    const grey = await imaging.readGrey({ filePath }, SEARCH_WIDTH_PX);
    const reference = await runSliced(clock, studyReference(grey, subjectBox));
    lastStudy = { key, reference };
    return reference;
  }

  async function assessAgainst(
    source: PhotoSource,
    reference: Reference | null,
  ): Promise<Assessment> {
    return runSliced(clock, assess(await imaging.readGrey(source, SEARCH_WIDTH_PX), reference));
  }

  const instruments = createInstruments(storage, imaging, async (photo, marked) =>
    assessAgainst(photo, await study(marked)),
  );

  /** A photo from before its capture was moved is not to blame for lacking the new subject. */
  async function searched(photo: CapturedImage, marked: CapturedImage): Promise<CapturedImage> {
    try {
      const found = await assessAgainst(photo, await study(marked));
      if (!found.subjectBox && !showsSameView(photo, marked)) return photo;
      // What was read on the spot stands, with the alarm that it raised.
      const isUnread = marked.dial && (photo.answer?.isLate ?? true);
      const rules = isUnread ? await findCaptureOf(db, marked) : null;
      const { flags, subjectBox, answer } = rules
        ? await instruments.read({ ...photo, ...found }, marked, rules)
        : { ...found, answer: undefined };
      const others = photo.flags.filter((flag) => !ASSESSED_FLAGS.includes(flag));
      return {
        ...photo,
        subjectBox,
        flags: [...others, ...flags],
        answer: answer ? { ...answer, isLate: true } : photo.answer,
      };
    } catch (error) {
      logError('storage', `search the photo ${photo.id}`, error);
      return photo;
    }
  }

  async function assessNew(frame: WholeFrame, marked: CapturedImage | null): Promise<Assessment> {
    try {
      return await assessAgainst(frame, marked?.topic === frame.topic ? await study(marked) : null);
    } catch (error) {
      logError('storage', 'look at a new photo', error);
      return NOT_ASSESSED;
    }
  }

  /** False where the capture has none left to search. */
  async function searchNewest(stepId: string): Promise<boolean> {
    const marked = await findCaptureReference(db, profileId, stepId);
    if (!marked?.subjectBox) return false;
    const done: CapturedImage[] = [];
    const photos = await listUnsearchedPhotos(db, marked, SEARCHES_PER_WRITE);
    // They keep their turn where the reference's file has yet to come.
    if (photos.length > 0) await study(marked);
    for (const photo of photos) {
      await sleep(clock, 0);
      if (isClosed) return false;
      done.push(await searched(photo, marked));
    }
    if (done.length > 0 && !isClosed) await saveSearches(db, marked, done);
    return done.length > 0;
  }

  /** The captures take turns, so that a long history holds up no other's last photos. */
  const earlierPhotos = newestOnly<void>(async () => {
    const complain = (error: unknown): void => logError('storage', 'search earlier photos', error);
    const stepIds = await listMarkedCaptureIds(db, profileId).catch(complain);
    let isMoreLeft = false;
    for (const stepId of stepIds ?? []) {
      if (!isClosed && (await searchNewest(stepId).catch(complain))) isMoreLeft = true;
    }
    if (isMoreLeft) earlierPhotos.offer();
  });
  earlierPhotos.offer();

  return {
    async assess(frame, { kind, stepId }, rules) {
      const isCompared = stepId !== null && (kind === 'step' || kind === 'reference');
      const marked = isCompared
        ? await findCaptureReference(db, profileId, stepId).catch((error: unknown) =>
            logError('storage', 'look for a reference', error),
          )
        : null;
      const found = await assessNew(frame, marked ?? null);
      if (!marked) return found;
      if (kind === 'reference') return instruments.carry({ ...frame, ...found }, marked);
      return rules ? instruments.read({ ...frame, ...found }, marked, rules) : found;
    },
    offerDial: (photo) => offerDialDraft(db, photo),
    tryDial: (photo, subjectBox, dial) =>
      tryDial({ imaging, clock }, { ...photo, subjectBox }, dial),
    async mark(photo, box, taught) {
      const subject = (await study({ ...photo, subjectBox: box })).subject!;
      const finding = await runSliced(clock, findSubject(subject, subject.reference));
      const reference = photo.kind === 'reference' ? photo : await copyAsReference(storage, photo);
      await db.write(['photos', 'missions'], async (sql) => {
        await saveSubject(sql, reference, box, taught?.dial);
        if (taught) await saveLimits(sql, reference, taught.limits, clock.now());
      });
      earlierPhotos.offer();
      if (finding.kind !== 'found') return 'indistinct';
      return subject.lookAlikes.length > 0 ? 'hasLookAlike' : 'distinct';
    },
    unmark: (reference) => db.write(['photos'], (sql) => saveSubject(sql, reference, null)),
    catchUp: () => earlierPhotos.offer(),
    close() {
      isClosed = true;
    },
  };
}
