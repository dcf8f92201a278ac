import { getDocumentAsync } from 'expo-document-picker';
import { File } from 'expo-file-system';

import { readRangeOf } from '../files/read-range';
import type { PickDocument } from './types';

export const pickDocument: PickDocument = async (type) => {
  // A provider's own file may be a stream that cannot be read by ranges.
  const [asset] = (await getDocumentAsync({ type, copyToCacheDirectory: true })).assets ?? [];
  if (!asset) return null;
  const copy = new File(asset.uri);
  return {
    name: asset.name,
    size: copy.size,
    uri: copy.uri,
    readRange: (start, end) => readRangeOf(copy, start, end),
    async release() {
      if (copy.exists) copy.delete();
    },
  };
};
