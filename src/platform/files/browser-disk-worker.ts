import { disk, type Disk } from './browser-disk';

export interface Call {
  id: number;
  name: keyof Disk;
  args: unknown[];
}

export interface Answer {
  id: number;
  result?: unknown;
  /** In parts, since not every browser can post a DOMException. */
  error?: Pick<Error, 'name' | 'message'>;
}

self.onmessage = async ({ data: { id, name, args } }: MessageEvent<Call>) => {
  try {
    const result: unknown = await Reflect.apply(disk[name], disk, args);
    const transfer = result instanceof Uint8Array ? [result.buffer] : [];
    self.postMessage({ id, result } satisfies Answer, { transfer });
  } catch (failure) {
    const error = { name: (failure as Error).name, message: (failure as Error).message };
    self.postMessage({ id, error } satisfies Answer);
  }
};
