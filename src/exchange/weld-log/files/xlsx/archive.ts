import { Inflate, Unzip, UnzipPassThrough, unzipSync } from 'fflate';

import { MAX_UNPACKED_LOG_BYTES } from '@/domain/records/size-limits';
import type { Progress } from '@/lib/progress';

import { notASpreadsheet, tooLargeUnpacked } from '../refusals';

/** Deflate grows a thousandfold at most, so one packed piece overshoots the limit by little. */
const [PACKED_PIECE, PIECE] = [4 * 1024, 32 * 1024];

/** A zip whose parts are unpacked when they are read, and never held whole. */
export interface Archive {
  /** In lower case, since a workbook's links to its parts ignore case. */
  names: string[];
  read(name: string, take: (piece: Uint8Array) => void): Promise<void>;
}

/** A worksheet often precedes the texts and styles that it needs, so parts stay packed until read. */
class StillDeflated extends UnzipPassThrough {
  static override compression = 8;
}

const piecesOf = (bytes: Uint8Array, size: number): Uint8Array[] =>
  Array.from({ length: Math.ceil(bytes.length / size) }, (_, at) =>
    bytes.subarray(at * size, (at + 1) * size),
  );

function declaredSize(bytes: Uint8Array): number {
  let size = 0;
  unzipSync(bytes, {
    filter({ originalSize }) {
      size += originalSize;
      return false;
    },
  });
  return size;
}

export async function openArchive(bytes: Uint8Array, progress: Progress): Promise<Archive> {
  const declared = declaredSize(bytes);
  if (declared > MAX_UNPACKED_LOG_BYTES) throw tooLargeUnpacked();
  const parts = new Map<string, { isDeflated: boolean; packed: Uint8Array[] }>();
  const zip = new Unzip((part) => {
    const packed: Uint8Array[] = [];
    const name = part.name.replaceAll('\\', '/').toLowerCase();
    parts.set(name, { isDeflated: part.compression === StillDeflated.compression, packed });
    part.ondata = (error, piece) => {
      if (error) throw error;
      packed.push(...piecesOf(piece, PACKED_PIECE));
    };
    part.start();
  });
  zip.register(StillDeflated);
  for (const piece of piecesOf(bytes, PIECE)) {
    await progress();
    zip.push(piece);
  }

  // Counted too, since the sizes that an archive declares can be false.
  let unpacked = 0;
  async function read(name: string, take: (piece: Uint8Array) => void): Promise<void> {
    const part = parts.get(name);
    if (!part) throw notASpreadsheet();
    const ready: Uint8Array[] = [];
    const inflater = new Inflate((piece) => ready.push(...piecesOf(piece, PIECE)));
    for (const packed of part.packed) {
      if (part.isDeflated) inflater.push(packed, packed === part.packed.at(-1));
      else ready.push(packed);
      for (const piece of ready.splice(0)) {
        if ((unpacked += piece.length) > MAX_UNPACKED_LOG_BYTES) throw tooLargeUnpacked();
        take(piece);
        await progress(Math.min(unpacked / declared, 1));
      }
    }
  }
  return { names: [...parts.keys()], read };
}
