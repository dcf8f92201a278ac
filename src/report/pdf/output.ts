import type { FileWriter } from '@/platform/files/types';

export type WriteBytes = FileWriter['write'];

const BATCH_BYTES = 256 * 1024;

/** The file's bytes in order. Text is gathered, and a photo is passed on without being copied. */
export class Output {
  /** How many bytes the file has so far. */
  size = 0;
  private sent = 0;
  private pieces: Uint8Array[] = [];
  private texts: string[] = [];
  private writing: Promise<void> = Promise.resolve();
  private readonly encoder = new TextEncoder();

  constructor(private readonly write: WriteBytes) {}

  /** ASCII only, so that its length is its size. */
  text(text: string): void {
    this.texts.push(text);
    this.size += text.length;
  }

  bytes(bytes: Uint8Array): void {
    this.encodeTexts();
    this.pieces.push(bytes);
    this.size += bytes.length;
  }

  /** Starts writing what has gathered, and waits only for the batch before it. */
  async drain(least = BATCH_BYTES): Promise<void> {
    if (this.size - this.sent < least) return;
    this.encodeTexts();
    const { pieces, writing: earlier } = this;
    [this.pieces, this.sent] = [[], this.size];
    this.writing = earlier.then(async () => {
      for (const piece of pieces) await this.write(piece);
    });
    // A failure is thrown by whoever waits next.
    this.writing.catch(() => undefined);
    await earlier;
  }

  async flush(): Promise<void> {
    await this.drain(0);
    await this.writing;
  }

  private encodeTexts(): void {
    if (this.texts.length > 0) this.pieces.push(this.encoder.encode(this.texts.join('')));
    this.texts = [];
  }
}
