import { loadSqlite } from './expoSqlite';

// It has to load before renderRouter fakes the timers.
beforeAll(loadSqlite);
