// Part of `npm run lint`: refuses a circle of imports among the files or folders of src.
// ESLint's no-cycle skips folders and type imports. dependency-cruiser misses two folders that import
// each other through different subfolders.
import { readFileSync } from 'node:fs';
import { join, relative, sep } from 'node:path';

import ts from 'typescript';

const ROOT = process.cwd();

/** The bundler gives each platform its own twin of a file, so each has its own imports. */
const SUFFIXES = [
  ['.ios', '.native', ''],
  ['.android', '.native', ''],
  ['.web', ''],
];

const { config } = ts.readConfigFile(join(ROOT, 'tsconfig.json'), ts.sys.readFile);
const { fileNames, options } = ts.parseJsonConfigFileContent(config, ts.sys, ROOT);

const statements = fileNames.flatMap((file) =>
  ts
    .preProcessFile(readFileSync(file, 'utf8'), true, true)
    .importedFiles.map(({ fileName }) => ({ file, name: fileName })),
);

function importsWith(moduleSuffixes) {
  const settings = { ...options, moduleSuffixes };
  const cache = ts.createModuleResolutionCache(ROOT, (name) => name, settings);
  return statements.flatMap(({ file, name }) => {
    const target = ts.resolveModuleName(name, file, settings, ts.sys, cache).resolvedModule;
    if (!target || target.isExternalLibraryImport || target.resolvedFileName === file) return [];
    return { from: relative(ROOT, file), to: relative(ROOT, target.resolvedFileName) };
  });
}

/** Each import links the two siblings, files or folders, at which its two paths part. */
function linksOf(imports) {
  const links = new Map();
  for (const { from, to } of imports) {
    const paths = [from.split(sep), to.split(sep)];
    const depth = paths[0].findIndex((name, at) => name !== paths[1][at]) + 1;
    const [source, target] = paths.map((path) => path.slice(0, depth).join('/'));
    links.set(source, (links.get(source) ?? new Map()).set(target, `${from} imports ${to}`));
  }
  return links;
}

/** Describes each circle, with one import for each of its steps. */
function circlesIn(links) {
  const [circles, visited] = [[], new Set()];
  function visit(name, trail) {
    if (trail.includes(name)) {
      const names = [...trail.slice(trail.indexOf(name)), name];
      const steps = names.slice(1).map((next, at) => links.get(names[at]).get(next));
      circles.push([`Circle: ${names.join(' → ')}`, ...steps].join('\n  '));
    }
    if (visited.has(name)) return;
    visited.add(name);
    for (const next of links.get(name)?.keys() ?? []) visit(next, [...trail, name]);
  }
  for (const name of links.keys()) visit(name, []);
  return circles;
}

const circles = new Set(SUFFIXES.flatMap((suffixes) => circlesIn(linksOf(importsWith(suffixes)))));
for (const circle of circles) console.error(`${circle}\n`);
process.exitCode = circles.size > 0 ? 1 : 0;
