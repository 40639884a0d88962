import { RESET_CODE } from "@soraseki/domain/schemas/accounts.js";

export const RESET_MAIL = {
    en: (code) => ({
        subject: "Your Soraseki password reset code",
        text: `Enter this code in Soraseki to choose a new password:\n\n${code}\n\nIt works once, for ${RESET_CODE.minutes} minutes. If you didn't ask for it, ignore this mail.`,
    }),
    ja: (code) => ({
        subject: "【ソラセキ】パスワード再設定コード",
        text: `アプリで次のコードを入力し、新しいパスワードを設定してください。\n\n${code}\n\nコードは${RESET_CODE.minutes}分間、1回だけ有効です。お心当たりがない場合は、このメールを破棄してください。`,
    }),
};
