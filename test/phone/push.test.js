import { expect, jest, test } from "@jest/globals";
import * as Notifications from "expo-notifications";
import { push } from "../../app/device/push";

const content = { title: "Check your booking", body: "Test Kitchen", data: { bookingId: "7" } };
const notification = { request: { content } };

test("register opens Android's channel before it asks, and reports a refusal", async () => {
    const { requestPermissionsAsync, setNotificationChannelAsync } = Notifications;
    requestPermissionsAsync.mockResolvedValueOnce({ granted: false });
    expect(await push.register()).toBe(false);
    expect(setNotificationChannelAsync.mock.invocationCallOrder[0]).toBeLessThan(
        requestPermissionsAsync.mock.invocationCallOrder[0],
    );
});

test("a message shows at once, also while the app is open", async () => {
    await push.show(content);
    expect(Notifications.scheduleNotificationAsync).toHaveBeenLastCalledWith({
        content,
        trigger: { channelId: "bookings" },
    });
    const [{ handleNotification }] = Notifications.setNotificationHandler.mock.lastCall;
    expect(await handleNotification(notification)).toMatchObject({ shouldShowBanner: true });
});

test("a reminder is cancelled by the identifier that it was scheduled with", async () => {
    await push.schedule("7", 1_800_000_000_000, content);
    await push.cancel("7");
    const [identifier] = Notifications.cancelScheduledNotificationAsync.mock.lastCall;
    expect(Notifications.scheduleNotificationAsync).toHaveBeenLastCalledWith({
        identifier,
        content,
        trigger: { type: "date", date: 1_800_000_000_000, channelId: "bookings" },
    });
});

test("the handler hears the tap that launched the app, then arrivals and taps", () => {
    const handler = jest.fn();
    Notifications.getLastNotificationResponse.mockReturnValueOnce({ notification });
    push.onMessage(handler);
    expect(Notifications.clearLastNotificationResponse).toHaveBeenCalled();
    Notifications.addNotificationReceivedListener.mock.lastCall[0](notification);
    Notifications.addNotificationResponseReceivedListener.mock.lastCall[0]({ notification });
    expect(handler.mock.calls.flat()).toEqual(
        [true, false, true].map((tapped) => ({ data: content.data, tapped })),
    );
});
