import { router, useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';

import { useDraftInput } from '@/app-kit/drafts/use-draft';
import { FormDate, FormText } from '@/app-kit/forms/form-fields';
import { FormScreen } from '@/app-kit/forms/form-screen';
import { SuggestedText } from '@/app-kit/forms/suggested-text';
import { asFormText, useCheckedForm } from '@/app-kit/forms/use-checked-form';
import { AbsentScreen } from '@/app-kit/navigation/absent-screen';
import { useStore } from '@/app-kit/queries/store-context';
import { useReadOnce } from '@/app-kit/queries/use-read';
import { createNotice, updateNotice } from '@/data/commands/notices/notices';
import { getNoticeOffers, type NoticeOffers } from '@/data/queries/notices/notice-form';
import { getNotice } from '@/data/queries/notices/notices';
import type { Store } from '@/data/store';
import { NOTICE_LABELS, noticeName, type Notice } from '@/domain/notices/notice';
import { noticeInput, type NoticeInput } from '@/domain/notices/notice-input';
import type { Id } from '@/domain/records';
import { startingWelds, startingWords } from '@/domain/reports/notice-findings';
import { toMinute } from '@/lib/dates';
import { Notice as Message } from '@/ui/notice';

import { newNoticeScreen } from './start-notice';
import { ToldFields } from './told-fields';
import { WeldsField } from './welds-field';

const TEXT_KEYS = [
  'addressee',
  'responsibleParty',
  'description',
  'requirement',
  'toldWhom',
  'toldHow',
  'responseDue',
] as const;

export function NewNoticeScreen(): ReactElement {
  const { projectId } = useLocalSearchParams<{ projectId: Id }>();
  const request = newNoticeScreen.useInput();
  const resumedIds = useDraftInput<Id[]>();
  const weldIds = request?.input ?? resumedIds ?? [];
  const offers = useReadOnce(getNoticeOffers, projectId, weldIds);
  if (!offers) return <AbsentScreen noun="notice" record={offers} />;
  const welds = startingWelds(offers.given);
  return (
    <NoticeForm
      offers={offers}
      screenInput={weldIds}
      start={{
        ...startingWords(welds),
        weldIds: welds.map(({ id }) => id),
        addressee: offers.usualAddressee,
      }}
      onSave={(values, store) => createNotice(store, projectId, values)}
      onSaved={(id) => {
        request?.finish(id);
        router.replace(`/notices/${id}`);
      }}
    />
  );
}

export function EditNoticeScreen(): ReactElement {
  const notice = useReadOnce(getNotice, useLocalSearchParams<{ noticeId: Id }>().noticeId);
  return notice ? <EditedNotice notice={notice} /> : <AbsentScreen noun="notice" record={notice} />;
}

function EditedNotice({ notice }: { notice: Notice }): ReactElement {
  const weldIds = notice.welds.flatMap(({ id, sortOrder }) => (sortOrder === null ? [] : id));
  const offers = useReadOnce(getNoticeOffers, notice.projectId, weldIds, notice.id);
  if (!offers) return <AbsentScreen noun="notice" record={offers} />;
  return (
    <NoticeForm
      {...{ offers, notice }}
      start={{ weldIds }}
      onSave={(values, store) => updateNotice(store, notice.id, values)}
    />
  );
}

interface Props<Result> {
  offers: NoticeOffers;
  notice?: Notice;
  screenInput?: readonly Id[];
  start: Partial<NoticeInput> & Pick<NoticeInput, 'weldIds'>;
  onSave: (values: NoticeInput, store: Store) => Promise<Result>;
  onSaved?: (result: Result) => void;
}

function NoticeForm<Result>({ offers, notice, start, ...saving }: Props<Result>): ReactElement {
  const store = useStore();
  const form = useCheckedForm(noticeInput, {
    ...asFormText(notice, TEXT_KEYS),
    toldAt: notice?.toldAt ?? toMinute(store.now()),
    ...start,
  });
  return (
    <FormScreen
      title={notice ? 'Edit notice' : 'New notice'}
      subtitle={notice ? noticeName(notice) : 'Nonconformance notice'}
      form={form}
      {...saving}
    >
      <Message
        message={notice?.issued && 'This notice has been issued, so a change leaves an amendment.'}
      />
      <WeldsField offers={offers} />
      <FormText name="description" label={NOTICE_LABELS.description} multiline />
      <FormText
        name="requirement"
        label={NOTICE_LABELS.requirement}
        hint="The clause, drawing note or size that applies."
        multiline
      />
      <SuggestedText
        name="addressee"
        label={NOTICE_LABELS.addressee}
        suggestions={offers.addressees}
      />
      <ToldFields suggestions={offers.peopleTold} />
      <FormDate name="responseDue" label={NOTICE_LABELS.responseDue} />
      <FormText
        name="responsibleParty"
        label={NOTICE_LABELS.responsibleParty}
        hint="If that is not the addressee."
      />
    </FormScreen>
  );
}
