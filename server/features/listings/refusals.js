import { LIMITS } from "@soraseki/domain/limits.js";
import { refusal } from "../../http/refusal.js";

export const hoursNeeded = refusal(422, "hoursNeeded", {
    en: "A published restaurant needs opening hours on at least one day.",
    ja: "公開する店舗には、1日以上の営業時間が必要です。",
});

export const hiddenByAdmin = refusal(403, "hiddenByAdmin", {
    en: "An admin has hidden this restaurant, and only an admin can show it again.",
    ja: "この店舗は運営により非表示になっています。再公開できるのは運営のみです。",
});

export const alreadySubmitted = refusal(422, "alreadySubmitted", {
    en: "Only a draft that was never published can be deleted.",
    ja: "削除できるのは、一度も公開申請していない下書きだけです。",
});

export const voucherTaken = refusal(422, "voucherTaken", {
    en: "A meal voucher was accepted at this restaurant, so it cannot be deleted.",
    ja: "この店舗ではお食事券の利用記録があるため、削除できません。",
});

const STATUS_WORDS = {
    draft: { en: "a draft", ja: "下書き" },
    pending: { en: "waiting for review", ja: "審査待ち" },
    live: { en: "live", ja: "公開中" },
    hidden: { en: "hidden", ja: "非表示" },
};

export const wrongStatus = refusal(422, "wrongStatus", (status) => ({
    en: `This cannot be done while the restaurant is ${STATUS_WORDS[status].en}.`,
    ja: `店舗が${STATUS_WORDS[status].ja}のため、この操作はできません。`,
}));

export const managerNotApproved = refusal(422, "managerNotApproved", {
    en: "A restaurant can go live only while its manager's account is approved and active.",
    ja: "店舗を公開するには、担当者のアカウントが承認済みで有効である必要があります。",
});

export const tooManyCourses = refusal(422, "tooManyCourses", {
    en: `A restaurant can have at most ${LIMITS.courses} courses. Delete one to add another.`,
    ja: `コースは${LIMITS.courses}件までです。追加するには、ほかのコースを削除してください。`,
});

export const tooManyCoupons = refusal(422, "tooManyCoupons", {
    en: `A restaurant can have at most ${LIMITS.coupons} coupons. Delete one to add another.`,
    ja: `クーポンは${LIMITS.coupons}件までです。追加するには、ほかのクーポンを削除してください。`,
});
