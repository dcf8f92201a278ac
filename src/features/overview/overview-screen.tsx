import { FlashList } from '@shopify/flash-list';
import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { listDrawings } from '@/data/queries/drawings';
import { getWorkLeft, tallyByDrawing, tallyByWelder } from '@/data/queries/overview';
import { dayOf } from '@/domain/dates';
import type { Id } from '@/domain/records';
import { layout, Section } from '@/ui/layout';
import { ListRow } from '@/ui/list-row';
import { Screen } from '@/ui/screen';
import { StatusDot } from '@/ui/status-dot';
import { Text } from '@/ui/text';
import { space } from '@/ui/tokens';

import { openQueue } from '../map/open-queue';
import { StatusTally } from '../statuses/status-tally';
import { useStatuses } from '../statuses/use-statuses';
import { useStore } from '../store/store-context';
import { useRead } from '../store/use-read';
import { openWeldList } from '../welds/weld-list-screen';
import { overviewLines } from './overview-lines';

export function OverviewScreen(): ReactElement {
  const { projectId } = useLocalSearchParams<{ projectId: Id }>();
  const today = dayOf(useStore().now());
  const work = useRead(getWorkLeft, projectId, today);
  const drawings = useRead(listDrawings, projectId);
  const byDrawing = useRead(tallyByDrawing, projectId);
  const byWelder = useRead(tallyByWelder, projectId);
  const statuses = useStatuses();
  const isRead = work && drawings && byDrawing && byWelder;

  return (
    <Screen title="What is left to do">
      {isRead && (
        <View style={[layout.fill, layout.column]}>
          <FlashList
            data={overviewLines({
              work,
              today,
              drawings,
              byDrawing,
              byWelder,
              lines: statuses.lines,
            })}
            getItemType={(line) => typeof line}
            renderItem={({ item: line }) =>
              typeof line === 'string' ? (
                <View style={styles.heading}>
                  <Section title={line} />
                </View>
              ) : (
                <ListRow
                  aria-label={`${line.title}, ${line.count}`}
                  title={line.title}
                  detail={line.detail}
                  leading={line.status && <StatusDot status={line.status} />}
                  trailing={<Text variant="title">{line.count}</Text>}
                  onPress={() =>
                    line.placeOn
                      ? openQueue(line.placeOn)
                      : openWeldList(projectId, line.title, line.filter)
                  }
                >
                  {line.tally && <StatusTally tally={line.tally} />}
                </ListRow>
              )
            }
          />
        </View>
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({ heading: { paddingHorizontal: space.l, paddingTop: space.l } });
