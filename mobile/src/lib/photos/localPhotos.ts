import AsyncStorage from '@react-native-async-storage/async-storage';
import { Directory, File, Paths } from 'expo-file-system';
import type { StateStorage } from 'zustand/middleware';

// The system may empty the cache folder at any time, so waiting photos live among the documents.
// iOS moves that folder on an update, which is why the queue holds ids and never paths.
const folder = () => new Directory(Paths.document, 'photo-uploads');
const fileOf = (id: string) => new File(folder(), `${id}.jpg`);

export const queueStorage: StateStorage = AsyncStorage;

export async function keepLocalPhoto(id: string, temporaryUri: string): Promise<void> {
  folder().create({ idempotent: true });
  await new File(temporaryUri).move(fileOf(id));
}

/** Undefined if the photo is no longer on the phone. */
export function localPhotoUri(id: string): string | undefined {
  const file = fileOf(id);
  return file.exists ? file.uri : undefined;
}

export function deleteLocalPhoto(id: string): void {
  const file = fileOf(id);
  if (file.exists) file.delete();
}
