const captureScales = (
  ownerId: string,
): string => `${ownerId} AS owner_id, value ->> 'id' AS step_id,
  coalesce(value ->> 'unit', '') AS unit, value ->> 'low' AS low, value ->> 'high' AS high`;

const TAKE_SCALE = `UPDATE photos SET reading_low = scales.low, reading_high = scales.high,
    reading_unit = iif(scales.unit = '', reading_unit, scales.unit)
  FROM scales WHERE reading IS NOT NULL AND scales.step_id = photos.step_id
    AND (reading_unit = '' OR scales.unit = '' OR lower(reading_unit) = lower(scales.unit))`;

/*
 * A reading gets the limits that it was last shown against: its capture's in the saved mission.
 * Where that is gone, or has changed to another unit, it gets those in the plan of its run.
 * `answer` is the app's own reading and `dial` a taught dial, both as JSON.
 */
export const READING_TABLES_V3 = `
  ALTER TABLE photos ADD COLUMN reading_state TEXT;
  ALTER TABLE photos ADD COLUMN reading_low REAL;
  ALTER TABLE photos ADD COLUMN reading_high REAL;
  ALTER TABLE photos ADD COLUMN reading_expected TEXT NOT NULL DEFAULT '';
  ALTER TABLE photos ADD COLUMN answer TEXT;
  ALTER TABLE photos ADD COLUMN dial TEXT;

  CREATE TEMP TABLE scales AS SELECT ${captureScales('missions.id')}
    FROM missions, json_each(iif(json_valid(steps), steps, '[]')) WHERE value ->> 'type' = 'capture';
  CREATE TEMP TABLE unscaled AS SELECT id, run_id FROM photos WHERE reading IS NOT NULL AND NOT EXISTS (
    SELECT 1 FROM scales WHERE owner_id = mission_id AND scales.step_id = photos.step_id
      AND (reading_unit = '' OR unit = '' OR lower(reading_unit) = lower(unit))
  );
  ${TAKE_SCALE} AND owner_id = mission_id;
  DELETE FROM scales;
  INSERT INTO scales SELECT ${captureScales('run_id')}
    FROM run_plans, json_each(iif(json_valid(plan), plan, '{}'), '$.mission.steps')
    WHERE run_id IN (SELECT run_id FROM unscaled) AND value ->> 'type' = 'capture';
  ${TAKE_SCALE} AND owner_id = run_id AND photos.id IN (SELECT id FROM unscaled);
  DROP TABLE unscaled;
  DROP TABLE scales;

  DROP INDEX photos_with_reading;
  CREATE INDEX photos_with_reading ON photos (profile_id, step_id, taken_at)
    WHERE coalesce(reading, reading_state, answer) IS NOT NULL;
  CREATE INDEX photos_taught ON photos (profile_id)
    WHERE kind = 'reference' OR reading_state IS NOT NULL;
`;

const forgetFindings = (name: string, event: string, runId: string): string =>
  `CREATE TRIGGER ${name} AFTER ${event} BEGIN DELETE FROM run_findings WHERE run_id = ${runId}; END;`;

/*
 * A finding that was dealt with has the same id on every device, so two people never conflict.
 * `run_findings` is this device's cache of each run's findings, as a JSON list. Any
 * change to the run, its photos or what was dealt with drops its row, which is then worked out again.
 */
export const FINDING_TABLES = `
  CREATE TABLE dealt_findings (
    id TEXT PRIMARY KEY,
    profile_id TEXT NOT NULL REFERENCES profiles ON DELETE CASCADE,
    run_id TEXT NOT NULL REFERENCES runs ON DELETE CASCADE
  );
  CREATE INDEX dealt_findings_by_run ON dealt_findings (run_id);

  CREATE TABLE run_findings (
    run_id TEXT PRIMARY KEY REFERENCES runs ON DELETE CASCADE,
    open_count INTEGER NOT NULL,
    findings TEXT NOT NULL
  );
  CREATE INDEX runs_with_open_findings ON run_findings (run_id, open_count) WHERE open_count > 0;
  ${forgetFindings('findings_after_run', 'UPDATE ON runs', 'new.id')}
  ${forgetFindings('findings_after_new_photo', 'INSERT ON photos', 'new.run_id')}
  ${forgetFindings('findings_after_photo', 'UPDATE ON photos', 'new.run_id')}
  ${forgetFindings('findings_after_deleted_photo', 'DELETE ON photos', 'old.run_id')}
  ${forgetFindings('findings_after_dealing', 'INSERT ON dealt_findings', 'new.run_id')}
  ${forgetFindings('findings_after_undoing', 'DELETE ON dealt_findings', 'old.run_id')}
`;
