import { useDeferredValue, useState, type ReactElement } from 'react';

import type { ProjectSummary } from '@/data/queries/projects/projects';
import { searchProjects } from '@/domain/projects/search-projects';
import { countOf } from '@/domain/records/wording';
import { EmptyState } from '@/ui/empty-state';
import { Fold } from '@/ui/fold';
import { SearchField } from '@/ui/search-field';

import { ProjectCard } from './project-card';

const FEWEST_TO_SEARCH = 4;

const cardsOf = (projects: readonly ProjectSummary[]): ReactElement[] =>
  projects.map((project) => <ProjectCard key={project.id} project={project} />);

/** Archived projects are folded away at the end, but a search finds them among the rest. */
export function ProjectList({ projects }: { projects: ProjectSummary[] }): ReactElement {
  const [typed, setTyped] = useState('');
  const search = useDeferredValue(typed.trim());
  const archived = projects.filter(({ isArchived }) => isArchived);
  const shown = search
    ? searchProjects(projects, search)
    : projects.filter(({ isArchived }) => !isArchived);
  return (
    <>
      {(projects.length >= FEWEST_TO_SEARCH || typed !== '') && (
        <SearchField placeholder="Name, client, site, job…" value={typed} onChange={setTyped} />
      )}
      {cardsOf(shown)}
      {search !== '' && shown.length === 0 && (
        <EmptyState
          title="No project matches"
          advice="Try a part of its name, client, site or job number."
        />
      )}
      {search === '' && archived.length > 0 && (
        <Fold title="Archived" summary={countOf(archived.length, 'project')}>
          {cardsOf(archived)}
        </Fold>
      )}
    </>
  );
}
