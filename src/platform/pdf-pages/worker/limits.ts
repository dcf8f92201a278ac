// Counts a page's bytes and lines before pdf.js parses them, so that one over a limit ends at once.
import {
  MAX_PAGE_BYTES,
  MAX_PAGE_LINES,
  MAX_PAGE_PICTURE_BYTES,
} from '@/domain/records/size-limits';
import { joined } from '@/lib/pieces';

import { countLines } from './count-lines';
import { override, type Internals, type PackedStream, type Stream } from './internals';
import { tellEngine } from './messages';

const LIMITS = {
  lines: { most: MAX_PAGE_LINES, overLimit: 'lines' },
  /** A form counts each time that it is drawn. */
  drawn: { most: MAX_PAGE_BYTES, overLimit: 'bytes' },
  unpacked: { most: MAX_PAGE_BYTES, overLimit: 'bytes' },
  pictures: { most: MAX_PAGE_PICTURE_BYTES, overLimit: 'pictureBytes' },
} as const;

/** The system unpacks a piece whole, and it may grow a thousandfold. */
const PACKED_PIECE_BYTES = 16 * 1024;

const totals = new Map<keyof typeof LIMITS, number>();

/** pdf.js catches most errors and draws the rest of the page, so the engine is told as well. */
function count(kind: keyof typeof LIMITS, amount: number): void {
  const [total, { most, overLimit }] = [(totals.get(kind) ?? 0) + amount, LIMITS[kind]];
  totals.set(kind, total);
  if (total <= most || amount < 0) return;
  tellEngine({ overLimit });
  throw new Error('The page is over a limit.');
}

const countUnpacked = ({ dict }: Stream, bytes: number): void =>
  count(typeof dict?.get('W', 'Width') === 'number' ? 'pictures' : 'unpacked', bytes);

const bytesOf = async (stream: Stream): Promise<Uint8Array<ArrayBuffer>> =>
  (stream.isAsync && (await stream.asyncGetBytes())) || stream.getBytes();

const hasOneBitPixels = ({ dict }: Stream): boolean =>
  dict?.get('BPC', 'BitsPerComponent') === 1 || dict?.get('IM', 'ImageMask') === true;

/** With a reader, since Safari cannot iterate a stream. */
async function unpack(
  stream: Stream,
  compressed: Uint8Array<ArrayBuffer>,
  format: CompressionFormat,
): Promise<Uint8Array | null> {
  let at = 0;
  const reader = new ReadableStream<BufferSource>({
    pull: (source) =>
      at < compressed.length
        ? source.enqueue(compressed.subarray(at, (at += PACKED_PIECE_BYTES)))
        : source.close(),
  })
    .pipeThrough(new DecompressionStream(format))
    .getReader();
  const pieces: Uint8Array[] = [];
  try {
    for (let read = await reader.read(); !read.done; read = await reader.read()) {
      countUnpacked(stream, read.value.length);
      pieces.push(read.value);
    }
    return joined(pieces);
  } catch {
    // Given null, pdf.js starts again with its own decoder, which forgives more.
    for (const { length } of pieces) countUnpacked(stream, -length);
    return null;
  }
}

export function limitPages(internals: Internals): void {
  const { FlateStream, LZWStream, RunLengthStream, Page, PartialEvaluator } = internals;

  override(
    Page.prototype,
    'getContentStream',
    (original) =>
      function () {
        totals.clear();
        return original.call(this);
      },
  );

  FlateStream.prototype.asyncGetBytesFromDecompressionStream = async function (format) {
    this.stream.reset();
    const compressed = await bytesOf(this.stream);
    // pdf.js's own decoder then unpacks a scan in place, where the system's would leave a second copy.
    if (hasOneBitPixels(this)) return { compressed, decompressed: null };
    return { compressed, decompressed: await unpack(this, compressed, format) };
  };

  const counted = new WeakMap<PackedStream, number>();
  for (const { prototype } of [FlateStream, LZWStream, RunLengthStream]) {
    override(
      prototype,
      'ensureBuffer',
      (original) =>
        function (length) {
          if (length > this.buffer.length) {
            countUnpacked(this, length - (counted.get(this) ?? 0));
            counted.set(this, length);
          }
          return original.call(this, length);
        },
    );
  }

  for (const method of ['getOperatorList', 'getTextContent'] as const) {
    override(
      PartialEvaluator.prototype,
      method,
      (original) =>
        async function (content) {
          const bytes = await bytesOf(content.stream).catch((error: unknown) => {
            // In pdf.js's own words for a stream that breaks off, by which the page is refused.
            console.warn(`${method} - ignoring errors: ${error}`);
            throw error;
          });
          count('drawn', bytes.length);
          count('lines', countLines(bytes));
          const stream = new internals.Stream(bytes, 0, bytes.length, content.stream.dict);
          return original.call(this, { ...content, stream });
        },
    );
  }
}
