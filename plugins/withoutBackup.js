const fs = require('node:fs/promises');
const path = require('node:path');

const {
  AndroidConfig,
  withAndroidManifest,
  withAppDelegate,
  withDangerousMod,
} = require('expo/config-plugins');

const SWIFT = `
    // The database and the media stay out of iCloud backups.
    if var documents = FileManager.default.urls(for: .documentDirectory, in: .userDomainMask).first {
      var values = URLResourceValues()
      values.isExcludedFromBackup = true
      try? documents.setResourceValues(values)
    }
`;

const LAUNCH_METHOD = /didFinishLaunchingWithOptions[^{]*\{\n/;

const withoutICloud = (config) =>
  withAppDelegate(config, (mod) => {
    const { contents } = mod.modResults;
    if (!LAUNCH_METHOD.test(contents))
      throw new Error('AppDelegate has no launch method to switch iCloud backup off in.');
    if (!contents.includes('isExcludedFromBackup')) {
      mod.modResults.contents = contents.replace(
        LAUNCH_METHOD,
        (method) => method + SWIFT.slice(1),
      );
    }
    return mod;
  });

const EXCLUDE_ALL = ['root', 'file', 'database', 'sharedpref', 'external']
  .map((domain) => `<exclude domain="${domain}" path="." />`)
  .join('');

const RULES = `<?xml version="1.0" encoding="utf-8"?>
<data-extraction-rules>
  <cloud-backup>${EXCLUDE_ALL}</cloud-backup>
  <device-transfer>${EXCLUDE_ALL}</device-transfer>
</data-extraction-rules>
`;

/** From Android 12, `allowBackup: false` no longer stops a transfer to another phone. */
function withoutAndroidTransfer(config) {
  const withRules = withDangerousMod(config, [
    'android',
    async (mod) => {
      const folder = path.join(mod.modRequest.platformProjectRoot, 'app/src/main/res/xml');
      await fs.mkdir(folder, { recursive: true });
      await fs.writeFile(path.join(folder, 'no_backup.xml'), RULES);
      return mod;
    },
  ]);
  return withAndroidManifest(withRules, (mod) => {
    AndroidConfig.Manifest.getMainApplicationOrThrow(mod.modResults).$[
      'android:dataExtractionRules'
    ] = '@xml/no_backup';
    return mod;
  });
}

module.exports = (config) => withoutAndroidTransfer(withoutICloud(config));
