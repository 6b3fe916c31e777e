// Exports the Android and iOS release bundles, and fails if one is too large or contains dev or test code.

import assert from 'node:assert/strict';
import { execFileSync } from 'node:child_process';
import fs from 'node:fs';
import path from 'node:path';

const MAX_BUNDLE_BYTES = 6_500_000;
const MAX_ASSET_BYTES = 2_500_000;

const projectDirectory = path.join(import.meta.dirname, '../..');
const outputDirectory = path.join(projectDirectory, 'dist');

function readJson(fileName) {
  return JSON.parse(fs.readFileSync(path.join(outputDirectory, fileName), 'utf8'));
}

function getSizeBytes(fileName) {
  return fs.statSync(path.join(outputDirectory, fileName)).size;
}

execFileSync('npx', ['expo', 'export', '--platform', 'android', '--platform', 'ios', '--source-maps'], {
  cwd: projectDirectory,
  env: { EXPO_PUBLIC_API_URL: 'https://api.example.com', ...process.env },
  stdio: 'inherit',
});

for (const [platform, { bundle, assets }] of Object.entries(readJson('metadata.json').fileMetadata)) {
  const ownSources = readJson(`${bundle}.map`).sources.filter((source) => !source.includes('node_modules'));
  const bundleBytes = getSizeBytes(bundle);
  const assetBytes = assets.reduce((sum, asset) => sum + getSizeBytes(asset.path), 0);
  console.log(
    `${platform}: bundle ${bundleBytes} bytes from ${ownSources.length} own modules, assets ${assetBytes} bytes`,
  );

  assert.ok(
    ownSources.some((source) => source.includes('src/adapters/')),
    'The source map lacks the native adapters',
  );
  assert.deepEqual(
    ownSources.filter((source) => /(^|\/)(dev|test|server)\//.test(source)),
    [],
  );
  assert.ok(bundleBytes <= MAX_BUNDLE_BYTES, `bundleBytes exceeds ${MAX_BUNDLE_BYTES}`);
  assert.ok(assetBytes <= MAX_ASSET_BYTES, `assetBytes exceeds ${MAX_ASSET_BYTES}`);
}
