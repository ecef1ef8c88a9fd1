const {
  AndroidConfig,
  CodeGenerator,
  withAndroidManifest,
  withAppDelegate,
} = require('expo/config-plugins');
const { withAndroidFile } = require('./android-files');

const EXCLUSIONS = ['root', 'file', 'database', 'sharedpref', 'external']
  .map((domain) => `    <exclude domain="${domain}" path="." />`)
  .join('\n');

// From Android 12, `allowBackup` no longer stops the copy to a new phone.
const EXTRACTION_RULES = `<?xml version="1.0" encoding="utf-8"?>
<data-extraction-rules>
  <cloud-backup>
${EXCLUSIONS}
  </cloud-backup>
  <device-transfer>
${EXCLUSIONS}
  </device-transfer>
</data-extraction-rules>
`;

// user.db is in Library. Marking the folder also covers its journal, and files not yet made.
const EXCLUDE_FROM_ICLOUD = `    for directory in [FileManager.SearchPathDirectory.libraryDirectory, .documentDirectory] {
      var folder = FileManager.default.urls(for: directory, in: .userDomainMask)[0]
      var values = URLResourceValues()
      values.isExcludedFromBackup = true
      do {
        try folder.setResourceValues(values)
      } catch {
        NSLog("Could not exclude %@ from backups: %@", folder.path, error.localizedDescription)
      }
    }`;

function withAndroid(config) {
  config = withAndroidFile(config, 'main/res/xml/no_extraction.xml', () => EXTRACTION_RULES);
  return withAndroidManifest(config, (mod) => {
    Object.assign(AndroidConfig.Manifest.getMainApplicationOrThrow(mod.modResults).$, {
      'android:fullBackupContent': 'false',
      'android:dataExtractionRules': '@xml/no_extraction',
    });
    return mod;
  });
}

const withIos = (config) =>
  withAppDelegate(config, (mod) => {
    mod.modResults.contents = CodeGenerator.mergeContents({
      tag: 'no-system-backup',
      src: mod.modResults.contents,
      newSrc: EXCLUDE_FROM_ICLOUD,
      anchor: /let delegate = ReactNativeDelegate\(\)/,
      offset: 0,
      comment: '//',
    }).contents;
    return mod;
  });

module.exports = (config) => withIos(withAndroid(config));
