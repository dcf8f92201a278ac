import { readFile } from 'node:fs/promises';

import type { SampleFile } from '@/data/sample/sample-files';
import { createSampleProject } from '@/data/sample/sample-project';
import type { Store } from '@/data/store';

export const readSampleFile = async (name: SampleFile) =>
  new Uint8Array(await readFile(`assets/sample/${name}`));

/** What “Open sample project” makes. Returns the project's ID. */
export const addSampleProject = (store: Store) => createSampleProject(store, readSampleFile);
