import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';

import { getWeld } from '@/data/queries/welds';
import type { Id } from '@/domain/records';
import { goBack } from '@/ui/header';
import { Screen } from '@/ui/screen';

import { AbsentScreen } from '../shell/absent-screen';
import { useRead } from '../store/use-read';
import { EditWeldButton, WeldRecord } from './weld-record';

export function WeldScreen(): ReactElement {
  const { weldId } = useLocalSearchParams<{ weldId: Id }>();
  const weld = useRead(getWeld, weldId);
  if (!weld) return <AbsentScreen noun="weld" record={weld} />;
  return (
    <Screen title={`Weld ${weld.code}`} actions={<EditWeldButton weld={weld} />}>
      <WeldRecord weld={weld} onDeleted={goBack} />
    </Screen>
  );
}
