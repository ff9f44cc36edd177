/* The JSON export of releases 0.1 and 0.2: a profile with its bookmarks and missions. */
import { z } from 'zod';

import { readText } from '../base/files';
import { type BookmarkContent, bookmarkContentSchema } from '../model/bookmark';
import { idField } from '../model/fields';
import { LIMITS } from '../model/limits';
import { type MissionContent, missionContentSchema } from '../model/mission';
import { isRecord } from '../model/payload';
import { type ProfileSettings, profileSettingsSchema } from '../model/profile';

const FORMAT = 'robot-navigation-control profile';
const VERSION = 2;
const LIMIT_WORDS = `${LIMITS.importBytes / 1024 ** 2} MB`;

/** Version 1 has no id for the robot or its missions. */
export interface Backup {
  profileId?: string;
  isDemo: boolean;
  profile: ProfileSettings;
  bookmarks: (BookmarkContent & { id: string })[];
  missions: (MissionContent & { id?: string })[];
}

const uncheckedList = z.custom<unknown[]>(Array.isArray, 'This must be a list');

const outlineSchema = z.object({
  version: z.literal([1, VERSION], `This must be the number 1 or ${VERSION}`),
  /** It names a folder. */
  profileId: idField.regex(/^[\w-]+$/, 'Use letters, digits, _ and -').optional(),
  isDemo: z.boolean().default(false),
  profile: profileSettingsSchema,
  bookmarks: uncheckedList,
  missions: uncheckedList,
});

const bookmarkSchema = bookmarkContentSchema.extend({ id: idField });
const missionSchema = missionContentSchema.extend({ id: idField.optional() });

/** `steps.2.pose.x` reads as "step 3, pose.x". */
function placeWords(path: readonly PropertyKey[]): string[] {
  const [field, index, ...rest] = path;
  if (field === 'steps' && typeof index === 'number') {
    return [`step ${index + 1}`, ...placeWords(rest)];
  }
  return path.length > 0 ? [path.join('.')] : [];
}

const TYPE_WORDS: Record<string, string> = {
  string: 'text in quotes',
  number: 'a number',
  boolean: 'true or false',
  array: 'a list',
};

/** For the faults that a form cannot make, which have no words of their own. */
function plainWords(issue: z.core.$ZodRawIssue): string {
  if (issue.code === 'invalid_type')
    return `This must be ${TYPE_WORDS[issue.expected] ?? 'an object'}`;
  const choices = issue.code === 'invalid_value' ? issue.values : issue.options;
  return Array.isArray(choices)
    ? `This must be one of ${choices.join(', ')}`
    : 'This cannot be used';
}

function checked<T>(schema: z.ZodType<T>, value: unknown, place: readonly string[]): T {
  const result = schema.safeParse(value, { reportInput: true, error: plainWords });
  if (result.success) return result.data;
  const [issue] = result.error.issues;
  const cause = issue?.input === undefined ? 'This is missing' : issue.message;
  throw new Error(`${[...place, ...placeWords(issue?.path ?? [])].join(', ')}: ${cause}.`);
}

function entryWords(kind: string, index: number, name: unknown): string[] {
  const title = typeof name === 'string' && name.trim() ? ` “${name.slice(0, 40)}”` : '';
  return [`${kind} ${index + 1}${title}`];
}

function readBookmarks(entries: readonly unknown[]): Backup['bookmarks'] {
  const ids = new Set<string>();
  return entries.map((entry, index) => {
    const place = entryWords('Bookmark', index, isRecord(entry) && entry.label);
    const bookmark = checked(bookmarkSchema, entry, place);
    if (ids.has(bookmark.id)) {
      throw new Error(`${place.join()}, id: An earlier bookmark has this id. Give each its own.`);
    }
    ids.add(bookmark.id);
    return bookmark;
  });
}

function readMission(entry: unknown, index: number): Backup['missions'][number] {
  const place = entryWords('Mission', index, isRecord(entry) && entry.name);
  return checked(missionSchema, entry, place);
}

function readJson(bytes: Uint8Array): unknown {
  const text = readText(bytes);
  try {
    return JSON.parse(text);
  } catch (cause) {
    const advice =
      text.trimStart().startsWith('{') || text.includes(FORMAT)
        ? 'It is cut short, or has a comment, bracket, comma or quote out of place.'
        : 'For waypoints in YAML or CSV, use Import in the mission editor.';
    throw new Error(`This file is not valid JSON. ${advice}`, { cause });
  }
}

export function refuseOversizedBackup(byteCount: number): void {
  if (byteCount > LIMITS.importBytes) throw new Error(`A backup can be ${LIMIT_WORDS} at most.`);
}

/** Checks the whole file, and throws at its first fault with words that name the place and cause. */
export function readBackup(bytes: Uint8Array): Backup {
  refuseOversizedBackup(bytes.length);
  const json = readJson(bytes);
  if (!isRecord(json) || json.format !== FORMAT) {
    throw new Error('This file is not a robot backup. Choose one made with Export or Back up.');
  }
  if (typeof json.version === 'number' && json.version > VERSION) {
    throw new Error(
      'This backup was made by a newer version of the app. Update the app to open it.',
    );
  }
  const { profileId, isDemo, profile, bookmarks, missions } = checked(outlineSchema, json, []);
  return {
    profileId,
    isDemo,
    profile,
    bookmarks: readBookmarks(bookmarks),
    missions: missions.map(readMission),
  };
}
