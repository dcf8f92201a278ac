// Stands in for expo-document-picker's Swift and Kotlin side, and for the Android apps whose files
// it gives the addresses of.
import { randomUUID } from 'node:crypto';
import fs from 'node:fs';
import { join } from 'node:path';
import { fileURLToPath, pathToFileURL } from 'node:url';

import { deviceFolder } from './device-folder';
import { codedError } from './native-errors';

interface Provider {
  /** It sends the file through a pipe, which has no size. */
  isPipe?: boolean;
  /** Half of the file comes at once, and the rest when this resolves. */
  rest?: Promise<void>;
  /** Java's exception, in place of the rest. */
  failure?: string;
}

const COPIES = join(deviceFolder, 'Caches/DocumentPicker');
const ADDRESS = 'content://com.example.files/document/primary%3ADownload%2FS%C3%BCd%20';

type Document = Provider & { name: string; bytes: Uint8Array };

let chosen: Document[] = [];

/** What the user picks next. A picker of one file takes the first. */
export function chooseDocuments(documents: Document[]) {
  chosen = documents;
}

export const chooseDocument = (name: string, bytes: Uint8Array, provider: Provider = {}) =>
  chooseDocuments([{ name, bytes, ...provider }]);

export const documentCopies = () => (fs.existsSync(COPIES) ? fs.readdirSync(COPIES) : []);

function copyToCache(bytes: Uint8Array) {
  const path = join(COPIES, randomUUID());
  fs.mkdirSync(COPIES, { recursive: true });
  fs.writeFileSync(path, bytes);
  return pathToFileURL(path).href;
}

export const nativeDocumentPicker = {
  async getDocumentAsync({ copyToCacheDirectory = true, multiple = false }) {
    if (chosen.length === 0) return { canceled: true, assets: null };
    const assets = (multiple ? chosen : chosen.slice(0, 1)).map(({ name, bytes, isPipe }, at) => ({
      name,
      uri: copyToCacheDirectory ? copyToCache(bytes) : `${ADDRESS}${at}`,
      size: isPipe ? null : bytes.length,
    }));
    return { canceled: false, assets };
  },
};

export const isChosenDocument = (uri: string) => uri.startsWith(ADDRESS);

/** By a channel, expo-file-system copies as many bytes as the source has for its size. */
export async function copyChosenDocument(fromUri: string, toUri: string, by: 'channel' | 'stream') {
  const { bytes, isPipe, rest, failure } = chosen[Number(fromUri.slice(ADDRESS.length))]!;
  const path = fileURLToPath(toUri);
  if (isPipe && by === 'channel') return fs.writeFileSync(path, '');
  fs.writeFileSync(path, bytes.subarray(0, bytes.length >> 1));
  await rest;
  if (failure) throw codedError('UnexpectedException', `Rejected.\n→ Caused by: ${failure}`);
  fs.appendFileSync(path, bytes.subarray(bytes.length >> 1));
}
