import type { IncomingFile, OutgoingFile } from '@/lib/base/files';
import { requireRest, writtenAtRest } from '@/lib/session/atRest';
import { askForFile } from '@/platform/documents';
import { shareFile } from '@/platform/sharing';
import { currentSession } from '@/store/session';

/** The share sheet, or a download. It rejects while the robot moves, as `pickFile` does. */
export function share(file: OutgoingFile): Promise<void> {
  return shareFile(writtenAtRest(currentSession(), file));
}

/** Null where the user picks none. */
export async function pickFile(): Promise<IncomingFile | null> {
  await requireRest(currentSession());
  return askForFile();
}
