import plist from '@expo/plist';
import { AndroidConfig, XML } from 'expo/config-plugins';
import { cpSync, mkdirSync, readFileSync, rmSync } from 'node:fs';
import { runExpo } from '../../scripts/expo';

// Prebuild rewrites package.json, so it runs on a copy.
const ROOT = '.cache/prebuild';
const read = (path) => readFileSync(`${ROOT}/${path}`, 'utf8');
const androidXml = (path) => XML.parseXMLAsync(read(`android/app/src/${path}`));

async function permissions(variant, removed) {
  const { manifest } = await androidXml(`${variant}/AndroidManifest.xml`);
  return manifest['uses-permission']
    .filter(({ $ }) => ($['tools:node'] === 'remove') === removed)
    .map(({ $ }) => $['android:name'].replace('android.permission.', ''))
    .sort();
}

beforeAll(async () => {
  rmSync(ROOT, { recursive: true, force: true });
  mkdirSync(ROOT, { recursive: true });
  for (const path of ['app.json', 'package.json', 'assets', 'plugins'])
    cpSync(path, `${ROOT}/${path}`, { recursive: true });
  await runExpo(['prebuild', '--no-install', '--platform', 'all'], ROOT);
}, 600_000);

afterAll(() => rmSync(ROOT, { recursive: true, force: true }));

describe('Android', () => {
  test('a release has no permission, and a debug build keeps INTERNET for Metro', async () => {
    expect(await permissions('main', true)).toEqual([
      'READ_EXTERNAL_STORAGE',
      'SYSTEM_ALERT_WINDOW',
      'VIBRATE',
      'WRITE_EXTERNAL_STORAGE',
    ]);
    expect(await permissions('main', false)).toEqual(['INTERNET']);
    expect(await permissions('release', true)).toEqual(['INTERNET']);
    expect(await permissions('debug', true)).toEqual([]);
  });

  test('backup and device transfer are off', async () => {
    const application = AndroidConfig.Manifest.getMainApplicationOrThrow(await androidXml('main/AndroidManifest.xml'));
    expect(application.$).toMatchObject({
      'android:allowBackup': 'false',
      'android:dataExtractionRules': '@xml/data_extraction_rules',
    });
    const rules = (await androidXml('main/res/xml/data_extraction_rules.xml'))['data-extraction-rules'];
    for (const way of ['cloud-backup', 'device-transfer'])
      expect(rules[way][0].exclude).toContainEqual({ $: { domain: 'file', path: '.' } });
  });

  test('CSV and TSV files can be opened with the app', async () => {
    const activity = AndroidConfig.Manifest.getMainActivityOrThrow(await androidXml('main/AndroidManifest.xml'));
    const views = activity['intent-filter'].filter(
      ({ action }) => action[0].$['android:name'] === 'android.intent.action.VIEW',
    );
    for (const type of ['text/csv', 'text/comma-separated-values', 'text/tab-separated-values']) {
      expect(views.flatMap(({ data }) => data)).toContainEqual({
        $: { 'android:scheme': 'content', 'android:mimeType': type },
      });
    }
  });

  test('the app has its own identifier and adaptive icon', () => {
    expect(read('android/app/build.gradle')).toMatch("applicationId 'app.rowloupe'");
    expect(read('android/app/src/main/res/mipmap-anydpi-v26/ic_launcher.xml')).toMatch('<monochrome');
  });
});

describe('iOS', () => {
  test('the privacy manifest declares no tracking and no collection', () => {
    expect(plist.parse(read('ios/Rowloupe/PrivacyInfo.xcprivacy'))).toMatchObject({
      NSPrivacyTracking: false,
      NSPrivacyTrackingDomains: [],
      NSPrivacyCollectedDataTypes: [],
    });
  });

  test('the database folder is excluded from backup at launch', () => {
    expect(read('ios/Rowloupe/AppDelegate.swift')).toMatch(
      /didFinishLaunchingWithOptions[^}]*"SQLite"[^}]*isExcludedFromBackup = true[^}]*setResourceValues/,
    );
  });

  test('CSV and TSV files are opened as copies, and no permission is asked for', () => {
    const info = plist.parse(read('ios/Rowloupe/Info.plist'));
    expect(info).toMatchObject({
      LSSupportsOpeningDocumentsInPlace: false,
      UIUserInterfaceStyle: 'Automatic',
      CFBundleDocumentTypes: [
        { LSItemContentTypes: ['public.comma-separated-values-text', 'public.tab-separated-values-text'] },
      ],
    });
    expect(Object.keys(info).filter((key) => /UsageDescription|UIFileSharingEnabled/.test(key))).toEqual([]);
  });

  test('the app has its own identifier and no entitlement', () => {
    expect(read('ios/Rowloupe.xcodeproj/project.pbxproj')).toMatch(/PRODUCT_BUNDLE_IDENTIFIER = "?app\.rowloupe"?;/);
    expect(Object.keys(plist.parse(read('ios/Rowloupe/Rowloupe.entitlements')))).toEqual([]);
  });
});
