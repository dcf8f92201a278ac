// Stands in for expo-file-system's Swift and Kotlin side, over a real folder. It refuses what they
// refuse, and has only the calls that the app makes, so that a new one is read up on first.
import fs from 'node:fs';
import { dirname, join } from 'node:path';
import { fileURLToPath, pathToFileURL } from 'node:url';

import { deviceFolder } from './device-folder';
import { copyChosenDocument, isChosenDocument } from './native-document-picker';
import {
  createInPickedFolder,
  pathInTree,
  pickDirectoryAsync,
  pickedFolder,
  requireRoomAt,
} from './native-folder-picker';

const folderUri = (name: string) => `${pathToFileURL(join(deviceFolder, name)).href}/`;

class Handle {
  offset = 0;
  private readonly descriptor: number;

  constructor(
    private readonly path: string,
    private readonly mode: string,
  ) {
    this.descriptor = fs.openSync(path, mode === 'r' ? 'r' : 'r+');
    if (mode === 'wt') fs.ftruncateSync(this.descriptor);
    if (mode === 'wa') this.offset = this.size;
  }

  get size() {
    return fs.fstatSync(this.descriptor).size;
  }

  readBytes(length: number) {
    if (this.mode.startsWith('w')) throw new Error('File opened write-only');
    const bytes = new Uint8Array(length);
    const count = fs.readSync(this.descriptor, bytes, 0, length, this.offset);
    this.offset += count;
    return bytes.slice(0, count);
  }

  writeBytes(bytes: Uint8Array) {
    if (this.mode === 'r') throw new Error('File opened read-only');
    requireRoomAt(this.path);
    this.offset += fs.writeSync(this.descriptor, bytes, 0, bytes.length, this.offset);
  }

  close() {
    fs.closeSync(this.descriptor);
  }
}

class Entry {
  constructor(public uri: string) {}

  get path() {
    return pathInTree(this.uri) || fileURLToPath(this.uri);
  }

  get exists() {
    return fs.existsSync(this.path);
  }

  validatePath() {
    if (!/^(file|content):\/\//.test(this.uri)) throw new Error(`URI is not absolute: ${this.uri}`);
  }

  delete() {
    if (!this.exists) throw new Error('Unable to delete file or directory: path does not exist');
    fs.rmSync(this.path, { recursive: true });
  }
}

class FileSystemDirectory extends Entry {
  create({ intermediates = false, idempotent = false } = {}) {
    if (this.exists && idempotent) return;
    if (this.exists) throw new Error(`Directory already exists: ${this.uri}`);
    fs.mkdirSync(this.path, { recursive: intermediates });
  }

  createFile(name: string) {
    return createInPickedFolder(name);
  }

  listAsRecords() {
    return fs.readdirSync(this.path, { withFileTypes: true }).map((entry) => ({
      isDirectory: entry.isDirectory(),
      uri: pathToFileURL(join(this.path, entry.name)).href,
    }));
  }
}

class FileSystemFile extends Entry {
  get size() {
    return this.exists ? fs.statSync(this.path).size : 0;
  }

  create({ intermediates = false, overwrite = false } = {}) {
    if (this.exists && !overwrite) throw new Error(`File already exists: ${this.uri}`);
    if (intermediates) fs.mkdirSync(dirname(this.path), { recursive: true });
    fs.writeFileSync(this.path, '');
  }

  write(bytes: Uint8Array, { append = false } = {}) {
    requireRoomAt(this.path);
    const flag = append && pickedFolder.fault !== 'no append' ? 'a' : 'w';
    fs.writeFileSync(this.path, bytes, { flag });
  }

  open(mode = 'rw') {
    // On a phone this comes later, at whichever garbage collection closes the provider's descriptor.
    if (pathInTree(this.uri)) throw new Error('Bad file descriptor');
    return new Handle(this.path, mode);
  }

  async bytes() {
    return new Uint8Array(fs.readFileSync(this.path));
  }

  async copy(target: Entry, { overwrite = false } = {}) {
    // Both phones do this later, on another thread.
    await Promise.resolve();
    if (isChosenDocument(this.uri)) return copyChosenDocument(this.uri, target.uri, 'channel');
    fs.copyFileSync(this.path, target.path, overwrite ? 0 : fs.constants.COPYFILE_EXCL);
  }

  async move(target: Entry, options = {}) {
    await this.copy(target, options);
    this.delete();
    this.uri = target.uri;
  }
}

export const nativeFileSystem = {
  FileSystemFile,
  FileSystemDirectory,
  pickDirectoryAsync,
  documentDirectory: folderUri('Documents'),
  cacheDirectory: folderUri('Caches'),
  availableDiskSpace: 8e9,
};
