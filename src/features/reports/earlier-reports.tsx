import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useRead } from '@/app-kit/queries/use-read';
import { countNotices } from '@/data/queries/notices/notices';
import { countAmendments } from '@/data/queries/reports/amendments';
import { countIssuedReports, type Report } from '@/data/queries/reports/reports';
import type { Id } from '@/domain/records';
import { countOf, joinParts } from '@/domain/records/wording';
import { paperName } from '@/domain/reports/report-series';
import { ListRow } from '@/ui/list-row';
import { Notice } from '@/ui/notice';
import { color, space } from '@/ui/tokens';

import { reportContent, reportState } from './report-words';

interface Props {
  projectId: Id;
  last: Report | null;
  outdated: string | null;
  onOpenLast: () => void;
}

/** Nothing until the project has a report or a notice. */
export function EarlierReports({ projectId, last, outdated, onOpenLast }: Props): ReactElement {
  const amendmentCount = useRead(countAmendments, projectId) ?? 0;
  const issuedCount = useRead(countIssuedReports, projectId) ?? 0;
  const noticeCount = useRead(countNotices, projectId) ?? 0;
  const canOpen = last !== null && last.pdfPath !== null && !outdated;
  return (
    <>
      <Notice message={outdated} />
      {(canOpen || noticeCount > 0 || issuedCount > 0) && (
        <View style={styles.rows}>
          {canOpen && (
            <ListRow
              title="Open last report"
              detail={joinParts(paperName(last), reportState(last), reportContent(last))}
              onPress={onOpenLast}
            />
          )}
          {issuedCount > 0 && (
            <ListRow
              title="Issued reports"
              detail={countOf(issuedCount, 'report')}
              onPress={() => router.navigate(`/projects/${projectId}/reports`)}
            />
          )}
          {noticeCount > 0 && (
            <ListRow
              title="Notices"
              detail={countOf(noticeCount, 'nonconformance notice')}
              onPress={() => router.navigate(`/projects/${projectId}/notices`)}
            />
          )}
          {amendmentCount > 0 && (
            <ListRow
              title="Amendments"
              detail={`${countOf(amendmentCount, 'change')} to what was issued`}
              onPress={() => router.navigate(`/projects/${projectId}/amendments`)}
            />
          )}
        </View>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  rows: { marginHorizontal: -space.l, borderTopWidth: 1, borderColor: color.rule },
});
