/* Reads a capture's photos with what has been taught of it: its dial, or the states that a person chose. */
import type { Imaging } from './imaging';
import type { TaughtDial } from './reader/dial';
import {
  carryDialTo,
  lookIn,
  readDialIn,
  readStateIn,
  type SearchedPhoto,
  teachDial,
} from './reader/instrument';
import type { Example, Look } from './reader/state';
import type { Assessment } from './subject/assess';
import { logError } from '../base/diagnostics';
import { listPhotosInState } from '../db/answers';
import type { Storage } from '../db/storage';
import type { Answer, Outcome } from '../model/answer';
import type { Dial, DialAnswer, StateAnswer } from '../model/dial';
import type { Box, CapturedImage } from '../model/photo';
import { type Scale, scaleOf } from '../model/scale';

const EXAMPLES_EACH = 6;
const MOST_LOOKS_KEPT = 500;
const FAILED: DialAnswer = { kind: 'declined', reason: 'failed' };

/** What a capture step asks of its reading. */
export type ReadingRules = Scale & { choices: readonly string[] };

type Searched = SearchedPhoto & Assessment;

export interface Instruments {
  /** A taught instrument always gets an answer, and any other none. It never rejects. */
  read(
    photo: Searched,
    marked: CapturedImage,
    rules: ReadingRules,
  ): Promise<Assessment & { answer?: Answer }>;
  /** A new reference takes over the subject only with its dial, so that a lost one is marked anew. */
  carry(photo: Searched, marked: CapturedImage): Promise<Assessment & { dial?: Dial }>;
}

function outcomeOf(answer: DialAnswer | StateAnswer): Outcome {
  switch (answer.kind) {
    case 'value':
      return { kind: 'read', value: answer.value };
    case 'state':
      return { kind: 'read', value: answer.state };
    case 'offScale':
      return { kind: 'offScale', side: answer.side === 'above' ? 'high' : 'low' };
    case 'declined':
      return { kind: 'declined', why: answer.reason };
  }
}

const asFound = ({ flags, subjectBox, isSearched }: Assessment): Assessment => ({
  flags,
  subjectBox,
  isSearched,
});

/** An instrument that could be read is the subject, whatever the search made of it. */
const asConfirmed = ({ flags, subjectBox, expectedBox, isSearched }: Assessment): Assessment => ({
  flags: flags.filter((flag) => flag !== 'subjectUnconfirmed'),
  subjectBox: subjectBox ?? expectedBox ?? null,
  isSearched,
});

export function createInstruments(
  { db, clock }: Storage,
  imaging: Imaging,
  search: (photo: CapturedImage, marked: CapturedImage) => Promise<Assessment>,
): Instruments {
  const tools = { imaging, clock };
  const looks = new Map<string, Look | null>();
  let lastDial: { key: string; taught: TaughtDial } | null = null;

  async function dialOf(marked: CapturedImage, subjectBox: Box, dial: Dial): Promise<TaughtDial> {
    const key = JSON.stringify([marked.id, subjectBox, dial]);
    if (lastDial?.key === key) return lastDial.taught;
    const taught = await teachDial(tools, { ...marked, subjectBox }, dial);
    if (typeof taught === 'string') throw new Error(`The reference cannot be learnt: ${taught}`);
    lastDial = { key, taught };
    return taught;
  }

  async function lookOf(
    photo: CapturedImage,
    marked: CapturedImage,
    box: Box,
  ): Promise<Look | null> {
    const key = JSON.stringify([photo.id, marked.id, box]);
    if (looks.size > MOST_LOOKS_KEPT) looks.clear();
    if (!looks.has(key)) {
      const found = photo.subjectBox ? photo : { ...photo, ...(await search(photo, marked)) };
      looks.set(key, await lookIn(tools, found, box));
    }
    return looks.get(key) ?? null;
  }

  async function examplesOf(
    marked: CapturedImage,
    box: Box,
    states: readonly string[],
  ): Promise<Example[]> {
    const examples: Example[] = [];
    for (const state of states) {
      for (const photo of await listPhotosInState(db, marked, state, EXAMPLES_EACH)) {
        const look = await lookOf(photo, marked, box).catch((error: unknown) =>
          logError('storage', `look at the photo ${photo.id}`, error),
        );
        if (look) examples.push({ state, look });
      }
    }
    return examples;
  }

  async function answerFor(
    photo: Searched,
    marked: CapturedImage,
    { choices }: ReadingRules,
  ): Promise<DialAnswer | StateAnswer | null> {
    const { subjectBox: box, dial } = marked;
    if (!box) return null;
    if (choices.length === 0)
      return dial ? readDialIn(tools, await dialOf(marked, box, dial), photo) : null;
    const examples = await examplesOf(marked, box, choices);
    const isTaught = examples.some(({ state }) => state !== examples[0]!.state);
    return isTaught ? readStateIn(tools, { examples, marked: box }, photo) : null;
  }

  return {
    async read(photo, marked, rules) {
      const given = await answerFor(photo, marked, rules).catch((error: unknown) => {
        logError('storage', 'read an instrument', error);
        return FAILED;
      });
      if (!given) return asFound(photo);
      const answer: Answer = {
        outcome: outcomeOf(given),
        scale: scaleOf(rules),
        needle: 'needle' in given ? given.needle : null,
        firstTake: null,
        isLate: false,
      };
      return { ...(given.kind === 'declined' ? asFound(photo) : asConfirmed(photo)), answer };
    },
    async carry(photo, marked) {
      if (!marked.dial || !marked.subjectBox) return asFound(photo);
      const { subjectBox } = asConfirmed(photo);
      try {
        const taught = await dialOf(marked, marked.subjectBox, marked.dial);
        const dial = subjectBox && (await carryDialTo(tools, taught, { ...photo, subjectBox }));
        if (dial) return { ...asConfirmed(photo), dial };
      } catch (error) {
        logError('storage', 'carry a dial over', error);
      }
      return { ...asFound(photo), subjectBox: null };
    },
  };
}
