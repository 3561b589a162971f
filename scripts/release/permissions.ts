import assert from 'node:assert/strict';
import { cpSync, mkdirSync, readFileSync, symlinkSync } from 'node:fs';
import path from 'node:path';

import { ROOT_DIRECTORY, runExpo } from './expo';

const EXPECTED_ANDROID_PERMISSIONS = [
  'android.permission.ACCESS_COARSE_LOCATION',
  'android.permission.ACCESS_FINE_LOCATION',
  'android.permission.INTERNET',
  'android.permission.VIBRATE',
];

const EXPECTED_IOS_USAGE_KEYS = [
  // expo-dev-client adds this key, and a build phase that removes it from release builds.
  'NSLocalNetworkUsageDescription',
  'NSLocationWhenInUseUsageDescription',
  'NSPhotoLibraryUsageDescription',
];

const PREBUILD_INPUTS = ['app.json', 'app.config.ts', 'assets', 'package.json'];

function listAndroidPermissions(manifest: string): string[] {
  return (manifest.match(/<uses-permission [^>]*>/g) ?? [])
    .filter((element) => !element.includes('tools:node="remove"'))
    .flatMap((element) => element.match(/(?<=android:name=")[^"]+/) ?? [])
    .sort();
}

/** Runs `expo prebuild` on a copy, because it rewrites package.json, and checks what it requests. */
export function checkPermissions(projectDirectory: string): void {
  mkdirSync(projectDirectory, { recursive: true });
  for (const name of PREBUILD_INPUTS) {
    cpSync(path.join(ROOT_DIRECTORY, name), path.join(projectDirectory, name), { recursive: true });
  }
  symlinkSync(
    path.join(ROOT_DIRECTORY, 'node_modules'),
    path.join(projectDirectory, 'node_modules'),
  );
  runExpo(['prebuild', '--no-install'], projectDirectory);

  const readOutput = (name: string) => readFileSync(path.join(projectDirectory, name), 'utf8');
  const manifest = readOutput('android/app/src/main/AndroidManifest.xml');
  assert.deepEqual(listAndroidPermissions(manifest), EXPECTED_ANDROID_PERMISSIONS);
  assert.match(manifest, /android:allowBackup="false"/, 'Android backup must be off');
  const usageKeys = readOutput('ios/Aaspaas/Info.plist').match(/(?<=<key>)\w+UsageDescription/g);
  assert.deepEqual(usageKeys?.sort(), EXPECTED_IOS_USAGE_KEYS);
  console.log('expo prebuild requests only the expected permissions');
}
