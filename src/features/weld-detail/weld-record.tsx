import { router } from 'expo-router';
import MapPin from 'lucide-react-native/icons/map-pin';
import type { ReactElement } from 'react';

import { useAction } from '@/app-kit/actions/use-action';
import { useStore } from '@/app-kit/queries/store-context';
import { useRead } from '@/app-kit/queries/use-read';
import { useToday } from '@/app-kit/queries/use-today';
import { passUndo } from '@/app-kit/undo/undoable';
import { deleteWeld } from '@/data/commands/welds/welds';
import { listWeldNotices } from '@/data/queries/notices/notices';
import type { WeldDetail } from '@/data/queries/weld-detail';
import { undoOfDeleting } from '@/data/restoring/restore-deleted';
import { entriesAndPhotos } from '@/domain/deleted/deletion-extent';
import { drawingReference, inProse } from '@/domain/records/wording';
import { DISCLAIMER } from '@/domain/statuses/fixed-statuses';
import { currentResults, openFollowUps } from '@/domain/statuses/stage-results';
import { fieldsOf, fieldText } from '@/domain/welds/project-fields';
import { formatDate } from '@/lib/dates';
import { confirm } from '@/ui/ask';
import { Button } from '@/ui/button';
import { layout, Section } from '@/ui/layout';
import { Notice } from '@/ui/notice';
import { Text } from '@/ui/text';
import { TitleBlock } from '@/ui/title-block';

import { CutOutButton, Lineage } from './lineage';
import { SetStatusButton } from './set-status-button';
import { Timeline } from './timeline';
import { WeldAmendments } from './weld-amendments';
import { IssueNoticeButton, WeldNotices } from '../notices/weld-notices';
import { WeldPicks } from '../picks/weld-picks';

interface Props {
  detail: WeldDetail;
  onDeleted: () => void;
  isOnMap: boolean;
}

/** Weld detail below its card: the history, then the facts. */
export function WeldRecord({ detail, onDeleted, isOnMap }: Props): ReactElement {
  const store = useStore();
  const { weld, history, drawing, amendments, rules } = detail;
  const today = useToday();
  const notices = useRead(listWeldNotices, weld.id);

  const remove = useAction(async () => {
    const photos = history.entries.flatMap((entry) => entry.photos);
    const held = inProse(entriesAndPhotos(history.entries.length, photos.length));
    const cited = notices?.some(({ issued }) => issued)
      ? ' Its notices stay, and name it as deleted.'
      : '';
    const warning = `It goes${held && `, with ${held},`} to Recently deleted, under Project options.${cited}`;
    if (!(await confirm(`Delete weld ${weld.code}?`, warning, 'Delete'))) return;
    await deleteWeld(store, weld.id);
    const undo = undoOfDeleting(store, 'weld', weld.id);
    passUndo(store, weld.projectId, {
      message: `Weld ${weld.code} deleted.`,
      what: 'deletion',
      undo,
    });
    onDeleted();
  });

  const current = currentResults(history, rules.openStatusIds);
  const isPinned = weld.pinX !== null;
  const lacksNotice =
    rules.openStatusIds.includes(weld.statusId) && notices?.every(({ closing }) => closing);
  return (
    <>
      {detail.sampling && <WeldPicks weld={weld} sampling={detail.sampling} />}
      {lacksNotice && <IssueNoticeButton weld={weld} />}
      {notices && <WeldNotices notices={notices} />}
      {(weld.cutOutOn ? [] : openFollowUps(history.entries, current)).map((due, index) => (
        <Notice
          key={index}
          kind={due < today ? 'warning' : 'info'}
          message={`Follow-up ${due < today ? 'overdue since' : 'due'} ${formatDate(due)}.`}
        />
      ))}
      <Lineage {...detail} />
      <Timeline attachments={detail.attachments} weld={weld} history={history} />
      <WeldAmendments amendments={amendments} />
      <Section title="Facts">
        <TitleBlock
          facts={[
            ...fieldsOf(detail).map(({ key, label }) => [label, fieldText(weld, key)] as const),
            [
              'Drawing',
              drawing
                ? `${drawing.title}\n${drawingReference(drawing)}`.trimEnd()
                : weld.loggedDrawing
                  ? `${weld.loggedDrawing} (not imported yet)`
                  : 'None',
            ],
          ]}
        />
      </Section>
      <Text variant="small" tone="textMuted">
        {DISCLAIMER}
      </Text>
      {drawing && !isOnMap && (isPinned || !weld.cutOutOn) && (isPinned || !weld.cutOutOn) && (
        <Button
          icon={MapPin}
          label={isPinned ? 'Show on map' : 'Place on map'}
          onPress={() =>
            router.push(`/drawings/${drawing.id}?${isPinned ? 'show' : 'place'}=${weld.id}`)
          }
        />
      )}
      {!weld.cutOutOn && <SetStatusButton {...detail} />}
      {notices && !lacksNotice && <IssueNoticeButton weld={weld} />}
      <CutOutButton weld={weld} />
      <Button kind="danger" label="Delete weld" onPress={remove} style={layout.apart} />
    </>
  );
}
