import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { showFailure, useAction } from '@/app-kit/actions/use-action';
import { useLabels } from '@/app-kit/labels/labels';
import { useStore } from '@/app-kit/queries/store-context';
import type { WeldDetail } from '@/data/queries/weld-detail';
import { usualKind } from '@/domain/entries/history';
import { savesInOneTap } from '@/domain/entries/one-tap';
import type { Disposition, Id, Weld } from '@/domain/records';
import { nextSequence } from '@/domain/statuses/entry-order';
import { isCutOut, openStatusIds } from '@/domain/statuses/fixed-statuses';
import { forecast } from '@/domain/statuses/forecast';
import { isSameStage } from '@/domain/welds/stages';
import { toMinute } from '@/lib/dates';
import { Button } from '@/ui/button';
import { layout, Row, Stack } from '@/ui/layout';
import { space } from '@/ui/tokens';
import { useStableCallback } from '@/ui/use-stable-callback';

import { LastFinding } from './last-finding';
import type { QuickResult, QuickResults } from './quick-results';
import { StagePicker } from './stage-picker';
import { useLatestResults } from './use-quick-results';
import { DispositionButton } from '../entries/disposition-button';
import { openEntryForm, openNoteForm } from '../entries/open-entry-form';

/** As much of a weld as the map already holds. */
export type CardWeld = Pick<Weld, 'id' | 'code' | 'statusId' | 'stages'>;

export interface WeldCardProps {
  projectId: Id;
  weld: CardWeld;
  /** Undefined until it has been read, a moment after the weld shows. */
  detail: WeldDetail | undefined;
  stage: string;
  results: QuickResults;
}

/** Whether the quick result is still the last thing that happened to the weld. */
function isStillLast(
  result: QuickResult,
  { weld, detail }: Pick<WeldCardProps, 'weld' | 'detail'>,
): boolean {
  if (result.state === 'saving' || result.summary) return true;
  if (result.state === 'failed')
    return JSON.stringify(weld.stages) === JSON.stringify(result.stagesBefore);
  if (!detail) return false;
  const { entries, byHand } = detail.history;
  const entry = entries.find(({ id }) => id === result.entryId);
  return entry?.editedAt === null && entry.sequence + 1 === nextSequence(entries, byHand);
}

/** The first part of Weld detail: the weld's status, and a button for each disposition. */
export function WeldCard({ projectId, weld, detail, stage, results }: WeldCardProps): ReactElement {
  const store = useStore();
  const { statuses } = useLabels();
  const last = useLatestResults(results)[weld.id];
  const result = last && isStillLast(last, { weld, detail }) ? last : undefined;
  const isReinspection = detail
    ? usualKind(stage, detail.history.entries) === 'reinspection'
    : weld.stages.some((each) => each.statusId && isSameStage(each.stage, stage));

  async function record(disposition: Disposition): Promise<void> {
    if (result?.state === 'saved' && result.name === `${stage} ${disposition.name}`) return;
    const read = detail && { weld: { ...detail.weld, ...detail.history }, rules: detail.rules };
    const draft = {
      method: stage,
      statusId: disposition.statusId,
      performedAt: toMinute(store.now()),
      closes: [],
    };
    if (!savesInOneTap(draft, weld, openStatusIds(statuses.all), read))
      return openEntryForm(weld.id, { dispositionId: disposition.id });
    await results.record(weld, stage, disposition, read && forecast(draft, read.weld, read.rules));
  }

  const onRecord = useStableCallback((chosen: Disposition) => record(chosen).catch(showFailure));
  const undo = useAction(() => results.undo(weld.id));

  return (
    <Stack gap="s">
      <LastFinding weld={weld} detail={detail} result={result} onUndo={undo} />
      {!isCutOut(weld) && <RecordButtons stage={stage} onRecord={onRecord} />}
      <Row style={[layout.even, layout.stackedIfLarge]}>
        <StagePicker projectId={projectId} stage={stage} inUse={weld.stages} />
        <Button
          label={isReinspection ? 'Add reinspection' : 'Add inspection'}
          onPress={() => openEntryForm(weld.id)}
          style={styles.inspect}
        />
        <Button label="Add note" onPress={() => openNoteForm(weld.id)} style={styles.note} />
      </Row>
    </Stack>
  );
}

interface ButtonsProps {
  stage: string;
  onRecord: (disposition: Disposition) => void;
}

/** The same for every weld, so they are not drawn again from one to the next. */
function RecordButtons({ stage, onRecord }: ButtonsProps): ReactElement {
  const { dispositions } = useLabels();
  return (
    <Row style={[layout.wrap, layout.even]}>
      {dispositions
        .filter(({ isHidden }) => !isHidden)
        .map((disposition) => (
          <DispositionButton
            key={disposition.id}
            name={disposition.name}
            statusId={disposition.statusId}
            stage={stage}
            onPress={() => onRecord(disposition)}
          />
        ))}
    </Row>
  );
}

const styles = StyleSheet.create({
  inspect: { flexGrow: 1, flexShrink: 1, paddingHorizontal: space.xs, paddingVertical: 0 },
  note: { paddingHorizontal: space.s },
});
