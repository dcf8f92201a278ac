// Neither test runner can load pdf.js's ES modules, so a thread of its own does, once for each process.
import { runInThisContext } from 'node:vm';
import { MessageChannel, receiveMessageOnPort, Worker } from 'node:worker_threads';

/** Node's own, which outlasts the sandbox that Jest makes for each test file. */
const shared = runInThisContext('globalThis') as typeof globalThis & { pdfjsThread?: Worker };

const PATIENCE_MS = 300_000;

export function askPdfjs<Answer>(bytes: Uint8Array, task: string, ...words: unknown[]): Answer {
  const thread = (shared.pdfjsThread ??= new Worker('./tests/support/pdf/pdf-thread.mjs', {
    execArgv: [],
  }));
  thread.unref();
  const { port1: answers, port2: port } = new MessageChannel();
  const isAnswered = new shared.Int32Array(new shared.SharedArrayBuffer(4));
  thread.postMessage({ task, bytes: new Uint8Array(bytes), words, port, isAnswered }, [port]);
  shared.Atomics.wait(isAnswered, 0, 0, PATIENCE_MS);
  const { json, failure } = receiveMessageOnPort(answers)?.message ?? { failure: 'No answer.' };
  answers.close();
  if (failure) throw new Error(`pdf.js: ${failure}`);
  return JSON.parse(json);
}
