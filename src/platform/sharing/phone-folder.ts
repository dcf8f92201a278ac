import { Directory, File, FileMode } from 'expo-file-system';
import { Platform } from 'react-native';

import { joined } from '@/lib/pieces';

import type { Folder } from './types';
import { batched } from '../files/batched';
import type { FileWriter } from '../files/types';

/** How iOS and Android say that the picker was closed. */
const CANCELLED = ['ERR_FILE_PICKING_CANCELLED', 'ERR_PICKER_CANCELLED'];

interface OpenFile {
  file: File;
  append(bytes: Uint8Array): void;
  close(): void;
}

function openOnIos(folder: Directory, name: string, mimeType: string): OpenFile {
  // iOS refuses a name that is taken, where Android numbers it.
  let free = name;
  for (let count = 1; new File(folder, free).exists; count++)
    free = name.replace(/\.\w+$/, ` (${count})$&`);
  const file = folder.createFile(free, mimeType);
  // `File.write` appends through a call that ends the app when the disk is full.
  const handle = file.open(FileMode.Truncate);
  return { file, append: (bytes) => handle.writeBytes(bytes), close: () => handle.close() };
}

function openOnAndroid(folder: Directory, name: string, mimeType: string): OpenFile {
  const file = folder.createFile(name, mimeType);
  // A handle does not hold on to a provider's descriptor, so garbage collection can close it midway.
  return { file, append: (bytes) => file.write(bytes, { append: true }), close: () => undefined };
}

async function createIn(folder: Directory, name: string, mimeType: string): Promise<FileWriter> {
  const open = Platform.OS === 'ios' ? openOnIos : openOnAndroid;
  const { file, append, close } = open(folder, name, mimeType);
  let written = 0;
  async function write(chunks: Uint8Array[]): Promise<void> {
    const bytes = joined(chunks);
    if (bytes.length > 0) append(bytes);
    written += bytes.length;
  }
  return batched({
    write,
    async commit(chunks) {
      await write(chunks);
      close();
      if (file.size !== written) throw new Error('The folder did not keep the whole file.');
    },
    async abandon() {
      file.delete();
      close();
    },
  });
}

export async function pickFolder(): Promise<Folder | null> {
  try {
    const folder = await Directory.pickDirectoryAsync();
    return { create: (name, mimeType) => createIn(folder, name, mimeType) };
  } catch (error) {
    if (CANCELLED.includes((error as { code: string }).code)) return null;
    throw error;
  }
}
