/** Checks the native projects that Expo generates from app.json. Needs no platform SDK. */
import { execFileSync } from 'node:child_process';
import { cpSync, mkdtempSync, readFileSync, rmSync, symlinkSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

import plist from '@expo/plist';
import { AndroidConfig } from 'expo/config-plugins';

const projectDirectory = mkdtempSync(path.join(tmpdir(), 'au-clic-'));

function runCommand(command, cwd = '.') {
  return execFileSync('npx', command.split(' '), { cwd, encoding: 'utf8', stdio: 'pipe' });
}

async function readManifest(sourceSet) {
  const filePath = path.join(projectDirectory, `android/app/src/${sourceSet}/AndroidManifest.xml`);
  return (await AndroidConfig.Manifest.readAndroidManifestAsync(filePath)).manifest;
}

/** Merges the main manifest with that of `buildType`, as Gradle does. */
async function getPermissions(buildType) {
  const manifests = await Promise.all(['main', buildType].map(readManifest));
  const entries = manifests
    .flatMap((manifest) => manifest['uses-permission'])
    .map((entry) => entry.$);
  const removedNames = entries
    .filter((entry) => entry['tools:node'] === 'remove')
    .map((entry) => entry['android:name']);
  return entries
    .map((entry) => entry['android:name'])
    .filter((name) => !removedNames.includes(name));
}

beforeAll(() => {
  ['app.json', 'package.json', 'assets', 'plugins'].forEach((name) =>
    cpSync(name, path.join(projectDirectory, name), { recursive: true }),
  );
  symlinkSync(path.resolve('node_modules'), path.join(projectDirectory, 'node_modules'));
  runCommand('expo prebuild --no-install', projectDirectory);
});

afterAll(() => rmSync(projectDirectory, { recursive: true }));

it.each([
  ['CFBundleDisplayName', 'Au Clic'],
  ['CFBundleDevelopmentRegion', 'fr'],
  ['CFBundleLocalizations', ['fr']],
  ['UIBackgroundModes', ['audio']],
  ['NSMicrophoneUsageDescription', 'Au Clic n’utilise jamais le micro.'],
  [
    'UISupportedInterfaceOrientations',
    expect.not.arrayContaining(['UIInterfaceOrientationLandscapeLeft']),
  ],
  [
    'UISupportedInterfaceOrientations~ipad',
    expect.arrayContaining(['UIInterfaceOrientationLandscapeLeft']),
  ],
])('sets %s in Info.plist', (key, expectedValue) => {
  const infoPlist = plist.parse(
    readFileSync(path.join(projectDirectory, 'ios/AuClic/Info.plist'), 'utf8'),
  );

  expect(infoPlist[key]).toEqual(expectedValue);
});

it('gives the Android release only the permissions for background audio and haptics', async () => {
  expect(await getPermissions('release')).toEqual([
    'android.permission.FOREGROUND_SERVICE',
    'android.permission.FOREGROUND_SERVICE_MEDIA_PLAYBACK',
    'android.permission.VIBRATE',
  ]);
});

it('lets the Android debug build reach Metro', async () => {
  expect(await getPermissions('debug')).toContain('android.permission.INTERNET');
});

it('disables the Android cloud backup', async () => {
  const { application } = await readManifest('main');

  expect(application[0].$['android:allowBackup']).toBe('false');
});

it('declares the Android foreground service for media playback', async () => {
  const { application } = await readManifest('main');

  expect(application[0].service[0].$['android:foregroundServiceType']).toBe('mediaPlayback');
});

it('autolinks the local Android module', () => {
  expect(runCommand('expo-modules-autolinking resolve --platform android --json')).toContain(
    'fr.auclic.audiobroadcasts.AudioBroadcastsModule',
  );
});

it('does not link the list library’s optional haptics module', () => {
  expect(
    runCommand('expo-modules-autolinking react-native-config --platform android --json'),
  ).not.toContain('react-native-haptic-feedback');
});
