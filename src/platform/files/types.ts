import type { StoredPath } from '@/domain/records';
import type { ByteSource } from '@/lib/pieces';
import type { Listed } from '@/lib/stored-member';
import type { FileWriter } from '@/lib/write-whole';

export type { FileWriter };

/** A URI that the platform's own views and share sheet can load. */
export interface FileLink {
  uri: string;
  release(): void;
}

/** The app's private, lasting folder. Files are written once and never changed. */
export interface FileStore {
  /** How many files to work on at once, where that is more than the usual few. */
  concurrency?: number;
  /** For launch: starts the store's worker while the database opens. */
  warmUp?(): void;
  /** Writes under a temporary name, so that not even a crash leaves half a file. */
  create(path: StoredPath): Promise<FileWriter>;
  /**
   * Has another thread store a zip's member, whole and checked. False, with no file left, if it did
   * not: the caller then writes it by `create`, and so meets any cause itself.
   */
  unzip?(path: StoredPath, zip: ByteSource, member: Listed): Promise<boolean>;
  read(path: StoredPath): Promise<Uint8Array>;
  /** To be read in parts; null where there is no such file. */
  open(path: StoredPath): Promise<ByteSource | null>;
  /** In bytes; null where there is no such file. */
  size(path: StoredPath): Promise<number | null>;
  /** Also removes what a write cut short left behind. A missing file is no error. */
  remove(path: StoredPath): Promise<void>;
  /** As the system reports it, which is a hint: a write can still fail. */
  freeBytes(): Promise<number>;
  /** Rejects where there is no such file. */
  link(path: StoredPath): Promise<FileLink>;
}

/** A file from a picker or the camera, outside the file store. */
export interface PickedFile extends ByteSource {
  name: string;
  uri: string;
  /** Removes the picker's temporary copy, never the user's own file. */
  release(): Promise<void>;
}
