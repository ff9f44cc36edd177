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
