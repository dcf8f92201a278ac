import type { OutgoingFile, ShareOutcome, Sharing } from './types';
import { batched } from '../files/batched';

/** How long to keep the blob's URL, since no event says when a download has started. */
const DOWNLOAD_START_MS = 60_000;

function download({ link, name }: OutgoingFile): ShareOutcome {
  Object.assign(document.createElement('a'), { href: link.uri, download: name }).click();
  setTimeout(link.release, DOWNLOAD_START_MS);
  return 'downloaded';
}

async function share(file: OutgoingFile): Promise<ShareOutcome> {
  const { link, name, mimeType: type } = file;
  if (!navigator.canShare?.({ files: [new File([], name, { type })] })) return download(file);
  let outcome: ShareOutcome = 'unknown';
  try {
    const blob = await (await fetch(link.uri)).blob();
    await navigator.share({ files: [new File([blob], name, { type })] });
  } catch (error) {
    // Browsers refuse some kinds and sizes of file only at this point.
    if ((error as Error).name !== 'AbortError') return download(file);
    outcome = 'cancelled';
  }
  link.release();
  return outcome;
}

let closeLastPrint: (() => void) | undefined;

async function print(file: OutgoingFile): Promise<void> {
  // Touch browsers cannot print a PDF from a frame; their share sheet or PDF viewer can.
  if (!navigator.pdfViewerEnabled || matchMedia('(pointer: coarse)').matches)
    return void (await share(file));
  closeLastPrint?.();
  const frame = document.createElement('iframe');
  // The dialog reads from the frame for as long as it is open.
  closeLastPrint = () => {
    frame.remove();
    file.link.release();
  };
  Object.assign(frame, { src: file.link.uri, title: file.name, hidden: true });
  frame.onload = () => frame.contentWindow?.print();
  document.body.append(frame);
}

/** A blob is outside the site's quota, and the browser frees it once its download has ended. */
const createTemporary: Sharing['createTemporary'] = async (name, mimeType) => {
  const parts: Blob[] = [];
  async function write(chunks: Uint8Array[]): Promise<void> {
    const part = new Blob(chunks as Uint8Array<ArrayBuffer>[]);
    // A blob for which the browser had no room fails only when it is read.
    await part
      .slice(-1)
      .arrayBuffer()
      .catch(() => Promise.reject(new DOMException('No room for it.', 'QuotaExceededError')));
    parts.push(part);
  }
  return batched({
    write,
    async commit(chunks) {
      await write(chunks);
      const uri = URL.createObjectURL(new Blob(parts.splice(0), { type: mimeType }));
      const link = { uri, release: () => URL.revokeObjectURL(uri) };
      return { link, name, mimeType, remove: async () => undefined };
    },
    abandon: async () => void parts.splice(0),
  });
};

export const sharing: Sharing = { share, print, createTemporary };
