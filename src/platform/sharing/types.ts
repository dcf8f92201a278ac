import type { FileLink, FileWriter } from '../files/types';

export interface OutgoingFile {
  /** Released by the service once the file has gone. */
  link: FileLink;
  /** A phone shows the stored file's own name instead, so the two must agree. */
  name: string;
  mimeType: string;
}

/** A file that exists only to be shared. */
export interface TemporaryFile extends OutgoingFile {
  /** Call it only once the file has arrived: another app may read it after the share sheet closes. */
  remove(): Promise<void>;
}

/** `unknown` is a share sheet that has closed: it does not say whether the file went anywhere. */
export type ShareOutcome = 'downloaded' | 'cancelled' | 'unknown';

/** A folder that the user chose, outside the app. */
export interface Folder {
  /** Overwrites nothing. The commit rejects unless the folder then holds every byte. */
  create(name: string, mimeType: string): Promise<FileWriter>;
}

/** Backing out of any of these is no error. */
export interface Sharing {
  /** The system's share sheet; a download in a browser that cannot share such a file. */
  share(file: OutgoingFile): Promise<ShareOutcome>;
  /** For a PDF. */
  print(file: OutgoingFile): Promise<void>;
  /** Needs no open database, and in a browser none of the site's quota. */
  createTemporary(name: string, mimeType: string): Promise<FileWriter<TemporaryFile>>;
  /** On phones. Null where the user backs out. */
  pickFolder?(): Promise<Folder | null>;
}
