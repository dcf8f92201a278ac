import { Directory, Paths } from 'expo-file-system';
import { Image } from 'expo-image';

const IN_CACHE = ['DocumentPicker', 'ImageManipulator', 'ImagePicker'];

async function remove(name: string): Promise<void> {
  const folder = new Directory(Paths.cache, name);
  if (folder.exists) folder.delete();
}

/**
 * For launch, when no picked file is in use. If the app was ended while it held one, the picker's
 * copy is still there, with any GPS tags. What cannot be removed now is tried at the next launch.
 */
export async function clearLeftovers(): Promise<void> {
  await Promise.allSettled([...IN_CACHE.map(remove), Image.clearDiskCache()]);
}
