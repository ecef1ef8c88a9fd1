import type { Notification, NotificationResponse } from 'expo-notifications';
import { Linking, Platform } from 'react-native';

import type { Reminders } from '../ports/phone';
import { CHANNEL_ID, triggerOf } from './reminder-trigger';

/** The library works when it is imported, so it is kept out of the app's start. */
async function load() {
  const notifications = await import('expo-notifications');
  notifications.setNotificationHandler({
    // Someone who has the app open may be praying, so it makes no sound.
    handleNotification: async () => ({
      shouldShowBanner: true,
      shouldShowList: true,
      shouldPlaySound: false,
      shouldSetBadge: false,
    }),
  });
  if (Platform.OS === 'android') {
    await notifications.setNotificationChannelAsync(CHANNEL_ID, {
      name: 'Reminders',
      importance: notifications.AndroidImportance.HIGH,
    });
  }
  return notifications;
}

let loading: ReturnType<typeof load> | undefined;
let asking: Promise<unknown> | undefined;

const library = () => (loading ??= load());

function reminderIdOf({ request }: Notification): string | null {
  const id = request.content.data?.reminderId;
  return typeof id === 'string' ? id : null;
}

export const reminders: Reminders = {
  async isAllowed() {
    const notifications = await library();
    if (Platform.OS === 'android') {
      // The channel has a switch of its own, which the permission does not reflect.
      const channel = await notifications.getNotificationChannelAsync(CHANNEL_ID);
      if (channel?.importance === notifications.AndroidImportance.NONE) return false;
    }
    return (await notifications.getPermissionsAsync()).granted;
  },

  async askPermission() {
    const { requestPermissionsAsync } = await library();
    await (asking ??= requestPermissionsAsync({ ios: { allowAlert: true, allowSound: true } }));
    return reminders.isAllowed();
  },

  openSystemSettings: () => Linking.openSettings(),

  async replaceAll(alarms) {
    const notifications = await library();
    // Not all at once: if the app is stopped half-way, the alarms that stay are still pending.
    for (const { identifier } of await notifications.getAllScheduledNotificationsAsync()) {
      if (alarms.some(({ id }) => id === identifier)) continue;
      await notifications.cancelScheduledNotificationAsync(identifier);
    }
    for (const { id, reminderId, title, body, ...when } of alarms) {
      await notifications.scheduleNotificationAsync({
        identifier: id,
        content: { title, body, sound: true, data: reminderId ? { reminderId } : {} },
        trigger: triggerOf(when, Platform.OS, notifications.SchedulableTriggerInputTypes),
      });
    }
    for (const shown of await notifications.getPresentedNotificationsAsync()) {
      if (alarms.some(({ reminderId }) => reminderId === reminderIdOf(shown))) continue;
      await notifications.dismissNotificationAsync(shown.request.identifier);
    }
  },

  onTap(listener) {
    let listening = true;
    const subscribing = library().then((notifications) => {
      function deliver(response: NotificationResponse | null) {
        if (!response || !listening) return;
        notifications.clearLastNotificationResponse();
        listener(reminderIdOf(response.notification));
      }
      deliver(notifications.getLastNotificationResponse());
      return notifications.addNotificationResponseReceivedListener(deliver);
    });
    return () => {
      listening = false;
      void subscribing.then((subscription) => subscription.remove());
    };
  },
};
