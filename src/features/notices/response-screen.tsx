import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';

import { FormDate, FormText } from '@/app-kit/forms/form-fields';
import { FormScreen } from '@/app-kit/forms/form-screen';
import { SuggestedText } from '@/app-kit/forms/suggested-text';
import { asFormText, useCheckedForm } from '@/app-kit/forms/use-checked-form';
import { AbsentScreen } from '@/app-kit/navigation/absent-screen';
import { useReadOnce } from '@/app-kit/queries/use-read';
import { useToday } from '@/app-kit/queries/use-today';
import { recordResponse } from '@/data/commands/notices/notices';
import { getNotice } from '@/data/queries/notices/notices';
import { hasResponse, NOTICE_LABELS, noticeName, type Notice } from '@/domain/notices/notice';
import { responseInput } from '@/domain/notices/notice-input';
import type { Id } from '@/domain/records';

const DISPOSITIONS = ['Repair', 'Rework', 'Replace', 'Use as is'];

export function ResponseScreen(): ReactElement {
  const notice = useReadOnce(getNotice, useLocalSearchParams<{ noticeId: Id }>().noticeId);
  return notice ? <ResponseForm notice={notice} /> : <AbsentScreen noun="notice" record={notice} />;
}

function ResponseForm({ notice }: { notice: Notice }): ReactElement {
  const today = useToday();
  const form = useCheckedForm(responseInput, {
    ...asFormText(notice, ['response', 'respondedBy', 'correctiveAction', 'disposition']),
    respondedOn: hasResponse(notice) ? (notice.respondedOn ?? '') : today,
  });
  const people = [notice.toldWhom, notice.responsibleParty, notice.addressee];
  return (
    <FormScreen
      title="Response"
      subtitle={noticeName(notice)}
      form={form}
      onSave={(values, store) => recordResponse(store, notice.id, values)}
    >
      <FormText name="response" label={NOTICE_LABELS.response} multiline />
      <FormText name="correctiveAction" label={NOTICE_LABELS.correctiveAction} multiline />
      <SuggestedText
        name="disposition"
        label={NOTICE_LABELS.disposition}
        hint="Of the notice. It changes no weld’s status."
        suggestions={DISPOSITIONS}
      />
      <SuggestedText
        name="respondedBy"
        label={NOTICE_LABELS.respondedBy}
        suggestions={people.flatMap((name) => name ?? [])}
      />
      <FormDate name="respondedOn" label={NOTICE_LABELS.respondedOn} />
    </FormScreen>
  );
}
