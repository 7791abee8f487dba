const { AndroidConfig, withAndroidManifest } = require('expo/config-plugins');

const TRANSPORT_PACKAGE = 'com.google.android.datatransport.runtime';

/** ML Kit and Firebase upload usage metrics through these components, and ML Kit has no setting that stops it. */
const TELEMETRY_COMPONENTS = [
  { tag: 'service', name: `${TRANSPORT_PACKAGE}.backends.TransportBackendDiscovery` },
  { tag: 'service', name: `${TRANSPORT_PACKAGE}.scheduling.jobscheduling.JobInfoSchedulerService` },
  { tag: 'receiver', name: `${TRANSPORT_PACKAGE}.scheduling.jobscheduling.AlarmManagerSchedulerBroadcastReceiver` },
];

const META_DATA = {
  firebase_analytics_collection_deactivated: 'true',
  // Firebase then contacts Google only after the member has allowed notifications.
  firebase_messaging_auto_init_enabled: 'false',
  // Printing renders its page in a WebView.
  'android.webkit.WebView.MetricsOptOut': 'true',
};

module.exports = function withAndroidPrivacy(expoConfig) {
  return withAndroidManifest(expoConfig, (config) => {
    const { addMetaDataItemToMainApplication, ensureToolsAvailable, getMainApplicationOrThrow } =
      AndroidConfig.Manifest;
    const application = getMainApplicationOrThrow(ensureToolsAvailable(config.modResults));
    // The resource is in modules/app-privacy.
    application.$['android:dataExtractionRules'] = '@xml/no_data_extraction';
    for (const [name, value] of Object.entries(META_DATA)) addMetaDataItemToMainApplication(application, name, value);
    for (const { tag, name } of TELEMETRY_COMPONENTS) {
      const otherComponents = (application[tag] ?? []).filter((component) => component.$['android:name'] !== name);
      application[tag] = [...otherComponents, { $: { 'android:name': name, 'tools:node': 'remove' } }];
    }
    return config;
  });
};
