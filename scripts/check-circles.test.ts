import { spawnSync } from 'node:child_process';
import { mkdirSync, mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { dirname, join, resolve } from 'node:path';

const FILES = {
  'tsconfig.json': JSON.stringify({ compilerOptions: { paths: { '@/*': ['./src/*'] } } }),
  'src/types/a.ts': "import type { B } from './b';",
  'src/types/b.ts': "export type { A } from '@/types/a';",
  'src/left/one/a.ts': "import '@/right/one/a';",
  'src/left/two/a.ts': '',
  'src/right/one/a.ts': '',
  'src/right/two/a.ts': "void import('@/left/two/a');",
  'src/twins/a.ts': "import './b';",
  'src/twins/b.ts': '',
  'src/twins/b.web.ts': "import './a';",
  'src/sound/a.ts': "import './b'; import './c';",
  'src/sound/b.ts': "import './c';",
  'src/sound/c.ts': '',
};

test('circles through subfolders, types and a browser’s twin are refused, and nothing else', () => {
  const cwd = mkdtempSync(join(tmpdir(), 'weld-circles-'));
  for (const [path, text] of Object.entries(FILES)) {
    mkdirSync(dirname(join(cwd, path)), { recursive: true });
    writeFileSync(join(cwd, path), text);
  }
  const script = resolve('scripts/check-circles.mjs');
  const { status, stderr } = spawnSync(process.execPath, [script], { cwd, encoding: 'utf8' });
  rmSync(cwd, { recursive: true });
  expect(stderr.match(/^Circle: .*/gm)?.sort()).toEqual([
    'Circle: src/left → src/right → src/left',
    'Circle: src/twins/a.ts → src/twins/b.web.ts → src/twins/a.ts',
    'Circle: src/types/a.ts → src/types/b.ts → src/types/a.ts',
  ]);
  expect(status).toBe(1);
});
