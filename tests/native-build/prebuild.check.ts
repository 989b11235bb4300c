import { prebuildProject } from './prebuild-project';

const MANIFEST = 'android/app/src/main/AndroidManifest.xml';
const MAIN_ACTIVITY = 'android/app/src/main/java/app/symptomvitals/tracker/MainActivity.kt';
const ANDROID_RESOURCES = 'android/app/src/main/res';
const INFO_PLIST = 'ios/SymptomVitals/Info.plist';
const ENTITLEMENTS = 'ios/SymptomVitals/SymptomVitals.entitlements';
const APP_DELEGATE = 'ios/SymptomVitals/AppDelegate.swift';

describe.each([
  ['without Firebase credentials', false],
  ['with Firebase credentials', true],
])('prebuild %s', (_description, hasFirebase) => {
  let project;

  beforeAll(() => {
    project = prebuildProject(hasFirebase);
  });

  afterAll(() => project.deleteDirectory());

  function listMatches(filePath, pattern) {
    return [...project.readFile(filePath).matchAll(pattern)].map((match) => match[1]).sort();
  }

  test('has the HealthKit entitlement and no other, such as push', () => {
    expect(listMatches(ENTITLEMENTS, /<key>(.+)<\/key>/g)).toEqual([
      'com.apple.developer.healthkit',
    ]);
  });

  test('has a usage string for each iOS permission that the app asks for, and no other', () => {
    expect(
      listMatches(INFO_PLIST, /<key>(\w+UsageDescription)<\/key>\s*<string>.+<\/string>/g),
    ).toEqual([
      'NSHealthShareUsageDescription',
      'NSHealthUpdateUsageDescription',
      // For the development client. A build phase, asserted below, strips it from a release.
      'NSLocalNetworkUsageDescription',
    ]);
  });

  test('declares no iOS background mode', () => {
    expect(project.readFile(INFO_PLIST)).not.toContain('UIBackgroundModes');
  });

  test('declares exactly the Android permissions that the app uses', () => {
    expect(
      listMatches(
        MANIFEST,
        /<uses-permission android:name="(?:android\.permission\.)?([^"]+)"(?![^>]*"remove")/g,
      ),
    ).toEqual([
      'INTERNET',
      'POST_NOTIFICATIONS',
      'SCHEDULE_EXACT_ALARM',
      'VIBRATE',
      'health.READ_EXERCISE',
      'health.READ_HEALTH_DATA_HISTORY',
      'health.READ_HEART_RATE_VARIABILITY',
      'health.READ_RESTING_HEART_RATE',
      'health.READ_STEPS',
      'health.READ_VO2_MAX',
      'health.WRITE_BLOOD_PRESSURE',
      'health.WRITE_HEART_RATE',
    ]);
  });

  test.each([
    ['ios/SymptomVitals.xcodeproj/project.pbxproj', 'Delete :NSLocalNetworkUsageDescription'],
    ['android/gradle.properties', 'android.minSdkVersion=26'],
    [MANIFEST, 'android:dataExtractionRules="@xml/data_extraction_rules"'],
    [MANIFEST, 'android:fullBackupContent="@xml/backup_rules"'],
    [MANIFEST, 'androidx.health.ACTION_SHOW_PERMISSIONS_RATIONALE'],
    [MANIFEST, 'android:supportsRtl="false"'],
    // With adjustPan, both the window and a sheet would move above the keyboard.
    [MANIFEST, 'android:windowSoftInputMode="adjustResize"'],
    [MAIN_ACTIVITY, 'symptomvitals://privacy'],
    [
      `${ANDROID_RESOURCES}/xml/data_extraction_rules.xml`,
      '<cloud-backup disableIfNoEncryptionCapabilities="true">',
    ],
    [`${ANDROID_RESOURCES}/xml/data_extraction_rules.xml`, '<device-transfer>'],
    [`${ANDROID_RESOURCES}/xml-v28/backup_rules.xml`, 'requireFlags="clientSideEncryption"'],
    [`${ANDROID_RESOURCES}/values-night/colors.xml`, '#0A1315'],
  ])('%s contains %s', (filePath, expectedText) => {
    expect(project.readFile(filePath)).toContain(expectedText);
  });

  test.each([
    [APP_DELEGATE, 'import FirebaseCore'],
    [APP_DELEGATE, 'FirebaseApp.configure()'],
    ['android/app/build.gradle', 'com.google.firebase.crashlytics'],
  ])('%s contains %s only with credentials', (filePath, firebaseText) => {
    expect(project.readFile(filePath).includes(firebaseText)).toBe(hasFirebase);
  });

  test.each(['ios', 'android'])('links Crashlytics on %s only with credentials', (platform) => {
    expect(
      project.listLinkedPackages(platform).includes('@react-native-firebase/crashlytics'),
    ).toBe(hasFirebase);
  });
});
