import Printer from 'lucide-react-native/icons/printer';
import Share from 'lucide-react-native/icons/share';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useAction } from '@/app-kit/actions/use-action';
import { outgoingFile } from '@/app-kit/files/outgoing-file';
import { useStore } from '@/app-kit/queries/store-context';
import { issueReport } from '@/data/commands/reports/issue-report';
import type { Report } from '@/data/queries/reports/reports';
import type { StoredPath } from '@/domain/records';
import { joinParts } from '@/domain/records/wording';
import { paperName, SERIES } from '@/domain/reports/report-series';
import { sharing } from '@/platform/sharing';
import { ActionBar } from '@/ui/action-bar';
import { BarLayout } from '@/ui/bar-layout';
import { Button } from '@/ui/button';
import { BarText } from '@/ui/large-text';
import { layout, Row } from '@/ui/layout';
import { Text } from '@/ui/text';
import { size, space } from '@/ui/tokens';
import { useIsShort } from '@/ui/use-is-short';

import { reportSizeText, reportContent, reportState } from './report-words';
import { PdfPreview } from '../pdf-preview/pdf-preview';

interface Props {
  report: Report;
  path: StoredPath;
  /** Beside the report's name. */
  action?: ReactNode;
  onIssued?: () => void;
}

export function ReportPreview({ report, path, action, onIssued }: Props): ReactElement {
  const store = useStore();
  const send = useAction(async (way: 'share' | 'print') => {
    // A file that cannot be opened cannot be sent, and then nothing is issued.
    const file = await outgoingFile(store.files, path, 'application/pdf');
    await issueReport(store, report.id).catch((error: unknown) => {
      file.link.release();
      throw error;
    });
    onIssued?.();
    await sharing[way](file);
  });
  const isShort = useIsShort();
  const summary = (
    <BarText>
      <Row style={[layout.column, !isShort && styles.summary]}>
        <View style={layout.fill}>
          <Text variant="label">{paperName(report)}</Text>
          <Text variant="small" tone="textMuted">
            {joinParts(!report.issuedAt && 'Draft', reportSizeText(report))}
          </Text>
        </View>
        {action}
      </Row>
    </BarText>
  );
  const bar = (
    <ActionBar>
      {isShort && summary}
      <Text variant="small" tone="textMuted">
        {report.issuedAt
          ? joinParts(reportState(report), reportContent(report))
          : `${reportContent(report)}. Sharing or printing issues this ${SERIES[report.series].noun.toLowerCase()}.`}
      </Text>
      <Row style={layout.even}>
        <Button icon={Printer} label="Print" onPress={() => send('print')} style={layout.fill} />
        <Button
          kind="main"
          icon={Share}
          label="Share"
          onPress={() => send('share')}
          style={layout.fill}
        />
      </Row>
    </ActionBar>
  );
  return (
    <BarLayout bar={bar}>
      {!isShort && summary}
      <PdfPreview path={path} />
    </BarLayout>
  );
}

const styles = StyleSheet.create({
  summary: { minHeight: size.target, paddingLeft: space.l, paddingRight: space.xs },
});
