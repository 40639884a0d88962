import { refusal } from "../../http/refusal.js";

export const notWaiting = refusal(422, "notWaiting", {
    en: "This account has no application waiting. Another admin may have answered it.",
    ja: "このアカウントに審査待ちの申請はありません。ほかの管理者が対応した可能性があります。",
});

export const ownAccount = refusal(422, "ownAccount", {
    en: "You cannot suspend your own account. Ask another admin.",
    ja: "自分のアカウントは利用停止にできません。ほかの管理者に依頼してください。",
});
