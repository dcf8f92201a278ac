import { router, useLocalSearchParams } from 'expo-router';
import Trash from 'lucide-react-native/icons/trash';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { useAction } from '@/app-kit/actions/use-action';
import { useStore } from '@/app-kit/queries/store-context';
import { useRead } from '@/app-kit/queries/use-read';
import { removeReportFile } from '@/data/commands/reports/issue-report';
import { listIssuedReports, type Report } from '@/data/queries/reports/reports';
import type { Id } from '@/domain/records';
import { fileSize } from '@/domain/records/wording';
import { paperName, numberAndIssue } from '@/domain/reports/report-series';
import { confirm } from '@/ui/ask';
import { IconButton } from '@/ui/icon-button';
import { layout } from '@/ui/layout';
import { ListRow } from '@/ui/list-row';
import { LongList } from '@/ui/long-list';
import { Screen } from '@/ui/screen';
import { Text } from '@/ui/text';

import { reportSizeText, reportState } from './report-words';

export function IssuedReportsScreen(): ReactElement {
  const store = useStore();
  const reports = useRead(listIssuedReports, useLocalSearchParams<{ projectId: Id }>().projectId);
  const removeFile = useAction(async (report: Report) => {
    const isSure = await confirm(
      `Remove the file of report ${numberAndIssue(report)}?`,
      `This frees ${fileSize(report.byteCount)}. The report stays in this list, but cannot be opened or shared again.`,
      'Remove file',
    );
    if (isSure) await removeReportFile(store, report.id);
  });
  return (
    <Screen title="Issued reports">
      <View style={[layout.fill, layout.column]}>
        <LongList
          data={reports}
          renderItem={({ item: report }) => (
            <ListRow
              title={paperName(report)}
              detail={report.title}
              onPress={() => router.navigate(`/reports/${report.id}`)}
              action={
                report.pdfPath && (
                  <IconButton
                    label={`Remove the file of report ${numberAndIssue(report)}`}
                    icon={Trash}
                    onPress={() => removeFile(report)}
                  />
                )
              }
            >
              <Text variant="small" tone="textMuted">
                {`${reportState(report)}\n${reportSizeText(report)}`}
              </Text>
            </ListRow>
          )}
        />
      </View>
    </Screen>
  );
}
