import { useQuery } from '@tanstack/react-query';
import { router } from 'expo-router';
import ListRestart from 'lucide-react-native/icons/list-restart';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useStore } from '@/app-kit/queries/store-context';
import { useRead } from '@/app-kit/queries/use-read';
import { listProjects } from '@/data/queries/projects/projects';
import type { Project } from '@/domain/records';
import { fileSize } from '@/domain/records/wording';
import { Glyph } from '@/ui/glyph';
import { Section } from '@/ui/layout';
import { ListRow } from '@/ui/list-row';
import { Screen } from '@/ui/screen';
import { ScrollBody } from '@/ui/scroll-body';
import { Text } from '@/ui/text';
import { color, space } from '@/ui/tokens';

import { projectBytes } from './project-bytes';
import { UnprotectedNotice } from './unprotected-notice';
import { useFreedBytes } from './use-freed-bytes';

function useSize(key: string, measure: (signal: AbortSignal) => Promise<number>): string {
  const { data, isError } = useQuery({
    queryKey: ['size', key],
    queryFn: ({ signal }) => measure(signal),
  });
  if (data === undefined && !isError) return 'Measuring…';
  return data !== undefined && Number.isFinite(data) ? fileSize(data) : 'Not known';
}

function ProjectRow({ project: { id, name, client } }: { project: Project }): ReactElement {
  const store = useStore();
  const size = useSize(id, (signal) => projectBytes(store, id, signal));
  const freed = useFreedBytes(id);
  return (
    <>
      <ListRow
        title={name}
        detail={client}
        aria-label={`${name}, ${size}`}
        trailing={<Text variant="strong">{size}</Text>}
        // Replaces this screen, which would otherwise measure every project again at each save.
        onPress={() => router.replace(`/projects/${id}`)}
      />
      {freed ? (
        <ListRow
          title="Recently deleted"
          detail={`Emptying it frees ${fileSize(freed)} of ${name}`}
          aria-label={`Recently deleted in ${name}, ${fileSize(freed)}`}
          leading={<Glyph icon={ListRestart} color={color.textMuted} size={24} />}
          onPress={() => router.replace(`/projects/${id}/deleted`)}
        />
      ) : null}
    </>
  );
}

export function StorageScreen(): ReactElement {
  const { files } = useStore();
  const projects = useRead(listProjects);
  const free = useSize('free', files.freeBytes);
  return (
    <Screen title="Storage">
      {projects && (
        <ScrollBody>
          <Section title="Free space">
            <Text variant="title">{free}</Text>
          </Section>
          <Section title="Projects">
            <View style={styles.rows}>
              {projects.map((project) => (
                <ProjectRow key={project.id} project={project} />
              ))}
            </View>
            <Text variant="small" tone="textMuted">
              {projects.length === 0
                ? 'No projects yet. Each will be listed here with its size.'
                : 'Sizes count drawings, photos, attachments and reports, and what is in Recently deleted. To free space, empty that, or back up a finished project and then delete it. The app keeps some room aside, so deleting works even when the device is full.'}{' '}
              Temporary files are cleared each time the app starts.
            </Text>
          </Section>
          {projects.some(({ isSample }) => !isSample) && <UnprotectedNotice />}
        </ScrollBody>
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({ rows: { marginHorizontal: -space.l, marginTop: -space.m } });
