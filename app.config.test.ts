import { execSync } from 'node:child_process';
import { existsSync } from 'node:fs';

type ManifestElement = { $: Record<string, string> };

const config = JSON.parse(
  execSync('npx expo config --type introspect --json', { cwd: __dirname, encoding: 'utf8' }),
);
const { infoPlist, entitlements } = config._internal.modResults.ios;
const { manifest } = config._internal.modResults.android.manifest;
const [application] = manifest.application;

describe('release configuration', () => {
  it('names the app Snagline', () => {
    expect(infoPlist.CFBundleDisplayName).toBe('Snagline');
  });

  it('has the same identifier in both stores', () => {
    expect([config.ios.bundleIdentifier, config.android.package]).toEqual([
      'app.snagline',
      'app.snagline',
    ]);
  });

  it('refers only to icon files that exist', () => {
    const iconPaths = [config.icon, ...Object.values(config.android.adaptiveIcon)];

    expect(iconPaths.filter((iconPath) => !existsSync(iconPath))).toEqual([]);
  });

  it('gives Android pushes the notification icon', () => {
    expect(application['meta-data']).toContainEqual({
      $: {
        'android:name': 'com.google.firebase.messaging.default_notification_icon',
        'android:resource': '@drawable/notification_icon',
      },
    });
  });

  it('lets an urgent push be time-sensitive on iOS', () => {
    expect(entitlements['com.apple.developer.usernotifications.time-sensitive']).toBe(true);
  });

  it('requests only the Android permissions in use', () => {
    const permissions = manifest['uses-permission']
      .filter((element: ManifestElement) => element.$['tools:node'] !== 'remove')
      .map((element: ManifestElement) => element.$['android:name']);

    expect(permissions.sort()).toEqual([
      'android.permission.CAMERA',
      'android.permission.INTERNET',
      'android.permission.RECORD_AUDIO',
      'android.permission.VIBRATE',
      // The picker's camera needs it below Android 10.
      'android.permission.WRITE_EXTERNAL_STORAGE',
    ]);
  });

  it('explains each iOS permission in use, and declares no other', () => {
    const usageEntries = Object.entries(infoPlist).filter(([key]) =>
      key.endsWith('UsageDescription'),
    );

    expect(Object.fromEntries(usageEntries)).toEqual({
      NSCameraUsageDescription: expect.stringMatching(/^Snagline /),
      NSMicrophoneUsageDescription: expect.stringMatching(/^Snagline /),
      NSPhotoLibraryUsageDescription: expect.stringMatching(/^Snagline /),
      NSSpeechRecognitionUsageDescription: expect.stringMatching(/^Snagline /),
      // expo-dev-launcher removes its own entry from a release build.
      NSLocalNetworkUsageDescription: expect.stringMatching(/^Expo Dev Launcher /),
    });
  });

  it('forbids cleartext traffic on Android', () => {
    expect(application.$['android:usesCleartextTraffic']).toBe('false');
  });

  it('forbids cleartext traffic on iOS', () => {
    expect(infoPlist.NSAppTransportSecurity.NSAllowsArbitraryLoads).toBe(false);
  });

  it('keeps the outbox and tokens out of Android backups', () => {
    expect(application.$['android:allowBackup']).toBe('false');
  });

  it('keeps the outbox out of iOS backups', () => {
    expect(config.plugins).toContain('./plugins/withoutDocumentBackup');
  });
});
