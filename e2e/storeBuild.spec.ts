import { execFileSync } from 'node:child_process';

import { expect, test } from '@playwright/test';

test('a store build has room for ten years, is in the phone’s backup, and prompts for no permission', () => {
  const config = execFileSync('npx', ['expo', 'config', '--type', 'introspect', '--json'], {
    env: { ...process.env, EXPO_OFFLINE: '1' },
  });
  const { ios, android } = JSON.parse(config)._internal.modResults;
  const { application, 'uses-permission': permissions } = android.manifest.manifest;

  expect(android.gradleProperties).toContainEqual({
    type: 'property',
    key: 'AsyncStorage_db_size_in_MB',
    value: '256',
  });

  // AsyncStorage stays out of iOS's backup unless told otherwise, and expo-secure-store's rules keep it out of Android's.
  expect(ios.infoPlist.RCTAsyncStorageExcludeFromBackup).toBe(false);
  expect(Object.entries(application[0].$).filter(([name]) => /Backup|Extraction/.test(name))).toEqual([
    ['android:allowBackup', 'true'],
  ]);

  expect(Object.keys(ios.infoPlist).filter((key) => key.endsWith('UsageDescription'))).toEqual([]);
  expect(permissions.filter(({ $ }) => $['tools:node'] !== 'remove').map(({ $ }) => $['android:name'])).toEqual([
    'android.permission.INTERNET',
    'android.permission.VIBRATE',
  ]);
});
