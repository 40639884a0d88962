import { LANGUAGES } from "@soraseki/domain/languages.js";
import { formatPhone } from "@soraseki/domain/phone.js";
import { DAY, diningDayOf, JAPAN_ZONE, japanDate, japanTime } from "@soraseki/domain/time.js";
import { PHRASES } from "./phrases.js";

const formats = (options) =>
    Object.fromEntries(
        LANGUAGES.map((language) => [
            language,
            new Intl.DateTimeFormat(PHRASES[language].dateLocale, {
                timeZone: JAPAN_ZONE,
                ...options,
            }),
        ]),
    );

const WEEKDAY = formats({ weekday: "short" });
const DATE = formats({ weekday: "short", month: "short", day: "numeric" });

const wordStart = (start, language) => {
    const time = `${DATE[language].format(start)} ${japanTime(start)}`;
    if (diningDayOf(start) === japanDate(start)) return time;
    return time + PHRASES[language].night(WEEKDAY[language].format(start - DAY));
};

const eventOf = ({ kind, endedBy }, events) => {
    if (kind === "cancelled" && endedBy === "restaurant") return events.cancelledByRestaurant;
    return (["declined", "cancelled"].includes(kind) && events[endedBy]) || events[kind];
};

export const joined = (separator, parts) => parts.filter(Boolean).join(separator);

// Titles hold nothing that a user typed, so they are safe as mail subjects.
export const wordNotification = (notification, language) => {
    const { audience, kind, status, start, partySize, guestName, reason, points } = notification;
    const phrases = PHRASES[language];
    const [title, sentence] = eventOf(notification, phrases[audience]);
    const facts = joined(" · ", [
        wordStart(start, language),
        phrases.party(partySize),
        audience === "manager" && phrases.guest(guestName),
    ]);
    // Only the latest change is explained: an answered request no longer asks for an answer.
    const explanation =
        kind === status
            ? [sentence, reason && phrases.reason(reason), points && phrases.points(points)]
            : [];
    return { title, body: joined("\n", [phrases.restaurant(notification), facts, ...explanation]) };
};

export const wordMail = (notification, language) => {
    const { audience, reference, address, phone } = notification;
    const phrases = PHRASES[language];
    const { title, body } = wordNotification(notification, language);
    return {
        subject: `[Soraseki] ${title} (${reference})`,
        text: joined("\n\n", [
            title,
            body,
            phrases.reference(reference),
            audience === "diner" && `${address}\n${formatPhone(phone)}`,
            phrases.footer,
        ]),
    };
};

export const wordSms = (notification, language) => {
    const { title, body } = wordNotification(notification, language);
    return { text: `[Soraseki] ${title}\n${body}` };
};
