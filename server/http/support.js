// Ends a message about a decision that only Soraseki's operator can undo.
export const askSupport = (supportEmail) => ({
    en: `If you think this is a mistake, contact ${supportEmail ?? "Soraseki's support"}.`,
    ja: `お心当たりがない場合は、運営${supportEmail ? `（${supportEmail}）` : ""}までお問い合わせください。`,
});
