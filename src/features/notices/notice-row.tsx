import { router } from 'expo-router';
import type { ReactElement } from 'react';

import { useToday } from '@/app-kit/queries/use-today';
import {
  isReadyToClose,
  noticeName,
  stateText,
  weldNames,
  type Notice,
} from '@/domain/notices/notice';
import { joinParts } from '@/domain/records/wording';
import { ListRow } from '@/ui/list-row';
import { Text } from '@/ui/text';

export function NoticeRow({ notice }: { notice: Notice }): ReactElement {
  const today = useToday();
  const state = isReadyToClose(notice) ? 'Open, with no open item left' : stateText(notice, today);
  return (
    <ListRow
      aria-label={`${noticeName(notice)}, ${state}`}
      title={noticeName(notice)}
      detail={joinParts(weldNames(notice.welds, 3), notice.description.replace(/\s+/g, ' '))}
      onPress={() => router.navigate(`/notices/${notice.id}`)}
    >
      <Text variant="label">{state}</Text>
    </ListRow>
  );
}
