// The other end of `ask-pdfjs.ts`.
import { parentPort } from 'node:worker_threads';

parentPort.on('message', async ({ task, bytes, words, port, isAnswered }) => {
  try {
    const { contents, CONTENTS } = await import('./pdf-contents.mjs');
    const { pixels } = await import('./pdf-pixels.mjs');
    const answer = await (task in CONTENTS ? contents : pixels)(bytes, task, ...words);
    port.postMessage({ json: JSON.stringify(answer) });
  } catch (error) {
    port.postMessage({ failure: String(error) });
  }
  Atomics.store(isAnswered, 0, 1);
  Atomics.notify(isAnswered, 0);
});
