import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

import { unzipSync } from 'fflate';
import { expect, onTestFinished, test } from 'vitest';

import { listMaps } from '@/lib/db/maps';
import type { Grid } from '@/lib/map/grid';
import { nav2Export } from '@/lib/map/nav2Export';
import { UNKNOWN_CATALOG } from '@/lib/robot/discovery/catalog';
import { mapSaverOf } from '@/lib/robot/map/mapSaver';
import { canSaveOnRobot, saveMapOnRobot } from '@/lib/session/mapOnRobot';
import { readSavedGrid, saveMap } from '@/lib/session/savedMaps';
import { aPose } from '@test/support/builders';
import { aGrid, haveSameCells } from '@test/support/grids';
import { ManualClock } from '@test/support/manualClock';
import { robotRig } from '@test/support/robotRig';
import { sampleMapNames, sampleMapYaml } from '@test/support/samples';
import { sessionRig } from '@test/support/sessionRig';
import { ROOM } from '@test/support/simulator';
import { testStorage } from '@test/support/storage';

import { loadMap } from '../../cli/loadMap';

/** Unpacks the export into a folder, and loads it by Nav2's rule. */
async function exportAndLoad(name: string, grid: Grid) {
  const pieces: Uint8Array[] = [];
  await nav2Export(name, grid, new ManualClock()).writeTo(async (bytes) => void pieces.push(bytes));
  const entries = unzipSync(Buffer.concat(pieces));
  const names = Object.keys(entries);
  const folder = mkdtempSync(join(tmpdir(), 'map-export-'));
  onTestFinished(() => rmSync(folder, { recursive: true }));
  expect(names.join()).not.toMatch(/[/\\]/);
  for (const file of names) writeFileSync(join(folder, file), entries[file]!);
  return {
    names,
    loaded: loadMap(
      join(
        folder,
        names.find((file) => file.endsWith('.yaml'))!,
      ),
    ),
  };
}

test.each(['room', ...sampleMapNames()])(
  '%s goes from the robot to Nav2 with the same cells',
  async (name) => {
    const grid = name === 'room' ? ROOM.grid : loadMap(sampleMapYaml(name));
    const rig = robotRig({ world: { grid, start: aPose() } });
    await rig.clock.advanceUntil(() => rig.robot.map.grid.getState());
    const storage = await testStorage(rig.clock);
    await saveMap(storage, 'profile', name, rig.robot.map.grid.getState()!);
    const [saved] = await listMaps(storage.db, 'profile');
    const { loaded } = await exportAndLoad(name, await readSavedGrid(storage, saved!));
    expect(haveSameCells(loaded.cells, grid.cells)).toBe(true);
    expect({ ...loaded, cells: null }).toEqual({ ...grid, cells: null });
  },
);

test("cells between free and occupied are exported by the map saver's thresholds", async () => {
  const cells = Int8Array.of(0, 25, 26, 64, 65, 100, -1, 101);
  const { loaded } = await exportAndLoad('Lab', aGrid(4, 2, undefined, { cells }));
  expect([...loaded.cells]).toEqual([0, 0, -1, -1, 100, 100, -1, -1]);
});

test.each([
  ['Pompe n°3 / 泵', 'Pompe_n_3_泵'],
  ['../x', '_x'],
  ['a: #b "$(c)"', 'a_b_c_'],
  ['-rf', 'rf'],
  ['...', 'unnamed'],
])('a map named %s is exported as %s', async (name, baseName) => {
  const { names } = await exportAndLoad(name, aGrid(2, 2));
  expect(names).toEqual([`${baseName}.yaml`, `${baseName}.pgm`]);
});

test.each([
  ['Lab', 'Lab'],
  ['-rf Étage "$(a)"; ../2', 'rf_Etage_a_2'],
  ['🗺️', 'map'],
])('a map named %s is saved on the robot as %s, and loads from there', async (name, start) => {
  const rig = await sessionRig({ world: ROOM, mode: 'slam' });
  expect(canSaveOnRobot(rig.session())).toBe(true);
  const saved = await rig.clock.advanceThrough(saveMapOnRobot(rig.session(), name));
  expect(saved.outcome.kind).toBe('succeeded');
  expect(saved.fileName).toMatch(new RegExp(`^${start}_\\d{8}_\\d{6}$`));
  const folder = mkdtempSync(join(tmpdir(), 'robot-'));
  onTestFinished(() => rmSync(folder, { recursive: true }));
  for (const { path, bytes } of rig.simulator.log.files) writeFileSync(join(folder, path), bytes);
  const loaded = loadMap(/map:="(.+)"/.exec(saved.launchLine)![1]!.replace('$PWD', folder));
  expect(haveSameCells(loaded.cells, rig.session().map.getState().grid!.cells)).toBe(true);
});

test('slam_toolbox saves where Nav2 has no saver, and a result that is not success is a failure', async () => {
  const rig = await sessionRig({ world: ROOM, mode: 'slam' });
  const { profile, robot } = rig.session();
  const saver = mapSaverOf(profile, { ...UNKNOWN_CATALOG, services: ['/slam_toolbox/save_map'] })!;
  const save = () => rig.clock.advanceThrough(robot.map.saveOnRobot(saver, 'lab'));
  expect((await save()).kind).toBe('succeeded');
  rig.simulator.setFault('no-map');
  expect((await save()).kind).toBe('failed');
  const { outcome } = await rig.clock.advanceThrough(saveMapOnRobot(rig.session(), 'lab'));
  expect(outcome.kind).toBe('failed');
  expect(rig.simulator.log.files.map(({ path }) => path)).toEqual(['lab.pgm', 'lab.yaml']);
});

test('saving on a robot that is localizing is not offered', async () => {
  expect(canSaveOnRobot((await sessionRig()).session())).toBe(false);
});
