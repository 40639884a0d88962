import { askSupport } from "../../http/support.js";
import { PHRASES } from "./phrases.js";
import { joined } from "./wording.js";

// A title, which is also the subject and so holds nothing that a user typed, and a sentence.
const EVENTS = {
    "users.approve": {
        en: ["Your application was approved", "Open the Account tab in Soraseki to begin."],
        ja: ["申請が承認されました", "アプリのアカウント画面からご利用いただけます。"],
    },
    "users.reject": {
        en: [
            "Your application was not approved",
            "You can still book tables, and may apply again.",
        ],
        ja: [
            "申請は承認されませんでした",
            "ご予約は引き続きご利用いただけます。再申請もできます。",
        ],
    },
    "users.suspend": {
        en: [
            "Your account was suspended",
            "Upcoming bookings are cancelled, and points are frozen.",
        ],
        ja: [
            "アカウントを利用停止にしました",
            "今後のご予約はキャンセルされ、ポイントは凍結されます。",
        ],
        appealable: true,
    },
    "users.restore": {
        en: ["Your account was restored", "You can sign in again."],
        ja: ["アカウントの利用停止を解除しました", "再びログインできます。"],
    },
    "restaurants.approve": {
        en: ["Your restaurant was approved", "Diners can now find it."],
        ja: ["店舗が承認されました", "店舗ページを公開しました。"],
    },
    "restaurants.reject": {
        en: ["Your restaurant was not approved", "You can correct it and publish it again."],
        ja: ["店舗は承認されませんでした", "内容を修正して再申請できます。"],
    },
    "restaurants.hide": {
        en: ["Your restaurant was hidden", "It takes no new bookings. Those already made stand."],
        ja: ["運営が店舗を非表示にしました", "新しい予約は入りません。受付済みの予約は残ります。"],
        appealable: true,
    },
    "restaurants.unhide": {
        en: ["Your restaurant is shown again", "Diners can find it as before."],
        ja: ["店舗を再表示しました", "これまでどおりお客様に表示されます。"],
    },
};

export const wordDecision = ({ event, restaurant, reason }, language, supportEmail) => {
    const phrases = PHRASES[language];
    const [title, sentence] = EVENTS[event][language];
    return {
        subject: `[Soraseki] ${title}`,
        text: joined("\n\n", [
            title,
            restaurant && phrases.restaurant(restaurant),
            sentence,
            reason && phrases.reason(reason),
            EVENTS[event].appealable && askSupport(supportEmail)[language],
        ]),
    };
};
