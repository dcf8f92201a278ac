import type { Project } from '../records';
import { listSearch } from '../welds/search-list';

export const searchProjects = listSearch<Project>(
  ({ name, client, site, jobNumber, permitNumber }) => [
    name,
    client,
    site,
    jobNumber,
    permitNumber,
  ],
);
