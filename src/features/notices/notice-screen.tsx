import { router, useLocalSearchParams } from 'expo-router';
import FileText from 'lucide-react-native/icons/file-text';
import Pencil from 'lucide-react-native/icons/pencil';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useAction } from '@/app-kit/actions/use-action';
import { AbsentScreen } from '@/app-kit/navigation/absent-screen';
import { useStore } from '@/app-kit/queries/store-context';
import { useRead } from '@/app-kit/queries/use-read';
import { useToday } from '@/app-kit/queries/use-today';
import { deleteDraftNotice } from '@/data/commands/notices/notices';
import { getNotice } from '@/data/queries/notices/notices';
import { listIssues } from '@/data/queries/reports/issues';
import { expiryWarning } from '@/domain/inspectors/certificate';
import {
  closingWarning,
  isReadyToClose,
  noticeName,
  stateText,
  type Notice,
} from '@/domain/notices/notice';
import type { Id } from '@/domain/records';
import { joinParts } from '@/domain/records/wording';
import { formatInstant } from '@/lib/dates';
import { confirm } from '@/ui/ask';
import { Button } from '@/ui/button';
import { goBack } from '@/ui/header';
import { IconButton } from '@/ui/icon-button';
import { layout, Section } from '@/ui/layout';
import { ListRow } from '@/ui/list-row';
import { Notice as Message } from '@/ui/notice';
import { Screen } from '@/ui/screen';
import { ScrollBody } from '@/ui/scroll-body';
import { Text } from '@/ui/text';
import { space } from '@/ui/tokens';

import { CloseNoticeButton, NoticeRecord } from './notice-record';
import { PaperSizeChoice } from '../reports/layout-choices';
import { SignatureChoice } from '../reports/signature-choice';
import { usePaper } from '../reports/use-paper';
import { usePaperChoices } from '../reports/use-paper-choices';

export function NoticeScreen(): ReactElement {
  const notice = useRead(getNotice, useLocalSearchParams<{ noticeId: Id }>().noticeId);
  return notice ? <ShownNotice notice={notice} /> : <AbsentScreen noun="notice" record={notice} />;
}

function ShownNotice({ notice }: { notice: Notice }): ReactElement {
  const { id, projectId, issued, closing } = notice;
  const store = useStore();
  const today = useToday();
  const paper = usePaper(projectId);
  const setup = usePaperChoices(projectId);
  const issues = useRead(listIssues, id);
  const remove = useAction(async () => {
    if (!(await confirm('Delete this draft?', 'Its welds and their entries stay.', 'Delete')))
      return;
    await deleteDraftNotice(store, id);
    goBack();
  });
  if (!setup || !issues) return <AbsentScreen noun="notice" />;
  const { inspector, choosing } = setup;

  const bar = (
    <>
      <Message kind="error" message={paper.failure} />
      <Text variant="small" tone="textMuted" numberOfLines={2}>
        {joinParts(
          issued && (closing ? 'New issue, with the closing' : 'New issue'),
          choosing.choices.signature ? `Signed by ${inspector.name}` : 'Unsigned',
        )}
      </Text>
      <Button
        kind="main"
        icon={FileText}
        label="Generate"
        onPress={() =>
          paper.generate({ ...choosing.choices, preset: { kind: 'notice', recordId: id } })
        }
      />
    </>
  );
  return (
    <Screen
      title={noticeName(notice)}
      subtitle={stateText(notice, today)}
      actions={
        !closing &&
        !paper.view && (
          <IconButton
            label="Edit notice"
            icon={Pencil}
            onPress={() => router.navigate(`/notices/${id}/edit`)}
          />
        )
      }
    >
      {paper.view ?? (
        <ScrollBody actions={bar}>
          {!issued && (
            <Message message="To issue and number this notice, tap Generate, then Share or Print." />
          )}
          {isReadyToClose(notice) && (
            <Message message="Its welds have no open item now.">
              <CloseNoticeButton notice={notice} />
            </Message>
          )}
          <Message kind="warning" message={closingWarning(notice)} />
          <Message kind="warning" message={expiryWarning(inspector, today)} />
          <NoticeRecord notice={notice} />
          {issued && (
            <Section title="Issued">
              <View style={styles.rows}>
                {issues.map((each) => (
                  <ListRow
                    key={each.id}
                    title={`Issue ${each.issue}`}
                    detail={formatInstant(each.issuedAt)}
                    onPress={() => router.navigate(`/reports/${each.id}`)}
                  />
                ))}
              </View>
            </Section>
          )}
          <Section title={issued ? 'Next issue' : 'Signature and paper'}>
            <SignatureChoice {...setup} noun="notice" />
            <PaperSizeChoice choosing={choosing} />
          </Section>
          {!issued && (
            <Button kind="danger" label="Delete draft" onPress={remove} style={layout.apart} />
          )}
        </ScrollBody>
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({ rows: { marginHorizontal: -space.l, marginTop: -space.m } });
