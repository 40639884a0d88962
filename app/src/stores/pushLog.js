import { createPersisted } from "./persisted";

// What this phone has already told its owner. `shownUpTo` is the id of the last notification
// dealt with, and `reminders` holds each booking's reminder time on the phone's own clock.
const NOTHING_TOLD = { shownUpTo: null, reminders: {} };

export const usePushLog = createPersisted("pushLog", { ...NOTHING_TOLD, isAllowed: null });

export const clearPushLog = () => usePushLog.setState(NOTHING_TOLD);
