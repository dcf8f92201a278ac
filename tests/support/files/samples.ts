import { existsSync } from 'node:fs';
import { resolve } from 'node:path';

/** Real files that live beside the checkout. Tests that need them are skipped without them. */
export const samplePath = (name = '') => resolve('../shared/samples', name);

export const hasSamples = existsSync(samplePath());
