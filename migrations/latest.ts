// Written by `npm run migration`, for src/data/schema/type-checks.ts.
import type snapshot from './meta/0003_snapshot.json';

export type MigratedTables = typeof snapshot.tables;
