import { formatDateTime } from '@/lib/base/text';
import { nav2Export } from '@/lib/map/nav2Export';
import { deleteSavedMap, readSavedGrid, renameSavedMap } from '@/lib/session/savedMaps';
import type { SavedMap } from '@/store/map';
import { storage } from '@/store/stored';
import { attempt } from '@/store/toasts';

import { share } from '../shell/systemSheets';
import { askName } from '../ui/overlays/askName';
import { confirm } from '../ui/overlays/confirm';

export function describeMap({ width, height, createdAt }: SavedMap): string {
  return `${width} × ${height} · ${formatDateTime(createdAt)}`;
}

export function askToRenameMap(map: SavedMap): Promise<boolean> {
  const save = (name: string): Promise<void> => renameSavedMap(storage(), map, name);
  return askName({ title: 'Rename map', initial: map.name, save });
}

export function exportMap(map: SavedMap): Promise<boolean> {
  return attempt('export the map', async () =>
    share(nav2Export(map.name, await readSavedGrid(storage(), map), storage().clock)),
  );
}

/** Resolves with whether it was deleted. */
export async function askToDeleteMap(map: SavedMap): Promise<boolean> {
  const isSure = await confirm({
    title: `Delete “${map.name}”?`,
    message: "The copy on this device is deleted. The robot's own map stays.",
    confirmLabel: 'Delete',
    isDestructive: true,
  });
  return isSure && attempt('delete the map', () => deleteSavedMap(storage(), map));
}
