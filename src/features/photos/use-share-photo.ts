import { useState } from 'react';

import { useAction } from '@/app-kit/actions/use-action';
import { outgoingFile } from '@/app-kit/files/outgoing-file';
import { storedSource } from '@/app-kit/files/stored-source';
import { useStore } from '@/app-kit/queries/store-context';
import { stageNamedStream } from '@/data/files/staged-files';
import { getPhotoOwner } from '@/data/queries/welds/photo-owner';
import type { Store } from '@/data/store';
import { markStrokes, markupSize } from '@/domain/photos/markup';
import { fileNameFor } from '@/domain/projects/file-name';
import type { Id, StoredPath } from '@/domain/records';
import { describeFailure, Refusal } from '@/lib/failures';
import { eachPiece } from '@/lib/pieces';
import { drawOverPicture } from '@/platform/pdf-pages';
import { sharing } from '@/platform/sharing';

import type { ShownPhoto } from './photo-thumbnail';

const UNREADABLE = 'This photo’s file is missing or damaged. Restore it from a backup.';

interface SharedPhoto {
  photo: ShownPhoto;
  /** Its place among those in the viewer, from 1. */
  number: number;
  weldId?: Id;
}

/** A stored photo has no metadata, so one with no markup goes out byte for byte. */
async function stageCopy(
  store: Store,
  { photo, number, weldId }: SharedPhoto,
): Promise<StoredPath> {
  if (!(await store.files.size(photo.path))) throw new Refusal(UNREADABLE);
  const source = await storedSource(store.files, photo.path);
  const owner = weldId ? await store.read((db) => getPhotoOwner(db, weldId)) : null;
  const parts = [...(owner?.names ?? []), `Photo ${number}`];
  const name = fileNameFor(owner?.project ?? null, parts, 'jpg');
  const shape = { width: photo.widthPx, height: photo.heightPx };
  const overlay = { strokes: markStrokes(photo.markup, shape), width: markupSize(shape).width };
  return stageNamedStream(store, 'exports', name, async (write) => {
    if (photo.markup.length === 0) await eachPiece(source, write);
    else if (!(await drawOverPicture(source, overlay, { write }))) throw new Refusal(UNREADABLE);
  });
}

interface PhotoSharing {
  share(shared: SharedPhoto): void;
  isBusy?: boolean;
  /** For the viewer to show, since iOS cannot open the app's dialog over it. */
  failure?: { path: StoredPath; message: string };
}

export function useSharePhoto(): PhotoSharing {
  const store = useStore();
  const [state, setState] = useState<Omit<PhotoSharing, 'share'>>({});
  const share = useAction((shared: SharedPhoto) => {
    setState({ isBusy: true });
    return stageCopy(store, shared)
      .then((path) => outgoingFile(store.files, path, 'image/jpeg'))
      .then(sharing.share)
      .then(
        () => setState({}),
        (error: unknown) =>
          setState({ failure: { path: shared.photo.path, message: describeFailure(error) } }),
      );
  });
  return { share, ...state };
}
