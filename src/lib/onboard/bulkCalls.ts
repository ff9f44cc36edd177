/* The arguments and replies of the calls on the bulk lane, which keep records and files in step. */
import { z } from 'zod';

import { idSchema } from './callFrames';

/** Each has its own cursor, so that a year of results never holds up a mission's edit. */
const shareSchema = z.enum(['setup', 'results']);

/** A page is merged in one transaction, which shares its thread with Stop. */
export const PAGE_CHARACTERS = 48 * 1024;

export const pullSchema = z.strictObject({ share: shareSchema, since: z.int().nonnegative() });

/** The change numbers that the receiver gave to a page, so that it need not come back. */
export const numberedSchema = z.object({ before: z.number(), after: z.number() });

/** A file is asked for by its record's id. No path ever comes from the wire. */
export const fileKeySchema = z.strictObject({ kind: z.enum(['photo', 'map']), id: idSchema });

/** In base64. */
export const fileSchema = z.strictObject({ bytes: z.string(), thumbnail: z.string().nullable() });

export const putFileSchema = z.strictObject({ key: fileKeySchema, file: fileSchema });

export const MOST_IDS = 1000;
export const idsSchema = z.array(idSchema).max(MOST_IDS);
