/* The runner's side of keeping records and files in step. The phone leads. */
import { z } from 'zod';

import { giveFile, givePage, takeFile, takePage } from './exchange';
import type { OwnAddress } from './ownAddress';
import { noteCopiedPhotos } from '../../../db/copiedPhotos';
import type { Storage } from '../../../db/storage';
import { listMissingFiles, listMissingTaughtPhotos } from '../../../merge/recordFiles';
import {
  fileKeySchema,
  idsSchema,
  MOST_IDS,
  pullSchema,
  putFileSchema,
} from '../../../onboard/bulkCalls';
import { idSchema } from '../../../onboard/callFrames';
import { method, type Methods, NO_ARGS } from '../../../onboard/callServer';

export interface RunnerRecords {
  storage: Storage;
  address: OwnAddress;
  /** The id of the robot's records. A new runner has none, and takes the first that it is offered. */
  robotId(offered?: string): Promise<string>;
  /** Resolves once the session works with the records as they now are. */
  takeUp(): Promise<void>;
}

export function bulkMethods({ storage, address, robotId, takeUp }: RunnerRecords): Methods {
  return {
    hello: method(idSchema, (offered) => robotId(offered)),
    pull: method(pullSchema, async ({ share, since }) =>
      givePage(storage, await robotId(), share, since),
    ),
    push: method(z.unknown(), async (page) => {
      const { numbers, isLast } = await takePage(storage, await robotId(), address, page);
      if (isLast) await takeUp();
      return numbers;
    }),
    getFile: method(fileKeySchema, async (key) => giveFile(storage, await robotId(), key)),
    putFile: method(putFileSchema, async ({ key, file }) =>
      takeFile(storage, await robotId(), key, file),
    ),
    wantedFiles: method(NO_ARGS, async () => {
      const photos = await listMissingTaughtPhotos(storage, await robotId());
      const maps = await listMissingFiles(storage, await robotId(), 'map', MOST_IDS);
      return [
        ...photos.map((id) => ({ kind: 'photo', id })),
        ...maps.map((id) => ({ kind: 'map', id })),
      ];
    }),
    copied: method(idsSchema, (ids) => noteCopiedPhotos(storage.db, ids)),
  };
}
