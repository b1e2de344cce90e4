const { AndroidConfig, withAndroidManifest } = require('expo/config-plugins');

// ML Kit has no setting for its usage reports. It sends them through Google's open-source datatransport library, which
// drops every event without the first service and uploads from the second. docs/privacy.md says what is unverified.
const REMOVED_SERVICE_NAMES = [
  'com.google.android.datatransport.runtime.backends.TransportBackendDiscovery',
  'com.google.android.datatransport.runtime.scheduling.jobscheduling.JobInfoSchedulerService',
];

/** Has Android's manifest merger remove the services that upload ML Kit's usage reports. */
module.exports = function withoutMlKitReporting(config) {
  return withAndroidManifest(config, (modConfig) => {
    const manifest = AndroidConfig.Manifest.ensureToolsAvailable(modConfig.modResults);
    const application = AndroidConfig.Manifest.getMainApplicationOrThrow(manifest);
    application.service = [
      ...(application.service ?? []).filter((service) => !REMOVED_SERVICE_NAMES.includes(service.$['android:name'])),
      ...REMOVED_SERVICE_NAMES.map((name) => ({ $: { 'android:name': name, 'tools:node': 'remove' } })),
    ];
    return modConfig;
  });
};
