import { getDocumentAsync } from 'expo-document-picker';
import { File } from 'expo-file-system';
import { Platform } from 'react-native';

import { copyFromProvider } from './android-copy';
import type { OpenDocumentPicker } from './types';
import { pickedCopy } from '../files/picked-copy';

export const openDocumentPicker: OpenDocumentPicker = async (type, showCopy) => {
  // The picker copies on the UI thread. iOS has fetched the file by then, and only clones it.
  const copyToCacheDirectory = Platform.OS === 'ios';
  const [asset] = (await getDocumentAsync({ type, copyToCacheDirectory })).assets ?? [];
  if (!asset) return null;
  if (copyToCacheDirectory) return pickedCopy(new File(asset.uri), asset.name);
  return showCopy((watch) => copyFromProvider(asset, watch));
};
