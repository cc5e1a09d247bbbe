import assert from 'node:assert/strict';
import { readFileSync } from 'node:fs';
import { before, test } from 'node:test';

import { runExpo } from '@dev/scripts/expoCli';

const HERMES_MAGIC = 'c61fbc03c103191f';
// React Native ships its Linux bytecode compiler for x86-64 only.
const HAS_HERMES_COMPILER = process.platform !== 'linux' || process.arch === 'x64';

function getBundlePath(platform) {
  const { fileMetadata } = JSON.parse(readFileSync('dist/metadata.json', 'utf8'));
  return `dist/${fileMetadata[platform].bundle}`;
}

before(() => {
  const options = HAS_HERMES_COMPILER ? [] : ['--no-bytecode'];
  runExpo(['export', '--platform', 'ios', '--platform', 'android', '--source-maps', ...options]);
});

for (const platform of ['ios', 'android']) {
  test(`the ${platform} bundle is Hermes bytecode`, { skip: !HAS_HERMES_COMPILER }, () => {
    assert.equal(readFileSync(getBundlePath(platform)).toString('hex', 0, 8), HERMES_MAGIC);
  });

  test(`the ${platform} bundle has no module from dev/, test/ or bench/`, () => {
    const { sources } = JSON.parse(readFileSync(`${getBundlePath(platform)}.map`, 'utf8'));
    const ownSources = sources.filter((source) => !source.includes('node_modules'));

    assert.ok(ownSources.includes('/src/App.tsx'));
    assert.deepEqual(
      ownSources.filter((source) => /^\/(dev|test|bench)\/|__tests__/.test(source)),
      [],
    );
  });
}
