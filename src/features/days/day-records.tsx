import Pencil from 'lucide-react-native/icons/pencil';
import type { ReactElement, Ref } from 'react';

import { useAction } from '@/app-kit/actions/use-action';
import { useStore } from '@/app-kit/queries/store-context';
import { useRead } from '@/app-kit/queries/use-read';
import { listOthersDays, type OthersDay } from '@/data/queries/days/days';
import { ANSWER_NAMES, DAY_FIELD_KEYS, DAY_FIELDS } from '@/domain/days/day-record';
import type { Project } from '@/domain/records';
import { joinParts } from '@/domain/records/wording';
import type { CalendarDate } from '@/lib/dates';
import { Button } from '@/ui/button';
import { Field } from '@/ui/field';
import { Fold } from '@/ui/fold';
import { Text } from '@/ui/text';

import { DayForm, type OpenDay } from './day-form';
import { askWhoIsInspecting } from '../inspectors/who-is-inspecting';
import { PhotoStrip } from '../photos/photo-strip';

interface Props {
  project: Project;
  day: CalendarDate;
  ref: Ref<OpenDay>;
  onChange: () => void;
}

/** The user's own record of a day, and under it what other inspectors wrote. */
export function DayRecords({ project, day, ref, onChange }: Props): ReactElement {
  const { id: projectId, inspectorId, asksInspector } = project;
  const store = useStore();
  const others = useRead(listOthersDays, projectId, day);
  const askWho = useAction(() => askWhoIsInspecting(store, projectId));
  return (
    <>
      {asksInspector ? (
        <Button icon={Pencil} label="Write the day’s record" onPress={askWho} />
      ) : (
        <DayForm key={`${day} ${inspectorId}`} {...{ projectId, day, ref, onChange }} />
      )}
      {others?.map((record) => (
        <OthersRecord
          key={record.id}
          record={record}
          isPrinted={record.inspectorId === inspectorId}
        />
      ))}
    </>
  );
}

function OthersRecord({
  record,
  isPrinted,
}: {
  record: OthersDay;
  isPrinted: boolean;
}): ReactElement | null {
  const { inspectorName, checks, photos } = record;
  const lines = [
    ...DAY_FIELD_KEYS.map((key) => ({ label: DAY_FIELDS[key], text: record[key] })),
    ...checks.map(({ question, answer, remark }) => ({
      label: question,
      text: joinParts(answer && ANSWER_NAMES[answer], remark),
    })),
  ].filter(({ text }) => text);
  if (lines.length + photos.length === 0) return null;
  return (
    <Fold
      title={`Record of ${inspectorName}`}
      summary={isPrinted ? 'Printed unsigned' : 'Not printed in your Daily'}
    >
      {lines.map(({ label, text }, index) => (
        <Field key={index} label={label}>
          <Text>{text}</Text>
        </Field>
      ))}
      <PhotoStrip photos={photos} />
    </Fold>
  );
}
