import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

import { Linter } from 'eslint';
import ts from 'typescript';
import { parser } from 'typescript-eslint';

import { rules } from './lint-rules.cjs';

/** Each string is one line of source. */
const CASES: Record<string, { allowed: string[]; refused: string[] }> = {
  'no-lazy-any': {
    allowed: ['/<c[^>]*?>/;', '/a.*b/;', '/1\\.*?0/;', '/\\s+?/;'],
    refused: [
      '/<row>[^]*?<end>/;',
      '/a.+?b/s;',
      '/a[\\s\\S]*?b/;',
      '/a(.|\\n)*?b/;',
      '/a.{2,}?b/;',
      "new RegExp('a[^]*?b');",
      'new RegExp(`<${1}>[\\\\s\\\\S]*?`);',
    ],
  },
  'built-ins': {
    allowed: ['[2, 1].sort();', '({ toSorted() {} }).toSorted();'],
    refused: ['[2, 1].toSorted();', 'new Set([1]).values().map(String);'],
  },
  'text-in-text': {
    allowed: ['<Text>Weld</Text>;', '<View>{[].length > 0 && <Text />}</View>;'],
    refused: ['<View>Weld</View>;', '<View>{[].length && <Text />}</View>;'],
  },
  'worklet-calls': {
    allowed: [
      "function marked() { 'worklet'; } function plain() {}",
      'useAnimatedStyle(() => marked());',
      'Gesture.Tap().runOnJS(true).onEnd(() => plain());',
    ],
    refused: [
      'useAnimatedStyle(() => plain());',
      'Gesture.Tap().onEnd(() => plain());',
      "function first() { 'worklet'; second(); } function second() { 'worklet'; }",
    ],
  },
};

const folder = mkdtempSync(join(tmpdir(), 'weld-lint-'));
const pathOf = (rule: string) => join(folder, `${rule}.tsx`);
const linesOf = (rule: string) => [...CASES[rule].allowed, ...CASES[rule].refused];
let program: ts.Program;

beforeAll(() => {
  for (const rule in CASES) writeFileSync(pathOf(rule), linesOf(rule).join('\n'));
  const options = { lib: ['lib.esnext.d.ts'], types: [], jsx: ts.JsxEmit.Preserve, strict: true };
  program = ts.createProgram(Object.keys(CASES).map(pathOf), options);
});
afterAll(() => rmSync(folder, { recursive: true }));

test.each(Object.keys(rules))('phone/%s refuses what fails on a phone, and no more', (rule) => {
  const lines = linesOf(rule);
  const config = {
    files: ['*.tsx'],
    plugins: { phone: { rules } },
    languageOptions: { parser, parserOptions: { programs: [program] } },
    rules: { [`phone/${rule}`]: 'error' as const },
  };
  const found = new Linter({ cwd: folder }).verify(lines.join('\n'), config, pathOf(rule));
  expect(found.map(({ ruleId, line, message }) => (ruleId ? lines[line - 1] : message))).toEqual(
    CASES[rule].refused,
  );
});
