/** JSON, or null. Whether it is armed is each device's own, and is no record. */
export const SCHEDULE_COLUMN = 'ALTER TABLE missions ADD COLUMN schedule TEXT;';
