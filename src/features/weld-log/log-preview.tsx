import {
  useEffect,
  useImperativeHandle,
  useRef,
  useState,
  type ReactElement,
  type Ref,
} from 'react';

import { useAction } from '@/app-kit/actions/use-action';
import { useStore } from '@/app-kit/queries/store-context';
import { importLog, saveMapping } from '@/data/commands/weld-log/import-log';
import type { Id } from '@/domain/records';
import { countOf, joinParts } from '@/domain/records/wording';
import { hasIdColumn, headingsKey, NO_ID_COLUMN } from '@/exchange/weld-log/find-layout';
import type { OpenedLog } from '@/jobs/weld-log/open-log';
import { progressOf } from '@/lib/watch-job';
import { Button } from '@/ui/button';
import { Notice } from '@/ui/notice';
import { Progress } from '@/ui/progress';
import { ScrollBody } from '@/ui/scroll-body';
import { Text } from '@/ui/text';

import { CodePageNotice } from './code-page-notice';
import { ColumnMapping } from './column-mapping';
import { LogQuestions } from './log-questions';
import { OtherColumns } from './other-columns';
import { PlanDetails } from './plan-details';
import { PlanStatuses } from './plan-statuses';
import { PlanSummary } from './plan-summary';
import { useLogDraft } from './use-log-draft';
import type { Done } from '../selection/bulk-screen';

interface Props {
  projectId: Id;
  log: OpenedLog;
  onCodePage(encoding: string): void;
  onDone(done: Done | null): void;
}

/** It keeps the progress in its own state, since re-rendering the preview goes through every row. */
function Importing({ ref }: { ref: Ref<(fraction: number) => void> }): ReactElement {
  const [fraction, setFraction] = useState(0);
  useImperativeHandle(ref, () => setFraction, []);
  return <Progress label="Importing" fraction={fraction} />;
}

export function LogPreview({ projectId, log, onCodePage, onDone }: Props): ReactElement {
  const store = useStore();
  const draft = useLogDraft(log);
  const { layout, choices, reading, plan, openQuestions, isBehind, failure } = draft;
  const [running, setRunning] = useState<AbortController>();
  const bar = useRef<(fraction: number) => void>(null);
  useEffect(() => () => running?.abort(), [running]);
  const hasWork = plan.added.length + plan.changed.length > 0;
  const statusChanges = plan.changed.filter(
    ({ current, status }) => current?.statusId !== status.statusId,
  ).length;
  // Statuses come first unless they depend on questions. Fixed at mount, so no answer moves under a
  // finger.
  const [asksFirst] = useState(openQuestions > 0 || !hasIdColumn(layout));

  async function runImport(signal: AbortSignal): Promise<void> {
    const onProgress = (fraction: number): void => bar.current?.(fraction);

    if (reading.welds.length > 0) {
      const columns = layout.isCorrected ? layout.columns : undefined;
      const mapping = { columns, meanings: choices.meanings };
      await saveMapping(store, headingsKey(layout.header), mapping);
    }
    const { added, changed, undo } = await importLog(
      store,
      projectId,
      { plan, fileName: log.fileName },
      progressOf({ signal, onProgress }),
    );
    const message = joinParts(
      added > 0 && `${countOf(added, 'weld')} added`,
      changed > 0 && `${countOf(changed, 'weld')} changed`,
    );
    onDone(message ? { message, what: 'import', undo } : null);
  }

  const finish = useAction(async () => {
    const controller = new AbortController();
    setRunning(controller);
    await runImport(controller.signal)
      .catch((error: unknown) => {
        if (!controller.signal.aborted) throw error;
      })
      .finally(() => setRunning(undefined));
  });

  const actions = running ? (
    <>
      <Importing ref={bar} />
      <Button label="Cancel" onPress={() => running.abort()} />
    </>
  ) : (
    <>
      <Notice kind="error" message={failure} />
      {openQuestions + statusChanges > 0 && (
        <Text role="status" variant="label">
          {openQuestions > 0
            ? `${countOf(openQuestions, 'question')} to answer first`
            : `${countOf(statusChanges, 'status', 'statuses')} will change`}
        </Text>
      )}
      <Button
        kind="main"
        label={hasWork || openQuestions > 0 ? 'Import' : 'Close'}
        disabled={openQuestions > 0 || isBehind}
        isBusy={isBehind && !failure}
        onPress={finish}
      />
    </>
  );
  const codePageNotice = (
    <CodePageNotice samples={layout.table.codePages ?? []} onChoose={onCodePage} />
  );
  return (
    <ScrollBody actions={actions}>
      {hasIdColumn(layout) ? (
        <>
          {!asksFirst && <PlanStatuses draft={draft} />}
          <LogQuestions draft={draft} dispositions={log.dispositions} />
          {asksFirst && <PlanStatuses draft={draft} />}
          {codePageNotice}
          <OtherColumns layout={layout} setKept={draft.setKept} />
          <PlanSummary draft={draft} log={log} />
          <PlanDetails draft={draft} />
        </>
      ) : (
        <>
          {codePageNotice}
          <Notice
            kind="error"
            message={`${NO_ID_COLUMN} If this is one, choose that column below.`}
          />
        </>
      )}
      <ColumnMapping draft={draft} log={log} />
    </ScrollBody>
  );
}
