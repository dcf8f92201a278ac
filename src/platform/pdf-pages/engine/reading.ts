import { fromBase64 } from '@exodus/bytes/base64.js';
import { Mutex } from 'async-mutex';
import {
  getDocument,
  PDFDataRangeTransport,
  PDFWorker,
  VerbosityLevel,
  type PDFDocumentProxy,
  type PDFPageProxy,
} from 'pdfjs-dist/legacy/build/pdf.mjs';
// eslint-disable-next-line import/no-unresolved -- metro.config.js resolves it
import { files } from 'pdfjs-resources';

import type { ByteSource } from '../types';
import { OverLimit } from './faults';
import { spareWorker, takeWorker } from './workers';
import type { WorkerMessage } from '../worker/messages';

class PackedFiles {
  async fetch({ filename }: { filename: string }): Promise<Uint8Array> {
    const packed = files[filename];
    if (!packed) throw new Error(`${filename} is not packed with the app.`);
    return fromBase64(packed);
  }
}

const OPTIONS = {
  verbosity: VerbosityLevel.ERRORS,
  BinaryDataFactory: PackedFiles,
  useWorkerFetch: false,
  // The packed fonts give the same picture on every device.
  useSystemFonts: false,
  isEvalSupported: false,
};

interface Opened {
  document: Promise<PDFDocumentProxy>;
  worker: PDFWorker;
  end(): void;
}

/** One open file. It has a worker of its own, so closing it frees all that it took. */
export class Reading {
  /** Those of the job that is under way. */
  readonly warnings: string[] = [];
  private readonly refusedPages = new Map<number, OverLimit>();
  private currentPageNumber = 0;
  /** Jobs that drew, failed or are under way. With none, the worker is fit for another file. */
  private heavyJobs = 0;
  private opened?: Opened;
  private failJob?: (reason: unknown) => void;
  private readonly jobs = new Mutex();

  constructor(readonly source: ByteSource) {}

  get document(): Promise<PDFDocumentProxy> {
    return (this.opened ??= this.open()).document;
  }

  /** A page that was over a limit is not unpacked a second time. */
  async page(pageNumber: number): Promise<PDFPageProxy> {
    if (this.refusedPages.has(pageNumber)) throw this.refusedPages.get(pageNumber);
    this.currentPageNumber = pageNumber;
    return (await this.document).getPage(pageNumber);
  }

  /** Opens another PDF in this one's worker, since starting a worker takes longer than drawing a page. */
  async beside<Result>(
    bytes: Uint8Array,
    act: (other: PDFDocumentProxy) => Promise<Result>,
  ): Promise<Result> {
    const { worker } = (this.opened ??= this.open());
    // The worker takes the bytes that it is given.
    const loading = getDocument({ ...OPTIONS, worker, data: bytes.slice() });
    const own = this.warnings.length;
    return loading.promise.then(act).finally(() => {
      this.warnings.splice(own);
      return loading.destroy();
    });
  }

  /** Runs one job at a time, to bound the memory. A cancelled job lets the next start at once. */
  runJob<Result>(
    work: () => Promise<Result>,
    signal: AbortSignal,
    isLight: boolean,
  ): Promise<Result> {
    return this.jobs.runExclusive(async () => {
      signal.throwIfAborted();
      this.warnings.length = 0;
      this.heavyJobs++;
      const result = await new Promise<Result>((resolve, reject) => {
        this.failJob = reject;
        signal.addEventListener('abort', () => reject(signal.reason));
        work().then(resolve, reject);
      });
      if (isLight) this.heavyJobs--;
      return result;
    });
  }

  /** The next job opens the file again. */
  close(): void {
    this.opened?.end();
    this.opened = undefined;
  }

  private open(): Opened {
    if (this.source.size === 0) throw new Error('The file is empty.');
    const range = new PDFDataRangeTransport(this.source.size, null);
    const listening = new AbortController();
    const { signal } = listening;
    range.requestDataRange = (start, end) =>
      void this.source.readRange(start, end).then(
        (bytes) => signal.aborted || range.onDataRange(start, bytes),
        // The app has failed the jobs already, and pdf.js would wait for these bytes for ever.
        () => signal.aborted || this.close(),
      );
    const port = takeWorker();
    const onMessage = ({ data }: MessageEvent<WorkerMessage>): void => {
      if (data.warning) this.warnings.push(data.warning);
      if (!data.overLimit) return;
      const refusal = new OverLimit(data.overLimit);
      this.refusedPages.set(this.currentPageNumber, refusal);
      this.failJob?.(refusal);
      this.close();
      port.terminate();
    };
    port.addEventListener('message', onMessage, { signal });
    const worker = PDFWorker.create({ port, verbosity: VerbosityLevel.WARNINGS });
    const loading = getDocument({
      ...OPTIONS,
      range,
      worker,
      // Small, because opening a file reads the entry of every page, and most keep them far apart.
      rangeChunkSize: this.source.chunkBytes ?? 8192,
      disableAutoFetch: true,
      disableStream: true,
    });
    const crash = new Promise<never>((_, reject) =>
      port.addEventListener('error', reject, { signal }),
    );
    return {
      document: Promise.race([loading.promise, crash]),
      worker,
      end: () => {
        listening.abort();
        const ending = loading.destroy().catch(() => undefined);
        if (this.heavyJobs === 0 && this.refusedPages.size === 0) return spareWorker(port);
        // A worker that is stuck in a page never answers, so it is not waited for.
        void ending.then(() => port.terminate());
        setTimeout(() => port.terminate(), 1000);
      },
    };
  }
}
