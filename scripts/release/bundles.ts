import assert from 'node:assert/strict';
import { readdirSync, readFileSync, statSync } from 'node:fs';
import path from 'node:path';

import { runExpo } from './expo';

const PLATFORMS = ['android', 'ios'];
const DEVELOPMENT_SOURCE_PATTERN = /^\/(dev|test|scripts)\//;

/** Returns the path of the bundle that was exported with a source map for `platform`. */
export function findBundlePath(outputDirectory: string, platform: string): string {
  const directory = path.join(outputDirectory, '_expo/static/js', platform);
  const mapName = readdirSync(directory).find((name) => name.endsWith('.map'));
  assert(mapName, `${directory} has no source map`);
  return path.join(directory, path.basename(mapName, '.map'));
}

function checkBundle(outputDirectory: string, platform: string): void {
  const bundlePath = findBundlePath(outputDirectory, platform);
  const { sources }: { sources: string[] } = JSON.parse(readFileSync(`${bundlePath}.map`, 'utf8'));

  assert(
    sources.includes('/device/services.ts'),
    `The ${platform} bundle lacks device/services.ts`,
  );
  const developmentSources = sources.filter((source) => DEVELOPMENT_SOURCE_PATTERN.test(source));
  assert.deepEqual(developmentSources, [], `The ${platform} bundle contains development code`);

  const byteCount = statSync(bundlePath).size;
  console.log(`${platform}: ${(byteCount / 1e6).toFixed(2)} MB, no development code`);
}

/** Exports the production bundles and checks the modules that their source maps list. */
export function checkBundles(outputDirectory: string): void {
  // The Hermes compiler has no Linux build for Arm.
  const canCompileBytecode = !(process.platform === 'linux' && process.arch === 'arm64');
  runExpo([
    'export',
    ...PLATFORMS.flatMap((platform) => ['--platform', platform]),
    ...(canCompileBytecode ? [] : ['--no-bytecode']),
    '--source-maps',
    '--output-dir',
    outputDirectory,
  ]);
  for (const platform of PLATFORMS) checkBundle(outputDirectory, platform);
}
