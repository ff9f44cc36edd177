import { MAP_TABLES } from './v1/mapTables';
import { PHOTO_TABLES } from './v1/photoTables';
import { PROFILE_TABLES } from './v1/profileTables';
import { RUN_TABLES } from './v1/runTables';

/** Entry n takes the schema from version n to n + 1. A released entry never changes. */
export const MIGRATIONS: readonly string[] = [
  PROFILE_TABLES + MAP_TABLES + RUN_TABLES + PHOTO_TABLES,
];
