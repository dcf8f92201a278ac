import { getDocumentAsync } from 'expo-document-picker';
import { File } from 'expo-file-system';
import { Platform } from 'react-native';

import type { ShowWork } from '@/lib/watch-job';

import { copyFromProviders } from './android-copy';
import type { ListenForDrops, OpenDocumentPicker, OpenDocumentsPicker } from './types';
import { pickedCopy } from '../files/picked-copy';
import type { PickedFile } from '../files/types';

async function pick(type: string[], multiple: boolean, showCopy: ShowWork): Promise<PickedFile[]> {
  // The picker copies on the UI thread. iOS has fetched the file by then, and only clones it.
  const copyToCacheDirectory = Platform.OS === 'ios';
  const { assets } = await getDocumentAsync({ type, copyToCacheDirectory, multiple });
  if (!assets) return [];
  if (copyToCacheDirectory) return assets.map(({ uri, name }) => pickedCopy(new File(uri), name));
  return (await showCopy((watch) => copyFromProviders(assets, watch))) ?? [];
}

export const openDocumentPicker: OpenDocumentPicker = async (types, showCopy) =>
  (await pick(types, false, showCopy))[0] ?? null;

export const openDocumentsPicker: OpenDocumentsPicker = (types, showCopy) =>
  pick(types, true, showCopy);

/** Nothing is dropped on a phone. */
export const listenForDrops: ListenForDrops = () => () => undefined;
