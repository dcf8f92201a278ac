import type { OpenPdf } from '@/platform/pdf-pages/types';

import type { Detail } from './sheet-detail';

/**
 * Longer than the pins' delay, so that they redraw first and a pause between swipes starts nothing.
 */
const REST_MS = 250;

export interface Tile extends Detail {
  id: number;
  uri: string;
}

interface Options {
  open(signal: AbortSignal): Promise<Pick<OpenPdf, 'picture'>>;
  /** Null once the stored picture is sharp enough again. */
  show(tile: Tile | null): void;
}

/** Renders the part of a page that is in view, whenever the view rests. */
export class DetailPainter {
  private readonly lifetime = new AbortController();
  private job?: AbortController;
  private timer?: ReturnType<typeof setTimeout>;
  private opening?: ReturnType<Options['open']>;
  private shown = '';
  private lastId = 0;
  private hasFailed = false;

  constructor(private readonly options: Options) {}

  /**
   * Call it when the view moves. It cancels the current render, and calls `wanted` once the view
   * rests.
   */
  follow(wanted: () => Detail | null): void {
    this.cancel();
    this.timer = setTimeout(() => void this.paint(wanted()), REST_MS);
  }

  close(): void {
    this.cancel();
    this.lifetime.abort();
  }

  /** Nothing is painted until the next `follow`. */
  cancel(): void {
    clearTimeout(this.timer);
    this.job?.abort();
    this.job = undefined;
  }

  private async paint(detail: Detail | null): Promise<void> {
    const key = JSON.stringify(detail);
    if (key === this.shown) return;
    const show = (tile: Tile | null): void => {
      this.shown = key;
      this.options.show(tile);
    };
    if (!detail || this.hasFailed) return show(null);
    const { signal } = (this.job = new AbortController());
    try {
      // Opened lazily, so that opening a sheet loads no PDF code.
      const pdf = await (this.opening ??= this.options.open(this.lifetime.signal));
      const { region, pixels: within } = detail;
      const { uri } = await pdf.picture(
        { pageNumber: 1, region, within, format: 'jpeg' },
        { signal },
      );
      if (!signal.aborted) show({ ...detail, id: ++this.lastId, uri });
    } catch {
      // No retry: the stored picture still shows, and a page that ran out of memory would again.
      if (!signal.aborted) this.hasFailed = true;
    }
  }
}
