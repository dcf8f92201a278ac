import { useIsFocused } from 'expo-router';
import { useState, type ReactElement } from 'react';

import { useAction } from '@/app-kit/actions/use-action';
import { StatusChangeList } from '@/app-kit/labels/status-change-list';
import { useStore } from '@/app-kit/queries/store-context';
import { useReadOnce } from '@/app-kit/queries/use-read';
import { saveProjectStages } from '@/data/commands/statuses/required-stages';
import { previewProjectStages } from '@/data/queries/statuses/status-previews';
import { countAwaiting } from '@/data/queries/welds/filtered-welds';
import type { Project } from '@/domain/records';
import { countOf } from '@/domain/records/wording';
import type { ProjectStages } from '@/domain/welds/required-stages';
import { DEFAULT_STAGE, isSameStage } from '@/domain/welds/stages';
import { NO_FILTER } from '@/domain/welds/weld-filter';
import { Button } from '@/ui/button';
import { BottomModal } from '@/ui/modal';
import { Text } from '@/ui/text';

const isVisual = (stage: string): boolean => isSameStage(stage, DEFAULT_STAGE);

/** For a project with `asksRequiredStages`. It waits while a resumed form is in front. */
export function UpgradeQuestion({ project }: { project: Project }): ReactElement | null {
  const [isClosed, setClosed] = useState(false);
  if (!useIsFocused() || isClosed) return null;
  return <Question project={project} onClose={() => setClosed(true)} />;
}

function Question({
  project,
  onClose,
}: {
  project: Project;
  onClose: () => void;
}): ReactElement | null {
  const store = useStore();
  const { id, requiredStages, stageRules } = project;
  const without = {
    requiredStages: requiredStages.filter((stage) => !isVisual(stage)),
    stageRules,
  };
  const previews = useReadOnce(previewProjectStages, id, without);
  const awaiting = useReadOnce(countAwaiting, id, NO_FILTER);
  const answer = useAction((stages: ProjectStages) => {
    // Close first, since iOS cannot show a failure over this modal.
    onClose();
    return saveProjectStages(store, id, stages);
  });
  if (!previews || !awaiting) return null;

  const changes = previews.flatMap((preview) => preview.changes);
  const count = awaiting.find(({ stage }) => isVisual(stage))?.count ?? 0;
  return (
    <BottomModal visible title="Is VT required of every weld?" onClose={onClose}>
      <Text>
        A weld now awaits each required stage. This project has results from a weld log, which may
        not list VT. You can change your answer under Project options.
      </Text>
      <Text variant="strong">
        If it is, the statuses stay as shown, with {countOf(count, 'weld')} awaiting VT.
      </Text>
      <Button label="Require VT" onPress={() => answer(project)} />
      <Text variant="strong">
        If it is not, {changes.length > 0 ? 'these statuses change:' : 'no status changes.'}
      </Text>
      {changes.length > 0 && <StatusChangeList changes={changes} />}
      <Button label="Do not require VT" onPress={() => answer(without)} />
      <Button kind="quiet" label="Decide later" onPress={onClose} />
    </BottomModal>
  );
}
