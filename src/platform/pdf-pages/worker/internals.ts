// The private parts of pdf.js's worker that this folder uses, as they are in the pinned version.
// `scripts/pdfjs-resources.cjs` passes them in by name.
import type { ShownPage } from '../markup/markup';

export interface Dict {
  /** The file that it belongs to. */
  xref: object;
  get(key: string, otherKey?: string): unknown;
  getArray(key: string): unknown;
  getKeys(): Iterable<string>;
  set(key: string, value: unknown): void;
}

export interface Stream {
  dict?: Dict;
  isAsync: boolean;
  reset(): void;
  getBytes(): Uint8Array<ArrayBuffer>;
  /** Null where the system could not unpack it. */
  asyncGetBytes(): Promise<Uint8Array<ArrayBuffer> | null>;
}

export interface PackedStream extends Stream {
  stream: Stream;
  buffer: Uint8Array;
  ensureBuffer(length: number): Uint8Array;
  asyncGetBytesFromDecompressionStream(
    format: CompressionFormat,
  ): Promise<{ decompressed: Uint8Array | null; compressed: Uint8Array }>;
}

/** What a page or a form draws. */
export interface Content {
  stream: Stream;
  resources?: Dict;
  sink?: { enqueue(chunk: { items: object[]; styles: object }, size: number): void };
}

export interface Evaluator {
  getOperatorList(content: Content): Promise<void>;
  getTextContent(content: Content): Promise<void>;
  parseMarkedContentProps(layer: unknown, resources?: Dict): Promise<object | null>;
}

interface Preprocessor {
  parser: { lexer: { stream: Stream } };
  read(operation: { fn: number; args: unknown[] }): boolean;
}

export interface Image {
  width: number;
  height: number;
  bpc: number;
  numComps: number;
  smask?: unknown;
  mask?: unknown;
  jpxDecoderOptions?: unknown;
  needsDecode: boolean;
  colorSpace: { getRgb(values: number[], offset: number): Uint8ClampedArray };
  getImageBytes(length: number, options: object): Promise<Uint8Array>;
  createImageData(forceRGBA: boolean, asBitmap: boolean): Promise<object>;
}

interface Page extends ShownPage {
  /** Each is a `Dict` or a reference to one. */
  annotations: unknown[];
  xref: { fetchIfRefAsync(value: unknown): Promise<object> };
  getContentStream(): Promise<Stream>;
  getOperatorList(options: object): Promise<unknown>;
}

interface Annotation {
  appearance: Stream | null;
  rectangle: number[];
  setAppearance(dict: Dict): void;
}

export interface Internals extends Record<
  'FlateStream' | 'LZWStream' | 'RunLengthStream',
  { prototype: PackedStream }
> {
  Annotation: { prototype: Annotation };
  Dict: new (xref: object) => Dict;
  EvaluatorPreprocessor: { prototype: Preprocessor };
  ImageKind: { GRAYSCALE_1BPP: number };
  Name: { new (): { name: string }; get(name: string): object };
  OPS: { beginMarkedContentProps: number };
  Page: { prototype: Page };
  PartialEvaluator: { prototype: Evaluator };
  PDFImage: {
    prototype: Image;
    createMask(options: { image: Stream; isOffscreenCanvasSupported: boolean }): Promise<object>;
  };
  Stream: new (bytes: Uint8Array, start: number, length: number, dict?: Dict) => Stream;
  stringToPDFString(bytes: string): string;
}

type Method<Owner, Key extends keyof Owner> = Extract<Owner[Key], (...args: never[]) => unknown>;

/** Replaces a method. `replace` is given the original. */
export function override<Owner, Key extends keyof Owner>(
  owner: Owner,
  key: Key,
  replace: (
    original: Owner[Key],
  ) => (this: Owner, ...args: Parameters<Method<Owner, Key>>) => ReturnType<Method<Owner, Key>>,
): void {
  owner[key] = replace(owner[key]) as Owner[Key];
}
