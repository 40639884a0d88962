// Instants are epoch milliseconds and dates are "YYYY-MM-DD". Japan has no daylight saving
// time, so one fixed offset is exact whatever the zone of the server or the phone.

export const MINUTE = 60_000;
export const HOUR = 60 * MINUTE;
export const DAY = 24 * HOUR;
export const MINUTES_IN_DAY = DAY / MINUTE;

export const JAPAN_ZONE = "Asia/Tokyo";
const JAPAN_OFFSET = 9 * HOUR;

// A dining day runs from 05:00 to 05:00, so that 00:30 belongs to the night before.
const DINING_DAY_OPENS = 5 * HOUR;

const japanWallClock = (instant) => new Date(instant + JAPAN_OFFSET).toISOString();

export const japanDate = (instant) => japanWallClock(instant).slice(0, 10);

export const japanTime = (instant) => japanWallClock(instant).slice(11, 16);

export const minutesOf = (time) => Number(time.slice(0, 2)) * 60 + Number(time.slice(3));

// Wraps past midnight: 1560 is "02:00".
export const timeOf = (minutes) => new Date(minutes * MINUTE).toISOString().slice(11, 16);

export const japanInstant = (date, time = "00:00") =>
    Date.parse(date) - JAPAN_OFFSET + minutesOf(time) * MINUTE;

export const addDays = (date, days) => japanDate(japanInstant(date) + days * DAY);

// 0 is Sunday.
export const weekdayOf = (date) => new Date(date).getUTCDay();

export const diningDayOf = (instant) => japanDate(instant - DINING_DAY_OPENS);

// `from` is inclusive and `until` exclusive.
export const diningDaySpan = (date) => {
    const from = japanInstant(date) + DINING_DAY_OPENS;
    return { from, until: from + DAY };
};

// On a dining day, "01:00" falls on the next calendar date.
export const diningInstant = (date, time) => {
    const instant = japanInstant(date, time);
    return diningDayOf(instant) === date ? instant : instant + DAY;
};

// The dining days that a date, or "today", stands for, in order. Today is Japan's calendar
// date, and before 05:00 it also takes in what is left of last night.
export const diningDaysFor = (date, now) => {
    const today = japanDate(now);
    return date === "today" || date === today ? [...new Set([diningDayOf(now), today])] : [date];
};

const formatters = new Map();

const formatterFor = (zone) => {
    const key = zone.toLowerCase();
    if (!formatters.has(key)) {
        const twoDigits = { month: "2-digit", day: "2-digit", hour: "2-digit", minute: "2-digit" };
        const options = { timeZone: zone, hourCycle: "h23", year: "numeric", ...twoDigits };
        formatters.set(key, new Intl.DateTimeFormat("en-US", options));
    }
    return formatters.get(key);
};

// What a clock on the wall shows in a zone. Throws a RangeError for an unknown zone.
export const wallClock = (instant, zone = JAPAN_ZONE) => {
    if (zone === JAPAN_ZONE) return { date: japanDate(instant), time: japanTime(instant) };
    const [month, day, year, hour, minute] = formatterFor(zone).format(instant).match(/\d+/g);
    return { date: `${year}-${month}-${day}`, time: `${hour}:${minute}` };
};
