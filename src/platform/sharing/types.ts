import type { FileLink } from '../files/types';

export interface OutgoingFile {
  /** Released by the service once the file has gone. */
  link: FileLink;
  /** A phone shows the stored file's own name instead, so the two must agree. */
  name: string;
  mimeType: string;
}

/** Backing out of either is no error, and cannot be told from finishing. */
export interface Sharing {
  /** The system's share sheet; a download in a browser that cannot share such a file. */
  share(file: OutgoingFile): Promise<void>;
  /** For a PDF. */
  print(file: OutgoingFile): Promise<void>;
}
