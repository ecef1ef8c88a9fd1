const { AndroidConfig, withAndroidManifest } = require('expo/config-plugins');
const { withAndroidFile } = require('./android-files');

const NAME = 'ClockChangeReceiver';
const ACTIONS = ['android.intent.action.TIMEZONE_CHANGED', 'android.intent.action.TIME_SET'];

const source = (packageName) => `package ${packageName}

import android.content.Context
import android.content.Intent
import expo.modules.notifications.service.NotificationsService
import java.util.TimeZone

class ${NAME} : NotificationsService() {
  override fun handleIntent(context: Context, intent: Intent) {
    // A running process may still have the old zone cached.
    TimeZone.setDefault(null)
    onSetupScheduledNotifications(context, intent)
  }
}
`;

/**
 * On Android, expo-notifications turns each local time into an instant, and does so again only
 * after it rings or the phone restarts. This makes it do so when the zone or the clock changes.
 */
module.exports = (config) => {
  const packageName = config.android.package;
  const file = `main/java/${packageName.replaceAll('.', '/')}/${NAME}.kt`;
  config = withAndroidFile(config, file, () => source(packageName));
  return withAndroidManifest(config, (mod) => {
    const application = AndroidConfig.Manifest.getMainApplicationOrThrow(mod.modResults);
    application.receiver = [
      ...(application.receiver ?? []).filter(({ $ }) => $['android:name'] !== `.${NAME}`),
      {
        $: { 'android:name': `.${NAME}`, 'android:exported': 'false' },
        'intent-filter': [{ action: ACTIONS.map((name) => ({ $: { 'android:name': name } })) }],
      },
    ];
    return mod;
  });
};
