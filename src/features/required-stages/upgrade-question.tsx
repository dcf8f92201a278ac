import { useIsFocused } from 'expo-router';
import { useState, type ReactElement } from 'react';

import { saveProjectStages } from '@/data/commands/required-stages';
import { countAwaiting } from '@/data/queries/filtered-welds';
import { previewProjectStages } from '@/data/statuses/status-previews';
import type { Project } from '@/domain/records';
import type { ProjectStages } from '@/domain/statuses/required-stages';
import { DEFAULT_STAGE, isSameStage } from '@/domain/statuses/stages';
import { NO_FILTER } from '@/domain/weld-filter';
import { countOf } from '@/domain/wording';
import { Button } from '@/ui/button';
import { Sheet } from '@/ui/sheet';
import { Text } from '@/ui/text';

import { StatusChangeList } from '../statuses/status-change-list';
import { useStore } from '../store/store-context';
import { useAction } from '../store/use-action';
import { useReadOnce } from '../store/use-read';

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
    // First, since iOS could not show a failure over this modal.
    onClose();
    return saveProjectStages(store, id, stages);
  });
  if (!previews || !awaiting) return null;

  const changes = previews.flatMap((preview) => preview.changes);
  const count = awaiting.find(({ stage }) => isVisual(stage))?.count ?? 0;
  return (
    <Sheet visible title="Is VT required of every weld?" onClose={onClose}>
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
    </Sheet>
  );
}
