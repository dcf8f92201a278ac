import { router, useFocusEffect } from 'expo-router';
import { useState, type ReactElement } from 'react';

import { withPaywall } from '@/app-kit/actions/use-action';
import { useWithinLimit } from '@/app-kit/actions/use-within-limit';
import { useStore } from '@/app-kit/queries/store-context';
import { requireRoomFor } from '@/data/queries/subscription/free-limits';
import type { Id } from '@/domain/records';
import { openFile } from '@/jobs/drawings/drawing-source';
import { kindOfFile } from '@/jobs/drawings/file-kind';
import { receiveSet } from '@/jobs/drawings/receive-set';
import { listenForDrops } from '@/platform/documents';
import type { PickedFile } from '@/platform/files/types';
import { openPdf } from '@/platform/pdf-pages';
import { runLongJob, untilNoLongJob } from '@/ui/long-job';
import { Notice } from '@/ui/notice';
import { useStableCallback } from '@/ui/use-stable-callback';

import { continueImports, useImportStatus } from './background-import';
import { IncomingLine } from './incoming-line';
import { openWithSource } from '../drawings/import-input';
import { OriginButton, useOpening } from '../drawings/origin-button';
import { pickDrawingFiles } from '../drawings/pick-drawing-file';

/** One PDF or picture goes to its form. Several, or a zip, go to the review list. */
export function ImportAction({ projectId }: { projectId: Id }): ReactElement {
  const store = useStore();
  const withinLimit = useWithinLimit();
  const opening = useOpening();
  const { hasSheets } = useImportStatus();
  const [isHovering, setHovering] = useState(false);
  const addition = { limit: 'drawings', projectId } as const;

  async function takeOne(file: PickedFile): Promise<void> {
    // A dropped file has not met the limit yet.
    if (!(await withPaywall(() => store.read((db) => requireRoomFor(db, addition)))))
      return file.release();
    await opening.show(async (signal) =>
      openWithSource(await openFile(openPdf, file, signal), `/projects/${projectId}/import`),
    );
  }

  async function takeSet(files: PickedFile[]): Promise<void> {
    await untilNoLongJob();
    const isCopied = await runLongJob('Copying the files', (watch) =>
      receiveSet(store, projectId, files, watch).then(() => true),
    );
    if (!isCopied) return;
    continueImports(store);
    router.navigate(`/projects/${projectId}/drawing-set`);
  }

  const take = useStableCallback((picking: Promise<PickedFile[]>) =>
    opening.attempt(async () => {
      const files = await picking;
      const [first] = files;
      if (!first) return;
      const isSet = files.length > 1 || (await kindOfFile(first)) === 'zip';
      await (isSet ? takeSet(files) : takeOne(first));
    }),
  );
  useFocusEffect(() => listenForDrops({ onHover: setHovering, onDrop: take }));

  return (
    <>
      {hasSheets && <IncomingLine projectId={projectId} />}
      {isHovering && <Notice message="Drop PDFs, pictures, folders or a zip to import them." />}
      <OriginButton
        label="Import drawing"
        question="Import a drawing from"
        opening={opening}
        gate={(start) => withinLimit(addition, start)}
        onChoose={(origin) => take(pickDrawingFiles(origin))}
      />
    </>
  );
}
