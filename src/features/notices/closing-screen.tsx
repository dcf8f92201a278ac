import { router, useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { useController, useFormContext } from 'react-hook-form';

import { FormText } from '@/app-kit/forms/form-fields';
import { FormScreen } from '@/app-kit/forms/form-screen';
import { useCheckedForm } from '@/app-kit/forms/use-checked-form';
import { AbsentScreen } from '@/app-kit/navigation/absent-screen';
import { useRead } from '@/app-kit/queries/use-read';
import { useToday } from '@/app-kit/queries/use-today';
import { closeNotice } from '@/data/commands/notices/closing';
import { getNotice } from '@/data/queries/notices/notices';
import { getProjectInspector } from '@/data/queries/projects/inspectors';
import { expiryWarning } from '@/domain/inspectors/certificate';
import { noticeName, openWeldNames, type Notice } from '@/domain/notices/notice';
import { closingInput, type ClosingInput } from '@/domain/notices/notice-input';
import type { Id, Inspector } from '@/domain/records';
import { formatDate } from '@/lib/dates';
import { goBack } from '@/ui/header';
import { Section } from '@/ui/layout';
import { Notice as Message } from '@/ui/notice';
import { Screen } from '@/ui/screen';

import { NoticeWelds } from './notice-welds';
import { WhoIsInspectingCard } from '../inspectors/who-is-inspecting-card';
import { SignatureField } from '../signatures/signature-field';

export function ClosingScreen(): ReactElement {
  // Live, since a weld can be opened and inspected from this form.
  const notice = useRead(getNotice, useLocalSearchParams<{ noticeId: Id }>().noticeId);
  return notice ? (
    <WithInspector notice={notice} />
  ) : (
    <AbsentScreen noun="notice" record={notice} />
  );
}

function WithInspector({ notice }: { notice: Notice }): ReactElement {
  const inspector = useRead(getProjectInspector, notice.projectId);
  if (!inspector) return <AbsentScreen noun="notice" />;
  return inspector.isUnconfirmed ? (
    <Screen title="Close notice" subtitle={noticeName(notice)}>
      <WhoIsInspectingCard projectId={notice.projectId} onLater={goBack} />
    </Screen>
  ) : (
    <ClosingForm {...{ notice, inspector }} />
  );
}

function ClosingForm({
  notice,
  inspector,
}: {
  notice: Notice;
  inspector: Inspector;
}): ReactElement {
  const { from } = useLocalSearchParams<{ from?: string }>();
  const today = useToday();
  const form = useCheckedForm(closingInput, {
    remarks: '',
    inspectorId: inspector.id,
    signaturePath: inspector.signaturePath,
  });
  const stillOpen = openWeldNames(notice.welds, 4);
  return (
    <FormScreen
      title="Close notice"
      subtitle={noticeName(notice)}
      form={form}
      onSave={(values, store) => closeNotice(store, notice.id, values)}
      // It ends on the notice, where the closing can be sent.
      onSaved={from === 'weld' ? () => router.replace(`/notices/${notice.id}`) : undefined}
    >
      <Message
        kind="warning"
        message={
          stillOpen &&
          `There is still an open item on ${stillOpen}. Closing the notice does not close it, and the paper will say so.`
        }
      />
      <Message kind="warning" message={expiryWarning(inspector, today)} />
      <FormText
        name="remarks"
        label="Closing remarks"
        hint={stillOpen ? 'Say why you close it.' : 'What you verified.'}
        multiline
      />
      <ClosingSignature
        inspector={inspector}
        hint={`Dated today, ${formatDate(today)}. With none, the paper has a line for a pen.`}
      />
      <Section title="Welds">
        <NoticeWelds welds={notice.welds} />
      </Section>
    </FormScreen>
  );
}

function ClosingSignature({
  inspector,
  hint,
}: {
  inspector: Inspector;
  hint: string;
}): ReactElement {
  const form = useFormContext<ClosingInput>();
  const { field, fieldState } = useController<ClosingInput, 'signaturePath'>({
    name: 'signaturePath',
  });
  return (
    <SignatureField
      label={`Signature of ${inspector.name}`}
      hint={hint}
      error={fieldState.error?.message}
      path={field.value}
      onChange={(path) => {
        // A resumed draft may hold the ID of the project's earlier inspector.
        form.setValue('inspectorId', inspector.id);
        field.onChange(path);
      }}
    />
  );
}
