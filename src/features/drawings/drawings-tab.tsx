import DraftingCompass from 'lucide-react-native/icons/drafting-compass';
import type { ReactElement } from 'react';
import { FlatList } from 'react-native';

import { listDrawings } from '@/data/queries/drawings';
import type { Project } from '@/domain/records';
import { ActionBar } from '@/ui/action-bar';
import { EmptyState } from '@/ui/empty-state';
import { layout } from '@/ui/layout';

import { OverviewLink } from '../overview/overview-link';
import { useRead } from '../store/use-read';
import { DrawingRow } from './drawing-row';
import { ImportAction } from './import-action';

/** The drawing register. */
export function DrawingsTab({ project }: { project: Project }): ReactElement {
  const drawings = useRead(listDrawings, project.id);
  return (
    <>
      <FlatList
        data={drawings}
        renderItem={({ item }) => <DrawingRow drawing={item} />}
        style={layout.fill}
        contentContainerStyle={layout.column}
        ListHeaderComponent={<OverviewLink projectId={project.id} />}
        ListEmptyComponent={
          drawings && (
            <EmptyState
              icon={DraftingCompass}
              title="No drawings yet"
              advice="Import a page of a PDF, a picture, or a photo of a paper print. Then pin the welds on it."
            />
          )
        }
      />
      <ActionBar>
        <ImportAction projectId={project.id} />
      </ActionBar>
    </>
  );
}
