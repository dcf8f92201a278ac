import { router } from 'expo-router';

import { showFailure } from '@/app-kit/actions/use-action';
import { pickDocument } from '@/app-kit/files/pick-document';
import type { Id } from '@/domain/records';

import { logImportScreen } from './import-result';
import type { Done } from '../selection/bulk-screen';

/** Mail and cloud apps give a CSV many types, and a file of an unlisted one cannot be picked. */
const ANY_FILE = ['*/*'];

/** From choosing the file to the Welds tab. */
export function startLogImport(projectId: Id, onDone: (done: Done) => void): void {
  // Not awaited by a button: a browser may never say that its picker was closed.
  pickDocument(ANY_FILE)
    .then(async (file) => {
      if (!file) return;
      router.setParams({ tab: 'welds' });
      const done = await logImportScreen.open(`/projects/${projectId}/import-log`, file);
      if (done) onDone(done);
    })
    .catch(showFailure);
}
