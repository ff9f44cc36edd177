import { File, Paths } from 'expo-file-system';
import { Asset, requestPermissionsAsync } from 'expo-media-library';

export interface PhotoLibrary {
  /** The system asks the user the first time only. */
  askToAdd(): Promise<boolean>;
  /** Adds a copy of a stored file. */
  add(path: string): Promise<unknown>;
}

/** The phone's own photos. The app can add to them, and can never read them. */
export const photoLibrary: PhotoLibrary | null = {
  askToAdd: async () => (await requestPermissionsAsync(true, [])).granted,
  // It keeps its stored name: Android finds no file type in a name that holds, say, a "+".
  add: (path) => Asset.create(new File(Paths.document, path).uri),
};
