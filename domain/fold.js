const KATAKANA_OFFSET = "ァ".charCodeAt(0) - "ぁ".charCodeAt(0);

const toHiragana = (katakana) => String.fromCharCode(katakana.charCodeAt(0) - KATAKANA_OFFSET);

// The form in which text is compared: width, case, Latin diacritics, hiragana or katakana and
// ヶ or ケ make no difference. Dakuten and ー change a word, so they stay.
export const foldText = (text) =>
    text
        .normalize("NFKD")
        .toLowerCase()
        .replace(/[\u0300-\u036f]/g, "")
        .normalize("NFC")
        .replace(/[ァ-ヶヽヾ]/g, toHiragana)
        .replace(/ゖ/g, "け");
