import { randomUUID } from 'expo-crypto';
import type { DocumentPickerAsset } from 'expo-document-picker';
import { File, Paths } from 'expo-file-system';
import { copyAsync as copyAsStream } from 'expo-file-system/legacy';

import { describeFailure, LOW_STORAGE, Refusal } from '@/lib/failures';
import { stopIfCancelled, unlessCancelled, type Watch } from '@/lib/watch-job';

import { unreadableFile } from './unreadable-file';
import { pickedCopy } from '../files/picked-copy';
import type { PickedFile } from '../files/types';

const MEASURE_EVERY_MS = 200;

async function copyWhole({ uri, name }: DocumentPickerAsset, copy: File): Promise<void> {
  try {
    copy.parentDirectory.create({ idempotent: true });
    await new File(uri).copy(copy);
    // `copy` takes a provider's pipe for an empty file. A stream reads it, but holds up every other
    // Expo module meanwhile, so it is not the first choice.
    if (copy.size === 0) await copyAsStream({ from: uri, to: copy.uri });
  } catch (error) {
    if (describeFailure(error) === LOW_STORAGE) throw error;
    throw new Refusal(
      `“${name}” could not be read. If it is in a cloud folder, download it to this device and choose it again.`,
    );
  }
}

/** Android gives the URI of another app's file, which may not be readable by ranges. */
async function copyFromProvider(
  asset: DocumentPickerAsset,
  { signal, onProgress }: Watch,
): Promise<PickedFile> {
  const copy = new File(Paths.cache, 'DocumentPicker', randomUUID());
  const copying = copyWhole(asset, copy);
  const measuring = setInterval(() => {
    if (asset.size && copy.exists) onProgress?.(Math.min(1, copy.size / asset.size));
  }, MEASURE_EVERY_MS);
  const discard = (): void => void (copy.exists && copy.delete());
  try {
    await unlessCancelled(copying, signal);
    return pickedCopy(copy, asset.name);
  } catch (error) {
    // A cancelled copy goes on, and is removed when it ends.
    copying.then(discard, discard);
    throw error;
  } finally {
    clearInterval(measuring);
  }
}

/** One after another. A full disk or Cancel leaves no copy. */
export async function copyFromProviders(
  assets: readonly DocumentPickerAsset[],
  { signal, onProgress }: Watch,
): Promise<PickedFile[]> {
  const files: PickedFile[] = [];
  const advance = (fraction: number): void =>
    onProgress?.((files.length + fraction) / assets.length);
  for (const asset of assets) {
    try {
      stopIfCancelled(signal);
      files.push(await copyFromProvider(asset, { signal, onProgress: advance }));
      advance(0);
    } catch (error) {
      if (assets.length === 1 || !(error instanceof Refusal)) {
        await Promise.allSettled(files.map((file) => file.release()));
        throw error;
      }
      files.push(unreadableFile(asset.name, error));
    }
  }
  return files;
}
