import assert from 'node:assert/strict';
import { cpSync, existsSync, mkdtempSync, readFileSync, rmSync, symlinkSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { after, before, test } from 'node:test';

import { XML } from 'expo/config-plugins';

import { runExpo } from '@dev/scripts/expoCli';

const MIME_TYPES = [
  'application/vnd.chalkline.beta',
  'application/octet-stream',
  'application/zip',
];

const projectDirectory = mkdtempSync(path.join(tmpdir(), 'chalkline-prebuild-'));
let infoPlist;
let mainActivity;
let mainManifest;
let releaseManifest;
let libraryManifests;

async function readManifest(manifestPath) {
  return (await XML.parseXMLAsync(readFileSync(manifestPath, 'utf8'))).manifest;
}

function listLibraryManifestPaths() {
  const { packages } = JSON.parse(readFileSync('package-lock.json', 'utf8'));
  return Object.keys(packages)
    .map((directory) => path.join(directory, 'android/src/main/AndroidManifest.xml'))
    .filter(existsSync);
}

/** What Gradle's manifest merger keeps. Maven dependencies can add to it. */
function mergePermissions(manifests) {
  const permissions = manifests.flatMap((manifest) => manifest['uses-permission'] ?? []);
  const getName = ({ $ }) => $['android:name'].replace('android.permission.', '');
  const removedNames = permissions.filter(({ $ }) => $['tools:node'] === 'remove').map(getName);
  return [...new Set(permissions.map(getName))]
    .filter((name) => !removedNames.includes(name))
    .sort();
}

function listIntentData(actionName) {
  return mainManifest.application[0].activity[0]['intent-filter']
    .filter(({ action }) => action[0].$['android:name'] === `android.intent.action.${actionName}`)
    .filter(({ category }) => category[0].$['android:name'] === 'android.intent.category.DEFAULT')
    .flatMap(({ data }) => data.map(({ $ }) => $));
}

before(async () => {
  for (const name of ['app.json', 'package.json', 'assets', 'plugins']) {
    cpSync(name, path.join(projectDirectory, name), { recursive: true });
  }
  symlinkSync(path.resolve('node_modules'), path.join(projectDirectory, 'node_modules'));
  const config = JSON.parse(
    runExpo(['config', '--type', 'introspect', '--json'], projectDirectory),
  );
  infoPlist = config._internal.modResults.ios.infoPlist;

  runExpo(['prebuild', '--no-install'], projectDirectory);
  const sourceSetDirectory = path.join(projectDirectory, 'android/app/src');
  mainActivity = readFileSync(
    path.join(sourceSetDirectory, 'main/java/app/chalkline/MainActivity.kt'),
    'utf8',
  );
  mainManifest = await readManifest(path.join(sourceSetDirectory, 'main/AndroidManifest.xml'));
  releaseManifest = await readManifest(
    path.join(sourceSetDirectory, 'release/AndroidManifest.xml'),
  );
  libraryManifests = await Promise.all(listLibraryManifestPaths().map(readManifest));
});

after(() => rmSync(projectDirectory, { recursive: true }));

test('an Android release has exactly these permissions, and INTERNET is not among them', () => {
  assert.deepEqual(mergePermissions([releaseManifest, mainManifest, ...libraryManifests]), [
    'ACCESS_NETWORK_STATE',
    'CAMERA',
    'MODIFY_AUDIO_SETTINGS',
    'READ_EXTERNAL_STORAGE',
    'RECORD_AUDIO',
    'VIBRATE',
    'WRITE_EXTERNAL_STORAGE',
  ]);
});

test('an Android debug build keeps INTERNET, to reach the bundler', () => {
  assert.ok(mergePermissions([mainManifest, ...libraryManifests]).includes('INTERNET'));
});

test('Android cloud backup is off', () => {
  assert.equal(mainManifest.application[0].$['android:allowBackup'], 'false');
});

test('Android opens content URIs of each MIME type that a .beta file is given', () => {
  const contentData = listIntentData('VIEW').filter((data) => data['android:scheme'] === 'content');

  assert.deepEqual(
    contentData.map((data) => data['android:mimeType']),
    MIME_TYPES,
  );
});

for (const actionName of ['SEND', 'SEND_MULTIPLE']) {
  test(`Android receives ${actionName} for the same MIME types`, () => {
    assert.deepEqual(
      listIntentData(actionName).map((data) => data['android:mimeType']),
      MIME_TYPES,
    );
  });
}

test('Android discards a repeated launch intent before any library reads it', () => {
  assert.match(mainActivity, /setIntent\(Intent\(Intent\.ACTION_MAIN\)\)[^}]*super\.onCreate/);
});

test('Android stores an intent that arrives while the app is starting', () => {
  assert.match(
    mainActivity,
    /override fun onNewIntent\(intent: Intent\) {[^}]*setIntent\(intent\)/,
  );
});

test('iOS has exactly these usage texts', () => {
  const usageTexts = Object.entries(infoPlist).filter(([key]) => key.endsWith('UsageDescription'));

  assert.deepEqual(Object.fromEntries(usageTexts), {
    NSCameraUsageDescription:
      'Chalkline uses the camera to photograph walls and holds, and to film your climbs.',
    NSMicrophoneUsageDescription: 'Chalkline uses the microphone for your voice notes and videos.',
    NSPhotoLibraryAddUsageDescription:
      'Chalkline saves the videos and cards you export to your photo library.',
    NSPhotoLibraryUsageDescription:
      'Chalkline uses the photos and videos you choose for your climbs.',
  });
});

test('iOS has no background mode', () => {
  assert.deepEqual(infoPlist.UIBackgroundModes ?? [], []);
});

test('iOS declares .beta as data and not as a zip, which Files would unpack', () => {
  const [type] = infoPlist.UTExportedTypeDeclarations;

  assert.equal(type.UTTypeIdentifier, 'app.chalkline.beta');
  assert.deepEqual(type.UTTypeConformsTo, ['public.data', 'public.content']);
  assert.deepEqual(type.UTTypeTagSpecification['public.filename-extension'], ['beta']);
});

test('iOS makes the app the owner of the .beta type', () => {
  const [documentType] = infoPlist.CFBundleDocumentTypes;

  assert.deepEqual(documentType.LSItemContentTypes, ['app.chalkline.beta']);
  assert.equal(documentType.LSHandlerRank, 'Owner');
});

test('iOS hands over a copy of an opened file, since the app moves it', () => {
  assert.equal(infoPlist.LSSupportsOpeningDocumentsInPlace, false);
});
