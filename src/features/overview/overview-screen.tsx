import { router, useLocalSearchParams } from 'expo-router';
import MapPin from 'lucide-react-native/icons/map-pin';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useAction } from '@/app-kit/actions/use-action';
import { StatusTally } from '@/app-kit/labels/status-tally';
import { useStatuses } from '@/app-kit/labels/use-statuses';
import { useStore } from '@/app-kit/queries/store-context';
import { useRead } from '@/app-kit/queries/use-read';
import { useToday } from '@/app-kit/queries/use-today';
import { listDrawings } from '@/data/queries/drawings/drawings';
import { getWorkLeft, tallyByDrawing, tallyByWelder } from '@/data/queries/overview/overview';
import { listFirstRejects } from '@/data/queries/sampling/first-rejects';
import { listShortfalls } from '@/data/queries/sampling/sampling';
import type { Notice } from '@/domain/notices/notice';
import type { Id } from '@/domain/records';
import { countOf } from '@/domain/records/wording';
import { ActionBar } from '@/ui/action-bar';
import { BarLayout } from '@/ui/bar-layout';
import { Button } from '@/ui/button';
import { IconButton } from '@/ui/icon-button';
import { layout, Row, Section } from '@/ui/layout';
import { ListRow } from '@/ui/list-row';
import { LongList } from '@/ui/long-list';
import { Screen } from '@/ui/screen';
import { StatusDot } from '@/ui/status-dot';
import { Text } from '@/ui/text';
import { space } from '@/ui/tokens';

import { openAwaitingMap } from './open-awaiting-map';
import { overviewLines } from './overview-lines';
import { openQueue } from '../drawings/open-queue';
import { NoticeRow } from '../notices/notice-row';
import { openWeldList } from '../weld-list/weld-list-screen';

export function OverviewScreen(): ReactElement {
  const { projectId } = useLocalSearchParams<{ projectId: Id }>();
  const store = useStore();
  const today = useToday();
  const work = useRead(getWorkLeft, projectId, today);
  const drawings = useRead(listDrawings, projectId);
  const byDrawing = useRead(tallyByDrawing, projectId);
  const byWelder = useRead(tallyByWelder, projectId);
  const firstRejects = useRead(listFirstRejects, projectId);
  const shortfalls = useRead(listShortfalls, projectId);
  const statuses = useStatuses();
  const showOnMap = useAction((stage: string) => openAwaitingMap(store, projectId, stage));
  const isRead = work && drawings && byDrawing && byWelder && shortfalls !== undefined;

  const openSampling = (): void => router.navigate(`/projects/${projectId}/sampling`);
  const mapButton = (stage: string | undefined): ReactElement | undefined =>
    stage && drawings?.length ? (
      <IconButton
        icon={MapPin}
        label={`Map of welds awaiting ${stage}`}
        onPress={() => showOnMap(stage)}
      />
    ) : undefined;

  const bar = (
    <ActionBar>
      <Row style={layout.even}>
        <Button
          label="Required stages"
          onPress={() => router.navigate(`/projects/${projectId}/required-stages`)}
          style={layout.fill}
        />
        {shortfalls && <Button label="Sampling" onPress={openSampling} style={layout.fill} />}
      </Row>
    </ActionBar>
  );
  return (
    <Screen title="What is left to do">
      <BarLayout bar={bar}>
        {isRead && (
          <View style={[layout.fill, layout.column]}>
            <LongList
              data={overviewLines({
                work,
                today,
                drawings,
                byDrawing,
                byWelder,
                firstRejects,
                shortfalls,
                lines: statuses.lines,
              })}
              ListHeaderComponent={<UnclosedNotices projectId={projectId} notices={work.notices} />}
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
                    action={mapButton(line.filter.awaiting)}
                    onPress={() =>
                      line.isShortfall
                        ? openSampling()
                        : line.placeOn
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
      </BarLayout>
    </Screen>
  );
}

const MOST_NOTICES = 4;

function UnclosedNotices({
  projectId,
  notices,
}: {
  projectId: Id;
  notices: readonly Notice[];
}): ReactElement | null {
  if (notices.length === 0) return null;
  return (
    <>
      <View style={styles.heading}>
        <Section title="Notices" />
      </View>
      {notices.slice(0, MOST_NOTICES).map((notice) => (
        <NoticeRow key={notice.id} notice={notice} />
      ))}
      {notices.length > MOST_NOTICES && (
        <ListRow
          title={countOf(notices.length - MOST_NOTICES, 'more notice')}
          onPress={() => router.navigate(`/projects/${projectId}/notices`)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({ heading: { paddingHorizontal: space.l, paddingTop: space.l } });
