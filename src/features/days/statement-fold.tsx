import Trash from 'lucide-react-native/icons/trash';
import type { ReactElement } from 'react';
import { useController } from 'react-hook-form';
import { View } from 'react-native';

import { useAction } from '@/app-kit/actions/use-action';
import { useStore } from '@/app-kit/queries/store-context';
import { useRead } from '@/app-kit/queries/use-read';
import { deleteStatement, saveStatement } from '@/data/commands/days/saved-words';
import { listSavedStatements } from '@/data/queries/days/saved-words';
import type { DayInput } from '@/domain/days/day-input';
import { DAY_FIELDS } from '@/domain/days/day-record';
import { holdsStatement, toggleStatement, unsavedPart } from '@/domain/days/statements';
import { confirm } from '@/ui/ask';
import { Button } from '@/ui/button';
import { Fold } from '@/ui/fold';
import { IconButton } from '@/ui/icon-button';
import { layout, Row } from '@/ui/layout';
import { TextField } from '@/ui/text-field';
import { Toggle } from '@/ui/toggle';

export function StatementFold(): ReactElement | null {
  const store = useStore();
  const saved = useRead(listSavedStatements);
  const { field, fieldState } = useController<DayInput, 'statement'>({ name: 'statement' });
  const { value, onChange } = field;
  const unsaved = unsavedPart(value, saved ?? []);

  const keep = useAction(() => saveStatement(store, unsaved));
  const remove = useAction(async (words: string) => {
    if (await confirm('Delete this saved statement?', 'Days that use it keep it.', 'Delete'))
      await deleteStatement(store, words);
  });

  if (!saved) return null;
  return (
    <Fold
      title="Closing statements"
      summary={value.trim() ? 'Printed above the signature' : 'None'}
      startsOpen={saved.length > 0 || value !== ''}
      mustOpen={fieldState.invalid}
    >
      {saved.map((words, index) => (
        <Row key={words}>
          <View style={layout.fill}>
            <Toggle
              role="checkbox"
              label={words}
              isOn={holdsStatement(value, words)}
              onChange={() => onChange(toggleStatement(value, words))}
            />
          </View>
          <IconButton
            label={`Delete saved statement ${index + 1}`}
            icon={Trash}
            tone="danger"
            onPress={() => remove(words)}
          />
        </Row>
      ))}
      <TextField
        label={DAY_FIELDS.statement}
        hint="In your own words, above your signature. It never carries over."
        multiline
        value={value}
        error={fieldState.error?.message}
        onChangeText={onChange}
      />
      {unsaved !== '' && <Button label="Keep statement for later" onPress={keep} />}
    </Fold>
  );
}
