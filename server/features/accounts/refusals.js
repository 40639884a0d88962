import { refusal } from "../../http/refusal.js";

export const emailTaken = refusal(409, "emailTaken", {
    en: "An account with this email address already exists. Sign in instead.",
    ja: "このメールアドレスは登録済みです。ログインしてください。",
});

export const wrongCredentials = refusal(401, "wrongCredentials", {
    en: "The email address or password is wrong.",
    ja: "メールアドレスまたはパスワードが違います。",
});

export const accountSuspended = refusal(403, "accountSuspended", {
    en: "This account has been suspended.",
    ja: "このアカウントは利用停止中です。",
});
