// Each field accepts what people really type, and also its own output, so that the server can
// check again what a form has already cleaned.
import { z } from "zod";
import { LIMITS } from "../limits.js";
import { parsePhone } from "../phone.js";
import { compactAscii, countCharacters } from "../text.js";
import { timeOf } from "../time.js";
import { figure, required, saying } from "./issues.js";

const tidied = (tidy, schema) =>
    z.preprocess((value) => (typeof value === "string" ? tidy(value) : value), schema);

// A string that `read` turns into a value, or refuses by returning undefined.
export const readWith = (read, complaint) =>
    z.string().transform((input, context) => {
        const value = read(input);
        if (value !== undefined) return value;
        context.issues.push({ code: "custom", input, ...(input.trim() ? complaint : required) });
        return z.NEVER;
    });

// Left out stays undefined; blank becomes null, which clears a stored value.
export const optional = (schema) =>
    tidied((typed) => (typed.trim() === "" ? null : typed), schema.nullable()).optional();

export const withLength = (schema, { min, max }) =>
    schema
        .refine(
            (value) => countCharacters(value) >= min,
            min === 1
                ? required
                : saying(`Use at least ${min} characters`, `${min}文字以上で入力してください`),
        )
        .refine(
            (value) => countCharacters(value) <= max,
            saying(
                `Use at most ${figure(max)} characters`,
                `${figure(max)}文字以内で入力してください`,
            ),
        );

// Half of a surrogate pair, as from a cut emoji, cannot be stored as UTF-8. Text of only invisible
// characters is blank.
const tidyParagraphs = (typed) =>
    typed
        .replace(/\r\n?/g, "\n")
        .replace(/[\0-\x08\x0b-\x1f\x7f\ud800-\udfff]/gu, "")
        .replace(/^[\s\u200b-\u200f\u202a-\u202e\u2060]+$/, "")
        .trim();

const tidyLine = (typed) => tidyParagraphs(typed).replace(/[\n\t]+/g, " ");

export const paragraphs = ({ min = 1, max }) =>
    withLength(z.string().overwrite(tidyParagraphs), { min, max });

export const line = ({ min = 1, max }) => withLength(z.string().overwrite(tidyLine), { min, max });

// Anything else stays text, and so is refused as not a number.
const readDecimal = (typed) => {
    const digits = compactAscii(typed);
    return /^[-+]?(\d+|\d*\.\d+)$/.test(digits) ? Number(digits) : digits;
};

const UNITS = /^[¥\\]|(円|yen|名様?|人|席|分|min|m|-)?(\(税込み?\))?$/gi;

// "３，８００円" is 3800. So is "3.800", as much of Europe writes it: "3.000" never means 3.
const readCount = (typed) => {
    const digits = compactAscii(typed).replace(UNITS, "");
    const isGrouped = /^[1-9]\d{0,2}([,、.]\d{3})+$/.test(digits);
    return readDecimal(isGrouped ? digits.replace(/\D/g, "") : digits);
};

export const decimal = (min, max) => tidied(readDecimal, z.number().min(min).max(max));

export const integer = (min, max) => tidied(readCount, z.number().min(min).max(max).int());

export const position = { lat: decimal(-90, 90), lng: decimal(-180, 180) };

export const spelledAs = (choices, typed) => {
    const plain = compactAscii(typed).toLowerCase();
    return choices.find((choice) => choice.toLowerCase() === plain);
};

export const oneOf = (choices) =>
    tidied((typed) => spelledAs(choices, typed) ?? typed, z.enum(choices));

export const recordId = z.string().trim().min(1).max(40);

export const reason = paragraphs({ max: LIMITS.reason });

export const partySize = integer(1, LIMITS.party);

const TWO_WORDS = /[\p{L}\p{N}]\s+[\p{L}\p{N}]/u;

// Keyboards type 。 for a dot, or a space after it. Two words joined would be a stranger's address.
export const email = tidied(
    (typed) =>
        TWO_WORDS.test(typed) ? typed : compactAscii(typed).replaceAll("。", ".").toLowerCase(),
    z.email().max(254),
);

// With no 0 or country code before it, a number could be from anywhere: Virginia's 703-555-0123
// is not Japan's 070-3555-0123, where a stranger would get the diner's messages.
export const anyPhone = readWith(
    (typed) => {
        const phone = parsePhone(typed);
        const isBare = compactAscii(typed).replace(/\D/g, "") === phone?.nationalNumber;
        return isBare ? undefined : phone?.number;
    },
    saying(
        "Enter a phone number, with + and the country code if it is not Japanese",
        "電話番号を正しく入力してください（海外の番号は+と国番号から）",
    ),
);

export const japanesePhone = readWith(
    (typed) => {
        const phone = parsePhone(typed);
        return phone?.country === "JP" ? phone.number : undefined;
    },
    saying(
        "Enter a Japanese phone number, such as 03-1234-5678",
        "日本の電話番号を入力してください（例: 03-1234-5678）",
    ),
);

const twoDigits = (digits) => digits.padStart(2, "0");

// Only year-first forms, which cannot be misread: 2027-01-08, 2027/1/8, 2027年1月8日.
const readDate = (typed) =>
    compactAscii(typed).replace(
        /^(\d{4})[-/.年](\d\d?)[-/.月](\d\d?)日?$/,
        (_, year, month, day) => `${year}-${twoDigits(month)}-${twoDigits(day)}`,
    );

export const calendarDate = tidied(readDate, z.iso.date());

export const dateOrToday = readWith(
    (typed) =>
        compactAscii(typed).toLowerCase() === "today"
            ? "today"
            : calendarDate.safeParse(typed).data,
    saying(
        'Enter a real date as YYYY-MM-DD, or "today"',
        "実在する日付（YYYY-MM-DD）かtodayを指定してください",
    ),
);

// Japanese signs count on past midnight, up to the next morning: 26:00 is 02:00.
const LAST_LATE_HOUR = 35;

const readTime = (typed) => {
    const match = compactAscii(typed)
        .replace("時半", ":30")
        .match(/^(?:翌日?)?(\d\d?)(?:[:.時]?([0-5]\d)分?|時)?$/);
    if (!match || Number(match[1]) > LAST_LATE_HOUR) return undefined;
    return timeOf(Number(match[1]) * 60 + Number(match[2] ?? 0));
};

export const timeOfDay = readWith(
    readTime,
    saying(
        "Enter a 24-hour time, such as 18:30",
        "時刻を24時間表記で入力してください（例: 18:30）",
    ),
);

// In any case, with spaces or dashes between its groups.
export const code = (length) =>
    readWith(
        (typed) => {
            const characters = compactAscii(typed).replaceAll("-", "").toUpperCase();
            return characters.length === length ? characters : undefined;
        },
        saying(`A code has ${length} letters and digits`, `コードは英数字${length}文字です`),
    );
