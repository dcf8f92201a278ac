import { router, useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';

import { FormText } from '@/app-kit/forms/form-fields';
import { FormScreen } from '@/app-kit/forms/form-screen';
import { useCheckedForm } from '@/app-kit/forms/use-checked-form';
import { useLabels } from '@/app-kit/labels/labels';
import { AbsentScreen } from '@/app-kit/navigation/absent-screen';
import { savePickList } from '@/data/commands/labels/pick-lists';
import { pickListInput } from '@/domain/labels/pick-list-input';
import { isPickList, PICK_LISTS, type PickList } from '@/domain/labels/pick-lists';
import { Button } from '@/ui/button';
import { ListRow } from '@/ui/list-row';
import { Screen } from '@/ui/screen';
import { ScrollBody } from '@/ui/scroll-body';

export function PickListsScreen(): ReactElement {
  const lists = useLabels().pickLists;
  return (
    <Screen title="Pick-lists">
      <ScrollBody isPadded={false}>
        {Object.keys(PICK_LISTS)
          .filter(isPickList)
          .map((list) => (
            <ListRow
              key={list}
              title={PICK_LISTS[list].name}
              detail={lists[list].join(', ')}
              onPress={() => router.navigate(`/settings/pick-lists/${list}`)}
            />
          ))}
      </ScrollBody>
    </Screen>
  );
}

export function PickListScreen(): ReactElement {
  const { list } = useLocalSearchParams<{ list: string }>();
  const lists = useLabels().pickLists;
  if (!isPickList(list)) return <AbsentScreen noun="list" record={null} />;
  return <PickListForm list={list} words={lists[list]} />;
}

function PickListForm({ list, words }: { list: PickList; words: string[] }): ReactElement {
  const form = useCheckedForm(pickListInput, { words: words.join('\n') });
  const usual = PICK_LISTS[list];
  return (
    <FormScreen
      title={usual.name}
      form={form}
      onSave={(values, store) => savePickList(store, list, values)}
    >
      <FormText
        name="words"
        label="Words, one to a line"
        hint="Offered as chips, in this order. Records keep the words they were saved with."
        multiline
        autoCorrect={false}
        style={TALL}
      />
      <Button
        label="Use the original list"
        onPress={() => form.setValue('words', usual.words.join('\n'), { shouldDirty: true })}
      />
    </FormScreen>
  );
}

const TALL = { minHeight: 280 };
