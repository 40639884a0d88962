import { refusal } from "../../http/refusal.js";
import { askSupport } from "../../http/support.js";

export const emailTaken = refusal(409, "emailTaken", {
    en: "An account with this email address already exists. Sign in instead.",
    ja: "このメールアドレスは登録済みです。ログインしてください。",
});

export const wrongCredentials = refusal(401, "wrongCredentials", {
    en: "The email address or password is wrong.",
    ja: "メールアドレスまたはパスワードが違います。",
});

export const accountSuspended = refusal(403, "accountSuspended", (supportEmail) => ({
    en: `This account has been suspended. ${askSupport(supportEmail).en}`,
    ja: `このアカウントは利用停止中です。${askSupport(supportEmail).ja}`,
}));

// Not a 401, which would sign the caller out.
export const wrongPassword = refusal(403, "wrongPassword", {
    en: "That is not your current password.",
    ja: "現在のパスワードが違います。",
});

export const tooManyGuesses = refusal(429, "tooManyGuesses", (minutes) => ({
    en: `Too many wrong passwords. Wait ${minutes} minutes, or reset your password.`,
    ja: `パスワードの誤りが続いています。${minutes}分待つか、パスワードを再設定してください。`,
}));

export const wrongResetCode = refusal(400, "wrongResetCode", {
    en: "That code is wrong, used or expired. Check it, or ask for a new one.",
    ja: "コードが違うか、使用済みまたは期限切れです。確認するか、再発行してください。",
});

export const notADiner = refusal(403, "notADiner", {
    en: "This account already has a role, or has asked for one.",
    ja: "このアカウントはすでに登録済み、または申請中です。",
});
