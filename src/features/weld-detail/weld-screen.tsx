import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AbsentScreen } from '@/app-kit/navigation/absent-screen';
import { drawingNameOf } from '@/data/queries/weld-detail';
import type { Id } from '@/domain/records';
import { goBack } from '@/ui/header';
import { Screen } from '@/ui/screen';
import { space } from '@/ui/tokens';

import { EditWeldButton } from './edit-weld-button';
import { StatusLine } from './status-line';
import { useStoredWeld } from './use-stored-weld';
import { WeldDetailBody } from './weld-detail-body';

export function WeldScreen(): ReactElement {
  const { weldId } = useLocalSearchParams<{ weldId: Id }>();
  const card = useStoredWeld(weldId);
  if (!card) return <AbsentScreen noun="weld" record={card} />;
  const { weld, detail } = card;
  return (
    <Screen
      title={`Weld ${weld.code}`}
      subtitle={drawingNameOf(detail)}
      actions={<EditWeldButton weldId={weldId} />}
    >
      <WeldDetailBody {...card} onDeleted={goBack} isOnMap={false}>
        <View style={styles.status}>
          <StatusLine statusId={weld.statusId} />
        </View>
      </WeldDetailBody>
    </Screen>
  );
}

const styles = StyleSheet.create({ status: { paddingTop: space.l, marginBottom: -space.m } });
