/** `mission_id` has no foreign key: a mission's runs stay together after it is deleted. */
export const RUN_TABLES = `
  CREATE TABLE runs (
    id TEXT PRIMARY KEY,
    profile_id TEXT NOT NULL REFERENCES profiles ON DELETE CASCADE,
    mission_id TEXT,
    mission_name TEXT NOT NULL,
    scope TEXT NOT NULL,
    status TEXT NOT NULL,
    started_at INTEGER NOT NULL,
    ended_at INTEGER,
    lap INTEGER NOT NULL,
    current_step INTEGER NOT NULL,
    waypoint_count INTEGER NOT NULL,
    waypoints_reached INTEGER NOT NULL,
    waypoints_missed INTEGER NOT NULL,
    steps_not_done INTEGER NOT NULL
  );
  CREATE INDEX runs_by_profile ON runs (profile_id, started_at);
  CREATE INDEX runs_by_mission ON runs (mission_id, started_at);

  CREATE TABLE run_plans (
    run_id TEXT PRIMARY KEY REFERENCES runs ON DELETE CASCADE,
    plan TEXT NOT NULL
  );

  CREATE TABLE run_events (
    run_id TEXT NOT NULL REFERENCES runs ON DELETE CASCADE,
    position INTEGER NOT NULL,
    event TEXT NOT NULL,
    PRIMARY KEY (run_id, position)
  ) WITHOUT ROWID;

  CREATE TABLE run_step_times (
    run_id TEXT NOT NULL REFERENCES runs ON DELETE CASCADE,
    step_id TEXT NOT NULL,
    time TEXT NOT NULL,
    PRIMARY KEY (run_id, step_id)
  ) WITHOUT ROWID;
`;
