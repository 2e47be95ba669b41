const fs = require('node:fs/promises');
const path = require('node:path');
const { AndroidConfig, withAndroidManifest, withDangerousMod } = require('expo/config-plugins');

// Android's backup keeps the saved games. It leaves out SecureStore, which another device could not decrypt.
const RULE = '<exclude domain="sharedpref" path="SecureStore.xml"/>';
const FILES = {
  backup_rules: `<full-backup-content>${RULE}</full-backup-content>`,
  extraction_rules: `<data-extraction-rules><cloud-backup>${RULE}</cloud-backup><device-transfer>${RULE}</device-transfer></data-extraction-rules>`,
};

async function writeRules(config) {
  const folder = path.join(config.modRequest.platformProjectRoot, 'app/src/main/res/xml');
  await fs.mkdir(folder, { recursive: true });
  for (const [name, xml] of Object.entries(FILES)) await fs.writeFile(path.join(folder, `${name}.xml`), xml);
  return config;
}

function nameRules(config) {
  Object.assign(AndroidConfig.Manifest.getMainApplicationOrThrow(config.modResults).$, {
    'android:fullBackupContent': '@xml/backup_rules',
    'android:dataExtractionRules': '@xml/extraction_rules',
  });
  return config;
}

module.exports = (config) => withAndroidManifest(withDangerousMod(config, ['android', writeRules]), nameRules);
