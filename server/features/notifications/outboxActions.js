import { bookingAt } from "@soraseki/domain/bookingStatus.js";
import { MINUTE } from "@soraseki/domain/time.js";
import { inTransaction } from "../../db/statements.js";
import { wordDecision } from "./decisionWording.js";
import { deleteMessage, findRecipient, takeDueMessages } from "./outboxSql.js";
import { findNotification } from "./sql.js";
import { wordMail, wordSms } from "./wording.js";

// The wait doubles each time, so the last try comes about 17 hours after the first.
const FIRST_WAIT = MINUTE;
const MOST_ATTEMPTS = 11;
const SENT_AT_ONCE = 5;

// A "confirmed" that was held up must not arrive after the "cancelled" that followed it.
const isStillTrue = (notification, now) => {
    const { kind, status, start } = bookingAt(notification, now);
    return kind === "reminder" ? status === "confirmed" && start > now : kind === status;
};

const contentOf = ({ db, clock, supportEmail }, word, { decision, notificationId }, language) => {
    if (decision) return wordDecision(JSON.parse(decision), language, supportEmail);
    const notification = findNotification(db, notificationId);
    return isStillTrue(notification, clock.now()) && word(notification, language);
};

// Resolves to whether the message is done with.
const attempt = async (context, word, message) => {
    const { db, log } = context;
    const { id, notificationId, channel, attempts } = message;
    const recipient = findRecipient(db, message);
    try {
        const content = recipient && contentOf(context, word, message, recipient.language);
        if (content) await context[channel].send({ to: recipient.address, ...content });
        return true;
    } catch (err) {
        const givenUp = attempts >= MOST_ATTEMPTS;
        log.warn({ err, id, notificationId, channel, attempts, givenUp }, "A message was not sent");
        return givenUp;
    }
};

const sendDue = async (context, channel, word) => {
    const { db, clock } = context;
    const now = clock.now();
    const due = takeDueMessages(db, { channel, now, firstWait: FIRST_WAIT, limit: SENT_AT_ONCE });
    if (due.length === 0) return false;
    const isDone = await Promise.all(due.map((message) => attempt(context, word, message)));
    inTransaction(db, () => {
        for (const message of due.filter((_, index) => isDone[index])) deleteMessage(db, message);
    });
    return true;
};

export const sendDueMail = (context) => sendDue(context, "mail", wordMail);

export const sendDueSms = (context) => sendDue(context, "sms", wordSms);
