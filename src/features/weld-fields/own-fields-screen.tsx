import { router, useLocalSearchParams } from 'expo-router';
import Plus from 'lucide-react-native/icons/plus';
import TextCursorInput from 'lucide-react-native/icons/text-cursor-input';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AbsentScreen } from '@/app-kit/navigation/absent-screen';
import { useRead } from '@/app-kit/queries/use-read';
import { getProject } from '@/data/queries/projects/projects';
import { getOwnFieldUses } from '@/data/queries/welds/own-field-uses';
import type { Id, Project } from '@/domain/records';
import { ownKeysOf, type OwnFieldKey } from '@/domain/records/own-fields';
import { countOf, joinParts } from '@/domain/records/wording';
import { fieldLabel } from '@/domain/welds/project-fields';
import { WELD_FACT_NAMES } from '@/domain/welds/weld-facts';
import { Button } from '@/ui/button';
import { EmptyState } from '@/ui/empty-state';
import { Section } from '@/ui/layout';
import { ListRow } from '@/ui/list-row';
import { Screen } from '@/ui/screen';
import { ScrollBody } from '@/ui/scroll-body';
import { Text } from '@/ui/text';
import { space } from '@/ui/tokens';

export function OwnFieldsScreen(): ReactElement {
  const { projectId } = useLocalSearchParams<{ projectId: Id }>();
  const project = useRead(getProject, projectId);
  if (!project) return <AbsentScreen noun="project" record={project} />;
  const keys = ownKeysOf(project.ownFields);
  const add = (): void => router.navigate(`/projects/${projectId}/weld-field`);
  return (
    <Screen title="Weld fields" subtitle={project.name}>
      <ScrollBody actions={<Button kind="main" icon={Plus} label="Add field" onPress={add} />}>
        {keys.length === 0 ? (
          <EmptyState
            icon={TextCursorInput}
            title="No fields of your own"
            advice="Add whatever else this job records of a weld, such as a filler lot or a pipe class. Importing a weld log can add them too."
          />
        ) : (
          <View style={styles.rows}>
            {keys.map((key) => (
              <FieldRow key={key} project={project} field={key} />
            ))}
          </View>
        )}
        <Section title="Built in">
          <Text tone="textMuted">{Object.values(WELD_FACT_NAMES).join(', ')}.</Text>
        </Section>
      </ScrollBody>
    </Screen>
  );
}

function FieldRow({ project, field }: { project: Project; field: OwnFieldKey }): ReactElement {
  const uses = useRead(getOwnFieldUses, project.id, field);
  return (
    <ListRow
      title={fieldLabel(project, field)}
      detail={joinParts(
        project.ownFields[field]?.carriesOver ? 'Carries over' : 'Does not carry over',
        uses && `on ${countOf(uses.weldCount, 'weld')}`,
      )}
      onPress={() => router.navigate(`/projects/${project.id}/weld-field?field=${field}`)}
    />
  );
}

const styles = StyleSheet.create({ rows: { marginHorizontal: -space.l, marginTop: -space.l } });
