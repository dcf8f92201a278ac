import { Asset } from 'expo-asset';
import { File } from 'expo-file-system';

import type { ReadAsset } from './types';

export const readAsset: ReadAsset = async (module) => {
  // Android's own asset for a picture claims to be a file already, but names a resource.
  const { name, type, hash, uri } = Asset.fromModule(module);
  const { localUri } = await new Asset({ name, type, hash, uri }).downloadAsync();
  return new File(localUri ?? uri).bytes();
};
