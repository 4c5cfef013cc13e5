// Checks the output of `npm run build`.
import assert from 'node:assert/strict';
import { readFileSync } from 'node:fs';
import { test } from 'node:test';

const OUTPUT_DIRECTORY = new URL('../../dist/', import.meta.url);
const DEVELOPMENT_SOURCE_PATTERN =
  /^\/(dev|test|scripts|server)\/|^\/node_modules\/(react-native-web|react-dom)\//;

function readOutputJson(path) {
  return JSON.parse(readFileSync(new URL(path, OUTPUT_DIRECTORY), 'utf8'));
}

for (const platform of ['ios', 'android']) {
  const { bundle } = readOutputJson('metadata.json').fileMetadata[platform];
  const { sources } = readOutputJson(`${bundle}.map`);

  test(`the ${platform} bundle holds the app`, () => {
    assert.ok(sources.includes('/src/App.js'));
  });

  test(`the ${platform} bundle holds no development, server or browser code`, () => {
    assert.deepEqual(
      sources.filter((source) => DEVELOPMENT_SOURCE_PATTERN.test(source)),
      [],
    );
  });
}
