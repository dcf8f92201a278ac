import { router, useLocalSearchParams } from 'expo-router';
import Pencil from 'lucide-react-native/icons/pencil';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AbsentScreen } from '@/app-kit/navigation/absent-screen';
import { useRead } from '@/app-kit/queries/use-read';
import { useUndoOffer } from '@/app-kit/undo/undo-offer';
import { listIssues } from '@/data/queries/reports/issues';
import { getRequestDetail, type RequestDetail } from '@/data/queries/requests/request-detail';
import type { Id } from '@/domain/records';
import { requestChoices } from '@/domain/reports/report';
import { numberAndIssue } from '@/domain/reports/report-series';
import { awaitedText, REQUEST_LABELS, requestName } from '@/domain/requests/request';
import { formatDate, formatInstant } from '@/lib/dates';
import { Button } from '@/ui/button';
import { useIsDeferred } from '@/ui/deferred';
import { IconButton } from '@/ui/icon-button';
import { layout, Row, Section } from '@/ui/layout';
import { ListRow } from '@/ui/list-row';
import { Notice } from '@/ui/notice';
import { Screen } from '@/ui/screen';
import { ScrollBody } from '@/ui/scroll-body';
import { Text } from '@/ui/text';
import { TitleBlock } from '@/ui/title-block';
import { space } from '@/ui/tokens';

import { RequestLineRow } from './request-line-row';
import { SignatureChoice } from '../reports/signature-choice';
import { usePaper } from '../reports/use-paper';
import { usePaperChoices } from '../reports/use-paper-choices';
import { Paged } from '../weld-log/paged';

/** About how many rows fit a phone. */
const IN_SIGHT = 7;

export function RequestScreen(): ReactElement {
  const request = useRead(getRequestDetail, useLocalSearchParams<{ requestId: Id }>().requestId);
  if (!request) return <AbsentScreen noun="request" record={request} />;
  return <Request request={request} />;
}

function Request({ request }: { request: RequestDetail }): ReactElement {
  const { id, projectId, number, neededBy, lines } = request;
  const issues = useRead(listIssues, id) ?? [];
  const paper = usePaper(projectId);
  const setup = usePaperChoices(projectId);
  const isWhole = useIsDeferred();
  const undo = useUndoOffer(projectId);
  const awaited = lines.filter(({ state }) => state === 'awaited').length;
  const canGenerate = setup && awaited > 0;
  const takesResults = lines.some(({ result }) => !result);

  const actions = (undo.line || takesResults) && (
    <>
      <Notice kind="error" message={paper.failure} />
      {undo.line}
      {canGenerate && !number && (
        <Text variant="small" tone="textMuted">
          {setup.choosing.choices.signature ? `Signed by ${setup.inspector.name}` : 'Unsigned'}
        </Text>
      )}
      {takesResults && (
        <Row style={layout.even}>
          <Button
            kind={number || awaited === 0 ? 'main' : 'plain'}
            label="Enter results"
            onPress={() => router.navigate(`/requests/${id}/results`)}
            style={layout.fill}
          />
          {canGenerate && (
            <Button
              kind={number ? 'plain' : 'main'}
              label={number ? 'Generate again' : 'Generate'}
              onPress={() => paper.generate({ ...setup.choosing.choices, ...requestChoices(id) })}
              style={layout.fill}
            />
          )}
        </Row>
      )}
    </>
  );

  return (
    <Screen
      title={number ? requestName(request) : `${request.method} request`}
      subtitle={awaitedText(awaited, lines.length)}
      actions={
        !paper.view && (
          <IconButton
            label="Edit request"
            icon={Pencil}
            onPress={() => router.navigate(`/requests/${id}/edit`)}
          />
        )
      }
    >
      {paper.view ?? (
        <ScrollBody actions={actions}>
          {!number && awaited > 0 && (
            <Notice message="Not sent yet. It gets its number when you share or print its PDF." />
          )}
          <TitleBlock
            facts={[
              [REQUEST_LABELS.addressee, request.addressee],
              [REQUEST_LABELS.neededBy, neededBy && formatDate(neededBy)],
              [REQUEST_LABELS.instructions, request.instructions],
            ]}
          />
          <Section title="Welds">
            <View style={styles.rows}>
              <Paged items={isWhole ? lines : lines.slice(0, IN_SIGHT)} first={20}>
                {(line) => <RequestLineRow line={line} />}
              </Paged>
            </View>
            {lines.length === 0 && <Text tone="textMuted">Its welds have been deleted.</Text>}
          </Section>
          {issues.length > 0 && (
            <Section title="Issued">
              <View style={styles.rows}>
                {issues.map((issue) => (
                  <ListRow
                    key={issue.id}
                    title={numberAndIssue(issue)}
                    detail={formatInstant(issue.issuedAt)}
                    onPress={() => router.navigate(`/reports/${issue.id}`)}
                  />
                ))}
              </View>
            </Section>
          )}
          {isWhole && canGenerate && (
            <Section title="Signature">
              <SignatureChoice {...setup} />
            </Section>
          )}
        </ScrollBody>
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({ rows: { marginHorizontal: -space.l, marginTop: -space.m } });
