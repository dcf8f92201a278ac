import type { DiskJobs } from './browser-disk-jobs';

export interface Call {
  id: number;
  name: keyof DiskJobs;
  args: unknown[];
}

export interface Answer {
  id: number;
  result?: unknown;
  /** In parts, since not every browser can post a DOMException. */
  error?: Pick<Error, 'name' | 'message'>;
}

const MOST_IN_A_POST = 8;

function buffersIn(value: unknown): Transferable[] {
  if (value instanceof Uint8Array) return [value.buffer];
  return value && typeof value === 'object' ? Object.values(value).flatMap(buffersIn) : [];
}

/**
 * A post costs more than what it holds, so a message that is not urgent waits for a few more, or
 * until `later` calls back. Bytes are handed over, not copied: the sender loses their whole buffer.
 */
export function batchedPosts<Message>(
  post: (messages: Message[], transfer: Transferable[]) => void,
  later: (send: () => void) => void,
): (message: Message, isUrgent: boolean) => void {
  const waiting: Message[] = [];
  function send(): void {
    const messages = waiting.splice(0);
    post(messages, buffersIn(messages));
  }
  return (message, isUrgent) => {
    if (waiting.push(message) >= MOST_IN_A_POST || isUrgent) send();
    else if (waiting.length === 1) later(() => waiting[0] === message && send());
  };
}
