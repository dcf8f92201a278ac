const CONTINUE = 0x3c;
const HEADER_BYTES = 4;

/** Steps through the records of an .xls. Reading past the end of the stream throws. */
export class RecordReader {
  type = 0;
  /** Where this record's header is in the stream. */
  start = 0;
  private at = 0;
  private end = 0;
  private readonly view: DataView;

  constructor(stream: Uint8Array) {
    this.view = new DataView(stream.buffer, stream.byteOffset, stream.length);
  }

  /** The bytes that this record has left. */
  get left(): number {
    return this.end - this.at;
  }

  next(): boolean {
    if (this.end + HEADER_BYTES > this.view.byteLength) return false;
    this.start = this.end;
    this.type = this.view.getUint16(this.start, true);
    this.at = this.start + HEADER_BYTES;
    this.end = this.at + this.view.getUint16(this.start + 2, true);
    return true;
  }

  /** A long record carries on in others. */
  hasMore(): boolean {
    if (this.left <= 0 && this.view.getUint16(this.end, true) === CONTINUE) this.next();
    return this.left > 0;
  }

  /** An unsigned number of that many bytes. */
  read(bytes: 1 | 2 | 4): number {
    if (!this.hasMore()) throw new Error('A record ends early.');
    const { at, view } = this;
    this.at += bytes;
    if (bytes === 1) return view.getUint8(at);
    return bytes === 2 ? view.getUint16(at, true) : view.getUint32(at, true);
  }

  skip(bytes: number): void {
    for (let count = 0; count < bytes; count++) this.read(1);
  }

  /** Where a text carries on in another record, a byte says again how wide its characters are. */
  skipCharacters(count: number, flags: number): void {
    for (let left = count, width = 1 + (flags & 1); ; width = 1 + (this.read(1) & 1)) {
      const here = Math.min(left, Math.ceil(this.left / width));
      this.at += here * width;
      if ((left -= here) <= 0) return;
    }
  }
}
