import type { ReactElement } from 'react';

import { useAction } from '@/app-kit/actions/use-action';
import { useStore } from '@/app-kit/queries/store-context';
import { retrySheets, saveSet } from '@/data/commands/drawing-sets/review';
import type { DrawingSet } from '@/data/queries/drawings/incoming-sheets';
import { isInReview, type IncomingSheet } from '@/domain/drawing-sets/incoming-sheet';
import { saveSummary } from '@/domain/drawing-sets/set-list';
import type { Id } from '@/domain/records';
import { countOf } from '@/domain/records/wording';
import { ActionBar } from '@/ui/action-bar';
import { Button } from '@/ui/button';
import { Notice } from '@/ui/notice';
import { Progress } from '@/ui/progress';
import { Text } from '@/ui/text';

import { continueImports, useImportStatus } from './background-import';

interface Props {
  projectId: Id;
  set: DrawingSet;
  onSaved: () => void;
}

export function SetActions({ projectId, set, onSaved }: Props): ReactElement {
  const store = useStore();
  const { failure } = useImportStatus();
  const { sheets, reviewed } = set;
  const countIn = (wanted: IncomingSheet['state']): number =>
    sheets.filter((sheet) => sheet.state === wanted && !sheet.failure).length;
  const [unread, queued] = [countIn('unread'), countIn('queued')];
  const failedIds = sheets.flatMap((sheet) => (sheet.plan && sheet.failure ? sheet.id : []));
  const isReviewing = sheets.some(isInReview);
  const hasWork = unread > 0 || reviewed.some(({ isTicked }) => isTicked);

  const save = useAction(async () => {
    if (isReviewing) await saveSet(store, projectId);
    continueImports(store);
    onSaved();
  });
  const retry = useAction(async () => {
    await retrySheets(store, failedIds);
    continueImports(store);
  });

  return (
    <ActionBar>
      <Notice kind="error" message={failure} />
      {queued > 0 && !failure && <Progress label={`${countOf(queued, 'sheet')} to come`} />}
      {(failedIds.length > 0 || failure !== undefined) && (
        <Button label="Try again" onPress={retry} />
      )}
      {unread > 0 && (
        <Progress
          label="Reading title blocks"
          fraction={reviewed.length / (reviewed.length + unread)}
        />
      )}
      {isReviewing && unread === 0 && (
        <Text role="status" variant="label">
          {saveSummary(sheets, reviewed)}
        </Text>
      )}
      <Button kind="main" label={hasWork ? 'Save' : 'Close'} disabled={unread > 0} onPress={save} />
    </ActionBar>
  );
}
