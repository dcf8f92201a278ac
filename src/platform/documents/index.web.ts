import { getDocumentAsync } from 'expo-document-picker';

import type { OpenDocumentPicker } from './types';
import { pickedFrom } from '../files/browser-file';

export const openDocumentPicker: OpenDocumentPicker = async (type) => {
  // Unasked, the picker reads the whole file into a string.
  const [asset] = (await getDocumentAsync({ type, base64: false })).assets ?? [];
  return asset?.file ? pickedFrom(asset.file, asset.uri) : null;
};
