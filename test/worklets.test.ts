import { transformSync } from '@babel/core';
import ts from 'typescript';

import { findPlainCallsInWorklets } from './support/workletCalls';

// A worklet that calls a plain function works in Jest and in a browser, and throws on a phone.

function checkSnippet(source) {
  const options = { noResolve: true, types: [], lib: ['lib.es5.d.ts'] };
  const host = ts.createCompilerHost(options);
  const { readFile } = host;
  host.readFile = (fileName) => (fileName === 'snippet.ts' ? source : readFile(fileName));
  return findPlainCallsInWorklets(ts.createProgram(['snippet.ts'], options, host));
}

test('no worklet in src/ calls a plain function', () => {
  const { config } = ts.readConfigFile('tsconfig.source.json', ts.sys.readFile);
  const { fileNames, options } = ts.parseJsonConfigFileContent(
    { ...config, include: ['src'] },
    ts.sys,
    process.cwd(),
  );

  const { problems, workletCount } = findPlainCallsInWorklets(ts.createProgram(fileNames, options));

  expect(problems).toEqual([]);
  expect(workletCount).toBeGreaterThan(50);
});

test.each([
  ['a plain function', "function plain() {} function outer() { 'worklet'; plain(); }"],
  ['a plain callback', "function plain() {} function outer() { 'worklet'; [1].map(plain); }"],
  ['a plain function in a gesture', 'function plain() {} Gesture.Tap().onEnd(() => plain());'],
  ['a plain function in a derived value', 'function plain() {} useDerivedValue(() => plain());'],
  [
    'a worklet defined below its caller',
    "function outer() { 'worklet'; late(); } function late() { 'worklet'; }",
  ],
  [
    'a default parameter from outside',
    "const SIZE = 1; function outer(size = SIZE) { 'worklet'; }",
  ],
])('the check reports %s', (_mistake, source) => {
  expect(checkSnippet(source).problems).toHaveLength(1);
});

test('the React Compiler leaves a callback inside its worklet', () => {
  const { code } = transformSync(
    'function useDoubled(values) { return useDerivedValue(() => values.map((value) => 2 * value)); }',
    {
      filename: 'index.ts',
      caller: { name: 'metro', platform: 'ios', supportsReactCompiler: true },
    },
  );

  expect(code).toMatch(/code: ?"[^"]*2\*value/);
});
