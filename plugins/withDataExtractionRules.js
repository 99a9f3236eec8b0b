const { join } = require('node:path');

const { AndroidConfig, withAndroidManifest, withDangerousMod, XML } = require('expo/config-plugins');

const RESOURCE_NAME = 'data_extraction_rules';
const STORAGE_DOMAINS = [
  'root',
  'file',
  'database',
  'sharedpref',
  'external',
  'device_root',
  'device_file',
  'device_database',
  'device_sharedpref',
];

async function writeRules(config) {
  const exclusions = { exclude: STORAGE_DOMAINS.map((domain) => ({ $: { domain, path: '.' } })) };
  const resourceDirectory = await AndroidConfig.Paths.getResourceFolderAsync(config.modRequest.projectRoot);
  await XML.writeXMLAsync({
    path: join(resourceDirectory, 'xml', `${RESOURCE_NAME}.xml`),
    xml: { 'data-extraction-rules': { 'cloud-backup': exclusions, 'device-transfer': exclusions } },
  });
  return config;
}

function referenceRules(config) {
  const application = AndroidConfig.Manifest.getMainApplicationOrThrow(config.modResults);
  application.$['android:dataExtractionRules'] = `@xml/${RESOURCE_NAME}`;
  return config;
}

/** From Android 12, `allowBackup="false"` stops cloud backup but not device-to-device transfer. */
module.exports = function withDataExtractionRules(config) {
  return withAndroidManifest(withDangerousMod(config, ['android', writeRules]), referenceRules);
};
