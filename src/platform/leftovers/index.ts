import { Directory, Paths } from 'expo-file-system';
import { Image } from 'expo-image';
import { Platform } from 'react-native';
import ImagePicker from 'react-native-image-crop-picker';

const IN_CACHE = ['DocumentPicker', 'ImageManipulator', 'react-native-image-crop-picker'];

/** The picker's folders in the app's own part of Android's shared storage, which no call names. */
function inSharedStorage(): Directory[] {
  const [, user, app] = /\/user\/(\d+)\/([^/]+)\/cache\/?$/.exec(Paths.cache.uri) ?? [];
  if (!app) return [];
  const own = `file:///storage/emulated/${user}/Android/data/${app}`;
  return [new Directory(own, 'files', 'Pictures'), new Directory(own, 'cache', 'temp')];
}

async function remove(folder: Directory): Promise<void> {
  if (folder.exists) folder.delete();
}

/**
 * For launch, when no picked file is in use. If the app was ended while it held one, the picker's
 * copy is still there, with any GPS tags. What cannot be removed now is tried at the next launch.
 */
export async function clearLeftovers(): Promise<void> {
  const folders = IN_CACHE.map((name) => new Directory(Paths.cache, name));
  await Promise.allSettled([
    ...folders.map(remove),
    // On Android `clean` misses the camera's folder, and may ask for a permission.
    ...(Platform.OS === 'android' ? inSharedStorage().map(remove) : [ImagePicker.clean()]),
    Image.clearDiskCache(),
  ]);
}
