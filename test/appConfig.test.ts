import { execFileSync } from 'node:child_process';
import { existsSync, readFileSync } from 'node:fs';

import chineseTexts from '../assets/locales/zh-Hans.json';
import packageJson from '../package.json';

const output = execFileSync('npx', ['expo', 'config', '--type', 'introspect', '--json'], {
  encoding: 'utf8',
  env: { ...process.env, EXPO_OFFLINE: '1' },
});
const { ios, android } = JSON.parse(output)._internal.modResults;

/** Introspection omits these, although Gradle merges them into the app's manifest. */
function listLibraryPermissions(): string[] {
  return Object.keys(packageJson.dependencies)
    .map((name) => `node_modules/${name}/android/src/main/AndroidManifest.xml`)
    .filter((path) => existsSync(path))
    .flatMap((path) => [...readFileSync(path, 'utf8').matchAll(/<uses-permission\s+android:name="([^"]+)"/g)])
    .map((match) => match[1]);
}

function getUsageDescriptions() {
  // expo-dev-client adds this one, with a build phase that strips it from release builds.
  const { NSLocalNetworkUsageDescription, ...releaseEntries } = ios.infoPlist;
  return Object.fromEntries(Object.entries(releaseEntries).filter(([key]) => key.endsWith('UsageDescription')));
}

describe('iOS', () => {
  it('has a text for each permission that the app uses, and for no other', () => {
    expect(getUsageDescriptions()).toEqual({
      NSCameraUsageDescription: expect.stringMatching(/^Waxwing .*photos and videos.*QR codes/),
      NSMicrophoneUsageDescription: expect.stringMatching(/^Waxwing .*record your voice/),
      NSPhotoLibraryUsageDescription: expect.stringMatching(/^Waxwing .*photos and videos that you choose/),
      NSHealthShareUsageDescription: expect.stringMatching(/^Waxwing reads only your daily step count/),
      NSHealthUpdateUsageDescription: 'Waxwing never writes to Health.',
    });
  });

  it('has each text in Chinese', () => {
    expect(Object.keys(chineseTexts.ios).sort()).toEqual(Object.keys(getUsageDescriptions()).sort());
  });

  it('is entitled to push and HealthKit only, without clinical records', () => {
    expect(ios.entitlements).toEqual({
      'aps-environment': expect.any(String),
      'com.apple.developer.healthkit': true,
      'com.apple.developer.healthkit.access': [],
    });
  });

  it('runs in the background only for scheduled tasks', () => {
    expect(ios.infoPlist.UIBackgroundModes).toEqual(['fetch', 'processing']);
  });

  it('allows plain HTTP only on the local network', () => {
    expect(ios.infoPlist.NSAppTransportSecurity).toEqual({ NSAllowsLocalNetworking: true });
  });
});

describe('Android', () => {
  it('declares each permission that the app uses, and no other', () => {
    const entries = android.manifest.manifest['uses-permission'].map((entry) => entry.$);
    const permissions = new Set([...entries.map((entry) => entry['android:name']), ...listLibraryPermissions()]);
    for (const entry of entries) {
      if (entry['tools:node'] === 'remove') permissions.delete(entry['android:name']);
    }

    expect([...permissions].map((name) => name.replace('android.permission.', '')).sort()).toEqual([
      'ACCESS_NETWORK_STATE',
      'CAMERA',
      'INTERNET',
      'MODIFY_AUDIO_SETTINGS',
      'POST_NOTIFICATIONS',
      'RECEIVE_BOOT_COMPLETED',
      'RECORD_AUDIO',
      'VIBRATE',
      'WRITE_EXTERNAL_STORAGE',
      'health.READ_HEALTH_DATA_IN_BACKGROUND',
      'health.READ_STEPS',
    ]);
  });
});
