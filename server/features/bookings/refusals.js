// 409 means only "not enough seats", since the app answers it by offering other times.
import { LEAD_MINUTES } from "@soraseki/domain/bookable.js";
import { CANCEL_HOURS, CLASH_HOURS } from "@soraseki/domain/bookingTerms.js";
import { LIMITS } from "@soraseki/domain/limits.js";
import { refusal } from "../../http/refusal.js";
import { writtenDate } from "../../http/writtenDate.js";

// By the answers of `whyNotBookable`.
export const NOT_BOOKABLE = {
    notLive: refusal(422, "notLive", {
        en: "This restaurant is not taking bookings at the moment.",
        ja: "このお店は現在予約を受け付けていません。",
    }),
    phoneOnly: refusal(422, "phoneOnly", {
        en: "This restaurant takes bookings by phone only.",
        ja: "このお店の予約は電話でのみ受け付けています。",
    }),
    notOnSale: refusal(422, "notOnSale", {
        en: "That time is no longer offered. Please choose another.",
        ja: "この時間は受付を停止しています。別の時間をお選びください。",
    }),
    tooSoon: refusal(422, "tooSoon", {
        en: `Online booking closes ${LEAD_MINUTES} minutes before the start. Choose a later time, or call the restaurant.`,
        ja: `ネット予約は${LEAD_MINUTES}分前までです。別の時間を選ぶか、お店にお電話ください。`,
    }),
    tooFarAhead: refusal(422, "tooFarAhead", {
        en: `Tables can be booked up to ${LIMITS.daysAhead} days ahead.`,
        ja: `予約できるのは${LIMITS.daysAhead}日先までです。`,
    }),
    slotTaken: refusal(409, "slotTaken", {
        en: "That slot was just taken",
        ja: "たった今、満席になりました",
    }),
};

export const accountClosed = refusal(401, "accountClosed", {
    en: "This account can no longer make bookings.",
    ja: "このアカウントでは予約できません。",
});

export const slotGone = refusal(404, "slotGone", {
    en: "That time has been removed. Please choose another.",
    ja: "この時間の予約枠はなくなりました。別の時間をお選びください。",
});

export const courseGone = refusal(422, "courseGone", {
    en: "This restaurant does not offer that course. Choose another, or Seat only.",
    ja: "このコースは提供されていません。別のコースか「席のみ」をお選びください。",
});

export const courseUnfit = refusal(422, "courseUnfit", ({ minParty, maxParty }) => {
    const sizes = [...new Set([minParty, maxParty])];
    return {
        en: `That course is for parties of ${sizes.join(" to ")}.`,
        ja: `このコースは${sizes.join("〜")}名様でご利用いただけます。`,
    };
});

export const couponGone = refusal(422, "couponGone", {
    en: "This restaurant does not offer that coupon. Remove it to continue.",
    ja: "このクーポンは提供されていません。クーポンを外してお進みください。",
});

export const couponUnfit = refusal(422, "couponUnfit", ({ validFrom, validTo }) => ({
    en: `That coupon is only for visits from ${writtenDate.en(validFrom)} to ${writtenDate.en(validTo)}.`,
    ja: `このクーポンは${writtenDate.ja(validFrom)}〜${writtenDate.ja(validTo)}のご来店でのみ使えます。`,
}));

export const alreadyBookedHere = refusal(422, "alreadyBookedHere", {
    en: `You already have a booking at this restaurant within ${CLASH_HOURS} hours of that time.`,
    ja: `このお店には、前後${CLASH_HOURS}時間以内にすでにご予約があります。`,
});

export const tooManyBookings = refusal(422, "tooManyBookings", {
    en: `You can hold up to ${LIMITS.upcomingBookings} upcoming bookings. Cancel one to make another.`,
    ja: `同時に予約できるのは${LIMITS.upcomingBookings}件までです。ほかの予約をキャンセルしてからお試しください。`,
});

const STANDING = {
    requested: {
        en: "This request has not been confirmed yet.",
        ja: "このリクエストはまだ確定していません。",
    },
    confirmed: { en: "This booking is already confirmed.", ja: "この予約はすでに確定しています。" },
    declined: { en: "This request was declined.", ja: "このリクエストはお断り済みです。" },
    noAnswer: {
        en: "This request was not answered in time, so it was declined.",
        ja: "このリクエストは回答期限を過ぎたため、不成立になりました。",
    },
    cancelled: { en: "This booking was cancelled.", ja: "この予約はキャンセルされています。" },
    completed: { en: "This visit is already completed.", ja: "この予約はすでに来店済みです。" },
    noShow: {
        en: "This booking is marked as a no-show.",
        ja: "この予約は来店なしとして記録されています。",
    },
};

// By the answers of `whyNotAllowed`.
export const NOT_ALLOWED = {
    wrongStatus: refusal(
        422,
        "wrongStatus",
        ({ status, endedBy }) => STANDING[endedBy] ?? STANDING[status],
    ),
    tooLateToCancel: refusal(422, "tooLateToCancel", {
        en: `Bookings can be cancelled here until ${CANCEL_HOURS} hours before the start. Please call the restaurant.`,
        ja: `アプリでのキャンセルは${CANCEL_HOURS}時間前までです。お店にお電話ください。`,
    }),
    notStarted: refusal(422, "notStarted", {
        en: "A visit can be marked only once its time has come.",
        ja: "来店の記録は、予約の時刻を過ぎてから行えます。",
    }),
};

export const noSeatsToConfirm = refusal(409, "notEnoughSeats", ({ partySize }, { seatsLeft }) => ({
    en: `Not enough seats: ${partySize} needed, ${seatsLeft} left. Add seats to the slot, or decline.`,
    ja: `席が足りません（${partySize}名に対して残り${seatsLeft}席）。席数を増やすか、お断りしてください。`,
}));

export const closedThen = refusal(422, "closedThen", {
    en: "The restaurant is closed at that time. Reopen it first, or decline.",
    ja: "この日時は休業日または営業時間外です。営業の設定を戻すか、お断りしてください。",
});
