import HardDriveDownload from 'lucide-react-native/icons/hard-drive-download';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useRead } from '@/app-kit/queries/use-read';
import { getBackupState } from '@/data/queries/projects/backups';
import { backupWords } from '@/domain/backup/backup';
import type { Id } from '@/domain/records';
import { Button } from '@/ui/button';
import { IconButton } from '@/ui/icon-button';
import { layout } from '@/ui/layout';
import { Notice } from '@/ui/notice';
import { Text } from '@/ui/text';
import { color } from '@/ui/tokens';

import { useBackUp } from './use-back-up';

/** For the project's header. A dot says that there is work which no backup holds. */
export function BackUpButton({ projectId }: { projectId: Id }): ReactElement {
  const state = useRead(getBackupState, projectId);
  return (
    <View>
      <IconButton label="Back up project" icon={HardDriveDownload} onPress={useBackUp(projectId)} />
      {state?.isBehind && <View style={styles.dot} />}
    </View>
  );
}

/** When the project was last backed up, as a reminder while there is work that no backup holds. */
export function BackupLine({ projectId }: { projectId: Id }): ReactElement | null {
  const state = useRead(getBackupState, projectId);
  const backUp = useBackUp(projectId);
  if (!state) return null;
  const words = backupWords(state);
  return (
    <View style={layout.padded}>
      {state.isBehind ? (
        <Notice
          kind="warning"
          message={`${words}. This device may hold the only copy of that work.`}
        >
          <Button label="Make a backup" onPress={backUp} />
        </Notice>
      ) : (
        <Notice message={`${words}.`} />
      )}
    </View>
  );
}

export function BackupReminder({ projectId }: { projectId: Id }): ReactElement | null {
  const state = useRead(getBackupState, projectId);
  return state?.isBehind ? (
    <Text variant="label" tone="warning">
      {backupWords(state)}
    </Text>
  ) : null;
}

const styles = StyleSheet.create({
  dot: {
    position: 'absolute',
    top: 9,
    right: 7,
    width: 14,
    height: 14,
    borderRadius: 7,
    borderWidth: 2,
    borderColor: color.paper,
    backgroundColor: color.warning,
    pointerEvents: 'none',
  },
});
