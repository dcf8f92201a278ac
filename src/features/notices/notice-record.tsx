import { router } from 'expo-router';
import type { ReactElement } from 'react';

import { useAction } from '@/app-kit/actions/use-action';
import { useStore } from '@/app-kit/queries/store-context';
import { reopenNotice } from '@/data/commands/notices/closing';
import {
  hasResponse,
  isOpen,
  isReadyToClose,
  NOTICE_LABELS,
  toldText,
  type Notice,
} from '@/domain/notices/notice';
import { formatDate } from '@/lib/dates';
import { confirm } from '@/ui/ask';
import { Button } from '@/ui/button';
import { Section } from '@/ui/layout';
import { Text } from '@/ui/text';
import { TitleBlock } from '@/ui/title-block';

import { NoticeWelds } from './notice-welds';
import { SignatureView } from '../signatures/signature-view';

export function CloseNoticeButton({ notice }: { notice: Notice }): ReactElement {
  return (
    <Button label="Close notice" onPress={() => router.navigate(`/notices/${notice.id}/close`)} />
  );
}

/** What the notice says, in the order in which it happens. */
export function NoticeRecord({ notice }: { notice: Notice }): ReactElement {
  const store = useStore();
  const { id, closing, closingSignaturePath, responseDue, respondedOn } = notice;
  const reopen = useAction(async () => {
    const warning =
      'Its closing and that signature are withdrawn. If a paper has shown it as closed, this leaves an amendment.';
    if (await confirm('Reopen this notice?', warning, 'Reopen')) await reopenNotice(store, id);
  });
  return (
    <>
      <Text selectable>{notice.description}</Text>
      <TitleBlock
        facts={[
          [NOTICE_LABELS.requirement, notice.requirement],
          [NOTICE_LABELS.responseDue, responseDue && formatDate(responseDue)],
          [NOTICE_LABELS.addressee, notice.addressee],
          [NOTICE_LABELS.responsibleParty, notice.responsibleParty],
          [NOTICE_LABELS.toldWhom, toldText(notice)],
        ]}
      />
      <Section title="Welds">
        <NoticeWelds welds={notice.welds} />
      </Section>
      {(isOpen(notice) || hasResponse(notice)) && (
        <Section title={NOTICE_LABELS.response}>
          {notice.response ? <Text selectable>{notice.response}</Text> : null}
          <TitleBlock
            facts={[
              [NOTICE_LABELS.correctiveAction, notice.correctiveAction],
              [NOTICE_LABELS.respondedBy, notice.respondedBy],
              [NOTICE_LABELS.respondedOn, respondedOn && formatDate(respondedOn)],
              [NOTICE_LABELS.disposition, notice.disposition],
            ]}
          />
          {!closing && (
            <Button
              label={hasResponse(notice) ? 'Edit response' : 'Record response'}
              onPress={() => router.navigate(`/notices/${id}/response`)}
            />
          )}
        </Section>
      )}
      {isOpen(notice) && !isReadyToClose(notice) && <CloseNoticeButton notice={notice} />}
      {closing && (
        <Section title="Closing">
          <TitleBlock
            facts={[
              ['Closed by', closing.inspectorName],
              ['Closed on', formatDate(closing.closedOn)],
              ['Closing remarks', closing.remarks],
            ]}
          />
          {closingSignaturePath && <SignatureView path={closingSignaturePath} />}
          <Button label="Reopen notice" onPress={reopen} />
        </Section>
      )}
    </>
  );
}
