import { useLocalSearchParams } from 'expo-router';
import Plus from 'lucide-react-native/icons/plus';
import X from 'lucide-react-native/icons/x';
import type { ReactElement } from 'react';
import { useFieldArray } from 'react-hook-form';

import { FormDate, FormText } from '@/app-kit/forms/form-fields';
import { FormScreen } from '@/app-kit/forms/form-screen';
import { useCheckedForm } from '@/app-kit/forms/use-checked-form';
import { AbsentScreen } from '@/app-kit/navigation/absent-screen';
import { useStore } from '@/app-kit/queries/store-context';
import { useReadOnce } from '@/app-kit/queries/use-read';
import { correctCutOut, cutOutWeld } from '@/data/commands/welds/cut-out';
import { getWeld, listReplacements, suggestWeldId } from '@/data/queries/welds/welds';
import type { Id, Weld } from '@/domain/records';
import { cutOutInput } from '@/domain/welds/cut-out-input';
import { nextWeldId } from '@/domain/welds/weld-ids';
import { dayOf } from '@/lib/dates';
import { Button } from '@/ui/button';
import { layout, Row, Section } from '@/ui/layout';
import { Text } from '@/ui/text';

import { LinkedWeldsField } from './linked-welds-field';

export function CutOutScreen(): ReactElement {
  const { weldId } = useLocalSearchParams<{ weldId: Id }>();
  const weld = useReadOnce(getWeld, weldId);
  return weld ? <WithNextId weld={weld} /> : <AbsentScreen noun="weld" record={weld} />;
}

function WithNextId({ weld }: { weld: Weld }): ReactElement {
  const nextId = useReadOnce(suggestWeldId, weld.projectId, weld.drawingId);
  const linked = useReadOnce(listReplacements, weld.id);
  if (!nextId || !linked) return <AbsentScreen noun="weld" />;
  return <CutOutForm weld={weld} nextId={nextId} linkedIds={linked.map(({ id }) => id)} />;
}

interface Props {
  weld: Weld;
  nextId: string;
  linkedIds: Id[];
}

function CutOutForm({ weld, nextId, linkedIds }: Props): ReactElement {
  const store = useStore();
  const isNew = weld.cutOutOn === null;
  const form = useCheckedForm(cutOutInput, {
    cutOutOn: weld.cutOutOn ?? dayOf(store.now()),
    replacements: isNew ? [{ code: nextId }] : [],
    linkedIds,
  });
  const { fields, append, remove } = useFieldArray({ control: form.control, name: 'replacements' });

  function addReplacement(): void {
    const typed = form.getValues('replacements').flatMap(({ code }) => code || []);
    const last = typed.at(-1);
    append({ code: last ? nextWeldId(last, typed) : nextId });
  }

  return (
    <FormScreen
      title={isNew ? 'Cut out and replace' : 'Edit cut-out'}
      subtitle={`Weld ${weld.code}`}
      form={form}
      onSave={(values, store) => (isNew ? cutOutWeld : correctCutOut)(store, weld.id, values)}
    >
      <Text>
        Weld {weld.code} stays in the records and the report with its whole history. A new weld
        starts at its place on the map, linked to it.
      </Text>
      <FormDate name="cutOutOn" label="Cut out on" />
      <Section title="Replaced by">
        {!isNew && <LinkedWeldsField weld={weld} />}
        {fields.map(({ id }, index) => (
          <FormText
            key={id}
            name={`replacements.${index}.code`}
            label={`New weld ${index + 1}`}
            isCode
          />
        ))}
        <Row style={layout.wrap}>
          <Button icon={Plus} label="Add a new weld" onPress={addReplacement} />
          {fields.length > 0 && (
            <Button
              kind="quiet"
              icon={X}
              label="Remove last"
              onPress={() => remove(fields.length - 1)}
            />
          )}
        </Row>
        {isNew && <LinkedWeldsField weld={weld} />}
      </Section>
    </FormScreen>
  );
}
