import { AndroidConfig } from 'expo/config-plugins';
import { globSync } from 'node:fs';
import path from 'node:path';
import { ROOT } from '../paths';
import { hasFts5, readerOf } from './project-files';

const INTERNET = 'android.permission.INTERNET';

/** docs/phones.md says what each is for. */
const NEEDED = [
  'DETECT_SCREEN_CAPTURE',
  'POST_NOTIFICATIONS',
  'RECEIVE_BOOT_COMPLETED',
  'SCHEDULE_EXACT_ALARM',
  'USE_BIOMETRIC',
  'USE_FINGERPRINT',
  'VIBRATE',
].map((name) => `android.permission.${name}`);

/** As Gradle merges them: libraries, then the app, then the build type, each outranking the last. */
async function permissionsOf(project: string, build: string): Promise<string[]> {
  const manifests = [
    'node_modules/{*,@*/*}/android/src/main/AndroidManifest.xml',
    'android/app/src/main/AndroidManifest.xml',
    `android/app/src/${build}/AndroidManifest.xml`,
  ].flatMap((pattern) => globSync(pattern, { cwd: project }));
  const held = new Set<string>();
  for (const file of manifests) {
    const { manifest } = await AndroidConfig.Manifest.readAndroidManifestAsync(
      path.join(project, file),
    );
    for (const { $ } of manifest['uses-permission'] ?? []) {
      held[$['tools:node'] === 'remove' ? 'delete' : 'add']($['android:name']);
    }
  }
  return [...held];
}

export async function androidPromises(project: string): Promise<Record<string, boolean>> {
  const read = readerOf(path.join(project, 'android/app/src'));
  const manifest = read('main/AndroidManifest.xml');
  const release = await permissionsOf(project, 'release');
  const needless = release.filter((name) => !NEEDED.includes(name));
  const rulesName = /android:dataExtractionRules="@xml\/(\w+)"/.exec(manifest)?.[1];
  const rules = rulesName ? read(`main/res/xml/${rulesName}.xml`) : '';

  const excludesAll = (section: string) =>
    ['root', 'file', 'database', 'sharedpref'].every((domain) =>
      new RegExp(`<${section}>.*<exclude domain="${domain}" path="\\.".*</${section}>`).test(rules),
    );
  const reachesMetro = async (build: string) =>
    (await permissionsOf(project, build)).includes(INTERNET) &&
    read(`${build}/AndroidManifest.xml`).includes('android:usesCleartextTraffic="true"');

  return {
    'the release has no INTERNET permission': !release.includes(INTERNET),
    [['the release has no needless permission', ...needless].join('\n  ')]: needless.length === 0,
    'the release has every permission it needs': NEEDED.every((name) => release.includes(name)),
    'user.db is in the folder where expo-file-system may make files': readerOf(ROOT)(
      'src/platform/sql/databases.ts',
    ).includes('IOS_LIBRARY_PATH : ANDROID_FILES_PATH'),
    'backup is off up to Android 11': manifest.includes('android:allowBackup="false"'),
    'cloud backup is off from Android 12': excludesAll('cloud-backup'),
    'transfer to another device is off': excludesAll('device-transfer'),
    'development builds reach Metro':
      (await reachesMetro('debug')) && (await reachesMetro('debugOptimized')),
    'alarms are set again in a new time zone':
      /<receiver[^>]*"\.ClockChangeReceiver".*?TIMEZONE_CHANGED.*?<\/receiver>/.test(manifest) &&
      read('main/java/**/ClockChangeReceiver.kt').includes('onSetupScheduledNotifications('),
    'expo-notifications still has what that receiver calls':
      /open class NotificationsService.*open fun handleIntent\(context: Context, intent: Intent\).*open fun onSetupScheduledNotifications\(context: Context, intent: Intent\)/s.test(
        readerOf(project)(
          'node_modules/expo-notifications/android/src/main/**/NotificationsService.kt',
        ),
      ),
    'FTS5 is on': hasFts5(project),
  };
}
