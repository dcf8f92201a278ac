import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';

import { drawingNameOf, getWeldDetail } from '@/data/queries/weld-detail';
import type { Id } from '@/domain/records';
import { goBack } from '@/ui/header';
import { Screen } from '@/ui/screen';

import { AbsentScreen } from '../shell/absent-screen';
import { useRead } from '../store/use-read';
import { EditWeldButton, WeldRecord } from './weld-record';

export function WeldScreen(): ReactElement {
  const { weldId } = useLocalSearchParams<{ weldId: Id }>();
  const detail = useRead(getWeldDetail, weldId);
  if (!detail) return <AbsentScreen noun="weld" record={detail} />;
  const { weld } = detail;
  return (
    <Screen
      title={`Weld ${weld.code}`}
      subtitle={drawingNameOf(detail)}
      actions={<EditWeldButton weld={weld} />}
    >
      <WeldRecord detail={detail} onDeleted={goBack} />
    </Screen>
  );
}
