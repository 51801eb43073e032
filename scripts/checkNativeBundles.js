/** Exports the iOS and Android Hermes bundles, and checks their sources and their size. */
const assert = require('node:assert/strict');
const { execFileSync } = require('node:child_process');
const fs = require('node:fs');
const path = require('node:path');

const PROJECT_DIRECTORY = path.dirname(__dirname);
const OUTPUT_DIRECTORY = path.join(PROJECT_DIRECTORY, 'dist');
const PLATFORMS = ['ios', 'android'];
const MAX_BYTECODE_BYTES = 4_000_000;
const TOOLING_SOURCE_PATTERN = /^\/?(dev|test|bench|scripts)\//;

function checkBundle(platform) {
  const metadata = JSON.parse(fs.readFileSync(path.join(OUTPUT_DIRECTORY, 'metadata.json')));
  const bundlePath = path.join(OUTPUT_DIRECTORY, metadata.fileMetadata[platform].bundle);
  const { sources } = JSON.parse(fs.readFileSync(`${bundlePath}.map`));
  const byteCount = fs.statSync(bundlePath).size;
  console.log(
    `${platform}: ${(byteCount / 1e6).toFixed(2)} MB of bytecode from ${sources.length} sources`,
  );

  // This also proves that the sources are relative to the project, as the pattern assumes.
  assert.ok(
    sources.includes('/services/createDeviceServices.js'),
    `${platform}: the device services are missing`,
  );
  assert.deepEqual(
    sources.filter((source) => TOOLING_SOURCE_PATTERN.test(source)),
    [],
  );
  assert.ok(bundlePath.endsWith('.hbc'), `${bundlePath} is not Hermes bytecode`);
  assert.ok(
    byteCount <= MAX_BYTECODE_BYTES,
    `${platform}: ${byteCount} bytes exceed ${MAX_BYTECODE_BYTES}`,
  );
}

execFileSync(
  process.execPath,
  [
    require.resolve('expo/bin/cli'),
    'export',
    ...PLATFORMS.flatMap((platform) => ['--platform', platform]),
    '--source-maps',
    '--output-dir',
    OUTPUT_DIRECTORY,
  ],
  {
    cwd: PROJECT_DIRECTORY,
    env: { ...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' },
    stdio: ['ignore', 'ignore', 'inherit'],
  },
);
PLATFORMS.forEach(checkBundle);
