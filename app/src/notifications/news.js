import { REMINDER_HOURS } from "@soraseki/domain/bookingTerms.js";
import { HOUR } from "@soraseki/domain/time.js";
import { i18n } from "../locales";
import { currentTime } from "../stores/clock";
import { hasReminded, noteReminder, usePushLog } from "../stores/pushLog";

const MOST_SHOWN_SINGLY = 4;

const isReminder = ({ kind }) => kind === "reminder";

// Of no use once the phone's own has rung, the meal has begun or the booking has changed since.
const isSpent = (reminder, fresh) =>
    hasReminded(reminder.bookingId) ||
    Date.parse(reminder.createdAt) + REMINDER_HOURS * HOUR < currentTime() ||
    fresh.find(({ bookingId }) => bookingId === reminder.bookingId) !== reminder;

const messagesFor = (notifications, unreadCount) =>
    notifications.length > MOST_SHOWN_SINGLY
        ? [
              {
                  title: i18n.t("notifications.many", { count: unreadCount }),
                  body: notifications[0].title,
                  data: {},
              },
          ]
        : notifications.map(({ title, body, ...data }) => ({ title, body, data })).reverse();

// Of a page of notifications, newest first, those that this phone meets for the first time.
// What an account had before it signed in here is left to the inbox.
export const takeFresh = (items) => {
    const { shownUpTo } = usePushLog.getState();
    const newest = Number(items[0]?.id ?? 0);
    if (shownUpTo === null || newest > shownUpTo) usePushLog.setState({ shownUpTo: newest });
    return items.filter(({ id }) => Number(id) > (shownUpTo ?? newest));
};

// The server and the phone each have a reminder. Whichever comes first stands for both.
export const showNews = async (push, fresh, unreadCount) => {
    const untold = fresh.filter(
        (item) => !item.read && !(isReminder(item) && isSpent(item, fresh)),
    );
    for (const { bookingId } of untold.filter(isReminder)) {
        noteReminder(bookingId, Date.now());
        await push.cancel(bookingId);
    }
    for (const message of messagesFor(untold, unreadCount)) await push.show(message);
};
