import { errorWords } from '../base/text';

export function isFullDiskError(error: unknown): boolean {
  return /no space|quota|is full/i.test(errorWords(error));
}

/**
 * Records go before their files, so that none is left without one. But SQLite needs room even to
 * delete, so on a full disk the files go first.
 */
export async function deleteEvenIfFull(
  deleteRecords: () => Promise<void>,
  removeFiles: () => Promise<void>,
): Promise<void> {
  try {
    await deleteRecords();
  } catch (error) {
    if (!isFullDiskError(error)) throw error;
    await removeFiles();
    await deleteRecords();
  }
}
