import { isUpcoming } from "@soraseki/domain/bookingStatus.js";
import { reminderTime } from "@soraseki/domain/bookingTerms.js";
import { i18n } from "../locales";
import { currentTime } from "../stores/clock";
import { forgetReminder, hasReminded, noteReminder, usePushLog } from "../stores/pushLog";
import { createFormat, dotted } from "../utils/useFormat";

// It may ring long after the app last heard of the booking, so it never claims a status.
const reminderOf = ({ id, status, restaurant, start, partySize }) => {
    const { t, language } = i18n;
    const format = createFormat(t, language);
    return {
        title: t(
            status === "requested" ? "notifications.checkRequest" : "notifications.checkBooking",
        ),
        body: dotted(format.name(restaurant), format.slotDateTime(start), format.people(partySize)),
        data: { bookingId: id },
    };
};

// Makes the phone's own reminders match the diner's upcoming bookings.
export const alignReminders = async (push, bookings) => {
    const upcoming = bookings.filter((booking) => isUpcoming(booking, currentTime()));
    for (const id of Object.keys(usePushLog.getState().reminders)) {
        if (upcoming.some((booking) => booking.id === id)) continue;
        await push.cancel(id);
        forgetReminder(id);
    }
    for (const booking of upcoming) {
        const due = reminderTime(booking.start, currentTime());
        if (due === null || hasReminded(booking.id)) continue;
        const onPhonesClock = due + Date.now() - currentTime();
        await push.schedule(booking.id, onPhonesClock, reminderOf(booking));
        noteReminder(booking.id, onPhonesClock);
    }
};
