/**
 * Checks the output of `expo prebuild`. Gradle does not run, so `mergePermissions` models its
 * manifest merger for the libraries in node_modules. Libraries from Maven are not covered.
 */
import fs from 'node:fs';
import path from 'node:path';
import plist from '@expo/plist';
import { AndroidConfig } from 'expo/config-plugins';

import { generateNativeProjects, runAutolinking } from '../../support/nativeProject';

let outputDirectory;

beforeAll(() => {
  outputDirectory = generateNativeProjects();
});

afterAll(() => fs.rmSync(outputDirectory, { recursive: true }));

describe('Android', () => {
  let libraryDirectories;

  beforeAll(() => {
    const expoModules = runAutolinking('resolve', 'android').modules;
    const { dependencies, reactNativePath } = runAutolinking('react-native-config', 'android');
    libraryDirectories = [
      ...expoModules.flatMap(({ projects }) => projects.map(({ sourceDir }) => sourceDir)),
      ...Object.values(dependencies).map(({ platforms }) => platforms.android.sourceDir),
      path.join(reactNativePath, 'ReactAndroid'),
    ];
  });

  /** Returns the manifests of `buildType` in ascending order of priority. */
  async function readManifests(buildType) {
    const files = [...libraryDirectories, path.join(outputDirectory, 'android/app')]
      .flatMap((directory) =>
        ['main', buildType].map((name) => path.join(directory, 'src', name, 'AndroidManifest.xml')),
      )
      .filter((file) => fs.existsSync(file));
    const documents = await Promise.all(files.map(AndroidConfig.Manifest.readAndroidManifestAsync));
    return documents.map(({ manifest }) => manifest);
  }

  async function mergePermissions(buildType) {
    const manifests = await readManifests(buildType);
    const names = new Set();
    for (const { $ } of manifests.flatMap((manifest) => manifest['uses-permission'] ?? [])) {
      const name = $['android:name'].replace('android.permission.', '');
      if ($['tools:node'] === 'remove') {
        names.delete(name);
      } else {
        names.add(name);
      }
    }
    return [...names].sort();
  }

  test('a release build declares only the allowed permissions', async () => {
    expect(await mergePermissions('release')).toEqual([
      'HIGH_SAMPLING_RATE_SENSORS',
      'MODIFY_AUDIO_SETTINGS',
      'READ_CALENDAR',
      'VIBRATE',
      'WRITE_CALENDAR',
    ]);
  });

  test('a release build declares no service', async () => {
    const manifests = await readManifests('release');
    expect(manifests.flatMap(({ application }) => application?.[0].service ?? [])).toEqual([]);
  });

  test.each(['debug', 'debugOptimized'])('a %s build can reach the bundler', async (buildType) => {
    expect(await mergePermissions(buildType)).toContain('INTERNET');
  });
});

describe('iOS', () => {
  function readFile(name) {
    return fs.readFileSync(path.join(outputDirectory, 'ios', name), 'utf8');
  }

  function readUsageDescriptions() {
    const entries = Object.entries(plist.parse(readFile('Daylark/Info.plist')));
    return Object.fromEntries(entries.filter(([key]) => key.endsWith('UsageDescription')));
  }

  test('Info.plist holds only the allowed usage descriptions', () => {
    expect(readUsageDescriptions()).toEqual({
      NSCalendarsFullAccessUsageDescription: expect.stringMatching(/^Daylark shows/),
      NSCalendarsUsageDescription: expect.stringMatching(/^Daylark shows/),
      NSRemindersFullAccessUsageDescription: expect.stringContaining('never asks'),
      NSRemindersUsageDescription: expect.stringContaining('never asks'),
      NSLocalNetworkUsageDescription: expect.stringContaining('Expo Dev Launcher'),
    });
  });

  test('a build phase removes the local network description from release builds', () => {
    expect(readFile('Daylark.xcodeproj/project.pbxproj')).toContain(
      'Delete :NSLocalNetworkUsageDescription',
    );
  });

  test('the app has no background mode and no entitlement', () => {
    expect(plist.parse(readFile('Daylark/Info.plist')).UIBackgroundModes).toBeUndefined();
    expect(Object.keys(plist.parse(readFile('Daylark/Daylark.entitlements')))).toEqual([]);
  });
});
