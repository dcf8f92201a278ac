import { readFileSync } from 'node:fs';

const read = (path: string) => readFileSync(path, 'utf8');
const { dependencies, devDependencies } = JSON.parse(read('package.json'));
const versions: Record<string, string> = { ...dependencies, ...devDependencies };

/** The package names in the first column of the page's tables. */
const pinned = [...read('docs/libraries.md').matchAll(/^\| (`[^|]+)\|/gm)].flatMap(([, cell]) =>
  [...cell.matchAll(/`([^`]+)`/g)].map(([, name]) => name),
);

test('each library that docs/libraries.md lists as pinned has an exact version', () => {
  expect(pinned).toContain('pdfjs-dist');
  expect(pinned.filter((name) => !/^\d+\.\d+\.\d+(-\w+)?$/.test(versions[name]))).toEqual([]);
});

test('each library that the configuration reaches by a path is listed', () => {
  const text = ['metro.config.js', 'jest.config.js', 'tests/phone/support/native-modules.ts']
    .map(read)
    .join();
  const reached = Object.keys(versions).filter((name) => text.includes(`node_modules/${name}/`));
  expect(reached).toContain('pdfkit');
  expect(reached.filter((name) => !pinned.includes(name))).toEqual([]);
});
