import type { ByteSource } from '@/lib/pieces';

import type { PickedFile } from './types';

export function sourceOf(blob: Blob): ByteSource {
  return {
    blob,
    size: blob.size,
    async readRange(start, end) {
      // Making a slice takes as long as reading a photo.
      const part = start === 0 && end >= blob.size ? blob : blob.slice(start, end);
      return new Uint8Array(await part.arrayBuffer());
    },
  };
}

export function pickedFrom(file: File, uri = URL.createObjectURL(file)): PickedFile {
  return {
    ...sourceOf(file),
    name: file.name,
    uri,
    release: async () => URL.revokeObjectURL(uri),
  };
}
