import { diningDayOf } from "@soraseki/domain/time.js";
import { pageOf } from "../../http/paging.js";
import { found } from "../../http/refusal.js";
import { deleteMessagesTo, queueDecision, queueMessage } from "./outboxSql.js";
import * as sql from "./sql.js";
import { wordNotification } from "./wording.js";

const MOST_UNREAD_COUNTED = 1000;

const NEWS = { read: 0, channels: ["mail", "sms"] };

// What diners have just done themselves is kept for the record, and does not ring their phone.
const RECEIPT = { read: 1, channels: ["mail"] };

const WHO_HEARS = {
    book: { diner: RECEIPT, manager: NEWS },
    dinerCancel: { diner: RECEIPT, manager: NEWS },
    confirm: { diner: NEWS },
    decline: { diner: NEWS },
    complete: { diner: NEWS },
    noShow: { diner: NEWS },
    restaurantCancel: { diner: NEWS },
    closeRestaurant: { diner: NEWS },
    lapse: { diner: NEWS, manager: NEWS },
    closeAccount: { diner: NEWS, manager: NEWS },
};

const notify = (context, booking, { kind, audience, read, channels }) => {
    const { db, clock } = context;
    const now = clock.now();
    const userId = audience === "diner" ? booking.userId : sql.managerOf(db, booking.restaurantId);
    const notification = { userId, bookingId: booking.id, kind, audience, read, now };
    const notificationId = sql.insertNotification(db, notification).lastInsertRowid;
    for (const channel of channels) {
        if (context[channel]) queueMessage(db, { notificationId, channel, userId, now });
    }
};

// Call these two inside the transaction that changes the booking: both happen, or neither.
export const announce = (context, booking, event) => {
    for (const [audience, manner] of Object.entries(WHO_HEARS[event])) {
        notify(context, booking, { kind: booking.status, audience, ...manner });
    }
};

export const remind = (context, booking) =>
    notify(context, booking, { kind: "reminder", audience: "diner", ...NEWS });

export const mailDecision = ({ db, clock, mail }, { userId, topic, ...decision }) => {
    if (!mail) return;
    const message = { userId, topic, decision: JSON.stringify(decision) };
    queueDecision(db, { ...message, channel: "mail", now: clock.now() });
};

export const forgetMessagesTo = ({ db }, user) => deleteMessagesTo(db, user.id);

const unread = (db, user) => ({ unreadCount: sql.countUnread(db, user.id, MOST_UNREAD_COUNTED) });

export const listNotifications = ({ db }, user, { after, cursor, limit, language }) => {
    const [before] = cursor ?? [Infinity];
    const rows = sql.pageOfNotifications(db, { userId: user.id, after, before, limit: limit + 1 });
    const worded = rows.map((row) => ({
        ...row,
        ...wordNotification(row, language),
        day: diningDayOf(row.start),
    }));
    return { ...pageOf(worded, limit), ...unread(db, user) };
};

export const markRead = ({ db }, user, id) => {
    found(sql.markOneRead(db, id, user.id).changes);
    return unread(db, user);
};

export const markAllRead = ({ db }, user, { upTo = Infinity }) => {
    sql.markReadUpTo(db, upTo, user.id);
    return unread(db, user);
};
