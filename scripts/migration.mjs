// Turns a change in src/data/schema into a migration, then gathers all migrations for the app.
// Arguments go to drizzle-kit: `--name weld_heats`, or `--custom` for SQL written by hand.
import { execFileSync } from 'node:child_process';
import { readdirSync, readFileSync, writeFileSync } from 'node:fs';

const options = [
  '--dialect',
  'sqlite',
  '--schema',
  'src/data/schema/index.ts',
  '--out',
  'migrations',
];
execFileSync(
  process.execPath,
  ['node_modules/drizzle-kit/bin.cjs', 'generate', ...options, ...process.argv.slice(2)],
  { stdio: 'inherit' },
);

const migrations = readdirSync('migrations')
  .filter((name) => name.endsWith('.sql'))
  .sort()
  .map((name) =>
    readFileSync(`migrations/${name}`, 'utf8')
      .split('--> statement-breakpoint')
      .map((statement) =>
        statement
          .replace(/^--.*$/gm, '')
          .replace(/\s+/g, ' ')
          .trim(),
      )
      .filter(Boolean),
  );
writeFileSync('src/data/migrations.json', `${JSON.stringify(migrations, null, 2)}\n`);

const snapshot = readdirSync('migrations/meta')
  .filter((name) => name.endsWith('_snapshot.json'))
  .sort()
  .at(-1);
writeFileSync(
  'migrations/latest.ts',
  `// Written by \`npm run migration\`, for src/data/schema/type-checks.ts.
import type snapshot from './meta/${snapshot}';

export type MigratedTables = typeof snapshot.tables;
`,
);
