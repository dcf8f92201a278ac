import { execFileSync } from 'node:child_process';
import { copyFileSync } from 'node:fs';

execFileSync(process.execPath, ['node_modules/expo/bin/cli', 'export', '-p', 'web'], {
  stdio: 'inherit',
  env: { ...process.env, EXPO_NO_TELEMETRY: '1', EXPO_OFFLINE: '1' },
});
// SQLite looks beside its worker first.
copyFileSync(
  'node_modules/@sqlite.org/sqlite-wasm/dist/sqlite3.wasm',
  'dist/_expo/static/js/web/sqlite3.wasm',
);
