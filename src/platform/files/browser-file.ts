import type { PickedFile } from './types';

export function pickedFrom(file: File, uri = URL.createObjectURL(file)): PickedFile {
  return {
    name: file.name,
    size: file.size,
    uri,
    readRange: async (start, end) => new Uint8Array(await file.slice(start, end).arrayBuffer()),
    release: async () => URL.revokeObjectURL(uri),
  };
}
