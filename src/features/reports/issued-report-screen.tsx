import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';

import { AbsentScreen } from '@/app-kit/navigation/absent-screen';
import { useRead } from '@/app-kit/queries/use-read';
import { getIssuedReport } from '@/data/queries/reports/reports';
import type { Id } from '@/domain/records';
import { paperName } from '@/domain/reports/report-series';
import { EmptyState } from '@/ui/empty-state';
import { Screen } from '@/ui/screen';

import { ReportPreview } from './report-preview';
import { reportState } from './report-words';

export function IssuedReportScreen(): ReactElement {
  const report = useRead(getIssuedReport, useLocalSearchParams<{ reportId: Id }>().reportId);
  if (!report) return <AbsentScreen noun="report" record={report} />;
  return (
    <Screen title="Issued report" subtitle={report.title}>
      {report.pdfPath ? (
        <ReportPreview report={report} path={report.pdfPath} />
      ) : (
        <EmptyState
          title={`${paperName(report)} has no file here`}
          advice={`${reportState(report)}. Its file was removed, so use the copy that was sent.`}
        />
      )}
    </Screen>
  );
}
