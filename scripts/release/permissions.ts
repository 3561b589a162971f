import assert from 'node:assert/strict';
import { cpSync, existsSync, mkdirSync, readFileSync, symlinkSync } from 'node:fs';
import path from 'node:path';

import { dependencies } from '../../package.json';
import { ROOT_DIRECTORY, runExpo } from './expo';

const EXPECTED_ANDROID_PERMISSIONS = [
  'android.permission.ACCESS_COARSE_LOCATION',
  'android.permission.ACCESS_FINE_LOCATION',
  'android.permission.ACCESS_NETWORK_STATE',
  'android.permission.INTERNET',
  'android.permission.POST_NOTIFICATIONS',
  // Restores the daily reminder after a restart.
  'android.permission.RECEIVE_BOOT_COMPLETED',
  'android.permission.VIBRATE',
];

const EXPECTED_IOS_USAGE_KEYS = [
  // expo-dev-client adds this key, and a build phase that removes it from release builds.
  'NSLocalNetworkUsageDescription',
  'NSLocationWhenInUseUsageDescription',
  'NSPhotoLibraryUsageDescription',
];

const LIBRARY_MANIFEST_PATH = 'android/src/main/AndroidManifest.xml';
const PREBUILD_INPUTS = ['app.json', 'app.config.ts', 'assets', 'package.json'];

function readLibraryManifests(): string[] {
  return Object.keys(dependencies)
    .map((name) => path.join(ROOT_DIRECTORY, 'node_modules', name, LIBRARY_MANIFEST_PATH))
    .filter((manifestPath) => existsSync(manifestPath))
    .map((manifestPath) => readFileSync(manifestPath, 'utf8'));
}

/** Merges the permissions of `manifests` as Gradle does: `tools:node="remove"` overrides a request. */
function listAndroidPermissions(manifests: string[]): string[] {
  const elements = manifests.join('').match(/<uses-permission\s[^>]*>/g) ?? [];
  const getName = (element: string) => element.match(/(?<=android:name=")[^"]+/) ?? [];
  const removedNames = elements
    .filter((element) => element.includes('tools:node="remove"'))
    .flatMap(getName);
  const names = new Set(elements.flatMap(getName));
  return [...names].filter((name) => !removedNames.includes(name)).sort();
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
  const permissions = listAndroidPermissions([manifest, ...readLibraryManifests()]);
  assert.deepEqual(permissions, EXPECTED_ANDROID_PERMISSIONS);
  assert.match(manifest, /android:allowBackup="false"/, 'Android backup must be off');
  const usageKeys = readOutput('ios/Aaspaas/Info.plist').match(/(?<=<key>)\w+UsageDescription/g);
  assert.deepEqual(usageKeys?.sort(), EXPECTED_IOS_USAGE_KEYS);
  console.log('The app and its npm packages request only the expected permissions');
}
