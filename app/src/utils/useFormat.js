import { genreOf } from "@soraseki/domain/genres.js";
import {
    diningDayOf,
    HOUR,
    japanDate,
    japanTime,
    MINUTE,
    weekdayOf,
} from "@soraseki/domain/time.js";
import { useMemo } from "react";
import { useTranslation } from "react-i18next";

export const WEEKDAYS = [0, 1, 2, 3, 4, 5, 6];

// The parts of one line of details; missing ones drop out.
export const dotted = (...parts) => parts.filter(Boolean).join(" · ");

export const lines = (...parts) => parts.filter(Boolean).join("\n");

const { format: number } = new Intl.NumberFormat("en-US");

// Dates are "YYYY-MM-DD", and instants the API's ISO strings, always shown in Japan time.
export const createFormat = (t, language) => {
    const weekday = (index) => t(`formats.weekdays.${index}`);

    const dateAs = (pattern) => (date) => {
        const [year, month, day] = date.split("-").map(Number);
        return t(`formats.${pattern}`, {
            year,
            day,
            month: t(`formats.months.${month - 1}`),
            weekday: weekday(weekdayOf(date)),
        });
    };
    const date = dateAs("date");

    // A time after midnight shows its real day, and the night that it belongs to.
    const seating = (dayOf) => (iso) => {
        const start = Date.parse(iso);
        const [realDay, night] = [japanDate(start), diningDayOf(start)];
        const when = [dayOf(realDay, realDay !== night), japanTime(start)]
            .filter(Boolean)
            .join(" ");
        return realDay === night
            ? when
            : t("formats.afterMidnight", { when, night: weekday(weekdayOf(night)) });
    };

    // For anything with a Japanese `name` and perhaps a `nameLatin`: restaurants and places.
    const name = (record) => (language === "ja" ? record.name : record.nameLatin || record.name);

    return {
        number,
        weekday,
        date,
        shortDate: dateAs("shortDate"),
        fullDate: dateAs("fullDate"),
        dateOf: (iso) => dateAs("fullDate")(japanDate(Date.parse(iso))),
        month: dateAs("month"),
        time: (iso) => japanTime(Date.parse(iso)),
        slotTime: seating((day, isAfterMidnight) => isAfterMidnight && weekday(weekdayOf(day))),
        slotDateTime: seating(date),
        duration: (milliseconds) => {
            const hours = Math.floor(milliseconds / HOUR);
            const minutes = Math.floor((milliseconds % HOUR) / MINUTE);
            const units =
                (hours === 0 && "minutes") || (minutes === 0 && "hours") || "hoursAndMinutes";
            return t(`formats.${units}`, { hours, minutes });
        },
        yen: (amount) => `¥${number(amount)}`,
        distance: (meters) =>
            meters < 995
                ? `${Math.round(meters / 10) * 10} m`
                : `${number(Math.round(meters / 100) / 10)} km`,
        people: (count) => t("formats.people", { count }),
        partyRange: ({ minParty: min, maxParty: max }) =>
            t(min === max ? "formats.people" : "restaurant.partyRange", { count: max, min, max }),
        budget: (band) => t(`formats.budgets.${band}`),
        // The server may know a genre that this release of the app does not.
        genres: (slugs) =>
            slugs.map((slug) => genreOf(slug)?.[language] ?? slug).join(t("formats.comma")),
        name,
        otherName: (record) =>
            [record.name, record.nameLatin].find((form) => form && form !== name(record)),
    };
};

export const useFormat = () => {
    const { t, i18n } = useTranslation();
    return useMemo(() => createFormat(t, i18n.language), [t, i18n.language]);
};
