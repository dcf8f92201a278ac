import { getDocumentAsync } from 'expo-document-picker';

import type { OpenDocumentPicker, OpenDocumentsPicker } from './types';
import { pickedFrom } from '../files/browser-file';

export { listenForDrops } from './browser-drops';

export const openDocumentPicker: OpenDocumentPicker = async (type) => {
  // Unasked, the picker reads the whole file into a string.
  const [asset] = (await getDocumentAsync({ type, base64: false })).assets ?? [];
  return asset?.file ? pickedFrom(asset.file, asset.uri) : null;
};

export const openDocumentsPicker: OpenDocumentsPicker = async (type) => {
  const { assets } = await getDocumentAsync({ type, base64: false, multiple: true });
  return (assets ?? []).flatMap(({ file, uri }) => (file ? pickedFrom(file, uri) : []));
};
