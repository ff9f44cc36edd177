/** `mission_id` has no foreign key: a new mission is a draft until it is first saved. */
export const DRAFT_TABLES = `
  CREATE TABLE mission_drafts (
    mission_id TEXT PRIMARY KEY,
    profile_id TEXT NOT NULL REFERENCES profiles ON DELETE CASCADE,
    draft TEXT NOT NULL
  );
`;

/*
 * A photo gets its capture step's label from the plan of its run. A reference, which belonged to a
 * waypoint, goes to that waypoint's first capture step on the same camera, or else to its first.
 */
export const PHOTO_TABLES_V2 = `
  ALTER TABLE photos ADD COLUMN step_label TEXT NOT NULL DEFAULT '';
  ALTER TABLE photos ADD COLUMN subject_box TEXT;
  ALTER TABLE photos ADD COLUMN is_searched INTEGER NOT NULL DEFAULT 0;
  ALTER TABLE photos ADD COLUMN reading REAL;

  CREATE TEMP TABLE capture_labels AS
    SELECT run_id, value ->> 'id' AS step_id, value ->> 'label' AS label
    FROM run_plans, json_each(iif(json_valid(plan), plan, '{}'), '$.mission.steps')
    WHERE value ->> 'type' = 'capture' AND value ->> 'label' <> '';
  UPDATE photos SET step_label = label FROM capture_labels AS labels
    WHERE labels.run_id = photos.run_id AND labels.step_id = photos.step_id;
  DROP TABLE capture_labels;

  CREATE TEMP TABLE mission_steps AS
    SELECT missions.id AS mission_id, key AS position, value ->> 'id' AS step_id,
      value ->> 'type' AS step_type, value ->> 'label' AS label, value ->> 'target' AS target,
      sum(value ->> 'type' = 'waypoint') OVER (PARTITION BY missions.id ORDER BY key) AS visit
    FROM missions, json_each(iif(json_valid(steps), steps, '[]'));
  UPDATE photos SET step_id = chosen.step_id, step_label = chosen.label FROM (
    SELECT photos.id, capture.step_id, capture.label, row_number() OVER (
      PARTITION BY photos.id ORDER BY CASE
        WHEN capture.target = '' THEN 1
        WHEN substr(topic, -length(capture.target)) = capture.target THEN 0
        ELSE 2
      END, capture.position
    ) AS choice
    FROM photos
    JOIN mission_steps AS waypoint
      ON waypoint.mission_id = photos.mission_id AND waypoint.step_id = photos.waypoint_id
    JOIN mission_steps AS capture
      ON capture.mission_id = waypoint.mission_id AND capture.visit = waypoint.visit
    WHERE kind = 'reference' AND capture.step_type = 'capture'
  ) AS chosen WHERE chosen.id = photos.id AND choice = 1;
  DROP TABLE mission_steps;

  CREATE INDEX photos_by_step ON photos (profile_id, step_id, kind, taken_at);
  CREATE INDEX photos_marked ON photos (profile_id)
    WHERE kind = 'reference' AND subject_box IS NOT NULL;
  CREATE INDEX photos_not_searched ON photos (profile_id, step_id, taken_at)
    WHERE kind = 'step' AND is_searched = 0;
`;

export const READING_TABLES = `
  ALTER TABLE photos ADD COLUMN reading_unit TEXT NOT NULL DEFAULT '';

  CREATE INDEX photos_by_lap ON photos (run_id, lap, step_id);
  CREATE INDEX photos_by_capture ON photos (profile_id, step_id, taken_at);
  CREATE INDEX photos_with_reading ON photos (profile_id, step_id, taken_at)
    WHERE reading IS NOT NULL;
`;

/** A run keeps what came of it, in place of the events that led there. */
export const RUN_RECORD_TABLES = `
  ALTER TABLE runs ADD COLUMN duration_ms INTEGER NOT NULL DEFAULT 0;
  ALTER TABLE runs ADD COLUMN end_code TEXT;
  ALTER TABLE runs ADD COLUMN end_message TEXT NOT NULL DEFAULT '';
  ALTER TABLE runs ADD COLUMN passes INTEGER NOT NULL DEFAULT 1;
  ALTER TABLE runs ADD COLUMN steps_away INTEGER NOT NULL DEFAULT 0;
  UPDATE runs SET duration_ms = coalesce(ended_at - started_at, 0);

  CREATE TABLE run_results (
    run_id TEXT NOT NULL REFERENCES runs ON DELETE CASCADE,
    lap INTEGER NOT NULL,
    pass INTEGER NOT NULL,
    step INTEGER NOT NULL,
    result TEXT NOT NULL,
    PRIMARY KEY (run_id, lap, pass, step)
  ) WITHOUT ROWID;

  CREATE TABLE run_timeline (
    run_id TEXT NOT NULL REFERENCES runs ON DELETE CASCADE,
    position INTEGER NOT NULL,
    entry TEXT NOT NULL,
    PRIMARY KEY (run_id, position)
  ) WITHOUT ROWID;

  -- points is a JSON list of [x, y] without its brackets, so that it can be added to.
  CREATE TABLE run_trails (
    run_id TEXT NOT NULL REFERENCES runs ON DELETE CASCADE,
    lap INTEGER NOT NULL,
    points TEXT NOT NULL,
    PRIMARY KEY (run_id, lap)
  );

  CREATE TABLE run_checkpoints (
    run_id TEXT PRIMARY KEY REFERENCES runs ON DELETE CASCADE,
    state TEXT NOT NULL,
    seen_at INTEGER NOT NULL,
    seen_wall_at INTEGER NOT NULL
  );
`;

/** The files of an import that is under way, so that one cut short is undone at the next start. */
export const IMPORT_TABLES = `
  CREATE TABLE incoming_files (path TEXT PRIMARY KEY) WITHOUT ROWID;
`;

export const HOME_TABLES = `
  ALTER TABLE bookmarks ADD COLUMN home TEXT;
  ALTER TABLE missions ADD COLUMN uses_home INTEGER NOT NULL DEFAULT 1;
`;

export const PLACE_TABLES = `
  ALTER TABLE profiles ADD COLUMN place_maps TEXT NOT NULL DEFAULT '[]';
`;
