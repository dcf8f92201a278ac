import { Directory, Paths } from 'expo-file-system';
import { Image } from 'expo-image';

import { storeFolder, TEMPORARY_FOLDER } from '../files/phone-folders';

const IN_CACHE = ['DocumentPicker', 'ImageManipulator', 'ImagePicker'];

async function remove(folder: Directory): Promise<void> {
  if (folder.exists) folder.delete();
}

/**
 * For launch, when no picked file is in use. If the app was ended while it held one, the picker's
 * copy is still there, with any GPS tags; so is a backup that was being shared. What cannot be removed
 * now is tried at the next launch.
 */
export async function clearLeftovers(): Promise<void> {
  const folders = IN_CACHE.map((name) => new Directory(Paths.cache, name));
  folders.push(new Directory(storeFolder(), TEMPORARY_FOLDER));
  await Promise.allSettled([...folders.map(remove), Image.clearDiskCache()]);
}
