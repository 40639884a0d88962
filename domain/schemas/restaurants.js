import { z } from "zod";
import { BUDGET_BANDS } from "../budget.js";
import { GENRE_SLUGS } from "../genres.js";
import { walkMinutesFor } from "../geo.js";
import { periodOverlappedBy } from "../hours.js";
import { isInJapan } from "../japan.js";
import { LIMITS } from "../limits.js";
import { compactAscii } from "../text.js";
import * as field from "./fields.js";
import { saying } from "./issues.js";

const rule = (name, holds, en, ja) => z.refine(holds, { path: [name], ...saying(en, ja) });

// `whole` checks a form or a new record. `changes` checks a PATCH, so it has no defaults, which
// would reset what was left out; `rules` then checks the record with those changes made.
const recordSchemas = ({ fields, defaults, rules }) => {
    const defaulted = Object.entries(defaults).map(([name, value]) => [
        name,
        fields[name].default(value),
    ]);
    return {
        whole: z.object({ ...fields, ...Object.fromEntries(defaulted) }).check(...rules),
        changes: z.object(fields).partial(),
        rules: z.any().check(...rules),
    };
};

const restaurantName = field.line({ max: LIMITS.restaurantName });
const stationName = field.line({ max: LIMITS.stationName });

export const walkMetersSchema = field.integer(0, LIMITS.walkMeters);

export const profileSchemas = recordSchemas({
    fields: {
        name: restaurantName,
        nameKana: field.optional(restaurantName),
        nameLatin: field.optional(restaurantName),
        genres: z
            .array(field.oneOf(GENRE_SLUGS))
            .min(1)
            .overwrite((slugs) => [...new Set(slugs)]),
        budgetBand: z.enum(BUDGET_BANDS),
        phone: field.japanesePhone,
        address: field.line({ max: LIMITS.address }),
        ...field.position,
        nearestStation: z
            .object({
                name: stationName,
                nameLatin: field.optional(stationName),
                ...field.position,
                walkMeters: field.optional(walkMetersSchema),
                walkMinutes: field.optional(field.integer(0, walkMinutesFor(LIMITS.walkMeters))),
            })
            .nullish(),
        onlineBooking: z.boolean(),
        instantBooking: z.boolean(),
    },
    defaults: { nameKana: null, nameLatin: null, onlineBooking: false, instantBooking: false },
    rules: [
        rule("lat", isInJapan, "The position is outside Japan", "日本国内の位置を指定してください"),
        rule(
            "instantBooking",
            ({ onlineBooking, instantBooking }) => onlineBooking || !instantBooking,
            "Instant booking needs online booking to be on",
            "即予約を使うには、ネット予約をオンにしてください",
        ),
    ],
});

const offerTitle = field.line({ max: LIMITS.offerTitle });
const offerDetails = field.paragraphs({ min: 0, max: LIMITS.offerDetails });

export const courseSchemas = recordSchemas({
    fields: {
        name: offerTitle,
        priceYen: field.integer(0, LIMITS.priceYen),
        minParty: field.partySize,
        maxParty: field.partySize,
        description: offerDetails,
    },
    defaults: { minParty: 1, maxParty: LIMITS.party, description: "" },
    rules: [
        rule(
            "maxParty",
            ({ minParty, maxParty }) => minParty <= maxParty,
            "Cannot be less than the smallest party",
            "最少人数以上にしてください",
        ),
    ],
});

export const couponSchemas = recordSchemas({
    fields: {
        title: offerTitle,
        conditions: offerDetails,
        mustMentionAtBooking: z.boolean(),
        validFrom: field.calendarDate,
        validTo: field.calendarDate,
        active: z.boolean(),
    },
    defaults: { conditions: "", mustMentionAtBooking: false, active: true },
    rules: [
        rule(
            "validTo",
            ({ validFrom, validTo }) => validFrom <= validTo,
            "Cannot be before the first day",
            "開始日以降の日付にしてください",
        ),
    ],
});

const isOnNextDay = (typed) => /^(翌|(2[4-9]|3[0-5])(\D|\d\d|$))/.test(compactAscii(typed));

// Friday's "25:00" would otherwise be stored as 01:00 on Friday, a day early.
const openingTime = z
    .string()
    .refine(
        (typed) => !isOnNextDay(typed),
        saying(
            "Put hours that open after midnight under the next day",
            "深夜0時以降に始まる営業は、翌日の欄に入力してください",
        ),
    )
    .pipe(field.timeOfDay);

// "9:00–翌10:00" would otherwise be stored as one hour. Only what was typed can tell them apart.
const refuseOverADay = (typed, context) => {
    const opens = openingTime.safeParse(typed?.opens).data;
    const closes = field.timeOfDay.safeParse(typed?.closes).data;
    if (closes > opens && isOnNextDay(typed.closes)) {
        context.addIssue({
            code: "custom",
            path: ["closes"],
            ...saying("Close within 24 hours of opening", "開店から24時間以内にしてください"),
        });
    }
    return typed;
};

const periodSchema = z.preprocess(
    refuseOverADay,
    z.object({ weekday: field.integer(0, 6), opens: openingTime, closes: field.timeOfDay }),
);

const refuseOverlaps = (hours, context) =>
    hours.forEach((period, index) => {
        const other = periodOverlappedBy(period, hours);
        if (!other) return;
        context.addIssue({
            code: "custom",
            path: [index, "opens"],
            ...saying(
                `Overlaps ${other.opens}–${other.closes}`,
                `${other.opens}〜${other.closes}と重なっています`,
            ),
        });
    });

export const scheduleSchema = z.object({
    // Piped, so that only a short list of valid periods is compared.
    hours: z
        .array(periodSchema)
        .max(LIMITS.openingPeriods)
        .pipe(z.any().superRefine(refuseOverlaps)),
    closedDates: z.array(field.calendarDate).max(LIMITS.closedDates).optional(),
});
