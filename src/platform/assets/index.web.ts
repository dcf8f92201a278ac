import { Asset } from 'expo-asset';

import type { ReadAsset } from './types';

export const readAsset: ReadAsset = async (module) => {
  const response = await fetch(Asset.fromModule(module).uri);
  if (!response.ok) throw new Error(`${response.url} could not be loaded.`);
  return new Uint8Array(await response.arrayBuffer());
};
