import type { ListenForDrops } from './types';
import { unreadableFile } from './unreadable-file';
import { pickedFrom } from '../files/browser-file';
import type { PickedFile } from '../files/types';

async function filesUnder(entry: FileSystemEntry): Promise<PickedFile[]> {
  if (entry.isFile) {
    const reading = new Promise<File>((...settle) =>
      (entry as FileSystemFileEntry).file(...settle),
    );
    return [await reading.then(pickedFrom, (error) => unreadableFile(entry.name, error))];
  }
  const reader = (entry as FileSystemDirectoryEntry).createReader();
  const files: PickedFile[] = [];
  // A folder gives its entries a hundred at a time.
  for (;;) {
    const entries = await new Promise<FileSystemEntry[]>((...settle) =>
      reader.readEntries(...settle),
    );
    if (entries.length === 0) return files;
    for (const each of entries) files.push(...(await filesUnder(each)));
  }
}

/** The items can be read only during their event, so each is asked for before anything is awaited. */
async function droppedFiles({ items }: DataTransfer): Promise<PickedFile[]> {
  const lists = [...items].map(async (item) => {
    const [entry, file] = [item.webkitGetAsEntry(), item.getAsFile()];
    if (entry?.isDirectory) return filesUnder(entry);
    return file ? [pickedFrom(file)] : [];
  });
  return (await Promise.all(lists)).flat();
}

export const listenForDrops: ListenForDrops = ({ onHover, onDrop }) => {
  const listening = new AbortController();
  // The pointer enters and leaves every element that it crosses.
  let depth = 0;
  function listen(
    type: `drag${'enter' | 'over' | 'leave'}` | 'drop',
    act?: (data: DataTransfer) => void,
  ): void {
    const handle = (event: DragEvent): void => {
      if (!event.dataTransfer?.types.includes('Files')) return;
      // Otherwise the browser would leave the app to show the file.
      event.preventDefault();
      act?.(event.dataTransfer);
      onHover(depth > 0);
    };
    window.addEventListener(type, handle, { signal: listening.signal });
  }
  listen('dragenter', () => depth++);
  listen('dragleave', () => depth--);
  listen('dragover');
  listen('drop', (data) => {
    depth = 0;
    onDrop(droppedFiles(data));
  });
  return () => listening.abort();
};
