import { execFileSync } from 'node:child_process';
import path from 'node:path';

test('the Android manifest removes the services that upload ML Kit’s usage reports', () => {
  const output = execFileSync('npx', ['expo', 'config', '--type', 'introspect', '--json'], {
    cwd: path.join(__dirname, '..'),
    env: { ...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' },
  });
  const { manifest } = JSON.parse(output)._internal.modResults.android.manifest;

  expect(manifest.$['xmlns:tools']).toBe('http://schemas.android.com/tools');
  expect(manifest.application[0].service.map(({ $ }) => [$['android:name'], $['tools:node']])).toEqual([
    ['com.google.android.datatransport.runtime.backends.TransportBackendDiscovery', 'remove'],
    ['com.google.android.datatransport.runtime.scheduling.jobscheduling.JobInfoSchedulerService', 'remove'],
  ]);
});
