import { router, useLocalSearchParams } from 'expo-router';
import Plus from 'lucide-react-native/icons/plus';
import Radiation from 'lucide-react-native/icons/radiation';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { useRead } from '@/app-kit/queries/use-read';
import { useToday } from '@/app-kit/queries/use-today';
import { listRequests, type ListedRequest } from '@/data/queries/requests/requests';
import type { Id } from '@/domain/records';
import { countOf, joinParts } from '@/domain/records/wording';
import { awaitedText, requestName } from '@/domain/requests/request';
import { dayOf, formatDate } from '@/lib/dates';
import { ActionBar } from '@/ui/action-bar';
import { BarLayout } from '@/ui/bar-layout';
import { Button } from '@/ui/button';
import { EmptyState } from '@/ui/empty-state';
import { layout } from '@/ui/layout';
import { ListRow } from '@/ui/list-row';
import { LongList } from '@/ui/long-list';
import { Screen } from '@/ui/screen';
import { Text } from '@/ui/text';

const isOpen = ({ awaitedIds }: ListedRequest): boolean => awaitedIds.length > 0;

function RequestRow({ request }: { request: ListedRequest }): ReactElement {
  const { id, number, addressee, neededBy, createdAt, awaitedIds, weldCount } = request;
  const today = useToday();
  return (
    <ListRow
      title={requestName(request)}
      detail={joinParts(
        number ? formatDate(dayOf(createdAt)) : 'Not sent yet',
        addressee,
        !isOpen(request) && `${countOf(weldCount, 'weld')}, none awaited`,
      )}
      onPress={() => router.navigate(`/requests/${id}`)}
    >
      {isOpen(request) && <Text variant="label">{awaitedText(awaitedIds.length, weldCount)}</Text>}
      {isOpen(request) && neededBy !== null && neededBy < today && (
        <Text variant="label" tone="warning">{`Overdue since ${formatDate(neededBy)}`}</Text>
      )}
    </ListRow>
  );
}

export function RequestsScreen(): ReactElement {
  const { projectId } = useLocalSearchParams<{ projectId: Id }>();
  const requests = useRead(listRequests, projectId);
  const bar = (
    <ActionBar>
      <Button
        kind="main"
        icon={Plus}
        label="New request"
        onPress={() => router.navigate(`/projects/${projectId}/new-request`)}
      />
    </ActionBar>
  );
  return (
    <Screen title="NDE requests">
      <BarLayout bar={bar}>
        <View style={[layout.fill, layout.column]}>
          {requests && (
            <LongList
              data={[...requests.filter(isOpen), ...requests.filter((each) => !isOpen(each))]}
              keyExtractor={({ id }) => id}
              maintainVisibleContentPosition={{ disabled: true }}
              ListEmptyComponent={
                <EmptyState
                  icon={Radiation}
                  title="No requests yet"
                  advice="Send the NDE crew the welds that await a test, with maps. Then enter all their results on one screen."
                />
              }
              renderItem={({ item }) => <RequestRow request={item} />}
            />
          )}
        </View>
      </BarLayout>
    </Screen>
  );
}
