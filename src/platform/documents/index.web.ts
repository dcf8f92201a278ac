import { getDocumentAsync } from 'expo-document-picker';

import { pickedFrom } from '../files/browser-file';
import type { OpenDocumentPicker } from './types';

export const openDocumentPicker: OpenDocumentPicker = async (type) => {
  // Unasked, the picker reads the whole file into a string.
  const [asset] = (await getDocumentAsync({ type, base64: false })).assets ?? [];
  return asset?.file ? pickedFrom(asset.file, asset.uri) : null;
};
