import { createPersisted } from "./persisted";

// What this phone has already told its owner. `shownUpTo` is the id of the last notification
// dealt with, and `reminders` holds each booking's reminder time on the phone's own clock.
const NOTHING_TOLD = { shownUpTo: null, reminders: {} };

export const usePushLog = createPersisted("pushLog", { ...NOTHING_TOLD, hasAsked: false });

export const clearPushLog = () => usePushLog.setState(NOTHING_TOLD);

export const noteReminder = (bookingId, at) =>
    usePushLog.setState(({ reminders }) => ({ reminders: { ...reminders, [bookingId]: at } }));

export const forgetReminder = (bookingId) =>
    usePushLog.setState(({ reminders: { [bookingId]: forgotten, ...reminders } }) => ({
        reminders,
    }));

export const hasReminded = (bookingId) => usePushLog.getState().reminders[bookingId] <= Date.now();
