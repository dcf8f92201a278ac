// What passes between the app and the engine. On a phone the engine is in a web view, so
// everything here is JSON, and bytes are base64.
import type { PrintedText } from '@/domain/drawings/printed-text';
import type { FoundWeld } from '@/domain/weld-finder/found-weld';

import type { Compared, Comparison, Overlay, PageView, Region, Size } from './types';

/** A multiple of three, so that pieces of base64 can be joined as text. */
export const PIECE_BYTES = 3 * 256 * 1024;

export interface Tasks {
  countPages(input: null): number;
  measure(input: { first: number; count: number }): Size[];
  bookmarks(input: null): Record<number, string>;
  words(input: { pageNumber: number; region: Region }): PrintedText[];
  render(view: PageView): Size;
  extract(pageNumber: number): boolean;
  compare(input: Comparison & { olderBytes: number }): Compared;
  drawOver(input: Overlay): boolean;
  findOnPage(pageNumber: number): FoundWeld[];
  findOnPicture(input: null): FoundWeld[];
  turnPicture(input: { turns: number; format: PageView['format'] }): boolean;
  turnPage(turns: number): boolean;
}

export type TaskName = keyof Tasks;
export type TaskInput<Name extends TaskName> = Parameters<Tasks[Name]>[0];
export type TaskResult<Name extends TaskName> = ReturnType<Tasks[Name]>;

/** Each job names its source, so an engine that has started afresh can open it again. */
export interface Job<Name extends TaskName = TaskName> {
  kind: 'job';
  jobId: number;
  sourceId: number;
  sourceSize: number;
  chunkBytes?: number;
  task: Name;
  input: TaskInput<Name>;
}

export type Order = Job | { kind: 'cancel'; jobId: number } | { kind: 'close'; sourceId: number };

export type PageLimit = 'lines' | 'bytes' | 'pictureBytes';

export type Fault = 'password' | 'damaged' | 'picture' | PageLimit;

export type Outcome = { result: TaskResult<TaskName> } | { fault: Fault; detail: string };

/** The engine's calls to the app. It asks for its orders, so none is sent before it listens. */
export interface Bridge {
  takeOrders(): Promise<Order[]>;
  read(sourceId: number, start: number, end: number): Promise<string>;
  deliver(jobId: number, piece: string): Promise<void>;
  advance(jobId: number, fraction: number): Promise<void>;
  finish(jobId: number, outcome: Outcome): Promise<void>;
}
