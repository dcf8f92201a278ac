import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { useFormContext } from 'react-hook-form';

import { FormText } from '@/app-kit/forms/form-fields';
import { FormScreen } from '@/app-kit/forms/form-screen';
import { useCheckedForm } from '@/app-kit/forms/use-checked-form';
import { useLabels } from '@/app-kit/labels/labels';
import { AbsentScreen } from '@/app-kit/navigation/absent-screen';
import { useStore } from '@/app-kit/queries/store-context';
import { useReadOnce } from '@/app-kit/queries/use-read';
import { keepResumedUndo } from '@/app-kit/undo/undoable';
import { recordResults } from '@/data/commands/requests/record-results';
import { getRequestDetail, type RequestDetail } from '@/data/queries/requests/request-detail';
import { listTechnicians, type Technician } from '@/data/queries/requests/technicians';
import type { Store } from '@/data/store';
import { ENTRY_FIELDS } from '@/domain/entries/entry-fields';
import type { Id } from '@/domain/records';
import { countOf } from '@/domain/records/wording';
import { requestName } from '@/domain/requests/request';
import { closingsOf } from '@/domain/requests/result-closing';
import { noResult, resultsInput, type ResultsInput } from '@/domain/requests/results-input';
import { toMinute } from '@/lib/dates';
import { Chip, ChipRow } from '@/ui/chip';

import { ResultRows } from './result-rows';
import { ResultsForecast } from './results-forecast';
import { AttachmentsField } from '../attachments/attachments-field';
import { PerformedAtField } from '../entries/performed-at-field';
import { TechnicianFields } from '../entries/technician-fields';

export function ResultsScreen(): ReactElement {
  const request = useReadOnce(
    getRequestDetail,
    useLocalSearchParams<{ requestId: Id }>().requestId,
  );
  if (!request) return <AbsentScreen noun="request" record={request} />;
  return (
    <ResultsForm request={{ ...request, lines: request.lines.filter(({ result }) => !result) }} />
  );
}

/** `request` has only the lines with no result yet. */
function ResultsForm({ request }: { request: RequestDetail }): ReactElement {
  const { id, projectId, lines } = request;
  const store = useStore();
  const { dispositions } = useLabels();
  const form = useCheckedForm<ResultsInput>(resultsInput, {
    reportNumber: '',
    performedAt: toMinute(store.now()),
    technicianName: '',
    technicianCert: '',
    attachments: [],
    results: Object.fromEntries(lines.map(({ weld }) => [weld.id, noResult()])),
  });

  async function save(values: ResultsInput, saver: Store): Promise<void> {
    const basis = { ...request, dispositions, performedAt: values.performedAt };
    const namedIds = closingsOf(values.results, lines, basis).map(({ item }) => item.id);
    const { count, undo } = await recordResults(saver, id, values, namedIds);
    const what = countOf(count, 'result');
    keepResumedUndo(store, projectId, { message: `${what} saved.`, what, undo });
  }

  return (
    <FormScreen
      title="Enter results"
      subtitle={requestName(request)}
      form={form}
      screenInput={lines.map(({ weld }) => weld.id)}
      onSave={save}
      footer={<ResultsForecast request={request} />}
    >
      <FormText name="reportNumber" label={ENTRY_FIELDS.reportNumber.label} isCode />
      <PerformedAtField label="Examined on" />
      <TechnicianFields>
        <KnownTechnicians projectId={projectId} />
      </TechnicianFields>
      <AttachmentsField projectId={projectId} label="The technician’s report" />
      <ResultRows request={request} />
    </FormScreen>
  );
}

function KnownTechnicians({ projectId }: { projectId: Id }): ReactElement | null {
  const known = useReadOnce(listTechnicians, projectId) ?? [];
  const { setValue } = useFormContext<ResultsInput>();
  function choose({ technicianName, technicianCert }: Technician): void {
    setValue('technicianName', technicianName, { shouldDirty: true, shouldValidate: true });
    setValue('technicianCert', technicianCert, { shouldDirty: true });
  }
  if (known.length === 0) return null;
  return (
    <ChipRow>
      {known.map((each) => (
        <Chip key={each.technicianName} label={each.technicianName} onPress={() => choose(each)} />
      ))}
    </ChipRow>
  );
}
