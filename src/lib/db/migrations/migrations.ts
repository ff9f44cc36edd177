import type { SqlConnection } from '../database';
import { MAP_TABLES } from './v1/mapTables';
import { PHOTO_TABLES } from './v1/photoTables';
import { PROFILE_TABLES } from './v1/profileTables';
import { RUN_TABLES } from './v1/runTables';
import { freezeRuns } from './v2/freezeRuns/freezeRuns';
import {
  DRAFT_TABLES,
  HOME_TABLES,
  IMPORT_TABLES,
  PHOTO_TABLES_V2,
  PLACE_TABLES,
  READING_TABLES,
  RUN_RECORD_TABLES,
} from './v2/tables';
import { COPIED_PHOTO_TABLE } from './v3/copiedPhotos';
import { givePlacesTheirMaps } from './v3/places';
import { FINDING_TABLES, READING_TABLES_V3 } from './v3/readings';
import { convertCheckpoints, RUN_TABLES_V3 } from './v3/runPhases';
import { SCHEDULE_COLUMN } from './v3/schedules';
import { VERSION_TABLES } from './v3/versionTables';

/** A script, or code. Code must not use the app's own queries or rules, which go on changing. */
export type MigrationPart = string | ((sql: SqlConnection) => Promise<void>);

/** Its parts run in order, in one transaction. */
export type Migration = readonly MigrationPart[];

/** Entry n takes the schema from version n to n + 1. A released entry never changes. */
export const MIGRATIONS: readonly Migration[] = [
  [PROFILE_TABLES, MAP_TABLES, RUN_TABLES, PHOTO_TABLES],
  [
    DRAFT_TABLES,
    PHOTO_TABLES_V2,
    READING_TABLES,
    RUN_RECORD_TABLES,
    freezeRuns,
    IMPORT_TABLES,
    HOME_TABLES,
    PLACE_TABLES,
  ],
  [
    READING_TABLES_V3,
    FINDING_TABLES,
    RUN_TABLES_V3,
    convertCheckpoints,
    givePlacesTheirMaps,
    SCHEDULE_COLUMN,
    COPIED_PHOTO_TABLE,
    VERSION_TABLES,
  ],
];
