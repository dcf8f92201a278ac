import { router } from 'expo-router';
import FileWarning from 'lucide-react-native/icons/file-exclamation-point';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { isReadyToClose, noticeName, type Notice } from '@/domain/notices/notice';
import type { Weld } from '@/domain/records';
import { Button } from '@/ui/button';
import { Stack } from '@/ui/layout';
import { color, space } from '@/ui/tokens';

import { NoticeRow } from './notice-row';
import { startNotice } from './start-notice';

export function IssueNoticeButton({ weld }: { weld: Weld }): ReactElement {
  return (
    <Button
      icon={FileWarning}
      label="Issue notice"
      onPress={() => void startNotice(weld.projectId, [weld.id])}
    />
  );
}

/** A weld's notices, each with the offer to close it once its welds have no open item. */
export function WeldNotices({ notices }: { notices: readonly Notice[] }): ReactElement {
  return (
    <>
      {notices.map((notice) => (
        <Stack key={notice.id} gap="s" role="group" aria-label={noticeName(notice)}>
          <View style={styles.row}>
            <NoticeRow notice={notice} />
          </View>
          {isReadyToClose(notice) && (
            <Button
              label="Close notice"
              onPress={() => router.navigate(`/notices/${notice.id}/close?from=weld`)}
            />
          )}
        </Stack>
      ))}
    </>
  );
}

const styles = StyleSheet.create({
  row: { marginHorizontal: -space.l, borderTopWidth: 1, borderColor: color.rule },
});
