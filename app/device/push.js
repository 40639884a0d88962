import * as Notifications from "expo-notifications";
import { i18n } from "../src/locales";

// Only local notifications: asking for a push token would call a vendor's servers.

const channelId = "bookings";

// Without a handler, nothing is displayed while the app is open.
Notifications.setNotificationHandler({
    handleNotification: async () => ({
        shouldShowBanner: true,
        shouldShowList: true,
        shouldPlaySound: true,
        shouldSetBadge: false,
    }),
});

// Android needs a channel before it will ask for permission. On iOS this does nothing.
const openChannel = () =>
    Notifications.setNotificationChannelAsync(channelId, {
        name: i18n.t("notifications.channel"),
        importance: Notifications.AndroidImportance.HIGH,
    });

const post = async ({ trigger, ...request }) => {
    await openChannel();
    await Notifications.scheduleNotificationAsync({
        ...request,
        trigger: { ...trigger, channelId },
    });
};

export const push = {
    register: async () => {
        await openChannel();
        return (await Notifications.requestPermissionsAsync()).granted;
    },

    onMessage: (handler) => {
        const pass = ({ request }, tapped) => handler({ data: request.content.data, tapped });
        const passTap = ({ notification }) => {
            Notifications.clearLastNotificationResponse();
            pass(notification, true);
        };
        const subscriptions = [
            Notifications.addNotificationReceivedListener((arrived) => pass(arrived, false)),
            Notifications.addNotificationResponseReceivedListener(passTap),
        ];
        const tapThatLaunched = Notifications.getLastNotificationResponse();
        if (tapThatLaunched) passTap(tapThatLaunched);
        return () => subscriptions.forEach((subscription) => subscription.remove());
    },

    show: (content) => post({ content }),

    schedule: (bookingId, at, content) =>
        post({
            identifier: `reminder-${bookingId}`,
            content,
            trigger: { type: Notifications.SchedulableTriggerInputTypes.DATE, date: at },
        }),

    cancel: (bookingId) => Notifications.cancelScheduledNotificationAsync(`reminder-${bookingId}`),

    clear: async () => {
        await Notifications.cancelAllScheduledNotificationsAsync();
        await Notifications.dismissAllNotificationsAsync();
    },
};
