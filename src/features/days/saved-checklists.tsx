import Trash from 'lucide-react-native/icons/trash';
import { useState, type ReactElement } from 'react';

import { useAction } from '@/app-kit/actions/use-action';
import { useStore } from '@/app-kit/queries/store-context';
import { useRead } from '@/app-kit/queries/use-read';
import { deleteChecklist, saveChecklist } from '@/data/commands/days/saved-words';
import { listSavedChecklists } from '@/data/queries/days/saved-words';
import { isBlankCheck, withQuestions } from '@/domain/days/checklist';
import { checklistInput, type CheckInput } from '@/domain/days/day-input';
import { nameKey } from '@/domain/labels/labels';
import { confirm } from '@/ui/ask';
import { Button } from '@/ui/button';
import { IconButton } from '@/ui/icon-button';
import { layout, Row } from '@/ui/layout';
import { TextField } from '@/ui/text-field';
import { toast } from '@/ui/toast';

interface Props {
  checks: readonly CheckInput[];
  onUse: (checks: CheckInput[]) => void;
}

const DAYS_KEEP_THEIRS = 'Days that use it keep their questions.';

/** Keeps the day's questions for later jobs, and offers the checklists that were kept. */
export function SavedChecklists({ checks, onUse }: Props): ReactElement {
  const store = useStore();
  const saved = useRead(listSavedChecklists) ?? [];
  const [name, setName] = useState('');
  const [error, setError] = useState<string>();
  const asked = checks.filter((check) => !isBlankCheck(check));

  const keep = useAction(async () => {
    const same = saved.find((each) => nameKey(each.name) === nameKey(name));
    const input = { name: same?.name ?? name, questions: asked.map(({ question }) => question) };
    const fault = checklistInput.safeParse(input).error?.issues[0]?.message;
    setError(fault);
    if (fault) return;
    if (same && !(await confirm(`Replace “${same.name}”?`, DAYS_KEEP_THEIRS, 'Replace'))) return;
    await saveChecklist(store, input);
    setName('');
    toast('Checklist kept for later jobs.');
  });
  const remove = useAction(async (which: string) => {
    if (await confirm(`Delete “${which}”?`, DAYS_KEEP_THEIRS, 'Delete'))
      await deleteChecklist(store, which);
  });

  return (
    <>
      {asked.length > 0 && (
        <>
          <TextField label="Checklist name" value={name} error={error} onChangeText={setName} />
          <Button label="Keep checklist for later" onPress={keep} />
        </>
      )}
      {saved.map((each) => (
        <Row key={each.name}>
          <Button
            label={`Use ${each.name}`}
            onPress={() => onUse(withQuestions(asked, each.questions, store.newId))}
            style={layout.fill}
          />
          <IconButton
            label={`Delete ${each.name}`}
            icon={Trash}
            tone="danger"
            onPress={() => remove(each.name)}
          />
        </Row>
      ))}
    </>
  );
}
