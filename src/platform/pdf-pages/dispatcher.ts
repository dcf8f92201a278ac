import { toBase64 } from '@exodus/bytes/base64.js';

import {
  MAX_PAGE_BYTES,
  MAX_PAGE_LINES,
  MAX_PAGE_PICTURE_BYTES,
  MEGABYTE,
} from '@/domain/records/size-limits';
import { countOf } from '@/domain/records/wording';
import { Refusal } from '@/lib/failures';

import type { Bridge, Fault, Order, TaskInput, TaskName, TaskResult } from './protocol';
import type { ByteSource, Watch } from './types';

const CANNOT_OPEN = "This PDF can't be opened.";
const USE_A_PICTURE = 'Save the page as a PNG or JPEG picture, and import that.';

const FAULTS: Record<Fault, string> = {
  password: `${CANNOT_OPEN} It needs a password. Ask for a copy without one.`,
  damaged: `${CANNOT_OPEN} It is empty, damaged or not a PDF.`,
  picture: `${CANNOT_OPEN} A part of this page is damaged, or too large for this device.`,
  lines: `This page has more than ${countOf(MAX_PAGE_LINES, 'line')}. ${USE_A_PICTURE}`,
  bytes: `This page unpacks to more than ${MAX_PAGE_BYTES / MEGABYTE} MB. ${USE_A_PICTURE}`,
  pictureBytes: `This page’s pictures unpack to more than ${MAX_PAGE_PICTURE_BYTES / MEGABYTE} MB. ${USE_A_PICTURE}`,
};

export const START_LIMIT_MS = 30_000;
const NEVER_STARTED =
  'PDFs are read in the system’s web view, and it did not start. On Android, update or enable Android System WebView. Otherwise restart the device. Then try again.';

export class EngineLost extends Refusal {
  constructor() {
    super('This device ran out of memory for the file. Close other apps and try again.');
  }
}

export interface JobOptions extends Watch {
  onPiece?: (base64: string) => Promise<void> | void;
}

interface Pending extends JobOptions {
  sourceId: number;
  resolve(result: unknown): void;
  reject(reason: unknown): void;
}

/** The app's end of the bridge: it holds the sources, and turns jobs into promises. */
export class Dispatcher {
  private readonly sources = new Map<number, ByteSource>();
  private readonly jobs = new Map<number, Pending>();
  private readonly listeners = new Set<() => void>();
  private orders: Order[] = [];
  private deliverOrders?: (orders: Order[]) => void;
  private lastId = 0;
  private engineId: number | null = null;
  private hasStarted = false;
  private startLimit?: ReturnType<typeof setTimeout>;

  /** Null while no engine is needed. A new number asks for a new engine. */
  readonly wantedEngine = (): number | null => this.engineId;

  readonly subscribe = (listener: () => void): (() => void) => {
    this.listeners.add(listener);
    return () => this.listeners.delete(listener);
  };

  /** The system ended the web view. Open files stay open, and the next job starts another. */
  readonly loseEngine = (): void => this.stopEngine(new EngineLost());

  readonly bridge: Bridge = {
    takeOrders: () =>
      new Promise((resolve) => {
        this.hasStarted = true;
        clearTimeout(this.startLimit);
        this.deliverOrders = resolve;
        this.flush();
      }),
    read: async (sourceId, start, end) => {
      try {
        const source = this.sources.get(sourceId);
        if (!source) throw new Error('The file is closed.');
        return toBase64(await source.readRange(start, end));
      } catch (error) {
        this.failJobs(error, sourceId);
        throw error;
      }
    },
    deliver: async (jobId, piece) => {
      try {
        await this.jobs.get(jobId)?.onPiece?.(piece);
      } catch (error) {
        this.cancel(jobId, error);
      }
    },
    advance: async (jobId, fraction) => this.jobs.get(jobId)?.onProgress?.(fraction),
    finish: async (jobId, outcome) => {
      const job = this.jobs.get(jobId);
      this.jobs.delete(jobId);
      if ('result' in outcome) job?.resolve(outcome.result);
      else
        job?.reject(Object.assign(new Refusal(FAULTS[outcome.fault]), { cause: outcome.detail }));
    },
  };

  attach(source: ByteSource): number {
    this.sources.set(++this.lastId, source);
    return this.lastId;
  }

  detach(sourceId: number): void {
    if (!this.sources.delete(sourceId)) return;
    const reason = new Error('The file is closed.');
    this.failJobs(reason, sourceId);
    if (this.sources.size === 0) this.stopEngine(reason);
    else this.send({ kind: 'close', sourceId });
  }

  run<Name extends TaskName>(
    sourceId: number,
    task: Name,
    input: TaskInput<Name>,
    options: JobOptions = {},
  ): Promise<TaskResult<Name>> {
    const jobId = ++this.lastId;
    const cancel = (): void => this.cancel(jobId, new Error('Cancelled.'));
    return new Promise<TaskResult<Name>>((resolve, reject) => {
      const source = this.sources.get(sourceId);
      if (!source || options.signal?.aborted) throw new Error('Cancelled.');
      options.signal?.addEventListener('abort', cancel);
      this.jobs.set(jobId, { ...options, sourceId, resolve, reject });
      if (this.engineId === null) {
        // Drops any request for orders that the stopped engine made while closing.
        this.deliverOrders = undefined;
        this.setEngine(jobId);
      }
      const { size: sourceSize, chunkBytes } = source;
      this.send({ kind: 'job', jobId, sourceId, sourceSize, chunkBytes, task, input });
    }).finally(() => options.signal?.removeEventListener('abort', cancel));
  }

  /**
   * Call it once the engine's code has loaded. A web view that cannot run it is silent, hence a
   * timeout.
   */
  expectStart(engineId: number): void {
    if (engineId !== this.engineId || this.hasStarted) return;
    clearTimeout(this.startLimit);
    this.startLimit = setTimeout(() => this.stopEngine(new Refusal(NEVER_STARTED)), START_LIMIT_MS);
  }

  /** Fails whatever is under way with `reason`. */
  stopEngine(reason: unknown): void {
    this.failJobs(reason);
    this.orders = [];
    this.deliverOrders = undefined;
    this.setEngine(null);
  }

  private cancel(jobId: number, reason: unknown): void {
    this.jobs.get(jobId)?.reject(reason);
    if (this.jobs.delete(jobId)) this.send({ kind: 'cancel', jobId });
  }

  private failJobs(reason: unknown, ofSource?: number): void {
    for (const [jobId, { sourceId }] of this.jobs) {
      if (sourceId === (ofSource ?? sourceId)) this.cancel(jobId, reason);
    }
  }

  private send(order: Order): void {
    this.orders.push(order);
    this.flush();
  }

  private flush(): void {
    if (!this.deliverOrders || this.orders.length === 0) return;
    this.deliverOrders(this.orders.splice(0));
    this.deliverOrders = undefined;
  }

  private setEngine(engineId: number | null): void {
    this.engineId = engineId;
    this.hasStarted = false;
    clearTimeout(this.startLimit);
    for (const listener of this.listeners) listener();
  }
}

export const dispatcher = new Dispatcher();
