import { VOUCHER } from "@soraseki/domain/points.js";
import { japanDate, japanTime } from "@soraseki/domain/time.js";
import { refusal } from "../../http/refusal.js";
import { writtenDate } from "../../http/writtenDate.js";

export const notEnoughPoints = refusal(422, "notEnoughPoints", (balance) => ({
    en: `A voucher takes ${VOUCHER.points} points, and you have ${balance}.`,
    ja: `交換には${VOUCHER.points}ポイント必要です（現在${balance}ポイント）。`,
}));

export const unknownVoucher = refusal(404, "unknownVoucher", {
    en: "No voucher has this code. Check each character.",
    ja: "このコードのお食事券はありません。もう一度ご確認ください。",
});

export const voucherUsed = refusal(409, "voucherUsed", ({ usedAt }) => ({
    en: `This voucher was already used on ${writtenDate.en(japanDate(usedAt))} at ${japanTime(usedAt)}.`,
    ja: `このお食事券は${writtenDate.ja(japanDate(usedAt))} ${japanTime(usedAt)}に使用済みです。`,
}));

export const voucherExpired = refusal(422, "voucherExpired", ({ expiresAt }) => ({
    en: `This voucher has expired. It was good through ${writtenDate.en(expiresAt)}.`,
    ja: `このお食事券は有効期限（${writtenDate.ja(expiresAt)}）を過ぎています。`,
}));

export const voucherFrozen = refusal(422, "voucherFrozen", {
    en: "This voucher cannot be used: its account is suspended or closed.",
    ja: "アカウントが利用停止中または退会済みのため、このお食事券は使えません。",
});
