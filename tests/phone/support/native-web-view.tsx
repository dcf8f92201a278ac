// Stands in for the web view and the PDF engine inside it, which the browser tests cover. Expo's
// bridge and the app's end of it are real: every call is JSON text, and every byte crosses it.
import { Buffer } from 'node:buffer';
import { runInNewContext } from 'node:vm';

import { createCanvas } from '@napi-rs/canvas';
import { useEffect, useImperativeHandle, useRef, useState } from 'react';

import type { FoundWeld } from '@/domain/weld-finder/found-weld';
import { contains } from '@/lib/plane';
import { PIECE_BYTES, type Job } from '@/platform/pdf-pages/protocol';

import { readPdf } from '../../support/pdf/read-pdf';

type Call = (action: string, ...args: unknown[]) => Promise<any>; // eslint-disable-line @typescript-eslint/no-explicit-any

/** Set by a test, for the web views that start after it. */
export const webView: { fault: 'never starts' | 'gives no text' | null; dots: FoundWeld[] } = {
  fault: null,
  dots: [],
};

async function readAcross(call: Call, { sourceId, sourceSize, task }: Job) {
  const pieces = [];
  for (let at = 0; at < sourceSize; at += PIECE_BYTES) {
    const piece = await call('read', sourceId, at, Math.min(sourceSize, at + PIECE_BYTES));
    pieces.push(Buffer.from(piece, 'base64'));
  }
  const bytes = Buffer.concat(pieces);
  return { bytes, pages: ['drawOver', 'findOnPicture'].includes(task) ? [] : readPdf(bytes).pages };
}

function wordsIn(page, region) {
  return page.texts.filter(({ x, y }) =>
    contains(region, { x: x / page.width, y: y / page.height }),
  );
}

/** Pages come out blank, and a page's copy is the whole file. Strokes follow their picture as JSON. */
function perform({ task, input }: Job, { bytes, pages }) {
  if (task === 'countPages') return { result: pages.length };
  if (task === 'measure') {
    const sizes = pages.map(({ width, height }) => ({ width, height }));
    return { result: sizes.slice(input.first - 1).slice(0, input.count) };
  }
  if (task === 'drawOver')
    return { result: true, output: Buffer.concat([bytes, Buffer.from(JSON.stringify(input))]) };
  if (task === 'findOnPage' || task === 'findOnPicture') return { result: webView.dots };
  if (task === 'extract') return { result: true, output: bytes };
  const page = pages[input.pageNumber - 1];
  if (task === 'words') {
    return webView.fault === 'gives no text'
      ? { fault: 'damaged', detail: 'TypeError: undefined is not a function' }
      : { result: wordsIn(page, input.region) };
  }
  const scale = Math.min(1, input.within.width / page.width, input.within.height / page.height);
  const [width, height] = [Math.round(page.width * scale), Math.round(page.height * scale)];
  const output = createCanvas(width, height).encodeSync(input.format);
  return { result: { width, height }, output };
}

async function serve(call: Call) {
  const files = new Map();
  for (;;) {
    for (const job of await call('takeOrders')) {
      if (job.kind !== 'job') continue;
      if (!files.has(job.sourceId)) files.set(job.sourceId, await readAcross(call, job));
      const { output, ...outcome } = perform(job, files.get(job.sourceId));
      if (output) await call('deliver', job.jobId, Buffer.from(output).toString('base64'));
      await call('finish', job.jobId, outcome);
    }
  }
}

export function WebView({ ref, onMessage }) {
  const [waiting] = useState(() => new Map<string, (result: unknown) => void>());
  const post = useRef(onMessage);

  useImperativeHandle(ref, () => ({
    injectJavaScript: (script: string) =>
      runInNewContext(script, {
        CustomEvent: function (_: string, { detail }) {
          return detail;
        },
        window: { dispatchEvent: ({ data }) => waiting.get(data.uid)?.(data.result) },
      }),
  }));

  useEffect(() => {
    if (webView.fault === 'never starts') return;
    void serve(
      (actionId, ...args) =>
        new Promise((resolve) => {
          const uid = String(waiting.size);
          waiting.set(uid, resolve);
          const message = { type: '$$native_action', data: { uid, actionId, args } };
          post.current({ nativeEvent: { data: JSON.stringify(message) } });
        }),
    );
  }, [waiting]);
  return null;
}
