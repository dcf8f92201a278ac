import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { StatusTally } from '@/app-kit/labels/status-tally';
import type { ProjectSummary } from '@/data/queries/projects/projects';
import { countOf, joinParts } from '@/domain/records/wording';
import { totalOf } from '@/domain/statuses/tally';
import { dayOf, formatDate } from '@/lib/dates';
import { layout, Row, Stack } from '@/ui/layout';
import { Tag } from '@/ui/tag';
import { Tappable } from '@/ui/tappable';
import { Text } from '@/ui/text';
import { color, size, space } from '@/ui/tokens';

import { BackupReminder } from '../backup/backup-controls';

export function ProjectCard({ project }: { project: ProjectSummary }): ReactElement {
  const welds = countOf(totalOf(project.tally), 'weld');
  const modified = `Modified ${formatDate(dayOf(project.updatedAt))}`;
  const forWhom = joinParts(project.client, project.site);
  return (
    <Tappable
      aria-label={[project.name, project.client, welds, modified].filter(Boolean).join(', ')}
      onPress={() => router.push(`/projects/${project.id}`)}
      style={styles.card}
    >
      <Stack gap="xs" style={layout.padded}>
        <Row style={styles.top}>
          <Text variant="title" numberOfLines={3} style={layout.fill}>
            {project.name}
          </Text>
          {project.isSample && <Tag label="Sample" />}
          {project.isArchived && <Tag label="Archived" />}
        </Row>
        {forWhom !== '' && (
          <Text tone="textMuted" numberOfLines={2}>
            {forWhom}
          </Text>
        )}
        <StatusTally tally={project.tally} />
        <BackupReminder projectId={project.id} />
      </Stack>
      <Row style={styles.foot}>
        <Text variant="label">{welds}</Text>
        <Text variant="small" tone="textMuted">
          {modified}
        </Text>
      </Row>
    </Tappable>
  );
}

const styles = StyleSheet.create({
  card: { borderWidth: size.line, borderColor: color.text },
  top: { alignItems: 'flex-start' },
  foot: {
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    paddingHorizontal: space.l,
    paddingVertical: space.s,
    borderTopWidth: 1,
    borderColor: color.border,
  },
});
