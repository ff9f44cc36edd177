import { execFileSync } from 'node:child_process';
import { readFileSync } from 'node:fs';

import { describe, expect, test } from 'vitest';

import app from '../app.json';
import npmPackage from '../package.json';

const introspected = execFileSync(
  process.execPath,
  ['scripts/expo.mjs', 'config', '--type', 'introspect', '--json'],
  { encoding: 'utf8', stdio: ['ignore', 'pipe', 'ignore'] },
);
const { ios, android } = JSON.parse(introspected)._internal.modResults;

test('the app and the package have one version', () => {
  expect(app.expo.version).toBe(npmPackage.version);
});

describe('the generated Info.plist', () => {
  const plist = ios.infoPlist;

  test('is landscape only, on iPad too', () => {
    expect(plist.UISupportedInterfaceOrientations).toEqual([
      'UIInterfaceOrientationLandscapeLeft',
      'UIInterfaceOrientationLandscapeRight',
    ]);
    expect(plist.UIRequiresFullScreen).toBe(true);
  });

  test('allows ws://', () => {
    expect(plist.NSAppTransportSecurity).toEqual({ NSAllowsArbitraryLoads: true });
  });

  test('asks for the local network and for adding photos, and for nothing else', () => {
    const asked = Object.keys(plist).filter((key) => key.endsWith('UsageDescription'));
    expect(asked.sort()).toEqual([
      'NSLocalNetworkUsageDescription',
      'NSPhotoLibraryAddUsageDescription',
    ]);
    expect(plist.NSLocalNetworkUsageDescription).toMatch(/robot/);
    expect(plist.UIBackgroundModes).toBeUndefined();
    expect(ios.entitlements).toEqual({});
  });
});

describe('the generated AndroidManifest.xml', () => {
  const { manifest } = android.manifest;
  const [application] = manifest.application;

  test('turns to either landscape, allows ws://, and keeps its data out of cloud backups', () => {
    expect(application.activity[0].$['android:screenOrientation']).toBe('sensorLandscape');
    expect(application.$).toMatchObject({
      'android:usesCleartextTraffic': 'true',
      'android:allowBackup': 'false',
    });
    expect(application.service).toBeUndefined();
  });

  test('targets an SDK that reaches a robot without ACCESS_LOCAL_NETWORK, which 37 must ask for', () => {
    const versions = readFileSync('node_modules/react-native/gradle/libs.versions.toml', 'utf8');
    const chosen = android.gradleProperties.find(
      ({ key }: { key?: string }) => key === 'android.targetSdkVersion',
    );
    expect(Number(chosen?.value ?? /^targetSdk = "(\d+)"/m.exec(versions)?.[1])).toBeLessThan(37);
  });

  test('holds no stray permission, and writes to shared storage only on old Android', () => {
    const kept = manifest['uses-permission']
      .map((permission: { $: Record<string, string> }) => permission.$)
      .filter((permission: Record<string, string>) => permission['tools:node'] !== 'remove');
    expect(kept).toMatchObject([
      { 'android:name': 'android.permission.INTERNET' },
      { 'android:name': 'android.permission.VIBRATE' },
      {
        'android:name': 'android.permission.WRITE_EXTERNAL_STORAGE',
        'android:maxSdkVersion': '32',
      },
      { 'android:name': 'android.permission.MODIFY_AUDIO_SETTINGS' },
    ]);
  });
});
