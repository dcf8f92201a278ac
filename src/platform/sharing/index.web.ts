import type { OutgoingFile, Sharing } from './types';

/** No event says when a download has taken hold of its address. */
const DOWNLOAD_START_MS = 60_000;

function download({ link, name }: OutgoingFile): void {
  Object.assign(document.createElement('a'), { href: link.uri, download: name }).click();
  setTimeout(link.release, DOWNLOAD_START_MS);
}

async function share(file: OutgoingFile): Promise<void> {
  const { link, name, mimeType: type } = file;
  if (!navigator.canShare?.({ files: [new File([], name, { type })] })) return download(file);
  try {
    const blob = await (await fetch(link.uri)).blob();
    await navigator.share({ files: [new File([blob], name, { type })] });
  } catch (error) {
    // Browsers refuse some kinds and sizes of file only at this point.
    if ((error as Error).name !== 'AbortError') return download(file);
  }
  link.release();
}

let closeLastPrint: (() => void) | undefined;

async function print(file: OutgoingFile): Promise<void> {
  // Touch browsers cannot print a PDF from a frame; their share sheet or PDF viewer can.
  if (!navigator.pdfViewerEnabled || matchMedia('(pointer: coarse)').matches) return share(file);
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

export const sharing: Sharing = { share, print };
